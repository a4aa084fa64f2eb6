import type { ShootingLightOffsets } from '@sidehill/core/daylight';
import { type Position, wrapLongitude } from '@sidehill/core/geodesy';
import { roundToWeatherCell } from '@sidehill/core/weather';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMapState } from '@/lib/map/hooks';
import { useAccount, useServices } from '@/lib/services/hooks';
import { useRefresh } from './useRefresh';

/** Runs the GPS while the screen is focused, and returns the weather cell of the last fix. */
export function useGpsCell(): Position | null {
  const { location } = useServices();
  useFocusEffect(location.acquireGps);
  return useStore(
    location.store,
    useShallow(({ lastFix }) => lastFix && roundToWeatherCell(lastFix)),
  );
}

export function useMapCenterCell(): Position {
  return useMapState(
    useShallow(({ settledView }) => {
      const [lon, lat] = settledView.center;
      return roundToWeatherCell({ lat, lon: wrapLongitude(lon) });
    }),
  );
}

export function useSnapshotRefresh(cell: Position): void {
  const { weather } = useAccount();
  useRefresh(useCallback(() => weather.refreshSnapshot(cell), [weather, cell]));
}

export function useShootingLightOffsets(): ShootingLightOffsets {
  return useStore(
    useServices().preferences.store,
    useShallow((preferences) => ({
      beforeSunriseMinutes: preferences.shootingMinutesBeforeSunrise,
      afterSunsetMinutes: preferences.shootingMinutesAfterSunset,
    })),
  );
}
