import { toLonLat } from '@sidehill/core/geodesy';
import { useAccount } from '../../services/context';
import type { SavedRecord } from '../../storage/recordCache';
import { FLIGHT_DURATION_MS, showBounds, showPosition } from '../map/camera';
import { useOptionalMap } from '../map/hooks';
import { calculateCombinedBounds } from './bounds';

/** Returns the function that moves the map to records. A single favourite restores its view. */
export function useShowRecords(): (savedRecords: SavedRecord[]) => void {
  const { recordCache } = useAccount();
  const map = useOptionalMap();

  return (savedRecords) => {
    const bounds = calculateCombinedBounds(
      savedRecords,
      recordCache.store.getState().trackGeometries,
    );
    if (!map || !bounds) return;
    const single = savedRecords.length === 1 ? savedRecords[0] : undefined;
    if (single?.type === 'favorite') {
      map.flyTo({
        center: toLonLat(single.record),
        zoom: single.record.zoom,
        duration: FLIGHT_DURATION_MS,
      });
    } else if (single?.type === 'marker') {
      showPosition(map, single.record);
    } else {
      showBounds(map, bounds);
    }
  };
}
