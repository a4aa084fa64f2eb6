import { RECORD_TYPES, type RecordType } from '@sidehill/core/records';
import {
  type AttachmentKey,
  getRecordKey,
  type LocalRecord,
  type RecordKey,
  type RecordStorage,
} from '@sidehill/core/sync';
import { and, eq, inArray, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import type { RecordCache } from '@/lib/records/recordCache';
import { markers, RECORD_TABLES, tracks } from '@/lib/records/tables';

export function createRecordStorage(database: AccountDatabase, cache: RecordCache): RecordStorage {
  return {
    readRecords: (keys) => Promise.resolve(readRows(database, keys)),
    updateRecords(keys, getRowsToWrite) {
      const changedRows = database.transaction((transaction) => {
        const previousRows = readRows(transaction, keys);
        const rows = getRowsToWrite(previousRows);
        for (const row of rows) writeRow(transaction, row);
        return findChangedRows(previousRows, readRows(transaction, rows.map(getRecordKey)));
      });
      cache.reloadRecords(changedRows.map(getRecordKey));
      return Promise.resolve();
    },
    listUnsyncedKeys: () =>
      Promise.resolve(RECORD_TYPES.flatMap((type) => listUnsyncedKeys(database, type))),
    markAllUnsynced() {
      for (const table of Object.values(RECORD_TABLES))
        database.update(table).set({ syncedUpdatedAt: null }).run();
      return Promise.resolve();
    },
    listReferencedAttachments: () => Promise.resolve(listReferencedAttachments(database)),
  };
}

function getSyncableCondition(type: RecordType): SQL | undefined {
  return type === 'track' ? eq(tracks.state, 'saved') : undefined;
}

function readRows(database: AccountDatabase, keys: RecordKey[]): LocalRecord[] {
  return RECORD_TYPES.flatMap((type) => {
    const ids = keys.filter((key) => key.type === type).map(({ id }) => id);
    if (ids.length === 0) return [];
    const table = RECORD_TABLES[type];
    return database
      .select()
      .from(table)
      .where(and(inArray(table.id, ids), getSyncableCondition(type)))
      .all()
      .map(({ syncedUpdatedAt, ...record }) => ({ type, record, syncedUpdatedAt }) as LocalRecord);
  });
}

function writeRow(database: AccountDatabase, { type, record, syncedUpdatedAt }: LocalRecord): void {
  const table = RECORD_TABLES[type];
  const values = { ...record, syncedUpdatedAt };
  database.insert(table).values(values).onConflictDoUpdate({ target: table.id, set: values }).run();
}

/** Leaves out rows that were only acknowledged, so that a push does not redraw the map. */
function findChangedRows(previousRows: LocalRecord[], rows: LocalRecord[]): LocalRecord[] {
  const previousContents = new Set(previousRows.map(({ record }) => JSON.stringify(record)));
  return rows.filter(({ record }) => !previousContents.has(JSON.stringify(record)));
}

function listUnsyncedKeys(database: AccountDatabase, type: RecordType): RecordKey[] {
  const table = RECORD_TABLES[type];
  return database
    .select({ id: table.id })
    .from(table)
    .where(and(sql`${table.syncedUpdatedAt} is not ${table.updatedAt}`, getSyncableCondition(type)))
    .all()
    .map(({ id }) => ({ type, id }));
}

function listReferencedAttachments(database: AccountDatabase): AttachmentKey[] {
  const liveTracks = database
    .select({ id: tracks.id })
    .from(tracks)
    .where(and(isNull(tracks.deletedAt), getSyncableCondition('track')))
    .all();
  const photos = database
    .select({ id: sql<string>`${markers.photoId}` })
    .from(markers)
    .where(and(isNull(markers.deletedAt), isNotNull(markers.photoId)))
    .all();
  return [
    ...liveTracks.map(({ id }): AttachmentKey => ({ type: 'trackPoints', id })),
    ...photos.map(({ id }): AttachmentKey => ({ type: 'photo', id })),
  ];
}
