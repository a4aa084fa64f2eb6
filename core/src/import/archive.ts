import { type UnzipFileInfo, unzipSync } from 'fflate';
import { ImportError } from './errors';
import { checkDecompressedSize } from './limits';

const ZIP_SIGNATURE = [0x50, 0x4b];
/** Leaves out the `._name` metadata files that macOS adds to an archive. */
const DOCUMENT_NAME_PATTERN = /(^|\/)(?!\._)[^/]*\.(kml|gpx)$/i;

/** Returns the KML and GPX members of a KMZ or ZIP archive, or `bytes` itself if it is neither. */
export function extractDocuments(bytes: Uint8Array): Uint8Array[] {
  if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return [bytes];
  const documents = unzipDocuments(bytes);
  if (documents.length === 0) throw new ImportError('This archive holds no KML or GPX file.');
  return documents;
}

function unzipDocuments(bytes: Uint8Array): Uint8Array[] {
  let totalByteCount = 0;

  // fflate never outputs more than a member's declared size, so that size bounds the memory.
  function selectMember({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (!DOCUMENT_NAME_PATTERN.test(name)) return false;
    totalByteCount += Math.max(size, originalSize);
    checkDecompressedSize(totalByteCount);
    return true;
  }

  try {
    return Object.values(unzipSync(bytes, { filter: selectMember }));
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError('This archive is damaged or needs a password. Export it again.', {
      cause,
    });
  }
}
