import type { ImportedPhoto, ImportWarning } from './result';

const MISSING_PHOTO_REASON = "It shows a photo that isn't inside this file.";

export interface IllustratedRecord {
  id: string;
  name: string;
  imageUrls: string[];
}

/**
 * Gives each record those of its images that the archive holds. An image that several records show
 * may be a logo, so only the first of them gets it, after its own images.
 */
export function selectPhotos(
  records: IllustratedRecord[],
  imagesByPath: Map<string, Uint8Array>,
): { photos: ImportedPhoto[]; warnings: ImportWarning[] } {
  const images = new Map([...imagesByPath].map(([path, bytes]) => [normalizePath(path), bytes]));
  const photosByPath = new Map<string, ImportedPhoto>();
  const sharedPhotos = new Set<ImportedPhoto>();
  const warnings: ImportWarning[] = [];

  for (const { id, name, imageUrls } of records) {
    const paths = [...new Set(imageUrls.map(normalizePath))];
    for (const path of paths.filter((path) => images.has(path))) {
      const earlierPhoto = photosByPath.get(path);
      if (earlierPhoto) sharedPhotos.add(earlierPhoto);
      else photosByPath.set(path, { recordId: id, bytes: images.get(path)! });
    }
    if (paths.some((path) => !images.has(path))) {
      warnings.push({ kind: 'shortened', subject: name, reason: MISSING_PHOTO_REASON });
    }
  }
  const ownPhotos = [...photosByPath.values()].filter((photo) => !sharedPhotos.has(photo));
  return { photos: [...ownPhotos, ...sharedPhotos], warnings };
}

/** Removes the ways in which a link differs from the archive path that it names. */
function normalizePath(path: string): string {
  return decodePercentEscapes(path)
    .replaceAll('\\', '/')
    .replace(/^(\.{0,2}\/)+/, '')
    .normalize('NFC')
    .toLowerCase();
}

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // The percent sign is part of the file name.
    return text;
  }
}
