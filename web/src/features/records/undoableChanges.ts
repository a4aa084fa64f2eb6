import type { Position } from '@sidehill/core/geodesy';
import type { RecordColor } from '@sidehill/core/records';
import type { RecordEdit } from '../../services/records';
import type { UndoableChange } from '../../services/undoHistory';
import type { SavedRecord } from '../../storage/recordCache';
import { formatRecordsSubject } from './labels';

export function createDeletion(savedRecords: SavedRecord[], nowMs: number): UndoableChange {
  return createChange('Deleted', savedRecords, { deletedAt: new Date(nowMs).toISOString() });
}

/** Leaves out favourites, which have no colour. */
export function createRecoloring(savedRecords: SavedRecord[], color: RecordColor): UndoableChange {
  const coloredRecords = savedRecords.filter(({ type }) => type !== 'favorite');
  return createChange('Recoloured', coloredRecords, { color });
}

/** Clears `altM`, which was measured at the previous position. */
export function createMove(savedRecord: SavedRecord, position: Position): UndoableChange {
  return createChange('Moved', [savedRecord], { ...position, altM: null });
}

/** Undoing the change restores only `fields`, so it keeps any later edit of another field. */
function createChange(
  verb: string,
  savedRecords: SavedRecord[],
  fields: RecordEdit['fields'],
): UndoableChange {
  return {
    message: `${verb} ${formatRecordsSubject(savedRecords)}`,
    edits: savedRecords.map(({ type, record }) => ({ type, id: record.id, fields })),
    undoEdits: savedRecords.map(({ type, record }) => ({
      type,
      id: record.id,
      fields: Object.fromEntries(Object.entries(record).filter(([name]) => name in fields)),
    })),
  };
}
