export const PHOTO_DIRECTORY = 'photos';

/** Returns the photo's path in the account's file storage. */
export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}
