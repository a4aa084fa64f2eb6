/** The sentence that the upgrade sheet shows for each Pro feature. */
export const PRO_FEATURE_PITCHES = {
  general: 'Everything in Free, plus the tools for days without a signal.',
  offlineAreas: 'Download maps and use them with no signal.',
  terrain3d: 'Tilt and rotate the map, and see the terrain in 3D.',
  huntWind: 'See which stand to sit in, and when the wind is right.',
  remoteMarker: 'Range a distant spot and put a marker on it.',
  devices: 'Connect a Bluetooth rangefinder and mark what you range.',
  liveSharing: 'See your hunting partners on the map, live.',
  importExport: 'Bring in your waypoints from other apps, and export GPX or KML.',
  viewshed: 'See what you can glass from any point before you climb to it.',
};
export type ProFeature = keyof typeof PRO_FEATURE_PITCHES;
