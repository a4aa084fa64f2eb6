import type { RecordType } from '@sidehill/core/records';
import type { Database } from '@sidehill/db/connection';
import { records } from '@sidehill/db/schema/sync';
import { and, eq, gt, lt, min, sql } from 'drizzle-orm';

const PAGE_SEQUENCE_COUNT = 500;
/** Small enough for a weak signal. The last record of a page may exceed it. */
const TARGET_PAGE_BYTES = 250_000;

export interface StoredChange {
  type: RecordType;
  recordJson: string;
  sequence: number;
}

/** Returns the next page of the writes after `sequence`, in commit order. */
export function readChangesAfter(
  database: Database,
  userId: string,
  sequence: number,
): Promise<StoredChange[]> {
  const isUnread = and(eq(records.userId, userId), gt(records.sequence, sequence));
  const firstSequence = database
    .select({ sequence: min(records.sequence) })
    .from(records)
    .where(isUnread);
  const precedingBytes = sql`sum(${records.byteCount}) over (order by ${records.sequence}) - ${records.byteCount}`;
  // A range bounds the work. With LIMIT, and statistics that predate a large import, PostgreSQL
  // sorts all of the user's unread rows for every page.
  const candidates = database
    .select({
      type: records.type,
      data: records.data,
      sequence: records.sequence,
      precedingBytes: precedingBytes.as('preceding_bytes'),
    })
    .from(records)
    .where(and(isUnread, lt(records.sequence, sql`${firstSequence} + ${PAGE_SEQUENCE_COUNT}`)))
    .as('candidates');
  return database
    .select({
      type: candidates.type,
      recordJson: sql<string>`${candidates.data}::text`,
      sequence: candidates.sequence,
    })
    .from(candidates)
    .where(lt(candidates.precedingBytes, TARGET_PAGE_BYTES))
    .orderBy(candidates.sequence);
}
