import { getPosition, getTimes } from 'suncalc';
import type { Position } from '../geodesy';

/** An event that does not occur on that day is null. */
export interface SunTimes {
  sunriseMs: number | null;
  solarNoonMs: number;
  sunsetMs: number | null;
  isPolarNight: boolean;
}

/**
 * Returns the events of the solar day that contains `timeMs`. A solar day runs between two solar
 * midnights, so the result depends on no time zone.
 */
export function calculateSunTimes({ lat, lon }: Position, timeMs: number): SunTimes {
  const times = getTimes(new Date(timeMs), lat, lon);
  return {
    sunriseMs: times.sunrise?.getTime() ?? null,
    solarNoonMs: times.solarNoon.getTime(),
    sunsetMs: times.sunset?.getTime() ?? null,
    isPolarNight: times.alwaysDown === true,
  };
}

export function isSunUp({ lat, lon }: Position, timeMs: number): boolean {
  return getPosition(new Date(timeMs), lat, lon).altitude > 0;
}
