import type { LonLat } from '@sidehill/core/geodesy';
import { addUndoStep, moveHandle } from '@sidehill/core/measure';
import { memo, type ReactNode } from 'react';
import { DragHandle } from '@/components/map/DragHandle';
import { useAccount } from '@/lib/services/hooks';

/** A longer number does not fit on a handle. */
const MAX_SHOWN_NUMBER = 999;

interface DrawingHandleProps {
  index: number;
  lonLat: LonLat;
  isLive: boolean;
}

/** A numbered point of the drawing. */
export const DrawingHandle = memo(function DrawingHandle({
  index,
  ...handleProps
}: DrawingHandleProps): ReactNode {
  const { updateDrawing } = useAccount().measure;
  return (
    <DragHandle
      label={`Point ${index + 1}`}
      text={index < MAX_SHOWN_NUMBER ? String(index + 1) : undefined}
      {...handleProps}
      onDragStart={() => updateDrawing(addUndoStep)}
      onDrag={(newLonLat) => updateDrawing((drawing) => moveHandle(drawing, index, newLonLat))}
    />
  );
});
