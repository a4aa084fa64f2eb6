import { millisecondsInHour } from 'date-fns/constants';
import type { Position } from '../geodesy';
import { interpolateGridHour } from './grid';
import { roundToWeatherCell, WEATHER_CELL_SIZE_DEG } from './gridLayout';
import { getHourStartMs, listHourStartsMs } from './hours';
import type { WeatherGrid, WeatherHour, WeatherSnapshot } from './schemas';

/** Every response that the device holds. */
export interface StoredWeather {
  snapshots: WeatherSnapshot[];
  grids: WeatherGrid[];
}

export interface PointForecast {
  fetchedAt: string;
  hours: [first: WeatherHour, ...later: WeatherHour[]];
}

interface ForecastSource {
  fetchedAt: string;
  spacingDeg: number;
  findHour(hourStartMs: number): WeatherHour | null;
}

/**
 * Returns up to `hourCount` hours at `position`, from the hour that contains `timeMs`, or null if
 * nothing stored covers that hour. Of the responses fetched within an hour of the newest one, the
 * finest is used.
 */
export function findStoredForecast(
  stored: StoredWeather,
  position: Position,
  timeMs: number,
  hourCount: number,
): PointForecast | null {
  const sources = listSources(stored, position).filter(
    (source) => source.findHour(getHourStartMs(timeMs)) !== null,
  );
  const newestMs = Math.max(...sources.map(({ fetchedAt }) => Date.parse(fetchedAt)));
  const [source] = sources
    .filter(({ fetchedAt }) => newestMs - Date.parse(fetchedAt) <= millisecondsInHour)
    .sort((left, right) => left.spacingDeg - right.spacingDeg);
  if (!source) return null;
  const hours = listHourStartsMs(timeMs, hourCount).flatMap(
    (hourStartMs) => source.findHour(hourStartMs) ?? [],
  );
  return { fetchedAt: source.fetchedAt, hours: hours as PointForecast['hours'] };
}

export function findCellSnapshot(
  snapshots: WeatherSnapshot[],
  position: Position,
): WeatherSnapshot | undefined {
  const cell = roundToWeatherCell(position);
  return snapshots.find(({ lat, lon }) => lat === cell.lat && lon === cell.lon);
}

function listSources({ snapshots, grids }: StoredWeather, position: Position): ForecastSource[] {
  const gridSources = grids.map((grid): ForecastSource => ({
    fetchedAt: grid.fetchedAt,
    spacingDeg: grid.spacingDeg,
    findHour: (hourStartMs) => interpolateGridHour(grid, position, hourStartMs),
  }));
  const snapshot = findCellSnapshot(snapshots, position);
  return snapshot ? [...gridSources, createSnapshotSource(snapshot)] : gridSources;
}

function createSnapshotSource({ fetchedAt, hourly }: WeatherSnapshot): ForecastSource {
  return {
    fetchedAt,
    spacingDeg: WEATHER_CELL_SIZE_DEG,
    findHour(hourStartMs) {
      const timestamp = new Date(hourStartMs).toISOString();
      return hourly.find(({ t }) => t === timestamp) ?? null;
    },
  };
}
