import { ApiError } from '../api';
import { downloadPhoto, downloadTrackPoints } from './api';
import type { SyncDependencies } from './context';
import { formatKey, getAttachmentKey } from './keys';
import type { Change } from './protocol';
import type { AttachmentKey } from './storage';

/** The attachments that local records refer to and that this device may lack. */
export interface Downloads {
  addKeys(keys: AttachmentKey[]): void;
  addReferencedBy(changes: Change[]): void;
  /** Sets the attachments that have not reached the server. They wait for a later pull. */
  setUnavailable(keys: AttachmentKey[]): void;
  listAvailable(): AttachmentKey[];
  /** Downloads and stores the attachment, unless the device already holds it. */
  downloadAttachment(key: AttachmentKey): Promise<void>;
}

export function createDownloads({ api, attachments }: SyncDependencies): Downloads {
  const candidates = new Map<string, AttachmentKey>();
  let availableKeys: AttachmentKey[] = [];

  function addKeys(keys: AttachmentKey[]): void {
    for (const key of keys) candidates.set(formatKey(key), key);
  }

  async function fetchAndStore({ type, id }: AttachmentKey): Promise<void> {
    if (type === 'photo') await attachments.writePhoto(id, await downloadPhoto(api, id));
    else await attachments.writeTrackPoints(id, await downloadTrackPoints(api, id));
  }

  return {
    addKeys,
    addReferencedBy: (changes) =>
      addKeys(changes.flatMap((change) => getAttachmentKey(change) ?? [])),
    setUnavailable(keys) {
      const unavailableKeys = new Set(keys.map(formatKey));
      availableKeys = [...candidates.values()].filter(
        (key) => !unavailableKeys.has(formatKey(key)),
      );
    },
    listAvailable: () => availableKeys.filter((key) => candidates.has(formatKey(key))),
    async downloadAttachment(key) {
      try {
        if (!(await attachments.hasAttachment(key))) await fetchAndStore(key);
      } catch (error) {
        // After a 404, no record on the server refers to it. If one does again, a pull adds it.
        if (!(error instanceof ApiError && error.status === 404)) throw error;
      }
      if (candidates.get(formatKey(key)) === key) candidates.delete(formatKey(key));
    },
  };
}
