import type { Position } from '@sidehill/core/geodesy';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/services/hooks';
import type { MapState } from './mapService';

export function useMapState<Selected>(selector: (state: MapState) => Selected): Selected {
  return useStore(useAccount().map.store, selector);
}

/** Sends taps on the map to `onPress` while the caller is mounted, instead of selecting records. */
export function useMapPress(onPress: (position: Position) => void): void {
  const { map } = useAccount();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    map.setPressHandler((position) => handlePress(position));
    return () => map.setPressHandler(null);
  }, [map]);
}

/** Closes any screens above the tabs and selects the Map tab. */
export function navigateToMap(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
