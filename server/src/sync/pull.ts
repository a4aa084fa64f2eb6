import { type PullResponse, STALE_CURSOR_CODE } from '@sidehill/core/sync';
import type { Database } from '@sidehill/db/connection';
import { HttpError } from '../http/errors';
import { formatCursor, parseCursor, readLastSequence, readSyncEpoch } from './cursor';
import { findMissingAttachments } from './missingAttachments';
import { readChangesAfter, type StoredChange } from './readChangesAfter';

export type PullPage = Omit<PullResponse, 'changes' | 'serverTime'> & { changes: StoredChange[] };

/** Returns the page after the cursor `since`, or the first page without one. */
export async function readPullPage(
  database: Database,
  userId: string,
  since: string | undefined,
): Promise<PullPage> {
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

  const changes = await readChangesAfter(database, userId, cursor.sequence);
  const endSequence = changes.at(-1)?.sequence ?? cursor.sequence;
  const hasMore = endSequence < lastSequence;
  return {
    changes,
    cursor: formatCursor({ epoch, sequence: endSequence }),
    hasMore,
    missingAttachments: hasMore ? [] : await findMissingAttachments(database, userId),
  };
}

/** Returns a `PullResponse` as JSON. The stored records are JSON already and are not parsed. */
export function serializePullPage({ changes, ...page }: PullPage, serverTime: string): string {
  const changesJson = changes
    .map(({ type, recordJson }) => `{"type":"${type}","record":${recordJson}}`)
    .join(',');
  const otherFieldsJson = JSON.stringify({ ...page, serverTime }).slice(1, -1);
  return `{"changes":[${changesJson}],${otherFieldsJson}}`;
}
