import { calculateSunTimes } from '@sidehill/core/daylight';
import type { Position } from '@sidehill/core/geodesy';
import {
  FORECAST_HOUR_COUNT,
  getHourStartMs,
  listHourStartsMs,
  toConditions,
  type WeatherSnapshot,
} from '@sidehill/core/weather';
import type { Database } from '@sidehill/db/connection';
import { readRunSeries } from './runSeries';
import { sampleForecast } from './sampleForecast';

/** Returns null if no run covers `position` in the present hour. */
export async function readWeatherSnapshot(
  database: Database,
  position: Position,
  nowMs: number,
): Promise<WeatherSnapshot | null> {
  const [candidates = []] = await readRunSeries(database, [position], nowMs);
  // A run's last step has no successor to interpolate toward, and stands for its whole hour.
  const current =
    sampleForecast(candidates, nowMs) ?? sampleForecast(candidates, getHourStartMs(nowMs));
  if (!current) return null;

  const { sunriseMs, sunsetMs } = calculateSunTimes(position, nowMs);
  return {
    ...position,
    fetchedAt: toTimestamp(nowMs),
    ...toConditions(current.values),
    ...current.run,
    sunrise: sunriseMs === null ? null : toTimestamp(sunriseMs),
    sunset: sunsetMs === null ? null : toTimestamp(sunsetMs),
    hourly: listHourStartsMs(nowMs, FORECAST_HOUR_COUNT).flatMap((hourStartMs) => {
      const sample = sampleForecast(candidates, hourStartMs);
      if (!sample) return [];
      return { t: toTimestamp(hourStartMs), ...toConditions(sample.values), ...sample.run };
    }),
  };
}

function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
