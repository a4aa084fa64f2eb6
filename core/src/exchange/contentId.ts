import { v5 as createNameBasedUuid } from 'uuid';
import type { Position } from '../geodesy';

/** Changing this or the fingerprint makes every earlier import look new. */
const UUID_NAMESPACE = '6f1d0c1e-5b0a-4c57-9d0e-2a7b8f3c4e91';
const COORDINATE_DECIMAL_COUNT = 6;

/** Removes the differences in a name that a reader cannot see. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/[\n\t\u00A0]+/g, ' ');
}

/**
 * Returns the id of an imported record, which is the same in every import and in both formats.
 * @param occurrenceIndex Distinguishes records of one file that have the same name and positions.
 */
export function createContentId(
  name: string,
  positions: readonly Position[],
  occurrenceIndex = 0,
): string {
  const latSum = positions.reduce((sum, { lat }) => sum + lat, 0);
  // The remainder makes 180 and -180 equal, since GPX allows only the latter.
  const lonSum = positions.reduce((sum, { lon }) => sum + (lon % 180), 0);
  const fingerprint = JSON.stringify([
    normalizeName(name),
    positions.length,
    latSum.toFixed(COORDINATE_DECIMAL_COUNT),
    lonSum.toFixed(COORDINATE_DECIMAL_COUNT),
    occurrenceIndex,
  ]);
  return createNameBasedUuid(fingerprint, UUID_NAMESPACE);
}
