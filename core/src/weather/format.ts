import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatCardinalPoint, formatNumber, KPH_PER_MPH, type UnitSystem } from '../units';
import type { Wind } from './schemas';

export const MISSING_VALUE_TEXT = '–';
const MILLIBARS_PER_INCH_OF_MERCURY = 33.8639;
const MILLIMETERS_PER_INCH = 25.4;

export const WIND_SPEED_UNITS: Record<UnitSystem, string> = { imperial: 'mph', metric: 'km/h' };

/** Returns whole degrees without the scale's letter. */
export function formatTemperature(tempC: number | null, units: UnitSystem): string {
  if (tempC === null) return MISSING_VALUE_TEXT;
  return `${formatNumber(units === 'imperial' ? tempC * 1.8 + 32 : tempC)}°`;
}

/** Returns the whole number that precedes `WIND_SPEED_UNITS[units]`. */
export function formatWindSpeedValue(speedKph: number, units: UnitSystem): string {
  return String(Math.round(units === 'imperial' ? speedKph / KPH_PER_MPH : speedKph));
}

export function formatWindSpeed(speedKph: number | null, units: UnitSystem): string {
  if (speedKph === null) return MISSING_VALUE_TEXT;
  return `${formatWindSpeedValue(speedKph, units)} ${WIND_SPEED_UNITS[units]}`;
}

/** Returns the compass point that the wind blows from, and its speed. */
export function formatWind({ windDeg, windKph }: Wind, units: UnitSystem): string {
  return `${formatCardinalPoint(windDeg)} ${formatWindSpeed(windKph, units)}`;
}

export function formatPressure(pressureMb: number | null, units: UnitSystem): string {
  if (pressureMb === null) return MISSING_VALUE_TEXT;
  return units === 'imperial'
    ? `${formatNumber(pressureMb / MILLIBARS_PER_INCH_OF_MERCURY, 2)} inHg`
    : `${Math.round(pressureMb)} mb`;
}

export function formatPrecipitation(depthMm: number | null, units: UnitSystem): string {
  if (depthMm === null) return MISSING_VALUE_TEXT;
  return units === 'imperial'
    ? `${formatNumber(depthMm / MILLIMETERS_PER_INCH, 2)} in`
    : `${formatNumber(depthMm, 1)} mm`;
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE_TEXT : `${Math.round(percent)}%`;
}

/** Returns the time since `timestamp`, rounded down, such as "20 min ago". */
export function formatAge(timestamp: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(timestamp);
  if (ageMs < millisecondsInMinute) return 'just now';
  if (ageMs < millisecondsInHour) return `${Math.floor(ageMs / millisecondsInMinute)} min ago`;
  if (ageMs < 2 * millisecondsInDay) return `${Math.floor(ageMs / millisecondsInHour)} h ago`;
  return `${Math.floor(ageMs / millisecondsInDay)} days ago`;
}

/** Returns "6 AM", with minutes in a time zone whose offset is not a whole hour. */
export function formatHour(timeMs: number): string {
  return format(timeMs, new Date(timeMs).getMinutes() === 0 ? 'h a' : 'h:mm a');
}

/** Returns "Today", "Tomorrow" or the weekday. */
export function formatDay(timeMs: number, nowMs: number): string {
  const dayOffset = differenceInCalendarDays(timeMs, nowMs);
  if (dayOffset === 0) return 'Today';
  return dayOffset === 1 ? 'Tomorrow' : format(timeMs, 'EEEE');
}
