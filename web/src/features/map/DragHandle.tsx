import { type Position, toLonLat } from '@sidehill/core/geodesy';
import { Marker } from '@vis.gl/react-maplibre';
import type { KeyboardEvent, ReactNode } from 'react';
import { fromLngLat } from './camera';
import { useMapInstance } from './hooks';

const KEY_STEP_PX = 8;
const ARROW_DIRECTIONS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

interface DragHandleProps {
  label: string;
  position: Position;
  onMoveStart?: () => void;
  onMove: (position: Position) => void;
  onMoveEnd?: (position: Position) => void;
  /** Called for a right click and for the Delete key. */
  onRemove?: () => void;
  children: ReactNode;
}

/** A point on the map that the mouse drags and the arrow keys move. */
export function DragHandle({
  label,
  position,
  onMoveStart,
  onMove,
  onMoveEnd,
  onRemove,
  children,
}: DragHandleProps): ReactNode {
  const map = useMapInstance();

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Delete' || event.key === 'Backspace') onRemove?.();
    const direction = ARROW_DIRECTIONS[event.key];
    if (!direction) return;
    // Stopped in the capture phase, before MapLibre pans the map.
    event.stopPropagation();
    if (!event.repeat) onMoveStart?.();
    const { x, y } = map.project(toLonLat(position));
    onMove(
      fromLngLat(map.unproject([x + direction[0] * KEY_STEP_PX, y + direction[1] * KEY_STEP_PX])),
    );
  }

  return (
    <Marker
      longitude={position.lon}
      latitude={position.lat}
      draggable
      onClick={({ originalEvent }) => originalEvent.stopPropagation()}
      onDragStart={onMoveStart}
      onDrag={({ lngLat }) => onMove(fromLngLat(lngLat))}
      onDragEnd={({ lngLat }) => onMoveEnd?.(fromLngLat(lngLat))}
    >
      <button
        type="button"
        aria-label={label}
        className="grid min-h-6 min-w-6 cursor-move place-items-center rounded-pill"
        onKeyDownCapture={handleKeyDown}
        onKeyUp={({ key }) => key in ARROW_DIRECTIONS && onMoveEnd?.(position)}
        onContextMenu={(event) => {
          event.preventDefault();
          onRemove?.();
        }}
      >
        {children}
      </button>
    </Marker>
  );
}
