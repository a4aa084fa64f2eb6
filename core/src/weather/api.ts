import type { ApiClient } from '../api';
import type { BoundingBox, Position } from '../geodesy';
import { chooseGridLayout, getGridBounds, roundToWeatherCell } from './gridLayout';
import {
  type WeatherGrid,
  weatherGridSchema,
  type WeatherSnapshot,
  weatherSnapshotSchema,
} from './schemas';

const GRID_TIMEOUT_MS = 60_000;

/** The request carries the cell of `position`, never `position` itself. */
export function fetchWeatherSnapshot(api: ApiClient, position: Position): Promise<WeatherSnapshot> {
  return api.sendRequest({
    method: 'GET',
    path: '/weather',
    query: { ...roundToWeatherCell(position) },
    responseSchema: weatherSnapshotSchema,
  });
}

/** The request carries `bbox` rounded outward to grid nodes, never `bbox` itself. */
export function fetchWeatherGrid(api: ApiClient, bbox: BoundingBox): Promise<WeatherGrid> {
  return api.sendRequest({
    method: 'GET',
    path: '/weather/grid',
    query: { bbox: getGridBounds(chooseGridLayout(bbox)).join(',') },
    responseSchema: weatherGridSchema,
    timeoutMs: GRID_TIMEOUT_MS,
  });
}
