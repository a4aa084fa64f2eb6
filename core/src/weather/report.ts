import { millisecondsInHour } from 'date-fns/constants';
import { calculateDistanceM, type Position } from '../geodesy';
import { getHourStartMs } from './hours';
import {
  type Conditions,
  FORECAST_HOUR_COUNT,
  type ModelRun,
  type WeatherHour,
  type WeatherSnapshot,
} from './schemas';
import { findCellSnapshot, findStoredForecast, type StoredWeather } from './storedForecast';

/** The conditions and forecast at one position, from the responses stored on the device. */
export interface WeatherReport {
  /** A snapshot's own values, or the present hour of a stored forecast. */
  kind: 'snapshot' | 'forecast';
  conditions: Conditions & ModelRun;
  fetchedAt: string;
  /** From the present hour. Empty once the stored forecast has run out. */
  hours: WeatherHour[];
  /** The last snapshot, where a forecast has replaced it as `conditions`. */
  supersededSnapshot?: WeatherSnapshot;
}

/**
 * Returns the snapshot of the cell until it is an hour old, then the present hour of a stored
 * forecast, and the snapshot again if no forecast covers that hour. Returns null without either.
 */
export function createWeatherReport(
  stored: StoredWeather,
  position: Position,
  nowMs: number,
): WeatherReport | null {
  const snapshot = findCellSnapshot(stored.snapshots, position);
  const isRecent = snapshot && nowMs - Date.parse(snapshot.fetchedAt) <= millisecondsInHour;
  const forecast = isRecent
    ? null
    : findStoredForecast(stored, position, nowMs, FORECAST_HOUR_COUNT);
  if (forecast) {
    return {
      kind: 'forecast',
      conditions: forecast.hours[0],
      ...forecast,
      supersededSnapshot: snapshot,
    };
  }
  if (!snapshot) return null;
  return {
    kind: 'snapshot',
    conditions: snapshot,
    fetchedAt: snapshot.fetchedAt,
    hours: snapshot.hourly.filter(({ t }) => Date.parse(t) >= getHourStartMs(nowMs)),
  };
}

export function findNearestSnapshot(
  snapshots: WeatherSnapshot[],
  position: Position,
): WeatherSnapshot | undefined {
  return [...snapshots].sort(
    (left, right) => calculateDistanceM(left, position) - calculateDistanceM(right, position),
  )[0];
}
