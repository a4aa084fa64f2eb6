import type {
  InfrastructureClass,
  PlaceKind,
  RoadClass,
  StreamClass,
  VectorLayerName,
  VectorLayerProperties,
} from '@sidehill/core/tiles';
import type { LonLat } from '@sidehill/core/geodesy';
import type { Geometry } from 'geojson';
import type { LegacyFeature } from 'geojson-vt';

/** The layers that are cut from whole features. The others are derived one tile at a time. */
type SourceLayerName = Exclude<
  VectorLayerName,
  'contour_ft' | 'contour_m' | 'elevation_mask' | 'baseline'
>;

/** A layer of the `topo` tileset with a feature's properties in it. */
export type Classification = {
  [Layer in SourceLayerName]: { layer: Layer; properties: VectorLayerProperties[Layer] };
}[SourceLayerName];

/** A whole feature in longitude and latitude. */
export type MapFeature = Classification & { geometry: Geometry };

/** The part of a feature that lies in one tile, in tile coordinates. A point keeps its `position`. */
export type TileFeature = LegacyFeature & { layer: VectorLayerName; position?: LonLat };

/** Writes JSON Lines, so that the text of a list is the same however the list is split. */
export function serializeTileFeatures(features: TileFeature[]): string {
  return features.map((feature) => `${JSON.stringify(feature)}\n`).join('');
}

export function parseTileFeatures(text: string): TileFeature[] {
  const lines = text.split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line) as TileFeature);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupFeatures(
  features: TileFeature[],
  getKey: (feature: TileFeature) => string,
): Map<string, TileFeature[]> {
  const groups = new Map<string, TileFeature[]>();
  for (const feature of features) {
    const key = getKey(feature);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(feature);
  }
  return groups;
}

export const LAYER_GEOMETRY_TYPES: Record<SourceLayerName, 'Point' | 'LineString' | 'Polygon'> = {
  road: 'LineString',
  trail: 'LineString',
  infrastructure: 'LineString',
  stream: 'LineString',
  water: 'Polygon',
  water_label: 'Point',
  landcover: 'Polygon',
  building: 'Polygon',
  land: 'Polygon',
  hunting_unit: 'Polygon',
  section: 'Polygon',
  section_label: 'Point',
  place: 'Point',
};

const ROAD_MIN_ZOOMS: Record<RoadClass, number> = { major: 6, minor: 10, track: 11 };
const INFRASTRUCTURE_MIN_ZOOMS: Record<InfrastructureClass, number> = {
  railway: 10,
  powerLine: 12,
  pipeline: 12,
  cutline: 13,
  fence: 13,
};
const STREAM_MIN_ZOOMS: Record<StreamClass, number> = {
  perennial: 10,
  intermittent: 12,
  ephemeral: 13,
};
const PLACE_MIN_ZOOMS: Record<PlaceKind, number> = {
  town: 7,
  peak: 9,
  pass: 11,
  lake: 11,
  ridge: 11,
  valley: 12,
  landform: 12,
  spring: 12,
  waterfall: 12,
  campsite: 11,
  trailhead: 11,
  gate: 13,
  other: 13,
};
const LAYER_MIN_ZOOMS = {
  hunting_unit: 5,
  land: 6,
  water: 6,
  landcover: 9,
  trail: 11,
  section: 12,
  section_label: 12,
  building: 13,
};
/** A county has tens of thousands of parcels, which would make lower tiles megabytes each. */
const PARCEL_MIN_ZOOM = 11;
const LARGE_LAKE_RADIUS_M = 300;
const LARGE_LAKE_MIN_ZOOM = 8;

/** Returns the lowest zoom whose tiles hold the feature. */
export function getMinZoom({ layer, properties }: Classification): number {
  switch (layer) {
    case 'road':
      return ROAD_MIN_ZOOMS[properties.class];
    case 'infrastructure':
      return INFRASTRUCTURE_MIN_ZOOMS[properties.class];
    case 'stream':
      return STREAM_MIN_ZOOMS[properties.class];
    case 'place':
      return PLACE_MIN_ZOOMS[properties.kind];
    case 'water_label':
      return properties.radiusM >= LARGE_LAKE_RADIUS_M ? LARGE_LAKE_MIN_ZOOM : PLACE_MIN_ZOOMS.lake;
    case 'land':
      return properties.class === 'private' && properties.name
        ? PARCEL_MIN_ZOOM
        : LAYER_MIN_ZOOMS.land;
    default:
      return LAYER_MIN_ZOOMS[layer];
  }
}
