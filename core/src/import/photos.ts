import type { ImportedPhoto, ImportedRecord, ImportWarning } from './result';

export interface IllustratedRecord {
  imported: ImportedRecord;
  imageUrls: string[];
}

/**
 * Gives each marker the first of its images that the archive holds, and warns of all others. An
 * image that several records show is taken for a logo or a legend.
 */
export function selectPhotos(
  records: IllustratedRecord[],
  imagesByPath: Map<string, Uint8Array>,
): { photos: ImportedPhoto[]; warnings: ImportWarning[] } {
  const images = new Map([...imagesByPath].map(([path, bytes]) => [normalizePath(path), bytes]));
  const referenceCounts = new Map<string, number>();
  for (const path of records.flatMap(listImagePaths)) {
    referenceCounts.set(path, (referenceCounts.get(path) ?? 0) + 1);
  }

  const photos: ImportedPhoto[] = [];
  const warnings: ImportWarning[] = [];
  for (const illustrated of records) {
    const { type, record } = illustrated.imported;
    const paths = listImagePaths(illustrated);
    const heldPaths = paths.filter((path) => images.has(path));
    const photoPath = heldPaths.find((path) => referenceCounts.get(path) === 1);
    const addWarning = (reason: string): number =>
      warnings.push({ kind: 'shortened', subject: record.name, reason });

    if (type !== 'marker') addWarning("Only markers have photos, so its own aren't imported.");
    else if (heldPaths.length === 0) addWarning("Its photos aren't inside this file.");
    else if (photoPath === undefined)
      addWarning("A picture that other items share isn't imported.");
    else {
      photos.push({ markerId: record.id, bytes: images.get(photoPath)! });
      if (paths.length > 1) addWarning("A marker has one photo, so its others aren't imported.");
    }
  }
  return { photos, warnings };
}

function listImagePaths({ imageUrls }: IllustratedRecord): string[] {
  return [...new Set(imageUrls.map(normalizePath))];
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
