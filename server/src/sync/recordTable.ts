import { type Change, getAttachmentKey } from '@sidehill/core/sync';
import type { Queryable } from '@sidehill/db/connection';
import { records } from '@sidehill/db/schema/sync';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { readLastSequence } from './cursor';

const MAX_PAGE_CHANGE_COUNT = 500;
/** Small enough for a weak signal. The last record of a page may exceed it. */
const TARGET_PAGE_BYTES = 250_000;

export type SequencedChange = Change & { sequence: number };

export async function readChanges(
  database: Queryable,
  userId: string,
  ids: string[],
): Promise<Change[]> {
  const rows = await database
    .select({ type: records.type, record: records.data })
    .from(records)
    .where(and(eq(records.userId, userId), sql`${records.id} = any(${sql.param(ids)})`));
  return rows as Change[];
}

/** Returns the next page of the writes after `sequence`, in commit order. */
export async function readChangesAfter(
  database: Queryable,
  userId: string,
  sequence: number,
): Promise<SequencedChange[]> {
  const precedingBytes = sql`sum(${records.byteCount}) over (order by ${records.sequence}) - ${records.byteCount}`;
  const candidates = database
    .select({
      type: records.type,
      data: records.data,
      sequence: records.sequence,
      precedingBytes: precedingBytes.as('preceding_bytes'),
    })
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.sequence, sequence)))
    .orderBy(records.sequence)
    .limit(MAX_PAGE_CHANGE_COUNT)
    .as('candidates');
  const rows = await database
    .select({ type: candidates.type, record: candidates.data, sequence: candidates.sequence })
    .from(candidates)
    .where(lt(candidates.precedingBytes, TARGET_PAGE_BYTES))
    .orderBy(candidates.sequence);
  return rows as SequencedChange[];
}

/**
 * Upserts `changes`, which must have distinct keys. `transaction` must hold the account lock: it
 * makes sequence numbers commit in order, so that a pull never skips one.
 */
export async function writeChanges(
  transaction: Queryable,
  userId: string,
  changes: Change[],
): Promise<void> {
  if (changes.length === 0) return;
  const lastSequence = await readLastSequence(transaction, userId);
  const rows = changes.map((change, index) => ({
    type: change.type,
    id: change.record.id,
    sequence: lastSequence + index + 1,
    attachment_id: getAttachmentKey(change)?.id,
    data: change.record,
  }));
  // One JSON parameter is much cheaper to build and to plan than a parameter for each value.
  await transaction
    .insert(records)
    .select(
      sql`select ${userId}::uuid, type, id, sequence, attachment_id, octet_length(data::text), data
          from json_to_recordset(${JSON.stringify(rows)})
          as change(type text, id uuid, sequence bigint, attachment_id uuid, data json)`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.id, records.type],
      set: {
        sequence: sql`excluded.sequence`,
        attachmentId: sql`excluded.attachment_id`,
        byteCount: sql`excluded.byte_count`,
        data: sql`excluded.data`,
      },
    });
}
