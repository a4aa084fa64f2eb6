/** The contents of the `topo` tileset: the contract between the tile builder and the styles. */

export const ROAD_CLASSES = ['major', 'minor', 'track'] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

export type RoadRestriction = 'private' | 'noVehicles';

export const INFRASTRUCTURE_CLASSES = [
  'cutline',
  'pipeline',
  'fence',
  'powerLine',
  'railway',
] as const;
export type InfrastructureClass = (typeof INFRASTRUCTURE_CLASSES)[number];

export const STREAM_CLASSES = ['perennial', 'intermittent', 'ephemeral'] as const;
export type StreamClass = (typeof STREAM_CLASSES)[number];

export const LANDCOVER_CLASSES = ['forest', 'wetland'] as const;
export type LandcoverClass = (typeof LANDCOVER_CLASSES)[number];

export const LAND_CLASSES = [
  'blm',
  'usfs',
  'nps',
  'fws',
  'otherFederal',
  'state',
  'local',
  'tribal',
  'private',
] as const;
export type LandClass = (typeof LAND_CLASSES)[number];

export const LAND_ACCESS_LEVELS = ['open', 'restricted', 'closed'] as const;
export type LandAccess = (typeof LAND_ACCESS_LEVELS)[number];

export const PLACE_KINDS = [
  'town',
  'peak',
  'pass',
  'ridge',
  'valley',
  'landform',
  'lake',
  'spring',
  'waterfall',
  'campsite',
  'trailhead',
  'gate',
  'other',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export type BaselineLayerName = 'stream' | 'trail' | 'land' | 'hunting_unit';

interface ContourProperties {
  /** In the layer's unit. */
  elevation: number;
  /** True for the heavier, labelled lines. */
  isIndex: boolean;
}

/** Feature properties by layer name. `source` is the attribution of the source file. */
export interface VectorLayerProperties {
  contour_ft: ContourProperties;
  contour_m: ContourProperties;
  /** The ground near the elevation data that has none. */
  elevation_mask: Record<string, never>;
  /** `season` is the text of the open dates, present only on a seasonal road. */
  road: {
    class: RoadClass;
    name?: string;
    number?: string;
    season?: string;
    restriction?: RoadRestriction;
  };
  trail: { name?: string };
  infrastructure: { class: InfrastructureClass };
  stream: { class: StreamClass; name?: string };
  water: { name?: string };
  /** One point a lake. `radiusM` is its distance from the shore. */
  water_label: { kind: 'lake'; name: string; radiusM: number };
  landcover: { class: LandcoverClass };
  building: Record<string, never>;
  land: { class: LandClass; name?: string; access?: LandAccess; source: string };
  hunting_unit: { name: string; source: string };
  /** A section of the Public Land Survey System. `name` is its number. */
  section: { name?: string };
  section_label: { name: string };
  /** Straight lines for the labels of a feature of `layer`, with that feature's properties. */
  baseline: {
    layer: BaselineLayerName;
    class?: string;
    name?: string;
    access?: LandAccess;
    source?: string;
  };
  place: { kind: PlaceKind; name?: string; elevationM?: number };
}
export type VectorLayerName = keyof VectorLayerProperties;
