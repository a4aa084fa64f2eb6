import { escapeText } from 'entities';
import { SIDEHILL_XML_NAMESPACE } from '../exchange';
import {
  type Favorite,
  type Marker,
  RECORD_COLOR_STYLES,
  RECORD_COLORS,
  type RecordColor,
  type Shape,
} from '../records';
import {
  formatFavoriteExtension,
  formatMarkerExtension,
  formatShapeExtension,
  formatTrackExtension,
} from './extensions';
import {
  formatPoint,
  formatShapeGeometry,
  formatTrackGeometry,
  formatTrackPointDetails,
} from './kmlGeometry';
import type { ExportRecords, TrackWithPoints } from './types';
import { formatElement, formatTextElement, XML_DECLARATION } from './xml';

const ROOT_ATTRIBUTES = {
  xmlns: 'http://www.opengis.net/kml/2.2',
  'xmlns:gx': 'http://www.google.com/kml/ext/2.2',
  'xmlns:sidehill': SIDEHILL_XML_NAMESPACE,
};

interface PlacemarkFields {
  name: string;
  notes?: string | null;
  color?: RecordColor | null;
  recordedAt?: string | null;
}

/** Returns a KML 2.2 document. */
export function createKml({ markers, favorites, shapes, tracks }: ExportRecords): string {
  const document = formatElement('Document', [
    formatTextElement('name', 'Sidehill'),
    ...RECORD_COLORS.map(formatStyle),
    formatFolder('Markers', markers.map(formatMarker)),
    formatFolder('Favourites', favorites.map(formatFavorite)),
    formatFolder('Shapes', shapes.map(formatShape)),
    formatFolder('Tracks', tracks.map(formatTrack)),
  ]);
  return XML_DECLARATION + formatElement('kml', [document], ROOT_ATTRIBUTES);
}

function formatFolder(name: string, placemarks: string[]): string {
  if (placemarks.length === 0) return '';
  return formatElement('Folder', [formatTextElement('name', name), ...placemarks]);
}

function formatStyle(color: RecordColor): string {
  const bbggrr = RECORD_COLOR_STYLES[color].fill.replace(/#(..)(..)(..)/, '$3$2$1');
  const opaqueColor = formatTextElement('color', `FF${bbggrr}`);
  const subStyles = [
    formatElement('IconStyle', [opaqueColor]),
    formatElement('LineStyle', [opaqueColor, formatTextElement('width', 3)]),
    formatElement('PolyStyle', [formatTextElement('color', `40${bbggrr}`)]),
  ];
  return formatElement('Style', subStyles, { id: color });
}

function formatMarker(marker: Marker): string {
  return formatPlacemark(marker, formatMarkerExtension(marker), formatPoint(marker));
}

function formatFavorite(favorite: Favorite): string {
  return formatPlacemark(favorite, formatFavoriteExtension(favorite), formatPoint(favorite));
}

function formatShape(shape: Shape): string {
  return formatPlacemark(shape, formatShapeExtension(shape), formatShapeGeometry(shape));
}

function formatTrack(track: TrackWithPoints): string {
  const extension = formatTrackExtension(track) + formatTrackPointDetails(track.points);
  return formatPlacemark(track, extension, formatTrackGeometry(track.points));
}

function formatPlacemark(
  { name, notes, color, recordedAt }: PlacemarkFields,
  extension: string,
  geometry: string,
): string {
  return formatElement('Placemark', [
    formatTextElement('name', name),
    // Viewers render a description as HTML, so the notes are escaped for HTML and then for XML.
    formatTextElement('description', notes ? escapeText(notes) : null),
    recordedAt ? formatElement('TimeStamp', [formatTextElement('when', recordedAt)]) : '',
    formatTextElement('styleUrl', color ? `#${color}` : null),
    formatElement('ExtendedData', [extension]),
    geometry,
  ]);
}
