import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ApiClient, getErrorMessage } from '../api';
import type { Clock } from '../clock';
import { parseCoordinates } from '../coordinates';
import type { Position } from '../geodesy';
import { fetchPlaces } from './api';
import { createPlaceIndex, type PlaceMatch } from './placeIndex';
import type { Place } from './schemas';

const DEBOUNCE_MS = 250;
/** Matches a fraction, a degree sign, an MGRS square or a long number. */
const PARTIAL_COORDINATES_PATTERN = /\d[.,°]\s*\d|^\d{1,2} ?[c-x] ?[a-z]{2}(\s*\d|$)|\d{5}/i;

export interface PlaceSearchState {
  /** `idle` while the query is blank, too short or coordinates. */
  status: 'idle' | 'searching' | 'succeeded' | 'failed';
  /** Best first. Holds the offline places also while `searching` and when `failed`. */
  matches: PlaceMatch[];
  errorMessage: string | null;
}

export interface PlaceSearch {
  store: StoreApi<PlaceSearchState>;
  /** Replaces any search in progress. The request waits for a pause in typing. */
  search(query: string, origin: Position | null): void;
  cancel(): void;
}

export interface PlaceSearchDependencies {
  api: ApiClient;
  clock: Clock;
  /** Searches the places stored on the device. */
  searchOfflinePlaces?: (query: string, origin: Position | null) => Place[];
}

const IDLE_STATE: PlaceSearchState = { status: 'idle', matches: [], errorMessage: null };

export function createPlaceSearch({
  api,
  clock,
  searchOfflinePlaces,
}: PlaceSearchDependencies): PlaceSearch {
  const store = createStore(() => IDLE_STATE);
  let cancelSearch: (() => void) | undefined;

  async function runSearch(
    query: string,
    origin: Position | null,
    signal: AbortSignal,
  ): Promise<void> {
    // The server ranked from a rounded origin, so its places are ranked again from the exact one.
    const rankPlaces = (places: Place[]): PlaceMatch[] =>
      createPlaceIndex(places).search(query, origin);
    try {
      const offlinePlaces = searchOfflinePlaces?.(query, origin) ?? [];
      const shownPlaces = store.getState().matches.map(({ item }) => item);
      store.setState({ matches: rankPlaces([...offlinePlaces, ...shownPlaces]) });
      const serverPlaces = await fetchPlaces(api, query, origin, signal);
      if (signal.aborted) return;
      store.setState({
        status: 'succeeded',
        matches: rankPlaces([...offlinePlaces, ...serverPlaces]),
      });
    } catch (error) {
      if (signal.aborted) return;
      store.setState({ status: 'failed', errorMessage: getErrorMessage(error) });
    }
  }

  return {
    store,
    search(text, origin) {
      cancelSearch?.();
      const query = text.trim();
      if (!isPlaceName(query)) return store.setState(IDLE_STATE);

      store.setState({ status: 'searching', errorMessage: null });
      const controller = new AbortController();
      const cancelTimer = clock.startTimer(
        () => void runSearch(query, origin, controller.signal),
        DEBOUNCE_MS,
      );
      cancelSearch = () => {
        cancelTimer();
        controller.abort();
      };
    },
    cancel: () => cancelSearch?.(),
  };
}

/** Coordinates are private, so even a partly typed pair is never sent to the server. */
function isPlaceName(query: string): boolean {
  return (
    /\p{L}{2}/u.test(query) &&
    !PARTIAL_COORDINATES_PATTERN.test(query) &&
    parseCoordinates(query) === null
  );
}
