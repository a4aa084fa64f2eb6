import { millisecondsInHour } from 'date-fns/constants';

/** Returns the start of the UTC hour that contains `timeMs`. Models step in UTC hours. */
export function getHourStartMs(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInHour) * millisecondsInHour;
}

/** Returns the starts of `hourCount` hours, from the one that contains `timeMs`. */
export function listHourStartsMs(timeMs: number, hourCount: number): number[] {
  const firstMs = getHourStartMs(timeMs);
  return Array.from({ length: hourCount }, (_, index) => firstMs + index * millisecondsInHour);
}

/** Returns the number of hours from the hour that contains `nowMs` to `hourStartMs`. */
export function getHourOffset(hourStartMs: number, nowMs: number): number {
  return (hourStartMs - getHourStartMs(nowMs)) / millisecondsInHour;
}
