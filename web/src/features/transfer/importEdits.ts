import type { ImportResult } from '@sidehill/core/import';
import type { RecordType } from '@sidehill/core/records';
import type { RecordEdit } from '../../services/records';

/** Returns the edits that create the records of `result`. An untimed track starts at `nowMs`. */
export function buildImportEdits(
  { markers, shapes, tracks, favorites }: ImportResult,
  nowMs: number,
): RecordEdit[] {
  const now = new Date(nowMs).toISOString();
  return [
    ...markers.map((marker) => buildEdit('marker', marker)),
    ...shapes.map((shape) => buildEdit('shape', shape)),
    ...tracks.map(({ points, ...track }) =>
      buildEdit('track', { ...track, startedAt: track.startedAt ?? now }),
    ),
    ...favorites.map((favorite) => buildEdit('favorite', favorite)),
  ];
}

function buildEdit(type: RecordType, fields: RecordEdit['fields'] & { id: string }): RecordEdit {
  return { type, id: fields.id, fields };
}
