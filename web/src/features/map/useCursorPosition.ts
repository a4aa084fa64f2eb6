import type { Position } from '@sidehill/core/geodesy';
import { useState } from 'react';
import { fromLngLat } from './camera';
import { useMapEvent } from './hooks';

/** Returns the position under the mouse, or null while it is off the map or over a handle. */
export function useCursorPosition(): Position | null {
  const [position, setPosition] = useState<Position | null>(null);
  useMapEvent('mousemove', ({ lngLat, originalEvent, target }) => {
    // A pan keeps the same position under the mouse.
    if (target.isMoving()) return;
    setPosition(originalEvent.target === target.getCanvas() ? fromLngLat(lngLat) : null);
  });
  useMapEvent('mouseout', () => setPosition(null));
  return position;
}
