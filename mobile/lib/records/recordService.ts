import {
  calculateUpdatedAt,
  type NewRecordByType,
  RECORD_SCHEMAS,
  type RecordByType,
  type RecordType,
} from '@sidehill/core/records';
import type { SyncClient } from '@sidehill/core/sync';
import { eq } from 'drizzle-orm';
import type { AccountContext } from '@/lib/services/context';
import type { RecordCache } from './recordCache';
import { RECORD_TABLES } from './tables';

/** Each write is committed to SQLite before it returns, and throws if it was not. */
export interface RecordService {
  store: RecordCache['store'];
  /** @param id defaults to a new random id. */
  createRecord<Type extends RecordType>(
    type: Type,
    fields: NewRecordByType[Type],
    id?: string,
  ): RecordByType[Type];
  /** An update restores a record that another device deleted meanwhile, as the later write. */
  updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<NewRecordByType[Type]>,
  ): RecordByType[Type];
  deleteRecord(type: RecordType, id: string): void;
}

export function createRecordService(
  { adapters, database }: Pick<AccountContext, 'adapters' | 'database'>,
  cache: RecordCache,
  sync: Pick<SyncClient, 'getNowMs' | 'enqueueRecords'>,
): RecordService {
  function writeRecord<Type extends RecordType>(
    type: Type,
    id: string,
    changes: object,
    isDeleted = false,
  ): RecordByType[Type] {
    const table: (typeof RECORD_TABLES)[RecordType] = RECORD_TABLES[type];
    const previous = database.select().from(table).where(eq(table.id, id)).get();
    const updatedAt = calculateUpdatedAt(sync.getNowMs(), previous?.updatedAt);
    const deletedAt = isDeleted ? updatedAt : null;
    const record = RECORD_SCHEMAS[type].parse({
      ...previous,
      ...changes,
      id,
      updatedAt,
      deletedAt,
    });

    database
      .insert(table)
      .values(record)
      .onConflictDoUpdate({ target: table.id, set: record })
      .run();
    cache.reloadRecords([{ type, id }]);
    sync.enqueueRecords([{ type, id }]);
    return record;
  }

  return {
    store: cache.store,
    createRecord: (type, fields, id = adapters.createId()) => writeRecord(type, id, fields),
    updateRecord: (type, id, changes) => writeRecord(type, id, changes),
    deleteRecord: (type, id) => writeRecord(type, id, {}, true),
  };
}
