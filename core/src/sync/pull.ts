import { z } from 'zod';
import { ApiError } from '../api';
import { pullChanges } from './api';
import { mergeServerChanges } from './conflicts';
import type { SyncContext } from './context';
import type { Downloads } from './downloads';
import { type ReceivedPage, STALE_CURSOR_CODE } from './protocol';
import { readState, writeState } from './state';
import type { SyncStateStorage } from './storage';
import { reconcileUploads } from './uploads';

const checkpointSchema = z.object({
  /** Empty for the start. */
  cursor: z.string(),
  /** The cursor before the first page that had an unreadable change. */
  retryCursor: z.string().optional(),
  lastSyncedAtMs: z.number().nullable(),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

/** Returns null before the first pull. */
export function readCheckpoint(state: SyncStateStorage): Promise<Checkpoint | null> {
  return readState(state, 'cursor', checkpointSchema);
}

/** Makes the next pull repeat the unreadable changes, which an updated app can read. */
export async function rewindToUnreadableChanges(state: SyncStateStorage): Promise<void> {
  const checkpoint = await readCheckpoint(state);
  if (checkpoint?.retryCursor === undefined) return;
  const { retryCursor, lastSyncedAtMs } = checkpoint;
  await writeState(state, 'cursor', { cursor: retryCursor, lastSyncedAtMs });
}

/** Pulls and merges every page after the stored cursor. */
export async function pullNewRecords(context: SyncContext, downloads: Downloads): Promise<void> {
  let page: ReceivedPage;
  do {
    page = await pullPage(context, downloads);
  } while (page.hasMore);
  downloads.setUnavailable(page.missingAttachments);
  await reconcileUploads(context, page.missingAttachments);
}

async function pullPage(context: SyncContext, downloads: Downloads): Promise<ReceivedPage> {
  const { api, clock, records, serverClock, state } = context;
  // Read for each page, because another browser tab may have advanced it.
  const checkpoint = await readCheckpoint(state);
  const cursor = checkpoint?.cursor ?? '';
  const page = await serverClock.calibrateWith(() => pullChanges(api, cursor || null));
  await mergeServerChanges(records, page.changes);
  downloads.addReferencedBy(page.changes);
  const lastSyncedAtMs = page.hasMore ? (checkpoint?.lastSyncedAtMs ?? null) : clock.getNowMs();
  const retryCursor = checkpoint?.retryCursor ?? (page.hasUnreadableChanges ? cursor : undefined);
  await writeState(state, 'cursor', { cursor: page.cursor, retryCursor, lastSyncedAtMs });
  return page;
}

export function isStaleCursorError(error: unknown): boolean {
  return error instanceof ApiError && error.code === STALE_CURSOR_CODE;
}
