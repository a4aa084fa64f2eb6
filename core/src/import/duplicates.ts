import type { RecordType } from '../records';
import type { RecordKey } from '../sync';
import type { ImportResult } from './result';

/** Returns `result` with a warning in place of each record that the account already has. */
export function excludeExistingRecords(
  result: ImportResult,
  hasRecord: (key: RecordKey) => boolean,
  reason = 'You already have it.',
): ImportResult {
  const warnings = [...result.warnings];
  // An earlier import may have converted a line to a track, or read it as a track from GPX.
  const existingIds = new Set(
    result.shapes.map(({ id }) => id).filter((id) => hasRecord({ type: 'track', id })),
  );

  function keepNewRecords<Item extends { id: string; name: string }>(
    type: RecordType,
    records: Item[],
  ): Item[] {
    const newRecords: Item[] = [];
    for (const record of records) {
      if (existingIds.has(record.id) || hasRecord({ type, id: record.id })) {
        existingIds.add(record.id);
        warnings.push({ kind: 'skipped', subject: record.name, reason });
      } else {
        newRecords.push(record);
      }
    }
    return newRecords;
  }

  const newRecordLists = {
    markers: keepNewRecords('marker', result.markers),
    tracks: keepNewRecords('track', result.tracks),
    shapes: keepNewRecords('shape', result.shapes),
    favorites: keepNewRecords('favorite', result.favorites),
  };
  return {
    ...newRecordLists,
    lineTracks: result.lineTracks.filter(({ id }) => !existingIds.has(id)),
    photos: result.photos.filter(({ recordId }) => !existingIds.has(recordId)),
    warnings,
  };
}
