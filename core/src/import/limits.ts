import { ImportError } from './errors';

const MAX_FILE_BYTES = 100_000_000;
const MAX_DECOMPRESSED_BYTES = 250_000_000;
const MAX_NESTING_DEPTH = 100;

export function checkImportFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new ImportError('This is over the limit of 100 MB. Import it in smaller parts.');
  }
}

export function checkDecompressedSize(byteCount: number): void {
  if (byteCount > MAX_DECOMPRESSED_BYTES) {
    throw new ImportError(
      'This file unpacks to more than the limit of 250 MB. Export it in smaller parts.',
    );
  }
}

export function checkNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ImportError(
      'This file is nested deeper than the limit of 100 levels. It may be damaged.',
    );
  }
}
