import { parseCoordinates } from '@sidehill/core/coordinates';
import type { Position } from '@sidehill/core/geodesy';
import {
  createNameIndex,
  createPlaceSearch,
  type Place,
  type PlaceSearchState,
} from '@sidehill/core/search';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useSavedItems } from '@/lib/saved/hooks';
import type { SavedItem } from '@/lib/saved/savedItems';
import { useAccount } from '@/lib/services/hooks';

/** Keeps places within reach below the user's own records. The Saved tab lists all of those. */
const MAX_SAVED_ITEM_COUNT = 10;

export type SearchResult =
  | { type: 'coordinates'; key: string; position: Position }
  | { type: 'savedItem'; key: string; item: SavedItem }
  | { type: 'place'; key: string; place: Place };

export interface Search extends Pick<PlaceSearchState, 'status' | 'errorMessage'> {
  /** Typed coordinates, then the user's records, then places. */
  results: SearchResult[];
  retrySearch(): void;
}

export function useSearch(query: string, origin: Position): Search {
  const position = parseCoordinates(query);
  const savedItems = useMatchingSavedItems(query, origin);
  const { matches, ...placeSearch } = usePlaceSearch(query, origin);

  const results = [
    ...savedItems.map((item): SearchResult => ({ type: 'savedItem', key: item.record.id, item })),
    ...matches.map(({ item }): SearchResult => ({ type: 'place', key: item.id, place: item })),
  ];
  if (position) results.unshift({ type: 'coordinates', key: 'coordinates', position });
  return { ...placeSearch, results };
}

function useMatchingSavedItems(query: string, origin: Position): SavedItem[] {
  const savedItems = useSavedItems();
  const nameIndex = useMemo(() => {
    const namedItems = savedItems.map((item) => ({ ...item, name: item.record.name }));
    return createNameIndex(namedItems, (item) => item.position);
  }, [savedItems]);
  return useMemo(
    () =>
      nameIndex
        .search(query, origin)
        .slice(0, MAX_SAVED_ITEM_COUNT)
        .map(({ item }) => item),
    [nameIndex, query, origin],
  );
}

function usePlaceSearch(
  query: string,
  origin: Position,
): PlaceSearchState & { retrySearch(): void } {
  const { api, adapters, terrain } = useAccount();
  const { data: storedPlaces } = useQuery({
    queryKey: ['storedPlaces'],
    queryFn: terrain.loadStoredPlaceIndex,
  });
  const placeSearch = useMemo(
    () =>
      createPlaceSearch({
        api,
        clock: adapters.clock,
        searchOfflinePlaces: (...args) =>
          storedPlaces?.search(...args).map(({ item }) => item) ?? [],
      }),
    [api, adapters, storedPlaces],
  );
  useEffect(() => {
    placeSearch.search(query, origin);
    return placeSearch.cancel;
  }, [placeSearch, query, origin]);
  return { ...useStore(placeSearch.store), retrySearch: () => placeSearch.search(query, origin) };
}
