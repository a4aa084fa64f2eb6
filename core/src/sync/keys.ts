import type { Change } from './protocol';
import type { AttachmentKey, RecordKey } from './storage';

/** Returns a string that identifies `key` in a Map or Set. */
export function formatKey(key: RecordKey | AttachmentKey): string {
  return `${key.type}:${key.id}`;
}

export function getRecordKey({ type, record }: Change): RecordKey {
  return { type, id: record.id };
}

export function formatRecordKey(change: Change): string {
  return formatKey(getRecordKey(change));
}

/** Returns the attachment that a record refers to, or null if it has none or is deleted. */
export function getAttachmentKey({ type, record }: Change): AttachmentKey | null {
  if (record.deletedAt !== null) return null;
  if (type === 'track') return { type: 'trackPoints', id: record.id };
  if (type === 'marker' && record.photoId !== null) return { type: 'photo', id: record.photoId };
  return null;
}
