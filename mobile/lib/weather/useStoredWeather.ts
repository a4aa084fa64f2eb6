import { containsPosition, type Position } from '@sidehill/core/geodesy';
import { chooseGridLayout, getGridBounds, type StoredWeather } from '@sidehill/core/weather';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useIsPro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';

/**
 * Returns the cached responses, and the grids of the offline areas that cover any of `positions`.
 * `isLoaded` is false while one of them is being read from storage.
 */
export function useStoredWeather(positions: Position[]): {
  stored: StoredWeather;
  isLoaded: boolean;
} {
  const { areaForecasts, weather } = useAccount();
  const areaIds = useCoveringAreaIds(positions);
  const areaGrids = useStore(areaForecasts.store);
  const snapshotEntries = useStore(weather.snapshots.store).entries;
  const gridEntries = useStore(weather.grids.store).entries;
  const areSnapshotsLoaded = useStore(weather.snapshots.statusStore, ({ isLoaded }) => isLoaded);
  const areGridsLoaded = useStore(weather.grids.statusStore, ({ isLoaded }) => isLoaded);

  useEffect(() => {
    for (const areaId of areaIds) void areaForecasts.loadGrid(areaId);
  }, [areaForecasts, areaIds]);

  const stored = useMemo(
    () => ({
      snapshots: snapshotEntries.map(({ response }) => response),
      grids: [
        ...gridEntries.map(({ response }) => response),
        ...areaIds.flatMap((id) => areaGrids[id] ?? []),
      ],
    }),
    [snapshotEntries, gridEntries, areaGrids, areaIds],
  );
  const isLoaded = areSnapshotsLoaded && areGridsLoaded && areaIds.every((id) => id in areaGrids);
  return { stored, isLoaded };
}

/** A lapsed plan hides offline areas, and their forecasts with them. */
function useCoveringAreaIds(positions: Position[]): string[] {
  const isPro = useIsPro();
  return useStore(
    useAccount().offlineAreas.store,
    useShallow(({ areas }) =>
      areas.flatMap(({ id, bbox }) => {
        const gridBounds = getGridBounds(chooseGridLayout(bbox));
        return isPro && positions.some((position) => containsPosition(gridBounds, position))
          ? id
          : [];
      }),
    ),
  );
}
