import { type UnzipFileInfo, unzipSync } from 'fflate';
import { ImportError } from './errors';
import { checkDecompressedSize } from './limits';

const ZIP_SIGNATURE = [0x50, 0x4b];
/** Leaves out the `._name` metadata files that macOS adds to an archive. */
const DOCUMENT_PATH_PATTERN = /(^|\/)(?!\._)[^/]*\.(kml|gpx)$/i;
const IMAGE_PATH_PATTERN = /\.(jpe?g|png|webp)$/i;

export interface FileContents {
  documents: Uint8Array[];
  imagesByPath: Map<string, Uint8Array>;
}

/** Unpacks a KMZ or ZIP archive. Any other file is a single document. */
export function extractContents(bytes: Uint8Array): FileContents {
  if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return { documents: [bytes], imagesByPath: new Map() };
  }
  const members = Object.entries(unzipMembers(bytes));
  const documents = members
    .filter(([path]) => DOCUMENT_PATH_PATTERN.test(path))
    .map(([, document]) => document);
  if (documents.length === 0) throw new ImportError('This archive holds no KML or GPX file.');
  return {
    documents,
    imagesByPath: new Map(members.filter(([path]) => IMAGE_PATH_PATTERN.test(path))),
  };
}

function unzipMembers(bytes: Uint8Array): Record<string, Uint8Array> {
  let totalByteCount = 0;

  // fflate never outputs more than a member's declared size, so that size bounds the memory.
  function selectMember({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (!DOCUMENT_PATH_PATTERN.test(name) && !IMAGE_PATH_PATTERN.test(name)) return false;
    totalByteCount += Math.max(size, originalSize);
    checkDecompressedSize(totalByteCount);
    return true;
  }

  try {
    return unzipSync(bytes, { filter: selectMember });
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError('This archive is damaged or needs a password. Export it again.', {
      cause,
    });
  }
}
