import { calculateDistanceM } from '../geodesy';
import { createNameIndex, type NameIndex, type SearchMatch } from './nameIndex';
import { splitPlaceQuery } from './query';
import { MAX_SEARCH_RESULT_COUNT, type Place } from './schemas';
import { splitWords } from './words';

const TOWN_DISCOUNT = 0.5;
/** Outweighs any distance within a continent. */
const NAMED_AREA_DISCOUNT = 5;
/** How far apart two gazetteers can position the same place. */
const MAX_DUPLICATE_DISTANCE_M = 5000;

export type PlaceMatch = SearchMatch<Place>;

/** Returns an index whose searches give the best 20 distinct places. */
export function createPlaceIndex(places: readonly Place[]): NameIndex<Place> {
  const nameIndex = createNameIndex(places, (place) => place);
  return {
    search(query, origin) {
      const { name, area } = splitPlaceQuery(query);
      const areaWords = splitWords(area);
      const matches = nameIndex
        .search(name, origin)
        .map((match) => ({ ...match, cost: match.cost - calculateDiscount(match.item, areaWords) }))
        .sort((left, right) => left.cost - right.cost);
      return takeDistinctMatches(matches);
    },
  };
}

function calculateDiscount({ kind, county, region }: Place, areaWords: string[]): number {
  const namedAreas = [county, region].filter(
    (area) =>
      area && areaWords.length > 0 && splitWords(area).every((word) => areaWords.includes(word)),
  );
  return namedAreas.length * NAMED_AREA_DISCOUNT + (kind === 'Town' ? TOWN_DISCOUNT : 0);
}

function takeDistinctMatches(matches: PlaceMatch[]): PlaceMatch[] {
  const distinctMatches: PlaceMatch[] = [];
  for (const match of matches) {
    if (distinctMatches.length === MAX_SEARCH_RESULT_COUNT) break;
    const duplicateIndex = distinctMatches.findIndex(({ item }) => isSamePlace(item, match.item));
    if (duplicateIndex === -1) distinctMatches.push(match);
    else if (match.item.county !== null) distinctMatches[duplicateIndex] = match;
  }
  return distinctMatches;
}

function isSamePlace(left: Place, right: Place): boolean {
  if (getGazetteerName(left) === getGazetteerName(right)) return left.id === right.id;
  return left.name === right.name && calculateDistanceM(left, right) < MAX_DUPLICATE_DISTANCE_M;
}

function getGazetteerName({ id }: Place): string {
  return id.slice(0, id.indexOf(':'));
}
