import { existsSync } from 'node:fs';
import path from 'node:path';

const referenceDataDirectory = process.env.REFERENCE_DATA_DIR ?? '';

/** False where REFERENCE_DATA_DIR is unset or absent; reference tests are then skipped. */
export const hasReferenceData = existsSync(referenceDataDirectory);

export function getReferencePath(relativePath: string): string {
  return path.resolve(referenceDataDirectory, relativePath);
}
