import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMapState } from '@/lib/map/hooks';
import { getMarkerSighting } from '@/lib/remoteMarker/markerFields';
import { useAccount } from '@/lib/services/hooks';
import { SightingLayers } from './SightingLayers';

/** Shows where to search while a ranged marker is selected or is being navigated to. */
export function SavedSightingLayers(): ReactNode {
  const { navigation, records } = useAccount();
  const selectedId = useMapState(({ mode }) => (mode?.name === 'marker' ? mode.id : undefined));
  const targetId = useStore(navigation.store, ({ target }) => target?.id);
  const markerId = selectedId ?? targetId;
  const marker = useStore(records.store, (state) =>
    markerId ? state.marker.get(markerId) : undefined,
  );
  const markerSighting = marker && getMarkerSighting(marker);
  return markerSighting && <SightingLayers id="saved-sighting" {...markerSighting} />;
}
