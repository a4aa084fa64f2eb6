import { millisecondsInHour } from 'date-fns/constants';
import { hasOverlap, type TimeRange } from '../daylight';
import { calculateTurnDeg, normalizeBearingDeg } from '../geodesy';
import { calculateMeanWindDeg, type WeatherHour, type Wind } from '../weather';

const MAX_GOOD_WIND_OFFSET_DEG = 45;
export const MAX_GOOD_WIND_KPH = 25;
/** Below this speed (light air on the Beaufort scale), terrain decides where scent drifts. */
const LIGHT_WIND_LIMIT_KPH = 6;

export type WindRating = 'good' | 'wrongDirection' | 'tooStrong';

export interface StandHour extends WeatherHour, TimeRange {
  /** Null while the stand has no approach bearing. */
  rating: WindRating | null;
  /** True if no part of the hour has shooting light. It does not affect `rating`. */
  isDark: boolean;
  /** True if the direction is unreliable. It does not affect `rating`. */
  isLightWind: boolean;
}

/** Consecutive good hours that are all dark or all light. */
export interface GoodPeriod extends TimeRange {
  windDeg: number;
  minWindKph: number;
  maxWindKph: number;
  isDark: boolean;
  hasLightWind: boolean;
}

export function reverseBearingDeg(bearingDeg: number): number {
  return normalizeBearingDeg(bearingDeg + 180);
}

/** Returns the angle between `windDeg` and the ideal wind, which blows from the game's side. */
export function calculateWindOffsetDeg(windDeg: number, approachBearingDeg: number): number {
  return Math.abs(calculateTurnDeg(reverseBearingDeg(approachBearingDeg), windDeg));
}

/** `approachBearingDeg` is the game's direction of travel toward the stand. */
export function rateWind({ windDeg, windKph }: Wind, approachBearingDeg: number): WindRating {
  if (calculateWindOffsetDeg(windDeg, approachBearingDeg) > MAX_GOOD_WIND_OFFSET_DEG) {
    return 'wrongDirection';
  }
  return windKph <= MAX_GOOD_WIND_KPH ? 'good' : 'tooStrong';
}

export function rateHour(
  hour: WeatherHour,
  approachBearingDeg: number | null,
  shootingLight: TimeRange[],
): StandHour {
  const startMs = Date.parse(hour.t);
  const range = { startMs, endMs: startMs + millisecondsInHour };
  return {
    ...hour,
    ...range,
    rating: approachBearingDeg === null ? null : rateWind(hour, approachBearingDeg),
    isDark: !shootingLight.some((light) => hasOverlap(light, range)),
    isLightWind: isLightWind(hour),
  };
}

export function isLightWind({ windKph }: Wind): boolean {
  return windKph < LIGHT_WIND_LIMIT_KPH;
}

export function listGoodPeriods(hours: StandHour[]): GoodPeriod[] {
  const groups: StandHour[][] = [];
  for (const hour of hours.filter(({ rating }) => rating === 'good')) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    if (previous?.endMs === hour.startMs && previous.isDark === hour.isDark) group.push(hour);
    else groups.push([hour]);
  }
  return groups.map(summarizePeriod);
}

function summarizePeriod(hours: StandHour[]): GoodPeriod {
  const speedsKph = hours.map(({ windKph }) => windKph);
  return {
    startMs: hours[0]!.startMs,
    endMs: hours.at(-1)!.endMs,
    windDeg: calculateMeanWindDeg(hours),
    minWindKph: Math.min(...speedsKph),
    maxWindKph: Math.max(...speedsKph),
    isDark: hours[0]!.isDark,
    hasLightWind: hours.some((hour) => hour.isLightWind),
  };
}
