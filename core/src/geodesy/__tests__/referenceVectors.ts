import { readFileSync } from 'node:fs';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';

/** Returns the cases of a file of expected values, or none without the reference data. */
export function readVectorCases<Case>(fileName: string): (Case & { name: string })[] {
  if (!hasReferenceData) return [];
  return JSON.parse(readFileSync(getReferencePath(`vectors/${fileName}`), 'utf8')).cases;
}
