import { toPosition } from '@sidehill/core/geodesy';
import { findVisibleStand } from '@sidehill/core/wind';
import type { AccountServices } from '@/lib/services/accountServices';

/** Opens HuntWind for `markerId`, or else for the visible stand nearest to the map's centre. */
export function openHuntWind(
  { map, records }: Pick<AccountServices, 'map' | 'records'>,
  markerId?: string,
): void {
  const { bounds, center } = map.store.getState().view;
  const markers = [...records.store.getState().marker.values()];
  const standId = markerId ?? findVisibleStand(markers, bounds, toPosition(center))?.id;
  map.setMode({ name: 'huntWind', standId, hourOffset: 0 });
}
