import type { RecordType, TrackPoint } from '../records';
import type { Change, MissingAttachment } from './protocol';

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** `id` is a marker's `photoId` or a track's `id`. */
export type AttachmentKey = Pick<MissingAttachment, 'type' | 'id'>;

/** A local row: the record, and the `updatedAt` that the server last acknowledged for it. */
export type LocalRecord = Change & { syncedUpdatedAt: string | null };

/** One account's rows, including deleted ones. Tracks that are not `saved` are left out. */
export interface RecordStorage {
  /** Returns the rows that exist for `keys`, in any order. `keys` has at most 500 elements. */
  readRecords(keys: RecordKey[]): Promise<LocalRecord[]>;
  /**
   * In one transaction, passes the rows that exist for `keys` to `getRowsToWrite` and upserts the
   * rows that it returns. `keys` has at most 500 elements.
   */
  updateRecords(
    keys: RecordKey[],
    getRowsToWrite: (rows: LocalRecord[]) => LocalRecord[],
  ): Promise<void>;
  /** Returns the key of each row whose `syncedUpdatedAt` differs from its `updatedAt`. */
  listUnsyncedKeys(): Promise<RecordKey[]>;
  /** Sets `syncedUpdatedAt` to null in every row. */
  markAllUnsynced(): Promise<void>;
  /** Returns the photo of each live marker that has one, and the points of each live track. */
  listReferencedAttachments(): Promise<AttachmentKey[]>;
}

/** Immutable JPEG photos and track points. `hasAttachment` is false until a write is complete. */
export interface AttachmentStorage {
  hasAttachment(key: AttachmentKey): Promise<boolean>;
  readPhoto(photoId: string): Promise<ArrayBuffer>;
  writePhoto(photoId: string, bytes: ArrayBuffer): Promise<void>;
  readTrackPoints(trackId: string): Promise<TrackPoint[]>;
  writeTrackPoints(trackId: string, points: TrackPoint[]): Promise<void>;
}

export type SyncStateKey = 'queue' | 'cursor' | 'clock';

/** One account's key-value state. No value exceeds 1 MB. */
export interface SyncStateStorage {
  getItem(key: SyncStateKey): Promise<string | null>;
  setItem(key: SyncStateKey, value: string): Promise<void>;
}
