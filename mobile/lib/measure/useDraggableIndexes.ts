import { calculateDistanceM, toPosition } from '@sidehill/core/geodesy';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMapState } from '@/lib/map/hooks';
import { useAccount } from '@/lib/services/hooks';

/** Each handle is a native view, and about 100 of them are known to freeze the map. */
export const MAX_DRAGGABLE_HANDLE_COUNT = 50;

/**
 * Returns the indexes of the drawing's points nearest the map's centre, in ascending order. Moving
 * a point does not change them, so a handle is never unmounted during its drag.
 */
export function useDraggableIndexes(): number[] {
  const { store } = useAccount().measure;
  const handleCount = useStore(store, ({ drawing }) => drawing.handles.length);
  const center = useMapState(({ settledView }) => settledView.center);
  return useMemo(() => {
    const distancesM = store
      .getState()
      .drawing.handles.map((handle) => calculateDistanceM(toPosition(center), toPosition(handle)));
    return Array.from({ length: handleCount }, (_, index) => index)
      .sort((left, right) => distancesM[left]! - distancesM[right]!)
      .slice(0, MAX_DRAGGABLE_HANDLE_COUNT)
      .sort((left, right) => left - right);
  }, [store, handleCount, center]);
}
