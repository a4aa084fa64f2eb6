import type { TrackPoint } from '@sidehill/core/records';
import {
  formatKey,
  formatRecordKey,
  getAttachmentKey,
  getRecordKey,
  type LocalRecord,
  type RecordKey,
  type SyncDependencies,
} from '@sidehill/core/sync';

export interface MemorySyncStorage extends Omit<SyncDependencies, 'api' | 'clock'> {
  /** By `formatKey`. */
  rows: Map<string, LocalRecord>;
  photos: Map<string, ArrayBuffer>;
  trackPoints: Map<string, TrackPoint[]>;
  stateValues: Map<string, string>;
}

/** @param beforeWrite Throws to make a write fail. */
export function createMemorySyncStorage(beforeWrite?: () => void): MemorySyncStorage {
  const rows = new Map<string, LocalRecord>();
  const photos = new Map<string, ArrayBuffer>();
  const trackPoints = new Map<string, TrackPoint[]>();
  const stateValues = new Map<string, string>();

  function readRows(keys: RecordKey[]): LocalRecord[] {
    return keys.flatMap((key) => rows.get(formatKey(key)) ?? []);
  }

  function runWrite(write: () => unknown): Promise<void> {
    beforeWrite?.();
    write();
    return Promise.resolve();
  }

  function writeRows(newRows: LocalRecord[]): Promise<void> {
    return runWrite(() => newRows.forEach((row) => rows.set(formatRecordKey(row), row)));
  }

  function isUnsynced({ record, syncedUpdatedAt }: LocalRecord): boolean {
    return record.updatedAt !== syncedUpdatedAt;
  }

  return {
    rows,
    photos,
    trackPoints,
    stateValues,
    records: {
      readRecords: (keys) => Promise.resolve(readRows(keys)),
      updateRecords: (keys, getRowsToWrite) => writeRows(getRowsToWrite(readRows(keys))),
      listUnsyncedKeys: () =>
        Promise.resolve([...rows.values()].filter(isUnsynced).map(getRecordKey)),
      markAllUnsynced: () =>
        writeRows([...rows.values()].map((row) => ({ ...row, syncedUpdatedAt: null }))),
      listReferencedAttachments: () =>
        Promise.resolve([...rows.values()].flatMap((row) => getAttachmentKey(row) ?? [])),
    },
    attachments: {
      hasAttachment: ({ type, id }) =>
        Promise.resolve((type === 'photo' ? photos : trackPoints).has(id)),
      readPhoto: (id) => Promise.resolve(photos.get(id)!),
      writePhoto: (id, bytes) => runWrite(() => photos.set(id, new Uint8Array(bytes).buffer)),
      readTrackPoints: (id) => Promise.resolve(trackPoints.get(id)!),
      writeTrackPoints: (id, points) => runWrite(() => trackPoints.set(id, points)),
    },
    state: {
      getItem: (key) => Promise.resolve(stateValues.get(key) ?? null),
      setItem: (key, value) => runWrite(() => stateValues.set(key, value)),
    },
  };
}
