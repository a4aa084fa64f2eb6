import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';

const MAX_AGE_MS = 10 * millisecondsInMinute;

interface TimedResponse {
  fetchedAt: string;
}

interface CacheEntry<Response> {
  /** A newer response with the same key replaces this entry. */
  key: string;
  /** Identifies the request that produced `response`. */
  query: string;
  response: Response;
}

interface CacheStatus {
  /** False until the persisted entries have been read. */
  isLoaded: boolean;
  /** The error of the last request for each key; undefined after a success. */
  errors: Record<string, unknown>;
}

export interface ResponseCache<Response> {
  /** The entries, newest first. */
  store: StoreApi<{ entries: CacheEntry<Response>[] }>;
  statusStore: StoreApi<CacheStatus>;
  /**
   * Stores the result of `fetchResponse` under `key`, unless the entry answers `query` and is under
   * ten minutes old. A failure keeps the entry and is reported in `statusStore`.
   */
  refreshEntry(key: string, query: string, fetchResponse: () => Promise<Response>): Promise<void>;
}

interface ResponseCacheOptions<Response> {
  storage: StateStorage;
  storageKey: string;
  clock: Clock;
  responseSchema: z.ZodType<Response>;
  /** Only the newest entries whose sizes add up to `maxPersistedSize` survive a restart. */
  maxPersistedSize: number;
  getSize(response: Response): number;
}

/** Returns whether `response` is under `maxAgeMs` old. One from the future is not. */
export function isFresh(response: TimedResponse, nowMs: number, maxAgeMs: number): boolean {
  const ageMs = nowMs - Date.parse(response.fetchedAt);
  return ageMs >= 0 && ageMs < maxAgeMs;
}

/** Sets `fetchedAt` by the device's clock, so that ages are right even if that clock is wrong. */
export function stampResponse<Response extends TimedResponse>(
  response: Response,
  clock: Clock,
): Response {
  return { ...response, fetchedAt: new Date(clock.getNowMs()).toISOString() };
}

export function createResponseCache<Response extends TimedResponse>(
  options: ResponseCacheOptions<Response>,
): ResponseCache<Response> {
  const { clock } = options;
  const statusStore = createStore<CacheStatus>(() => ({ isLoaded: false, errors: {} }));
  const { store, hydration, saveEntry } = createPersistedStore(options);
  const loading = hydration.then(() => statusStore.setState({ isLoaded: true }));
  const latestQueries = new Map<string, string>();
  const pendingRequestIds = new Set<string>();

  function hasFreshEntry(key: string, query: string): boolean {
    const entry = store.getState().entries.find((candidate) => candidate.key === key);
    return entry?.query === query && isFresh(entry.response, clock.getNowMs(), MAX_AGE_MS);
  }

  function setError(key: string, error: unknown): void {
    statusStore.setState(({ errors }) => ({ errors: { ...errors, [key]: error } }));
  }

  async function refreshEntry(
    key: string,
    query: string,
    fetchResponse: () => Promise<Response>,
  ): Promise<void> {
    await loading;
    latestQueries.set(key, query);
    const requestId = `${key} ${query}`;
    if (pendingRequestIds.has(requestId) || hasFreshEntry(key, query)) return;
    pendingRequestIds.add(requestId);
    try {
      const response = stampResponse(await fetchResponse(), clock);
      if (latestQueries.get(key) !== query) return;
      setError(key, undefined);
      // On a full disk the write fails, and the entry is served from memory.
      await Promise.allSettled([saveEntry({ key, query, response })]);
    } catch (error) {
      if (latestQueries.get(key) === query) setError(key, error);
    } finally {
      pendingRequestIds.delete(requestId);
    }
  }

  return { store, statusStore, refreshEntry };
}

/** `hydration` resolves once storage has been read. Unreadable entries are discarded. */
function createPersistedStore<Response>(options: ResponseCacheOptions<Response>): {
  store: ResponseCache<Response>['store'];
  hydration: Promise<void>;
  saveEntry(entry: CacheEntry<Response>): Promise<void>;
} {
  const stateSchema = z.object({
    entries: z.array(
      z.object({ key: z.string(), query: z.string(), response: options.responseSchema }),
    ),
  });

  function limitEntries(entries: CacheEntry<Response>[]): CacheEntry<Response>[] {
    let totalSize = 0;
    return entries.filter(({ response }) => {
      totalSize += options.getSize(response);
      return totalSize <= options.maxPersistedSize;
    });
  }

  const store = createStore(
    persist(() => ({ entries: [] as CacheEntry<Response>[] }), {
      name: options.storageKey,
      storage: createJSONStorage(() => options.storage),
      partialize: ({ entries }) => ({ entries: limitEntries(entries) }),
      merge: (persisted, initial) => stateSchema.safeParse(persisted).data ?? initial,
      skipHydration: true,
    }),
  );

  async function saveEntry(entry: CacheEntry<Response>): Promise<void> {
    await store.setState(({ entries }) => ({
      entries: [entry, ...entries.filter(({ key }) => key !== entry.key)],
    }));
  }

  return { store, saveEntry, hydration: Promise.resolve(store.persist.rehydrate()) };
}
