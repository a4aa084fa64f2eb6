/** One waypoint, one track, and a waypoint that cannot be imported. */
export const SAMPLE_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="45.001" lon="-110.001"><name>Peña &amp; spring</name></wpt>
  <wpt lat="95" lon="-110"><name>Off the globe</name></wpt>
  <trk><name>Pack out</name><trkseg>
    <trkpt lat="45" lon="-110"/><trkpt lat="45.01" lon="-110"/>
  </trkseg></trk>
</gpx>`;
