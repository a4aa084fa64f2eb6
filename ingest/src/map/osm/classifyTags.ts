import type {
  InfrastructureClass,
  LandcoverClass,
  PlaceKind,
  RoadClass,
  RoadRestriction,
  StreamClass,
} from '@sidehill/core/tiles';
import type { Classification } from '../topo/mapFeature';
import type { OsmTags } from './readOsmElements';

type TagValues = Record<string, string[]>;
/** Lists the `key=value` tags that select each result. The first result that matches applies. */
type TagRules<Result extends string> = Partial<Record<Result, TagValues>>;

const PLACE_RULES: TagRules<PlaceKind> = {
  town: { place: ['city', 'town', 'village', 'hamlet'] },
  peak: { natural: ['peak', 'volcano'] },
  pass: { natural: ['saddle'], mountain_pass: ['yes'] },
  spring: { natural: ['spring', 'hot_spring'] },
  waterfall: { waterway: ['waterfall'] },
  campsite: { tourism: ['camp_site'] },
  trailhead: { highway: ['trailhead'] },
  gate: { barrier: ['gate', 'lift_gate', 'swing_gate'] },
};

const MAJOR_HIGHWAYS = ['motorway', 'trunk', 'primary', 'secondary'];

const LINE_RULES: TagRules<RoadClass | 'trail' | 'stream' | InfrastructureClass> = {
  major: { highway: MAJOR_HIGHWAYS.flatMap((highway) => [highway, `${highway}_link`]) },
  minor: {
    highway: [
      'tertiary',
      'tertiary_link',
      'unclassified',
      'residential',
      'living_street',
      'service',
      'road',
    ],
  },
  track: { highway: ['track'] },
  trail: { highway: ['path', 'footway', 'bridleway', 'cycleway', 'steps'] },
  stream: { waterway: ['river', 'stream', 'canal', 'ditch', 'drain'] },
  railway: { railway: ['rail', 'narrow_gauge', 'light_rail', 'preserved', 'disused'] },
  powerLine: { power: ['line', 'minor_line'] },
  fence: { barrier: ['fence'] },
  pipeline: { man_made: ['pipeline'] },
  cutline: { man_made: ['cutline'] },
};

const AREA_RULES: TagRules<LandcoverClass | 'water'> = {
  water: { natural: ['water'], landuse: ['reservoir'], waterway: ['riverbank'] },
  wetland: { natural: ['wetland'] },
  forest: { natural: ['wood'], landuse: ['forest'] },
};

/** Ways that are part of a street or a parking lot, and would only clutter a backcountry map. */
const URBAN_TAGS: TagValues = {
  footway: ['sidewalk', 'crossing'],
  service: ['parking_aisle'],
  area: ['yes'],
};
/** A diversion tunnel would otherwise read as a stream across a ridge. */
const TUNNEL_TAGS: TagValues = { tunnel: ['yes', 'flooded'] };
const NON_PUBLIC_ACCESS_VALUES = ['no', 'private', 'agricultural', 'forestry', 'emergency'];

function hasAnyTag(tags: OsmTags, tagValues: TagValues): boolean {
  return Object.entries(tagValues).some(([key, values]) => values.includes(tags[key] ?? ''));
}

function matchRules<Result extends string>(
  rules: TagRules<Result>,
  tags: OsmTags,
): Result | undefined {
  return (Object.keys(rules) as Result[]).find((result) => hasAnyTag(tags, rules[result]!));
}

export function classifyPlace(tags: OsmTags): Classification | undefined {
  const kind = matchRules(PLACE_RULES, tags);
  const elevationM = (kind === 'peak' && Number(tags.ele)) || undefined;
  return kind && { layer: 'place', properties: { kind, name: tags.name, elevationM } };
}

/** The most specific access tag applies. */
function getRoadRestriction(tags: OsmTags): RoadRestriction | undefined {
  const vehicleAccess = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  if (!NON_PUBLIC_ACCESS_VALUES.includes(vehicleAccess ?? '')) return undefined;
  return tags.access === 'private' ? 'private' : 'noVehicles';
}

function getStreamClass({ waterway, intermittent, seasonal = 'no' }: OsmTags): StreamClass {
  const isDitch = waterway === 'ditch' || waterway === 'drain';
  const isIntermittent = intermittent ? intermittent === 'yes' : isDitch;
  return isIntermittent || seasonal !== 'no' ? 'intermittent' : 'perennial';
}

export function classifyLine(tags: OsmTags): Classification | undefined {
  const kind = matchRules(LINE_RULES, tags);
  if (!kind || hasAnyTag(tags, URBAN_TAGS)) return undefined;
  if (kind === 'trail') return { layer: 'trail', properties: { name: tags.name ?? tags.ref } };
  if (kind === 'major' || kind === 'minor' || kind === 'track') {
    const number = tags.ref?.replaceAll(';', '\n');
    const restriction = getRoadRestriction(tags);
    return { layer: 'road', properties: { class: kind, name: tags.name, number, restriction } };
  }
  if (hasAnyTag(tags, TUNNEL_TAGS)) return undefined;
  return kind === 'stream'
    ? { layer: 'stream', properties: { class: getStreamClass(tags), name: tags.name } }
    : { layer: 'infrastructure', properties: { class: kind } };
}

export function classifyArea(tags: OsmTags): Classification | undefined {
  if ((tags.building ?? 'no') !== 'no') return { layer: 'building', properties: {} };
  const kind = matchRules(AREA_RULES, tags);
  if (kind === 'water') return { layer: 'water', properties: { name: tags.name } };
  // Some national forest boundaries carry landuse=forest, although much of their land is open.
  if (!kind || tags.boundary) return undefined;
  return { layer: 'landcover', properties: { class: kind } };
}
