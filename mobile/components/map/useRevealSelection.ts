import type { MapRef } from '@maplibre/maplibre-react-native';
import { type Position, toLonLat } from '@sidehill/core/geodesy';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapMode } from '@/lib/map/mapMode';
import type { MapState } from '@/lib/map/mapService';
import { useAccount } from '@/lib/services/hooks';
import { getCameraPadding } from './cameraPadding';

/** Pans the map when a tapped point, record or peer would be hidden by its own sheet. */
export function useRevealSelection(mapRef: RefObject<MapRef | null>): void {
  const { map, peers, records } = useAccount();
  const windowHeight = useWindowDimensions().height;

  function getSelectedPosition(mode: MapMode | null): Position | undefined {
    switch (mode?.name) {
      case 'point':
        return mode.position;
      case 'marker':
      case 'favorite':
        return records.store.getState()[mode.name].get(mode.id);
      case 'shape':
      case 'track':
        return mode.pressedPosition;
      case 'peer':
        return peers.store.getState().peers.find(({ userId }) => userId === mode.userId);
      default:
        return undefined;
    }
  }

  const revealSelection = useEffectEvent(async ({ mode, cameraStop, view }: MapState) => {
    const position = getSelectedPosition(mode);
    if (!position || !mapRef.current) return;
    const [, screenY] = await mapRef.current.project(toLonLat(position));
    const isCovered = screenY > windowHeight - getCameraPadding(mode, windowHeight).bottom;
    // Search and Saved request their own camera move, right after they open the sheet.
    const hasCameraMoved = map.store.getState().cameraStop !== cameraStop;
    if (isCovered && !hasCameraMoved) map.showPosition(position, view.zoom);
  });

  useEffect(
    () =>
      map.store.subscribe((state, previousState) => {
        // `project` rejects until the native map is ready, and then nothing is on screen to reveal.
        if (state.mode !== previousState.mode) void Promise.allSettled([revealSelection(state)]);
      }),
    [map],
  );
}
