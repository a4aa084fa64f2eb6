import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '../daylight';
import { calculateTurnDeg } from '../geodesy';
import { reverseBearingDeg } from '../wind';
import { isSunlit, type ThermalSite } from './site';

const TIME_STEP_MS = 5 * millisecondsInMinute;
/** How long the sun warms a slope before the air above it starts to rise. */
const WARM_UP_MS = 30 * millisecondsInMinute;
/** The spread of a scent cone, as in the good-hour rule. */
const MAX_SCENT_OFFSET_DEG = 45;

export type Thermal = 'rising' | 'draining';

export function estimateThermal(site: ThermalSite, timeMs: number): Thermal {
  return isSunlit(site, timeMs) && isSunlit(site, timeMs - WARM_UP_MS) ? 'rising' : 'draining';
}

/** Returns the parts of `range` in which the sun is on the slope, to five minutes. */
export function listSunPeriods(site: ThermalSite, range: TimeRange): TimeRange[] {
  return listPeriods(range, (timeMs) => isSunlit(site, timeMs));
}

/**
 * Returns the parts of `range` in which the thermal carries scent toward the game.
 * @param approachBearingDeg the game's direction of travel toward the stand.
 */
export function listScentRiskPeriods(
  site: ThermalSite,
  range: TimeRange,
  approachBearingDeg: number | null,
): TimeRange[] {
  const { aspectDeg } = site;
  if (aspectDeg === null || approachBearingDeg === null) return [];
  const flowBearingsDeg = { draining: aspectDeg, rising: reverseBearingDeg(aspectDeg) };
  const gameBearingDeg = reverseBearingDeg(approachBearingDeg);
  return listPeriods(range, (timeMs) => {
    const offsetDeg = calculateTurnDeg(
      gameBearingDeg,
      flowBearingsDeg[estimateThermal(site, timeMs)],
    );
    return Math.abs(offsetDeg) <= MAX_SCENT_OFFSET_DEG;
  });
}

function listPeriods(
  { startMs, endMs }: TimeRange,
  isIncluded: (timeMs: number) => boolean,
): TimeRange[] {
  const periods: TimeRange[] = [];
  for (let timeMs = startMs; timeMs < endMs; timeMs += TIME_STEP_MS) {
    if (!isIncluded(timeMs)) continue;
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.endMs === timeMs) lastPeriod.endMs += TIME_STEP_MS;
    else periods.push({ startMs: timeMs, endMs: timeMs + TIME_STEP_MS });
  }
  return periods;
}
