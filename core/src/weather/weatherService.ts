import type { StateStorage } from 'zustand/middleware';
import type { ApiClient } from '../api';
import type { Clock } from '../clock';
import { type BoundingBox, calculatePathBounds, type Position, toLonLat } from '../geodesy';
import { fetchWeatherGrid, fetchWeatherSnapshot } from './api';
import {
  chooseGridLayout,
  countGridNodes,
  getGridBounds,
  roundToWeatherCell,
  TARGET_GRID_NODE_COUNT,
} from './gridLayout';
import { createResponseCache, type ResponseCache } from './responseCache';
import {
  type WeatherGrid,
  weatherGridSchema,
  type WeatherSnapshot,
  weatherSnapshotSchema,
} from './schemas';

// As JSON, a snapshot takes about 40 kB and a grid node 6 kB. Android's AsyncStorage holds 2 MB in
// one value and 6 MB in all.
const MAX_PERSISTED_SNAPSHOT_COUNT = 10;
const MAX_PERSISTED_GRID_NODE_COUNT = 160;

/** Stands in the same square of this size share one request, at the finest grid spacing. */
const STAND_GROUP_SIZE_DEG = 0.25;

export const VIEWPORT_GRID_KEY = 'viewport';

export interface WeatherService {
  snapshots: ResponseCache<WeatherSnapshot>;
  grids: ResponseCache<WeatherGrid>;
  refreshSnapshot(position: Position): Promise<void>;
  refreshStandGrids(stands: Position[]): Promise<void>;
  /** Does nothing unless `canRequestViewportGrid(bbox)`. */
  refreshViewportGrid(bbox: BoundingBox): Promise<void>;
}

export interface WeatherServiceDependencies {
  api: ApiClient;
  clock: Clock;
  /** Must belong to one account: the cached cells reveal where it hunts. */
  storage: StateStorage;
}

export function createWeatherService({
  api,
  clock,
  storage,
}: WeatherServiceDependencies): WeatherService {
  const snapshots = createResponseCache({
    storage,
    storageKey: 'weatherSnapshots',
    clock,
    responseSchema: weatherSnapshotSchema,
    maxPersistedSize: MAX_PERSISTED_SNAPSHOT_COUNT,
    getSize: () => 1,
  });
  const grids = createResponseCache<WeatherGrid>({
    storage,
    storageKey: 'weatherGrids',
    clock,
    responseSchema: weatherGridSchema,
    maxPersistedSize: MAX_PERSISTED_GRID_NODE_COUNT,
    getSize: countGridNodes,
  });

  function refreshSnapshot(position: Position): Promise<void> {
    const key = getSnapshotKey(position);
    return snapshots.refreshEntry(key, key, () => fetchWeatherSnapshot(api, position));
  }

  function refreshGrid(key: string, bbox: BoundingBox): Promise<void> {
    const query = getGridBounds(chooseGridLayout(bbox)).join(',');
    return grids.refreshEntry(key, query, () => fetchWeatherGrid(api, bbox));
  }

  async function refreshStandGrids(stands: Position[]): Promise<void> {
    // One request at a time, so that each completes on a weak signal.
    for (const key of new Set(stands.map(getStandGridKey))) {
      const group = stands.filter((stand) => getStandGridKey(stand) === key);
      await refreshGrid(key, calculatePathBounds(group.map(toLonLat)));
    }
  }

  async function refreshViewportGrid(bbox: BoundingBox): Promise<void> {
    if (canRequestViewportGrid(bbox)) await refreshGrid(VIEWPORT_GRID_KEY, bbox);
  }

  return { snapshots, grids, refreshSnapshot, refreshStandGrids, refreshViewportGrid };
}

export function getSnapshotKey(position: Position): string {
  const { lat, lon } = roundToWeatherCell(position);
  return `${lat},${lon}`;
}

export function getStandGridKey({ lat, lon }: Position): string {
  return `stands ${Math.floor(lat / STAND_GROUP_SIZE_DEG)},${Math.floor(lon / STAND_GROUP_SIZE_DEG)}`;
}

/** Returns false for a viewport that crosses the antimeridian or needs too many grid nodes. */
export function canRequestViewportGrid(bbox: BoundingBox): boolean {
  const [west, , east] = bbox;
  const isWithinWorld = west >= -180 && west <= east && east <= 180;
  return isWithinWorld && countGridNodes(chooseGridLayout(bbox)) <= TARGET_GRID_NODE_COUNT;
}
