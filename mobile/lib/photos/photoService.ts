import { isNotNull } from 'drizzle-orm';
import { markers } from '@/lib/records/tables';
import type { AccountContext } from '@/lib/services/context';
import { getPhotoPath, PHOTO_DIRECTORY } from './photoPath';

export interface PhotoService {
  /** Resizes and stores the photo at `uri`, and resolves with its new id. */
  storePhoto(uri: string): Promise<string>;
  /** Returns null for a photo from another device that has not been downloaded yet. */
  getPhotoUri(photoId: string): string | null;
}

export function createPhotoService({
  adapters,
  database,
  files,
}: Pick<AccountContext, 'adapters' | 'database' | 'files'>): PhotoService {
  /** Deletes the photos of discarded edits. No editor is open while the account opens. */
  function deleteUnusedPhotos(): void {
    const fileNames = files.listDirectory(PHOTO_DIRECTORY);
    if (fileNames.length === 0) return;
    const rows = database
      .select({ photoId: markers.photoId })
      .from(markers)
      .where(isNotNull(markers.photoId))
      .all();
    const usedPaths = new Set(rows.map(({ photoId }) => photoId && getPhotoPath(photoId)));
    for (const path of fileNames.map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`)) {
      if (!usedPaths.has(path)) files.deletePath(path);
    }
  }

  deleteUnusedPhotos();

  return {
    async storePhoto(uri) {
      const photoId = adapters.createId();
      await files.writeBytes(
        getPhotoPath(photoId),
        await adapters.photoDevice.encodeForStorage(uri),
      );
      return photoId;
    },
    getPhotoUri(photoId) {
      const path = getPhotoPath(photoId);
      return files.hasFile(path) ? files.getUri(path) : null;
    },
  };
}
