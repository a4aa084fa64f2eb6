import { formatCardinalPoint, type UnitSystem } from '../units';
import {
  formatAge,
  formatDay,
  formatHour,
  formatWind,
  formatWindSpeedValue,
  WIND_SPEED_UNITS,
} from '../weather';
import { type GoodPeriod, reverseBearingDeg, type StandHour, type WindRating } from './goodHours';
import type { SitName, StandPlan } from './standPlans';

const WIND_RATING_LABELS: Record<WindRating, string> = {
  good: 'Good wind',
  wrongDirection: 'Wrong wind',
  tooStrong: 'Too windy',
};
const DARK_LABEL = 'Dark';
export const LIGHT_WIND_LABEL = 'Light and variable';
export const LIGHT_WIND_SYMBOL = '~';

export const SIT_LABELS: Record<SitName, string> = {
  morning: 'Next morning',
  evening: 'Next evening',
};

/** The answers to "Game comes from", clockwise from north. */
export const GAME_DIRECTIONS = [0, 45, 90, 135, 180, 225, 270, 315].map((originDeg) => ({
  label: formatCardinalPoint(originDeg),
  approachBearingDeg: reverseBearingDeg(originDeg),
}));

/** Returns the compass point that game comes from. */
export function formatGameDirection(approachBearingDeg: number): string {
  return formatCardinalPoint(reverseBearingDeg(approachBearingDeg));
}

export function formatDayAndHour(timeMs: number, nowMs: number): string {
  return `${formatDay(timeMs, nowMs)} ${formatHour(timeMs)}`;
}

/** Returns text such as "W 8 mph · Good wind · Dark". */
export function formatStandHour(hour: StandHour, units: UnitSystem): string {
  return joinLabels([
    formatWind(hour, units),
    hour.rating !== null && WIND_RATING_LABELS[hour.rating],
    hour.isLightWind && LIGHT_WIND_LABEL,
    hour.isDark && DARK_LABEL,
  ]);
}

/** Returns the speed for a cell of the stand-by-hour grid, marked if the wind is good or light. */
export function formatCellSpeed(hour: StandHour, units: UnitSystem): string {
  const goodMark = hour.rating === 'good' ? '✓ ' : '';
  const lightMark = hour.isLightWind ? LIGHT_WIND_SYMBOL : '';
  return goodMark + lightMark + formatWindSpeedValue(hour.windKph, units);
}

/** Returns text such as "Today 6 AM – 10 AM". The end names its day only if that differs. */
export function formatPeriodTimes({ startMs, endMs }: GoodPeriod, nowMs: number): string {
  const isSameDay = formatDay(startMs, nowMs) === formatDay(endMs - 1, nowMs);
  const end = isSameDay ? formatHour(endMs) : formatDayAndHour(endMs, nowMs);
  return `${formatDayAndHour(startMs, nowMs)} – ${end}`;
}

/** Returns text such as "NW 4–9 mph · Dark". */
export function formatPeriodWind(period: GoodPeriod, units: UnitSystem): string {
  const minSpeed = formatWindSpeedValue(period.minWindKph, units);
  const maxSpeed = formatWindSpeedValue(period.maxWindKph, units);
  const speedRange = minSpeed === maxSpeed ? minSpeed : `${minSpeed}–${maxSpeed}`;
  return joinLabels([
    `${formatCardinalPoint(period.windDeg)} ${speedRange} ${WIND_SPEED_UNITS[units]}`,
    period.hasLightWind && `${LIGHT_WIND_LABEL} at times`,
    period.isDark && DARK_LABEL,
  ]);
}

/** Returns the score of the next `sitName`, or the reason that there is none. */
export function formatSitScore({ stand, hours, nextSits }: StandPlan, sitName: SitName): string {
  const score = nextSits[sitName];
  if (score) return `${score.goodHourCount} of ${score.hourCount} h good`;
  if (stand.approachBearingDeg === null) return 'No game direction';
  return hours.length > 0 && hours.every(({ isDark }) => isDark) ? DARK_LABEL : 'No forecast';
}

/** Returns the age of the oldest of `forecasts`, or undefined if none was fetched. */
export function formatForecastAge(
  forecasts: Pick<StandPlan, 'fetchedAt'>[],
  nowMs: number,
): string | undefined {
  const [oldestFetchedAt] = forecasts.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort();
  return oldestFetchedAt && `Forecast updated ${formatAge(oldestFetchedAt, nowMs)}`;
}

function joinLabels(labels: (string | false)[]): string {
  return labels.filter(Boolean).join(' · ');
}
