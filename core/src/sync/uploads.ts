import { ApiError } from '../api';
import { uploadPhoto, uploadTrackPoints } from './api';
import type { SyncContext } from './context';
import { formatKey } from './keys';
import type { MissingAttachment } from './protocol';
import { isAttachmentEntry } from './queue';

/** The statuses with which the server refuses the content itself, so that a retry cannot help. */
const REJECTION_STATUSES = [400, 413, 415];

/** Queues those of `missingAttachments` that this device holds. */
export async function enqueueUploads(
  { attachments, queue }: SyncContext,
  missingAttachments: MissingAttachment[],
): Promise<void> {
  const isHeld = await Promise.all(missingAttachments.map((key) => attachments.hasAttachment(key)));
  const heldAttachments = missingAttachments.filter((_, index) => isHeld[index]);
  if (heldAttachments.length === 0) return;
  queue.addAbsentEntries(heldAttachments);
  await queue.saveEntries();
}

/** Makes the queued uploads match `missingAttachments`, which must cover the whole account. */
export async function reconcileUploads(
  context: SyncContext,
  missingAttachments: MissingAttachment[],
): Promise<void> {
  const { queue } = context;
  const missingKeys = new Set(missingAttachments.map(formatKey));
  const uploads = [...queue.listPending(), ...queue.listRejected()].filter(isAttachmentEntry);
  queue.removeEntries(uploads.filter((entry) => !missingKeys.has(formatKey(entry))));
  await enqueueUploads(context, missingAttachments);
}

export async function uploadAttachment(
  context: SyncContext,
  entry: MissingAttachment,
): Promise<void> {
  const { attachments, queue } = context;
  try {
    if (await attachments.hasAttachment(entry)) await sendAttachment(context, entry);
    queue.removeEntries([entry]);
  } catch (error) {
    if (!(error instanceof ApiError && REJECTION_STATUSES.includes(error.status))) throw error;
    queue.rejectEntry(entry, entry.recordName, error.message);
  }
}

async function sendAttachment(
  { api, attachments }: SyncContext,
  { type, id }: MissingAttachment,
): Promise<void> {
  if (type === 'photo') await uploadPhoto(api, id, await attachments.readPhoto(id));
  else await uploadTrackPoints(api, id, await attachments.readTrackPoints(id));
}
