import {
  getAttachmentKey,
  getRecordKey,
  type LocalRecord,
  type RecordKey,
  type RecordStorage,
} from '@sidehill/core/sync';
import type { AccountDatabase } from './accountDatabase';

export async function readRows(
  database: AccountDatabase,
  keys: RecordKey[],
): Promise<LocalRecord[]> {
  const rows = await database.records.bulkGet(keys.map(({ type, id }) => [type, id]));
  return rows.filter((row) => row !== undefined);
}

/** `onWritten` is called after each commit that wrote rows. */
export function createRecordStorage(
  database: AccountDatabase,
  onWritten: (rows: LocalRecord[]) => void,
): RecordStorage {
  const { records } = database;

  return {
    readRecords: (keys) => readRows(database, keys),
    async updateRecords(keys, getRowsToWrite) {
      const writtenRows = await database.transaction('rw', records, async () => {
        const rows = getRowsToWrite(await readRows(database, keys));
        await records.bulkPut(rows);
        return rows;
      });
      if (writtenRows.length > 0) onWritten(writtenRows);
    },
    async listUnsyncedKeys() {
      const rows = await records.toArray();
      return rows.filter((row) => row.syncedUpdatedAt !== row.record.updatedAt).map(getRecordKey);
    },
    async markAllUnsynced() {
      await records.toCollection().modify({ syncedUpdatedAt: null });
    },
    async listReferencedAttachments() {
      const rows = await records.toArray();
      return rows.flatMap((row) => getAttachmentKey(row) ?? []);
    },
  };
}
