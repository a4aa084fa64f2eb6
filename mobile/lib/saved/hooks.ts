import { calculatePathBounds, type Position } from '@sidehill/core/geodesy';
import { calculateShapeBounds } from '@sidehill/core/measure';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { navigateToMap } from '@/lib/map/hooks';
import { useAccount } from '@/lib/services/hooks';
import { listSavedItems, type SavedItem } from './savedItems';

/** Returns all of the user's records. A hidden screen is not updated until it is focused again. */
export function useSavedItems(): SavedItem[] {
  const { records, trackSummaries } = useAccount();
  const [liveRecords, setLiveRecords] = useState(records.store.getState);
  useFocusEffect(
    useCallback(() => {
      setLiveRecords(records.store.getState());
      return records.store.subscribe((state) => setLiveRecords(state));
    }, [records]),
  );
  return useMemo(() => listSavedItems(liveRecords, trackSummaries), [liveRecords, trackSummaries]);
}

/**
 * Returns the point that a list measures distances from: the last fix, or else the map's centre.
 * It changes only when the screen gains focus, so rows do not move under the user's finger.
 */
export function useListOrigin(): Position {
  const { location, map } = useAccount();
  const getOrigin = useCallback(
    (): Position => location.store.getState().lastFix ?? map.getCenter(),
    [location, map],
  );
  const [origin, setOrigin] = useState(getOrigin);
  useFocusEffect(useCallback(() => setOrigin(getOrigin()), [getOrigin]));
  return origin;
}

/** Returns a function that shows an item on the Map, with its sheet open. */
export function useOpenSavedItem(): (item: SavedItem) => void {
  const { map, trackSummaries } = useAccount();

  function moveCamera({ type, record }: SavedItem): void {
    switch (type) {
      case 'marker':
        return map.showPosition(record);
      case 'favorite':
        return map.showPosition(record, record.zoom);
      case 'shape':
        return map.showBounds(calculateShapeBounds(record));
      case 'track': {
        const path = trackSummaries.readSummary(record.id)?.outline.flat() ?? [];
        if (path.length > 0) map.showBounds(calculatePathBounds(path));
      }
    }
  }

  return (item) => {
    map.setMode({ name: item.type, id: item.record.id });
    moveCamera(item);
    navigateToMap();
  };
}
