import { toLonLat } from '../geodesy';
import { measureShape } from '../measure';
import { DEFAULT_MARKER_ICON, DEFAULT_RECORD_COLOR } from '../records';
import { calculateTrackStatistics } from '../track';
import { mapColor } from './colors';
import type { SourceGeometry, SourcePoint, SourceStyle } from './features';
import { mapIcon } from './icons';
import type { ImportedMarker, ImportedRecord, ImportedShape, ImportedTrack } from './result';

type CommonFields = Pick<ImportedMarker, 'id' | 'name' | 'notes'>;

export const DEFAULT_MARKER_FIELDS = {
  icon: DEFAULT_MARKER_ICON,
  notes: null,
  altM: null,
  recordedAt: null,
  kind: 'manual',
  photoId: null,
  photoPath: null,
  sourceLat: null,
  sourceLon: null,
  rangeM: null,
  bearingDeg: null,
  approachBearingDeg: null,
} satisfies Partial<ImportedMarker>;

/** `geometry` must be cleaned, and have no reason to be skipped. */
export function createRecord(
  fields: CommonFields,
  geometry: SourceGeometry,
  style: SourceStyle,
): ImportedRecord {
  const { type, points, holes = [] } = geometry;
  switch (type) {
    case 'point':
      return { type: 'marker', record: createMarker(fields, points[0]!, style) };
    case 'track':
      return { type: 'track', record: createTrack(fields, points, style) };
    case 'line':
    case 'polygon':
      return { type: 'shape', record: createShape({ ...fields, type }, points, holes, style) };
  }
}

function createMarker(
  fields: CommonFields,
  point: SourcePoint,
  style: SourceStyle,
): ImportedMarker {
  return {
    ...DEFAULT_MARKER_FIELDS,
    ...fields,
    lat: point.lat,
    lon: point.lon,
    altM: point.altM,
    recordedAt: point.t,
    icon: mapIcon(style.icon),
    color: mapColor(style.pointColor) ?? DEFAULT_RECORD_COLOR,
  };
}

export function createTrack(
  fields: CommonFields,
  points: SourcePoint[],
  style: SourceStyle,
): ImportedTrack {
  const times = points
    .map(({ t }) => t)
    .filter((t) => t !== null)
    .sort();
  return {
    ...fields,
    ...calculateTrackStatistics(points),
    color: mapColor(style.lineColor) ?? DEFAULT_RECORD_COLOR,
    state: 'saved',
    startedAt: times[0] ?? null,
    endedAt: times.at(-1) ?? null,
    points,
  };
}

function createShape(
  fields: CommonFields & Pick<ImportedShape, 'type'>,
  points: SourcePoint[],
  holes: SourcePoint[][],
  style: SourceStyle,
): ImportedShape {
  const shape = {
    ...fields,
    coords: points.map(toLonLat),
    holes: holes.length > 0 ? holes.map((ring) => ring.map(toLonLat)) : null,
    radiusM: null,
    color: mapColor(style.lineColor),
  };
  const { lengthM, areaM2 } = measureShape(shape);
  return { ...shape, lengthM, areaM2 };
}
