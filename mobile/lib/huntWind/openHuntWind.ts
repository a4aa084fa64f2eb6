import { toPosition } from '@sidehill/core/geodesy';
import { findVisibleStand } from '@sidehill/core/wind';
import type { AccountServices } from '@/lib/services/accountServices';

/** Opens HuntWind for `markerId`, or else for the visible stand nearest to the map's centre. */
export function openHuntWind(
  { map, records }: Pick<AccountServices, 'map' | 'records'>,
  markerId?: string,
): void {
  const { bounds, center, zoom } = map.store.getState().view;
  const markers = records.store.getState().marker;
  const stand = markerId
    ? markers.get(markerId)
    : findVisibleStand([...markers.values()], bounds, toPosition(center));
  map.setMode({ name: 'huntWind', standId: stand?.id, hourOffset: 0 });
  if (stand) map.showPosition(stand, zoom);
}
