import { type Change, type PullResponse, STALE_CURSOR_CODE } from '@sidehill/core/sync';
import type { Database } from '@sidehill/db/connection';
import { HttpError } from '../http/errors';
import { formatCursor, parseCursor, readLastSequence, readSyncEpoch } from './cursor';
import { findMissingAttachments } from './missingAttachments';
import { readChangesAfter } from './readChangesAfter';

/** Returns the page after the cursor `since`, or the first page without one. */
export async function readPullPage(
  database: Database,
  userId: string,
  since: string | undefined,
): Promise<Omit<PullResponse, 'serverTime'>> {
  const [epoch, lastSequence] = await Promise.all([
    readSyncEpoch(database),
    readLastSequence(database, userId),
  ]);
  const cursor = since ? parseCursor(since) : { epoch, sequence: 0 };
  // A cursor past the last write also reveals a restore, even if the epoch was not rotated.
  if (cursor?.epoch !== epoch || cursor.sequence > lastSequence) {
    throw new HttpError(
      409,
      STALE_CURSOR_CODE,
      'The "since" cursor is not current. Push every record and pull from the start.',
    );
  }

  const rows = await readChangesAfter(database, userId, cursor.sequence);
  const endSequence = rows.at(-1)?.sequence ?? cursor.sequence;
  const hasMore = endSequence < lastSequence;
  return {
    changes: rows.map((row) => toPulledChange(row, userId)),
    cursor: formatCursor({ epoch, sequence: endSequence }),
    hasMore,
    missingAttachments: hasMore ? [] : await findMissingAttachments(database, userId),
  };
}

/** Adds `userId` to `record` itself, which is much faster than copying it. */
function toPulledChange({ type, record }: Change, userId: string): Change {
  return { type, record: Object.assign(record, { userId }) } as Change;
}
