import { SIDEHILL_XML_NAMESPACE } from '../exchange';
import type { LonLat, Position } from '../geodesy';
import {
  type Favorite,
  type Marker,
  RECORD_COLOR_STYLES,
  type RecordColor,
  type Shape,
  type TrackPoint,
} from '../records';
import { splitSegments } from '../track';
import {
  formatFavoriteExtension,
  formatMarkerExtension,
  formatShapeExtension,
  formatTrackExtension,
} from './extensions';
import { GARMIN_DISPLAY_COLORS, getGarminSymbol } from './garmin';
import { createExportOutline } from './outline';
import type { ExportRecords, TrackWithPoints } from './types';
import { formatElement, formatTextElement, XML_DECLARATION } from './xml';

const ROOT_ATTRIBUTES = {
  version: '1.1',
  creator: 'Sidehill',
  xmlns: 'http://www.topografix.com/GPX/1/1',
  'xmlns:gpxx': 'http://www.garmin.com/xmlschemas/GpxExtensions/v3',
  'xmlns:gpx_style': 'http://www.topografix.com/GPX/gpx_style/0/2',
  'xmlns:sidehill': SIDEHILL_XML_NAMESPACE,
};

/** Returns a GPX 1.1 document. The schema fixes the order of all elements. */
export function createGpx({ markers, favorites, shapes, tracks }: ExportRecords): string {
  const features = [
    ...markers.map(formatMarker),
    ...favorites.map(formatFavorite),
    ...shapes.map(formatShape),
    ...tracks.map(formatTrack),
  ];
  return XML_DECLARATION + formatElement('gpx', features, ROOT_ATTRIBUTES);
}

function formatMarker(marker: Marker): string {
  return formatPoint('wpt', marker, [
    formatTextElement('ele', marker.altM),
    formatTextElement('time', marker.recordedAt),
    formatTextElement('name', marker.name),
    formatTextElement('desc', marker.notes),
    formatTextElement('sym', getGarminSymbol(marker)),
    formatElement('extensions', [formatMarkerExtension(marker)]),
  ]);
}

function formatFavorite(favorite: Favorite): string {
  return formatPoint('wpt', favorite, [
    formatTextElement('name', favorite.name),
    formatElement('extensions', [formatFavoriteExtension(favorite)]),
  ]);
}

/** GPX has no polygons, so an area is a closed route of type `Area`, as in onX's exports. */
function formatShape(shape: Shape): string {
  return formatElement('rte', [
    formatTextElement('name', shape.name),
    formatTextElement('desc', shape.notes),
    formatTextElement('type', shape.type === 'line' ? 'Line' : 'Area'),
    formatElement('extensions', [
      shape.color === null ? '' : formatLineStyle(shape.color),
      formatShapeExtension(shape),
      ...(shape.holes ?? []).flatMap(formatHole),
    ]),
    ...createExportOutline(shape).map(([lon, lat]) => formatPoint('rtept', { lat, lon }, [])),
  ]);
}

/** The vertices have no common parent, because GDAL refuses an extension of over 100 kB. */
function formatHole(ring: LonLat[], holeIndex: number): string[] {
  return ring.map(([lon, lat]) =>
    formatElement('sidehill:holeVertex', [], { holeIndex, lat, lon }),
  );
}

function formatTrack(track: TrackWithPoints): string {
  return formatElement('trk', [
    formatTextElement('name', track.name),
    formatTextElement('desc', track.notes),
    formatElement('extensions', [
      formatElement('gpxx:TrackExtension', [
        formatTextElement('gpxx:DisplayColor', GARMIN_DISPLAY_COLORS[track.color]),
      ]),
      formatLineStyle(track.color),
      formatTrackExtension(track),
    ]),
    ...splitSegments(track.points).map((points) =>
      formatElement('trkseg', points.map(formatTrackPoint)),
    ),
  ]);
}

function formatTrackPoint(point: TrackPoint): string {
  const details =
    formatTextElement('sidehill:accuracy', point.accuracyM) +
    formatTextElement('sidehill:speed', point.speedMps);
  return formatPoint('trkpt', point, [
    formatTextElement('ele', point.altM),
    formatTextElement('time', point.t),
    details === '' ? '' : formatElement('extensions', [details]),
  ]);
}

function formatLineStyle(color: RecordColor): string {
  const rrggbb = RECORD_COLOR_STYLES[color].fill.slice(1);
  return formatElement('gpx_style:line', [formatTextElement('gpx_style:color', rrggbb)]);
}

function formatPoint(name: string, { lat, lon }: Position, children: string[]): string {
  // The schema allows -180 for the antimeridian, and not 180.
  return formatElement(name, children, { lat, lon: lon === 180 ? -180 : lon });
}
