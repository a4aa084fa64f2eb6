import type { Database, Queryable } from '@sidehill/db/connection';
import { records, syncEpoch } from '@sidehill/db/schema/sync';
import { eq, max } from 'drizzle-orm';

const INITIAL_EPOCH = 'initial';
const CURSOR_PATTERN = /^([\w-]+)\.(\d{1,15})$/;

/** A position in one user's writes. */
export interface Cursor {
  epoch: string;
  sequence: number;
}

export function formatCursor({ epoch, sequence }: Cursor): string {
  return `${epoch}.${sequence}`;
}

/** Returns null if `text` did not come from `formatCursor`. */
export function parseCursor(text: string): Cursor | null {
  const [, epoch, sequence] = CURSOR_PATTERN.exec(text) ?? [];
  return epoch === undefined ? null : { epoch, sequence: Number(sequence) };
}

export async function readLastSequence(database: Queryable, userId: string): Promise<number> {
  const [row] = await database
    .select({ sequence: max(records.sequence) })
    .from(records)
    .where(eq(records.userId, userId));
  return row?.sequence ?? 0;
}

export async function readSyncEpoch(database: Database): Promise<string> {
  const [row] = await database.select().from(syncEpoch);
  return row?.id ?? INITIAL_EPOCH;
}

/**
 * Makes every cursor stale. The epoch is random, because a counter would repeat when the same
 * backup is restored twice.
 */
export async function rotateSyncEpoch(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.delete(syncEpoch);
    await transaction.insert(syncEpoch).values({});
  });
}
