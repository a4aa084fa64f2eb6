import { calculateUpdatedAt, type RecordByType, type RecordType } from '@sidehill/core/records';
import {
  changeSchema,
  formatKey,
  formatRecordKey,
  type LocalRecord,
  type RecordStorage,
  type SyncClient,
} from '@sidehill/core/sync';

/** The fields to change in a record, or all required fields of a new one. */
export interface RecordEdit<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  fields: Partial<RecordByType[Type]>;
}

export const SAVE_FAILURE_MESSAGE =
  "Can't save on this computer. Free up some space and try again.";

const DETAIL_FIELD_NAMES = ['name', 'icon', 'color', 'notes'];

/**
 * Removes the details that equal those of `originalRecord`, so that saving `edit` keeps what
 * another device changed while the editor was open.
 */
export function omitUnchangedDetails(
  edit: RecordEdit,
  originalRecord: Record<string, unknown>,
): RecordEdit {
  const changedFields = Object.entries(edit.fields).filter(
    ([name, value]) => !DETAIL_FIELD_NAMES.includes(name) || value !== originalRecord[name],
  );
  return { ...edit, fields: Object.fromEntries(changedFields) };
}

/**
 * Stores `edits` in one transaction and queues them for sync. An edit without `deletedAt` restores
 * a deleted record, so a save is not lost to a delete that arrived while the editor was open.
 */
export type SaveRecords = <Type extends RecordType>(edits: RecordEdit<Type>[]) => Promise<void>;

export function createRecordSaver(storage: RecordStorage, sync: SyncClient): SaveRecords {
  return async (edits) => {
    const keys = edits.map(({ type, id }) => ({ type, id }));
    await storage.updateRecords(keys, (rows) => {
      const nowMs = sync.getNowMs();
      const rowsByKey = new Map(rows.map((row) => [formatRecordKey(row), row]));
      return edits.map((edit) => applyEdit(edit, rowsByKey.get(formatKey(edit)), nowMs));
    });
    sync.enqueueRecords(keys);
  };
}

function applyEdit(
  { type, id, fields }: RecordEdit,
  row: LocalRecord | undefined,
  nowMs: number,
): LocalRecord {
  const updatedAt = calculateUpdatedAt(nowMs, row?.record.updatedAt);
  const record = { ...row?.record, deletedAt: null, ...fields, id, updatedAt };
  return {
    ...changeSchema.parse({ type, record }),
    syncedUpdatedAt: row?.syncedUpdatedAt ?? null,
  };
}
