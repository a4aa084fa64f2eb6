import type { SyncContext } from './context';
import type { Downloads } from './downloads';
import { isStaleCursorError, pullNewRecords, readCheckpoint } from './pull';
import { pushPendingRecords } from './push';
import { writeState } from './state';

/** Pushes, then pulls. If the server was restored from a backup, exchanges every record. */
export async function syncRecords(context: SyncContext, downloads: Downloads): Promise<void> {
  try {
    await pushAndPull(context, downloads);
  } catch (error) {
    if (!isStaleCursorError(error)) throw error;
    await context.records.markAllUnsynced();
    await enqueueUnsyncedRecords(context);
    // Cleared last, so that a crash repeats the steps above.
    await writeState(context.state, 'cursor', null);
    await pushAndPull(context, downloads);
  }
}

export async function enqueueUnsyncedRecords({ queue, records }: SyncContext): Promise<void> {
  queue.addAbsentEntries(await records.listUnsyncedKeys());
}

async function pushAndPull(context: SyncContext, downloads: Downloads): Promise<void> {
  // Only a cursor reveals a restore, so nothing is pushed until there is one.
  if ((await readCheckpoint(context.state)) === null) await pullNewRecords(context, downloads);
  await pushPendingRecords(context);
  await pullNewRecords(context, downloads);
}
