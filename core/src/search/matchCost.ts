/**
 * A result's cost is the sum of its mismatches and of a distance term; the lowest ranks first.
 * An exact name 70 km away ties with a name at the origin that has one more word.
 */
import type { QueryTerm } from './query';

const PREFIX_COST = 1;
const JOIN_COST = 2;
const TYPO_COST = 3;
/** The cost of one unmatched word in the name. Further ones add less. */
const EXTRA_WORD_COST = 1.5;
/** Distances well under this cost almost nothing; beyond it, each doubling costs the same. */
const NEARBY_DISTANCE_M = 10_000;
const DISTANCE_DOUBLING_COST = 0.5;

/** Returns Infinity unless each term matches a different one of `nameWords`, in any order. */
export function calculateNameCost(terms: QueryTerm[], nameWords: string[]): number {
  const unmatchedWords = [...nameWords];
  let totalCost = 0;
  for (const term of terms) {
    const costs = unmatchedWords.map((word) => calculateWordCost(term, word));
    const lowestCost = Math.min(...costs);
    if (lowestCost === Infinity) return Infinity;
    unmatchedWords.splice(costs.indexOf(lowestCost), 1);
    totalCost += lowestCost + (term.isJoined ? JOIN_COST : 0);
  }
  return totalCost + EXTRA_WORD_COST * Math.sqrt(unmatchedWords.length);
}

export function calculateDistanceCost(distanceM: number): number {
  return DISTANCE_DOUBLING_COST * Math.log2(1 + distanceM / NEARBY_DISTANCE_M);
}

function calculateWordCost({ spellings, corrections }: QueryTerm, word: string): number {
  if (spellings.includes(word)) return 0;
  if (spellings.some((spelling) => word.startsWith(spelling))) return PREFIX_COST;
  return corrections.has(word) ? TYPO_COST : Infinity;
}
