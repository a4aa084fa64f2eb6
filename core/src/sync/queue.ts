import { z } from 'zod';
import { idSchema } from '../fields';
import { RECORD_TYPES } from '../records';
import { formatKey } from './keys';
import { type MissingAttachment, missingAttachmentSchema } from './protocol';
import { readState, writeState } from './state';
import type { RecordKey, SyncStateStorage } from './storage';

/**
 * Keeps the stored queue far below AsyncStorage's 2 MB limit on a value. Entries past the limit
 * are found again at launch, from the unsynced rows and the server's `missingAttachments`.
 */
const MAX_STORED_ENTRY_COUNT = 1000;

const entrySchema = z.union([
  z.object({ type: z.enum(RECORD_TYPES), id: idSchema }),
  missingAttachmentSchema,
]);
const rejectedChangeSchema = entrySchema.and(
  z.object({ recordName: z.string(), reason: z.string() }),
);
const storedQueueSchema = z.object({
  pending: z.array(entrySchema),
  rejected: z.array(rejectedChangeSchema),
});

/** Identifies a record or an attachment. The content is read from storage when it is sent. */
export type QueueEntry = RecordKey | MissingAttachment;
export type RejectedChange = QueueEntry & { recordName: string; reason: string };

export interface QueueSummary {
  /** The number of records and attachments that wait to be sent, excluding rejected ones. */
  pendingCount: number;
  /** What the server refused. Each is sent again after an edit or `retryRejected`. */
  rejectedChanges: RejectedChange[];
}

export interface SyncQueue {
  loadEntries(): Promise<void>;
  saveEntries(): Promise<void>;
  listPending(): QueueEntry[];
  listRejected(): RejectedChange[];
  /** Moves `keys` to the end of the queue, and clears their rejections. */
  addEntries(keys: QueueEntry[]): void;
  /** Adds those of `keys` that are neither pending nor rejected. */
  addAbsentEntries(keys: QueueEntry[]): void;
  /**
   * Removes `entries`, which must be objects that this queue listed. An entry that was added again
   * since then stays queued, so an edit during a push is sent too.
   */
  removeEntries(entries: QueueEntry[]): void;
  /** Marks `entry` as rejected, under the same condition as `removeEntries`. */
  rejectEntry(entry: QueueEntry, recordName: string, reason: string): void;
}

export function isAttachmentEntry(entry: QueueEntry): entry is MissingAttachment {
  return entry.type === 'photo' || entry.type === 'trackPoints';
}

export function isRecordEntry(entry: QueueEntry): entry is RecordKey {
  return !isAttachmentEntry(entry);
}

export function createSyncQueue(
  state: SyncStateStorage,
  onChange: (summary: QueueSummary) => void,
): SyncQueue {
  const pending = new Map<string, QueueEntry>();
  const rejected = new Map<string, RejectedChange>();
  let savedRevision = 0;
  let revision = 0;

  function publishChange(): void {
    revision += 1;
    onChange({ pendingCount: pending.size, rejectedChanges: [...rejected.values()] });
  }

  function addEntries(keys: QueueEntry[]): void {
    if (keys.length === 0) return;
    for (const key of keys) {
      const mapKey = formatKey(key);
      rejected.delete(mapKey);
      pending.delete(mapKey);
      pending.set(mapKey, { ...key });
    }
    publishChange();
  }

  function isAbsent(key: QueueEntry): boolean {
    return !pending.has(formatKey(key)) && !rejected.has(formatKey(key));
  }

  return {
    addEntries,
    addAbsentEntries: (keys) => addEntries(keys.filter(isAbsent)),
    listPending: () => [...pending.values()],
    listRejected: () => [...rejected.values()],
    removeEntries(entries) {
      if (entries.length === 0) return;
      for (const entry of entries) {
        const mapKey = formatKey(entry);
        if (pending.get(mapKey) === entry) pending.delete(mapKey);
        rejected.delete(mapKey);
      }
      publishChange();
    },
    rejectEntry(entry, recordName, reason) {
      const mapKey = formatKey(entry);
      if (pending.get(mapKey) !== entry) return;
      pending.delete(mapKey);
      rejected.set(mapKey, { ...entry, recordName, reason });
      publishChange();
    },
    async loadEntries() {
      const stored = await readState(state, 'queue', storedQueueSchema);
      if (stored === null) return;
      for (const entry of stored.pending.filter(isAbsent)) pending.set(formatKey(entry), entry);
      for (const entry of stored.rejected.filter(isAbsent)) rejected.set(formatKey(entry), entry);
      publishChange();
    },
    async saveEntries() {
      const currentRevision = revision;
      if (currentRevision === savedRevision) return;
      await writeState(state, 'queue', {
        pending: [...pending.values()].slice(0, MAX_STORED_ENTRY_COUNT),
        rejected: [...rejected.values()].slice(0, MAX_STORED_ENTRY_COUNT),
      });
      savedRevision = currentRevision;
    },
  };
}
