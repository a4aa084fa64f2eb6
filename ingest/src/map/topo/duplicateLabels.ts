import { calculateDistanceM, toPosition } from '@sidehill/core/geodesy';
import type { VectorLayerName } from '@sidehill/core/tiles';
import { groupFeatures, type TileFeature } from './mapFeature';

/** GNIS and OpenStreetMap often put the same place a few hundred metres apart. */
const DUPLICATE_DISTANCE_M = 500;
/** Sources disagree on these, as in "Vallecito Lake" and "Vallecito Reservoir". */
const GENERIC_LAKE_WORDS = /\b(lakes?|reservoir|pond)\b/g;

function getNameKey({ tags }: TileFeature): string {
  return String(tags?.name).toLowerCase().replace(GENERIC_LAKE_WORDS, '').trim();
}

function isNear(first: TileFeature, second: TileFeature): boolean {
  const distanceM = calculateDistanceM(toPosition(first.position!), toPosition(second.position!));
  return distanceM < DUPLICATE_DISTANCE_M;
}

/** Removes each named point of a tile that a lake, a stream or an earlier point already labels. */
export function removeDuplicateLabels(features: TileFeature[]): TileFeature[] {
  const featuresByName = groupFeatures(
    features.filter(({ tags }) => tags?.name),
    getNameKey,
  );
  return features.filter(
    (feature) =>
      !feature.tags?.name || !isDuplicate(feature, featuresByName.get(getNameKey(feature))!),
  );
}

/** `namesakes` are the tile's features with the name of `feature`, in order and including it. */
function isDuplicate(feature: TileFeature, namesakes: TileFeature[]): boolean {
  const findInLayer = (name: VectorLayerName): TileFeature | undefined =>
    namesakes.find(({ layer }) => layer === name);
  if (feature.layer === 'water_label') {
    // A wide river is also a polygon, and is labelled along its line.
    const isRiver = namesakes.some(
      ({ layer, tags }) => layer === 'stream' && tags?.name === feature.tags?.name,
    );
    return isRiver || findInLayer('water_label') !== feature;
  }
  if (feature.layer !== 'place') return false;
  const kind = feature.tags?.kind;
  if (kind === 'lake' && findInLayer('water')) return true;
  return namesakes.find((other) => other.tags?.kind === kind && isNear(other, feature)) !== feature;
}
