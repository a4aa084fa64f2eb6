import type { Position } from '@sidehill/core/geodesy';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../services/context';
import type { SavedRecord } from '../../storage/recordCache';
import { DragHandle } from '../map/DragHandle';
import { RecordBadge } from './RecordBadge';
import { createMove } from './undoableChanges';

interface RecordPinProps {
  savedRecord: SavedRecord;
  position: Position;
}

/** The selected marker or favourite on the map. Dropping it elsewhere saves the move. */
export function RecordPin({ savedRecord, position }: RecordPinProps): ReactNode {
  const { undoHistory } = useAccount();
  const [draggedPosition, setDraggedPosition] = useState<Position | null>(null);

  async function saveMove(newPosition: Position): Promise<void> {
    await undoHistory.applyChange(createMove(savedRecord, newPosition));
    setDraggedPosition(null);
  }

  return (
    <DragHandle
      label={`Move ${savedRecord.record.name}`}
      position={draggedPosition ?? position}
      onMove={setDraggedPosition}
      onMoveEnd={(newPosition) => void saveMove(newPosition)}
    >
      <span className="selected-pin">
        <RecordBadge savedRecord={savedRecord} />
      </span>
    </DragHandle>
  );
}
