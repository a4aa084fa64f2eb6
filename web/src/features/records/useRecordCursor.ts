import { useState } from 'react';
import { useMapCursor, useMapEvent } from '../map/hooks';
import { findRecordAt } from './hitTest';

/** Shows the pointer cursor while the mouse is over a record. */
export function useRecordCursor(): void {
  const [isOverRecord, setIsOverRecord] = useState(false);
  useMapCursor(isOverRecord ? 'pointer' : null);
  useMapEvent('mousemove', ({ target, point }) => {
    if (!target.isMoving()) setIsOverRecord(findRecordAt(target, point) !== null);
  });
}
