import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getMoonIllumination, getMoonTimes } from 'suncalc';
import type { Position } from '../geodesy';
import type { TimeRange } from './shootingLight';

/** About one day of the lunar cycle: how long before and after a principal phase it is named. */
const PRINCIPAL_PHASE_TOLERANCE = 0.03;
const PRINCIPAL_PHASE_NAMES = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const INTERMEDIATE_PHASE_NAMES = [
  'Waxing crescent',
  'Waxing gibbous',
  'Waning gibbous',
  'Waning crescent',
];

export interface MoonPhase {
  name: string;
  /** From 0 at new moon to 1 at full moon. */
  illuminatedFraction: number;
}

export interface MoonTimes {
  moonriseMs: number | null;
  moonsetMs: number | null;
}

export function calculateMoonPhase(timeMs: number): MoonPhase {
  const { phase, fraction } = getMoonIllumination(new Date(timeMs));
  const nearestQuarter = Math.round(phase * 4);
  const name =
    Math.abs(phase - nearestQuarter / 4) <= PRINCIPAL_PHASE_TOLERANCE
      ? PRINCIPAL_PHASE_NAMES[nearestQuarter % 4]!
      : INTERMEDIATE_PHASE_NAMES[Math.floor(phase * 4)]!;
  return { name, illuminatedFraction: fraction };
}

/** Returns the first moonrise and moonset within the calendar day `day`, or null without one. */
export function calculateMoonTimes({ lat, lon }: Position, day: TimeRange): MoonTimes {
  // SunCalc searches 24 hours from midnight at a UTC offset, and a calendar day can last 25.
  const utcOffsetMinutes = -(day.startMs % millisecondsInDay) / millisecondsInMinute;
  const searchResults = [day.startMs, day.startMs + millisecondsInDay].map((midnightMs) =>
    getMoonTimes(new Date(midnightMs), lat, lon, utcOffsetMinutes),
  );
  const findEventMs = (event: 'rise' | 'set'): number | null =>
    searchResults
      .flatMap((times) => times[event]?.getTime() ?? [])
      .find((eventMs) => eventMs >= day.startMs && eventMs < day.endMs) ?? null;
  return { moonriseMs: findEventMs('rise'), moonsetMs: findEventMs('set') };
}
