import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Position } from '../geodesy';
import { calculateSunTimes, type SunTimes } from './sun';

/** A negative offset starts shooting light after sunrise, or ends it before sunset. */
export interface ShootingLightOffsets {
  beforeSunriseMinutes: number;
  afterSunsetMinutes: number;
}

export const DEFAULT_SHOOTING_LIGHT_OFFSETS: ShootingLightOffsets = {
  beforeSunriseMinutes: 30,
  afterSunsetMinutes: 30,
};

/** `startMs` is inclusive and `endMs` exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Returns null in polar night. Under the midnight sun, the range runs to solar midnight. */
export function calculateShootingLight(
  { sunriseMs, solarNoonMs, sunsetMs, isPolarNight }: SunTimes,
  offsets: ShootingLightOffsets,
): TimeRange | null {
  if (isPolarNight) return null;
  return {
    startMs:
      sunriseMs === null
        ? solarNoonMs - millisecondsInDay / 2
        : sunriseMs - offsets.beforeSunriseMinutes * millisecondsInMinute,
    endMs:
      sunsetMs === null
        ? solarNoonMs + millisecondsInDay / 2
        : sunsetMs + offsets.afterSunsetMinutes * millisecondsInMinute,
  };
}

/** Returns each day's shooting light that overlaps `period`, in order. */
export function listShootingLight(
  position: Position,
  period: TimeRange,
  offsets: ShootingLightOffsets,
): TimeRange[] {
  // An offset can extend shooting light past solar midnight, so the adjacent days count too.
  const dayCount = Math.ceil((period.endMs - period.startMs) / millisecondsInDay) + 3;
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    calculateSunTimes(position, period.startMs + (dayIndex - 1) * millisecondsInDay),
  )
    .flatMap((sunTimes) => calculateShootingLight(sunTimes, offsets) ?? [])
    .filter((shootingLight) => hasOverlap(shootingLight, period));
}

export function hasOverlap(left: TimeRange, right: TimeRange): boolean {
  return left.startMs < right.endMs && right.startMs < left.endMs;
}
