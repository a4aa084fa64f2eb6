import { z } from 'zod';
import { ApiError } from '../api';
import { pullChanges } from './api';
import { mergeServerChanges } from './conflicts';
import type { SyncContext } from './context';
import type { Downloads } from './downloads';
import { type PullResponse, STALE_CURSOR_CODE } from './protocol';
import { readState, writeState } from './state';
import type { SyncStateStorage } from './storage';
import { reconcileUploads } from './uploads';

const checkpointSchema = z.object({ cursor: z.string(), lastSyncedAtMs: z.number().nullable() });
type Checkpoint = z.infer<typeof checkpointSchema>;

/** Returns null before the first pull. */
export function readCheckpoint(state: SyncStateStorage): Promise<Checkpoint | null> {
  return readState(state, 'cursor', checkpointSchema);
}

/** Pulls and merges every page after the stored cursor. */
export async function pullNewRecords(context: SyncContext, downloads: Downloads): Promise<void> {
  let page: PullResponse;
  do {
    page = await pullPage(context, downloads);
  } while (page.hasMore);
  downloads.setUnavailable(page.missingAttachments);
  await reconcileUploads(context, page.missingAttachments);
}

async function pullPage(context: SyncContext, downloads: Downloads): Promise<PullResponse> {
  const { api, clock, records, serverClock, state } = context;
  // Read for each page, because another browser tab may have advanced it.
  const checkpoint = await readCheckpoint(state);
  const page = await serverClock.calibrateWith(() => pullChanges(api, checkpoint?.cursor ?? null));
  await mergeServerChanges(records, page.changes);
  downloads.addReferencedBy(page.changes);
  const lastSyncedAtMs = page.hasMore ? (checkpoint?.lastSyncedAtMs ?? null) : clock.getNowMs();
  await writeState(state, 'cursor', { cursor: page.cursor, lastSyncedAtMs });
  return page;
}

export function isStaleCursorError(error: unknown): boolean {
  return error instanceof ApiError && error.code === STALE_CURSOR_CODE;
}
