import type { LonLat } from '@sidehill/core/geodesy';
import { addUndoStep, moveHandle } from '@sidehill/core/measure';
import { memo, type ReactNode } from 'react';
import { DragHandle } from '@/components/map/DragHandle';
import { useAccount } from '@/lib/services/hooks';

interface DrawingHandleProps {
  index: number;
  lonLat: LonLat;
}

/** A numbered point of the drawing. */
export const DrawingHandle = memo(function DrawingHandle({
  index,
  lonLat,
}: DrawingHandleProps): ReactNode {
  const { updateDrawing } = useAccount().measure;
  return (
    <DragHandle
      label={`Point ${index + 1}`}
      text={String(index + 1)}
      lonLat={lonLat}
      onDragStart={() => updateDrawing(addUndoStep)}
      onDrag={(newLonLat) => updateDrawing((drawing) => moveHandle(drawing, index, newLonLat))}
    />
  );
});
