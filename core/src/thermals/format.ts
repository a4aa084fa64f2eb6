import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { TimeRange } from '../daylight';
import { formatCardinalPoint } from '../units';
import { formatHour } from '../weather';
import { reverseBearingDeg } from '../wind';
import { estimateThermal, listScentRiskPeriods, listSunPeriods } from './estimate';
import type { ThermalSite } from './site';

/** Returns when the sun reaches and leaves the slope on the local day of `timeMs`. */
export function describeSunOnSlope(site: ThermalSite, timeMs: number): string {
  const dayStart = startOfDay(timeMs);
  const periods = listSunPeriods(site, {
    startMs: dayStart.getTime(),
    endMs: addDays(dayStart, 1).getTime(),
  });
  return periods.length === 0
    ? 'No sun on this slope all day'
    : `Sun on this slope ${formatPeriods(periods)}`;
}

export function describeThermal(site: ThermalSite, timeMs: number): string {
  if (site.aspectDeg === null) return 'The ground is flat, so thermals have no set direction.';
  const flow =
    estimateThermal(site, timeMs) === 'rising'
      ? `rises uphill to the ${formatCardinalPoint(reverseBearingDeg(site.aspectDeg))}`
      : `drains downhill to the ${formatCardinalPoint(site.aspectDeg)}`;
  return `At ${formatHour(timeMs)} air likely ${flow}.`;
}

/** Returns a warning if the thermal carries scent toward the game during `range`, or else null. */
export function describeScentRisk(
  site: ThermalSite,
  range: TimeRange,
  approachBearingDeg: number | null,
): string | null {
  const periods = listScentRiskPeriods(site, range, approachBearingDeg);
  return periods.length === 0
    ? null
    : `Thermal may carry scent toward the game ${formatPeriods(periods)}`;
}

function formatPeriods(periods: TimeRange[]): string {
  return periods
    .map(({ startMs, endMs }) => `${formatHour(startMs)} – ${formatHour(endMs)}`)
    .join(', ');
}
