import type { SyncContext } from './context';
import type { Downloads } from './downloads';
import { isAttachmentEntry } from './queue';
import { uploadAttachment } from './uploads';

/**
 * Uploads, then downloads, one attachment at a time while `canTransfer` returns true. A transfer
 * that fails blocks no other; its error is thrown at the end.
 */
export async function syncAttachments(
  context: SyncContext,
  downloads: Downloads,
  canTransfer: () => boolean,
): Promise<void> {
  const uploadEntries = context.queue.listPending().filter(isAttachmentEntry);
  const transfers = [
    ...uploadEntries.map((entry) => () => uploadAttachment(context, entry)),
    ...downloads.listAvailable().map((key) => () => downloads.downloadAttachment(key)),
  ];
  const errors: unknown[] = [];
  for (const runTransfer of transfers) {
    if (!canTransfer()) break;
    await runTransfer().catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
