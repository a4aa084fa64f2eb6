import type { ImportResult } from '@sidehill/core/import';
import type { RecordType } from '@sidehill/core/records';
import type { AttachmentStorage } from '@sidehill/core/sync';
import { v4 as createId } from 'uuid';
import type { RecordEdit } from '../../services/records';

/** Returns the edits that create the records of `result`. An untimed track starts at `nowMs`. */
export function buildImportEdits(
  { markers, shapes, tracks, favorites }: ImportResult,
  nowMs: number,
): RecordEdit[] {
  const now = new Date(nowMs).toISOString();
  return [
    ...markers.map((marker) => buildEdit('marker', marker)),
    ...shapes.map((shape) => buildEdit('shape', shape)),
    ...tracks.map(({ points, ...track }) =>
      buildEdit('track', { ...track, startedAt: track.startedAt ?? now }),
    ),
    ...favorites.map((favorite) => buildEdit('favorite', favorite)),
  ];
}

function buildEdit(type: RecordType, fields: RecordEdit['fields'] & { id: string }): RecordEdit {
  return { type, id: fields.id, fields };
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
