import {
  type Change,
  formatKey,
  formatRecordKey,
  getAttachmentKey,
  type RecordKey,
} from '@sidehill/core/sync';
import type { Database, Queryable } from '@sidehill/db/connection';
import { records } from '@sidehill/db/schema/sync';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { lockAccount } from '../account/accountLock';
import { readLastSequence } from './cursor';

/**
 * Stores those of `changes` that are newer than the stored version. Their keys must be distinct.
 * @returns The version that is now stored for each key.
 */
export function upsertChanges(
  database: Database,
  userId: string,
  changes: Change[],
): Promise<Change[]> {
  return database.transaction(async (transaction) => {
    // The lock makes sequence numbers commit in order, so that a pull never skips one.
    await lockAccount(transaction, userId);
    const writtenKeys = new Set(
      (await writeNewerChanges(transaction, userId, changes)).map(formatKey),
    );
    const isWritten = (change: Change): boolean => writtenKeys.has(formatRecordKey(change));
    const unwrittenIds = changes
      .filter((change) => !isWritten(change))
      .map(({ record }) => record.id);
    return [
      ...changes.filter(isWritten),
      ...(await readChanges(transaction, userId, unwrittenIds)),
    ];
  });
}

async function writeNewerChanges(
  transaction: Queryable,
  userId: string,
  changes: Change[],
): Promise<RecordKey[]> {
  const lastSequence = await readLastSequence(transaction, userId);
  const rows = changes.map((change, index) => ({
    type: change.type,
    id: change.record.id,
    sequence: lastSequence + index + 1,
    updated_at: change.record.updatedAt,
    is_deleted: change.record.deletedAt !== null,
    attachment_id: getAttachmentKey(change)?.id,
    data: change.record,
  }));
  // One JSON parameter is much cheaper to build and to plan than a parameter for each value.
  return transaction
    .insert(records)
    .select(
      sql`select ${userId}::uuid, type, id, sequence, updated_at, is_deleted, attachment_id,
            octet_length(data::text), data
          from json_to_recordset(${JSON.stringify(rows)}) as change(type text, id uuid,
            sequence bigint, updated_at text, is_deleted boolean, attachment_id uuid, data json)`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.id, records.type],
      set: {
        sequence: sql`excluded.sequence`,
        updatedAt: sql`excluded.updated_at`,
        isDeleted: sql`excluded.is_deleted`,
        attachmentId: sql`excluded.attachment_id`,
        byteCount: sql`excluded.byte_count`,
        data: sql`excluded.data`,
      },
      // The rule of `isNewerVersion`.
      setWhere: sql`(excluded.updated_at, excluded.is_deleted) > (${records.updatedAt}, ${records.isDeleted})`,
    })
    .returning({ type: records.type, id: records.id });
}

async function readChanges(
  transaction: Queryable,
  userId: string,
  ids: string[],
): Promise<Change[]> {
  if (ids.length === 0) return [];
  const rows = await transaction
    .select({ type: records.type, record: records.data })
    .from(records)
    .where(and(eq(records.userId, userId), inArray(records.id, ids)));
  return rows as Change[];
}
