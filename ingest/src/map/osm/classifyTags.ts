import type { LandcoverClass, PlaceKind, RoadClass } from '@sidehill/core/tiles';
import type { Classification } from '../topo/mapFeature';
import type { OsmTags } from './readOsmElements';

/** Lists the `key=value` tags that select each result. The first result that matches applies. */
type TagRules<Result extends string> = Partial<Record<Result, Record<string, string[]>>>;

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

const LINE_RULES: TagRules<RoadClass | 'trail' | 'stream'> = {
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
};

const AREA_RULES: TagRules<LandcoverClass | 'water'> = {
  water: { natural: ['water'], landuse: ['reservoir'], waterway: ['riverbank'] },
  wetland: { natural: ['wetland'] },
  forest: { natural: ['wood'], landuse: ['forest'] },
};

/** Ways that are part of a street or a parking lot, and would only clutter a backcountry map. */
const OMITTED_LINE_RULES: TagRules<'urban'> = {
  urban: { footway: ['sidewalk', 'crossing'], service: ['parking_aisle'], area: ['yes'] },
};

function matchRules<Result extends string>(
  rules: TagRules<Result>,
  tags: OsmTags,
): Result | undefined {
  return (Object.keys(rules) as Result[]).find((result) =>
    Object.entries(rules[result]!).some(([key, values]) => values.includes(tags[key] ?? '')),
  );
}

export function classifyPlace(tags: OsmTags): Classification | undefined {
  const kind = matchRules(PLACE_RULES, tags);
  const elevationM = (kind === 'peak' && Number(tags.ele)) || undefined;
  return kind && { layer: 'place', properties: { kind, name: tags.name, elevationM } };
}

export function classifyLine(tags: OsmTags): Classification | undefined {
  const kind = matchRules(LINE_RULES, tags);
  if (!kind || matchRules(OMITTED_LINE_RULES, tags)) return undefined;
  // Forest roads and trails often have only a number.
  const name = tags.name ?? tags.ref;
  if (kind === 'trail') return { layer: 'trail', properties: { name } };
  if (kind !== 'stream') return { layer: 'road', properties: { class: kind, name } };
  const isIntermittent = tags.intermittent === 'yes' || (tags.seasonal ?? 'no') !== 'no';
  return {
    layer: 'stream',
    properties: { class: isIntermittent ? 'intermittent' : 'perennial', name: tags.name },
  };
}

export function classifyArea(tags: OsmTags): Classification | undefined {
  if ((tags.building ?? 'no') !== 'no') return { layer: 'building', properties: {} };
  const kind = matchRules(AREA_RULES, tags);
  if (kind === 'water') return { layer: 'water', properties: { name: tags.name } };
  // Some national forest boundaries carry landuse=forest, although much of their land is open.
  if (!kind || tags.boundary) return undefined;
  return { layer: 'landcover', properties: { class: kind } };
}
