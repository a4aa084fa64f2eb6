import type { RecordType } from '../records';
import type { RecordKey } from '../sync';
import type { ImportResult } from './result';

/** Returns `result` with a warning in place of each record that the account already has. */
export function excludeExistingRecords(
  result: ImportResult,
  hasRecord: (key: RecordKey) => boolean,
): ImportResult {
  const warnings = [...result.warnings];

  function keepNewRecords<Item extends { id: string; name: string }>(
    type: RecordType,
    records: Item[],
  ): Item[] {
    const newRecords: Item[] = [];
    for (const record of records) {
      if (hasRecord({ type, id: record.id })) {
        warnings.push({ kind: 'skipped', subject: record.name, reason: 'You already have it.' });
      } else {
        newRecords.push(record);
      }
    }
    return newRecords;
  }

  return {
    markers: keepNewRecords('marker', result.markers),
    tracks: keepNewRecords('track', result.tracks),
    shapes: keepNewRecords('shape', result.shapes),
    favorites: keepNewRecords('favorite', result.favorites),
    warnings,
  };
}
