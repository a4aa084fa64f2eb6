import type {
  Feature,
  FeatureCollection,
  Geometry,
  LineString,
  MultiLineString,
  Point,
  Polygon,
} from 'geojson';
import { type LonLat, type Position, toLonLat, unwrapPath } from '../geodesy';
import { createShapeOutline } from '../measure';
import {
  DEFAULT_RECORD_COLOR,
  type Favorite,
  type Marker,
  type MarkerIcon,
  type RecordColor,
  type RecordType,
  type Shape,
  type Track,
} from '../records';

export interface RecordProperties {
  id: string;
  recordType: RecordType;
  name: string;
  color?: RecordColor;
  icon?: MarkerIcon;
}

export type RecordFeatures<Kind extends Geometry> = FeatureCollection<Kind, RecordProperties>;

export type DrawnMarker = Pick<Marker, 'id' | 'name' | 'lat' | 'lon' | 'icon' | 'color'>;
export type DrawnShape = Pick<
  Shape,
  'id' | 'name' | 'type' | 'coords' | 'holes' | 'radiusM' | 'color'
>;
export type DrawnTrack = Pick<Track, 'id' | 'name' | 'color'> & { segments: LonLat[][] };
export type DrawnFavorite = Pick<Favorite, 'id' | 'name' | 'lat' | 'lon'>;

export function buildMarkerFeatures(markers: readonly DrawnMarker[]): RecordFeatures<Point> {
  return createCollection(
    markers.map(({ id, name, lat, lon, icon, color }) =>
      createFeature(createPoint({ lat, lon }), { id, recordType: 'marker', name, icon, color }),
    ),
  );
}

export function buildFavoriteFeatures(favorites: readonly DrawnFavorite[]): RecordFeatures<Point> {
  return createCollection(
    favorites.map(({ id, name, lat, lon }) =>
      createFeature(createPoint({ lat, lon }), { id, recordType: 'favorite', name }),
    ),
  );
}

export function buildShapeFeatures(
  shapes: readonly DrawnShape[],
): RecordFeatures<LineString | Polygon> {
  return createCollection(
    shapes.map((shape) =>
      createFeature(createShapeGeometry(shape), {
        id: shape.id,
        recordType: 'shape',
        name: shape.name,
        color: shape.color ?? DEFAULT_RECORD_COLOR,
      }),
    ),
  );
}

/** No line joins one segment to the next. A segment of one point is not a valid line and is omitted. */
export function buildTrackFeatures(tracks: readonly DrawnTrack[]): RecordFeatures<MultiLineString> {
  return createCollection(
    tracks.flatMap(({ id, name, color, segments }) => {
      const coordinates = segments.filter(({ length }) => length > 1).map(unwrapPath);
      if (coordinates.length === 0) return [];
      const geometry: MultiLineString = { type: 'MultiLineString', coordinates };
      return createFeature(geometry, { id, recordType: 'track', name, color });
    }),
  );
}

function createShapeGeometry(shape: DrawnShape): LineString | Polygon {
  const outline = unwrapPath(createShapeOutline(shape));
  if (shape.type === 'line') return { type: 'LineString', coordinates: outline };
  // Unwrapping from the outline's first vertex keeps a hole on the same side of the antimeridian.
  const holes = (shape.holes ?? []).map((hole) =>
    unwrapPath([outline[0]!, ...hole, hole[0]!]).slice(1),
  );
  return { type: 'Polygon', coordinates: [outline, ...holes] };
}

function createPoint(position: Position): Point {
  return { type: 'Point', coordinates: toLonLat(position) };
}

function createFeature<Kind extends Geometry>(
  geometry: Kind,
  properties: RecordProperties,
): Feature<Kind, RecordProperties> {
  return { type: 'Feature', geometry, properties };
}

function createCollection<Kind extends Geometry>(
  features: Feature<Kind, RecordProperties>[],
): RecordFeatures<Kind> {
  return { type: 'FeatureCollection', features };
}
