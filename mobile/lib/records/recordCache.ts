import { RECORD_TYPES, type RecordByType, type RecordType } from '@sidehill/core/records';
import type { RecordKey } from '@sidehill/core/sync';
import { and, getTableColumns, inArray, isNull } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import type { ReadonlyStore } from '@/lib/services/store';
import { RECORD_TABLES } from './tables';

/** The records that are not deleted, by type and id. A map is replaced when its type changes. */
export type LiveRecords = { [Type in RecordType]: ReadonlyMap<string, RecordByType[Type]> };

/** The in-memory copy of the record tables that screens render from. */
export interface RecordCache {
  store: ReadonlyStore<LiveRecords>;
  /** Reads the rows for `keys` again. Call it after every write to a record table. */
  reloadRecords(keys: RecordKey[]): void;
}

export function createRecordCache(database: AccountDatabase): RecordCache {
  const store = createStore<LiveRecords>(() => ({
    marker: readLiveRecords('marker'),
    shape: readLiveRecords('shape'),
    track: readLiveRecords('track'),
    favorite: readLiveRecords('favorite'),
  }));

  function readLiveRecords<Type extends RecordType>(
    type: Type,
    ids?: string[],
  ): Map<string, RecordByType[Type]> {
    const table: (typeof RECORD_TABLES)[RecordType] = RECORD_TABLES[type];
    const { syncedUpdatedAt, ...columns } = getTableColumns(table);
    const rows = database
      .select(columns)
      .from(table)
      .where(and(isNull(table.deletedAt), ids && inArray(table.id, ids)))
      .all() as RecordByType[Type][];
    return new Map(rows.map((row) => [row.id, row]));
  }

  function reloadRecords(keys: RecordKey[]): void {
    for (const type of RECORD_TYPES) {
      const ids = keys.filter((key) => key.type === type).map(({ id }) => id);
      if (ids.length === 0) continue;
      const records = new Map<string, RecordByType[RecordType]>(store.getState()[type]);
      for (const id of ids) records.delete(id);
      for (const [id, record] of readLiveRecords(type, ids)) records.set(id, record);
      store.setState({ [type]: records });
    }
  }

  return { store, reloadRecords };
}
