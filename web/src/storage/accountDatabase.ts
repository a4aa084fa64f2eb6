import type { BoundingBox } from '@sidehill/core/geodesy';
import type { RecordType, TrackPoint } from '@sidehill/core/records';
import type { LocalRecord, SyncStateKey } from '@sidehill/core/sync';
import type { TrackSummary } from '@sidehill/core/track';
import { Dexie, type Table } from 'dexie';

/** Stored with a track's points, so that showing the track reads none of them. */
export interface TrackGeometry extends TrackSummary {
  id: string;
  /** Null for a track without points. */
  bounds: BoundingBox | null;
}

export interface AccountDatabase extends Dexie {
  records: Table<LocalRecord, [type: RecordType, id: string]>;
  photos: Table<{ id: string; bytes: ArrayBuffer }, string>;
  trackPoints: Table<{ id: string; points: TrackPoint[] }, string>;
  trackGeometries: Table<TrackGeometry, string>;
  syncState: Table<{ key: SyncStateKey; value: string }, SyncStateKey>;
  weatherCache: Table<{ key: string; value: string }, string>;
}

/** Opens the IndexedDB database that holds the data of `userId` and of no other account. */
export function openAccountDatabase(userId: string): AccountDatabase {
  const database = new Dexie(`sidehill-${userId}`, { chromeTransactionDurability: 'strict' });
  database.version(1).stores({
    records: '[type+record.id]',
    photos: 'id',
    trackPoints: 'id',
    trackGeometries: 'id',
    syncState: 'key',
    weatherCache: 'key',
  });
  return database as AccountDatabase;
}
