import {
  type Change,
  formatRecordKey,
  getRecordKey,
  type LocalRecord,
  type RecordKey,
} from '@sidehill/core/sync';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { AccountDatabase, TrackGeometry } from './accountDatabase';
import { readRows } from './recordStorage';

/** A record that is not deleted. `key` is unique across all record types. */
export type SavedRecord = Change & { key: string };

export interface RecordCacheState {
  loadState: 'loading' | 'loaded' | 'failed';
  savedRecords: ReadonlyMap<string, SavedRecord>;
  /** By track id. A track is absent until its points have been downloaded. */
  trackGeometries: ReadonlyMap<string, TrackGeometry>;
}

/** The in-memory records that the list and the map show, synchronized across tabs. */
export interface RecordCache {
  store: StoreApi<RecordCacheState>;
  publishRows(rows: LocalRecord[]): void;
  publishTrackGeometry(geometry: TrackGeometry): void;
  close(): void;
}

type TabMessage = { recordKeys: RecordKey[] } | { geometry: TrackGeometry };

export function createRecordCache(database: AccountDatabase): RecordCache {
  const store = createStore<RecordCacheState>(() => ({
    loadState: 'loading',
    savedRecords: new Map(),
    trackGeometries: new Map(),
  }));
  const channel = new BroadcastChannel(database.name);

  function isCached(row: LocalRecord): boolean {
    return shallow(store.getState().savedRecords.get(formatRecordKey(row))?.record, row.record);
  }

  function applyRows(rows: LocalRecord[]): void {
    // The server's acknowledgement rewrites a row without changing its record.
    if (rows.every(isCached)) return;
    const savedRecords = new Map(store.getState().savedRecords);
    for (const { syncedUpdatedAt, ...change } of rows) {
      const key = formatRecordKey(change);
      if (change.record.deletedAt === null) savedRecords.set(key, { ...change, key });
      else savedRecords.delete(key);
    }
    store.setState({ savedRecords });
  }

  function applyTrackGeometries(geometries: TrackGeometry[]): void {
    const trackGeometries = new Map(store.getState().trackGeometries);
    for (const geometry of geometries) trackGeometries.set(geometry.id, geometry);
    store.setState({ trackGeometries });
  }

  async function loadAll(): Promise<void> {
    applyRows(await database.records.toArray());
    applyTrackGeometries(await database.trackGeometries.toArray());
  }

  channel.onmessage = async ({ data }: MessageEvent<TabMessage>) => {
    // Rows are read again because messages from several tabs can arrive out of commit order.
    if ('recordKeys' in data) applyRows(await readRows(database, data.recordKeys));
    else applyTrackGeometries([data.geometry]);
  };
  loadAll().then(
    () => store.setState({ loadState: 'loaded' }),
    () => store.setState({ loadState: 'failed' }),
  );

  return {
    store,
    publishRows(rows) {
      applyRows(rows);
      channel.postMessage({ recordKeys: rows.map(getRecordKey) } satisfies TabMessage);
    },
    publishTrackGeometry(geometry) {
      applyTrackGeometries([geometry]);
      channel.postMessage({ geometry } satisfies TabMessage);
    },
    close: () => channel.close(),
  };
}
