import { formatCoordinates, parseCoordinates } from '@sidehill/core/coordinates';
import type { Position } from '@sidehill/core/geodesy';
import { createNameIndex, formatPlaceDetails } from '@sidehill/core/search';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../services/context';
import { useUser } from '../../services/hooks';
import type { SavedRecord } from '../../storage/recordCache';
import { useSavedRecords } from '../records/hooks';
import { describeRecord } from '../records/labels';

const MAX_RECORD_RESULT_COUNT = 4;

export interface SearchQuery {
  text: string;
  /** The map's centre when `text` was typed. */
  origin: Position | null;
}

export type SearchResult = {
  key: string;
  title: string;
  subtitle: string;
  distanceM: number | null;
} & (
  { savedRecord: SavedRecord } | { savedRecord?: undefined; position: Position; placeName?: string }
);

/** Returns `query` parsed as coordinates, or else the matching records and then places. */
export function useSearchResults(query: SearchQuery): SearchResult[] {
  const { coordFormat } = useUser();
  const recordResults = useRecordResults(query);
  const placeMatches = useStore(useAccount().placeSearch.store, (state) => state.matches);

  const position = parseCoordinates(query.text);
  if (position) {
    const title = formatCoordinates(position, coordFormat);
    return [
      { key: 'coordinates', title, subtitle: 'Go to these coordinates', distanceM: null, position },
    ];
  }
  const placeResults = placeMatches.map(({ item: place, distanceM }) => ({
    key: place.id,
    title: place.name,
    subtitle: formatPlaceDetails(place),
    distanceM,
    position: { lat: place.lat, lon: place.lon },
    placeName: place.name,
  }));
  return [...recordResults, ...placeResults];
}

function useRecordResults({ text, origin }: SearchQuery): SearchResult[] {
  const { units } = useUser();
  const savedRecords = useSavedRecords();
  const isSearching = text !== '';

  const nameIndex = useMemo(() => {
    const candidates = isSearching ? [...savedRecords.values()] : [];
    return createNameIndex(
      candidates.map((savedRecord) => ({ name: savedRecord.record.name, savedRecord })),
      ({ savedRecord: { record } }) => ('lat' in record ? record : null),
    );
  }, [savedRecords, isSearching]);
  const matches = useMemo(() => nameIndex.search(text, origin), [nameIndex, text, origin]);

  return matches
    .slice(0, MAX_RECORD_RESULT_COUNT)
    .map(({ item: { name, savedRecord }, distanceM }) => ({
      key: savedRecord.key,
      title: name,
      subtitle: describeRecord(savedRecord, units),
      distanceM,
      savedRecord,
    }));
}
