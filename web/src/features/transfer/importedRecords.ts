import type { ImportResult } from '@sidehill/core/import';
import { type AttachmentStorage, type Change, formatRecordKey } from '@sidehill/core/sync';
import { v4 as createId } from 'uuid';
import type { SavedRecord } from '../../storage/recordCache';

/** Returns the records of `result` as if saved at `nowMs`, which is when an untimed track starts. */
export function listImportedRecords(
  { markers, shapes, tracks, favorites }: ImportResult,
  nowMs: number,
): SavedRecord[] {
  const now = new Date(nowMs).toISOString();
  const times = { updatedAt: now, deletedAt: null };
  return [
    ...markers.map((marker): Change => ({ type: 'marker', record: { ...marker, ...times } })),
    ...shapes.map((shape): Change => ({ type: 'shape', record: { ...shape, ...times } })),
    ...tracks.map(({ points, ...track }): Change => ({
      type: 'track',
      record: { ...track, ...times, startedAt: track.startedAt ?? now },
    })),
    ...favorites.map((favorite): Change => ({
      type: 'favorite',
      record: { ...favorite, ...times },
    })),
  ].map((change) => ({ ...change, key: formatRecordKey(change) }));
}

/** Stores the track points and photos of `result`, and returns it with each photo's new id set. */
export async function storeImportAttachments(
  result: ImportResult,
  attachments: AttachmentStorage,
): Promise<ImportResult> {
  for (const { id, points } of result.tracks) await attachments.writeTrackPoints(id, points);
  const markersById = new Map(result.markers.map((marker) => [marker.id, marker]));
  for (const { recordId, bytes } of result.photos) {
    const photoId = createId();
    await attachments.writePhoto(photoId, bytes.slice().buffer);
    markersById.set(recordId, { ...markersById.get(recordId)!, photoId });
  }
  return { ...result, markers: [...markersById.values()] };
}
