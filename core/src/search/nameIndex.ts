import { calculateDistanceM, type Position } from '../geodesy';
import { calculateDistanceCost, calculateNameCost } from './matchCost';
import { parseQuery } from './query';
import { splitNameWords } from './words';

export interface SearchMatch<Item> {
  item: Item;
  /** From the origin of the search. Null if the origin or the item's position is unknown. */
  distanceM: number | null;
  /** Lower is better. */
  cost: number;
}

export interface NameIndex<Item> {
  /** Returns every item whose name matches `query`, best first. */
  search(query: string, origin: Position | null): SearchMatch<Item>[];
}

/** Normalizes the names of `items` once, for any number of searches in memory. */
export function createNameIndex<Item extends { name: string }>(
  items: readonly Item[],
  getPosition: (item: Item) => Position | null,
): NameIndex<Item> {
  const entries = items.map((item) => ({ item, words: splitNameWords(item.name) }));
  return {
    search(query, origin) {
      const variants = parseQuery(query);
      if (variants.length === 0) return [];
      const matches: SearchMatch<Item>[] = [];
      for (const { item, words } of entries) {
        const nameCost = Math.min(...variants.map((terms) => calculateNameCost(terms, words)));
        if (nameCost === Infinity) continue;
        const position = getPosition(item);
        const distanceM = origin && position && calculateDistanceM(origin, position);
        matches.push({ item, distanceM, cost: nameCost + calculateDistanceCost(distanceM ?? 0) });
      }
      return matches.sort((left, right) => left.cost - right.cost);
    },
  };
}
