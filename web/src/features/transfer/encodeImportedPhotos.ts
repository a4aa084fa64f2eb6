import type { ImportedPhoto, ImportResult } from '@sidehill/core/import';
import { encodePhoto } from '../photos/encodePhoto';

/** Returns `result` with each photo as a JPEG that can sync, or a warning if it is unreadable. */
export async function encodeImportedPhotos(result: ImportResult): Promise<ImportResult> {
  const records = [...result.markers, ...result.shapes, ...result.tracks];
  const namesById = new Map(records.map(({ id, name }) => [id, name]));
  const photos: ImportedPhoto[] = [];
  const warnings = [...result.warnings];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const { recordId, bytes } of result.photos) {
    try {
      const jpeg = await encodePhoto(new Blob([bytes.slice()]));
      photos.push({ recordId, bytes: new Uint8Array(await jpeg.arrayBuffer()) });
    } catch {
      const subject = namesById.get(recordId)!;
      warnings.push({ kind: 'shortened', subject, reason: "It shows a photo that can't be read." });
    }
  }
  return { ...result, photos, warnings };
}
