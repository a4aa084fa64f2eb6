import { formatRecordKey, getRecordKey } from './keys';
import type { Change } from './protocol';
import type { LocalRecord, RecordStorage } from './storage';

type RecordVersion = Pick<Change['record'], 'updatedAt' | 'deletedAt'>;

/** The last-writer-wins rule. In a tie a delete wins, and otherwise `stored` does. */
export function isNewerVersion(candidate: RecordVersion, stored: RecordVersion): boolean {
  if (candidate.updatedAt !== stored.updatedAt) return candidate.updatedAt > stored.updatedAt;
  return candidate.deletedAt !== null && stored.deletedAt === null;
}

/** Stores versions that the server holds as acknowledged, except where the local row is newer. */
export async function mergeServerChanges(records: RecordStorage, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  await records.updateRecords(changes.map(getRecordKey), (rows) => {
    const rowsByKey = new Map(rows.map((row) => [formatRecordKey(row), row]));
    return changes
      .filter((change) => shouldWrite(change, rowsByKey.get(formatRecordKey(change))))
      .map((change) => ({ ...change, syncedUpdatedAt: change.record.updatedAt }));
  });
}

function shouldWrite(serverChange: Change, row: LocalRecord | undefined): boolean {
  if (row === undefined) return true;
  const isSynced = row.syncedUpdatedAt === row.record.updatedAt;
  return isSynced
    ? isNewerVersion(serverChange.record, row.record)
    : !isNewerVersion(row.record, serverChange.record);
}
