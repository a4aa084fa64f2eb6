import { millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { normalizeBearingDeg, toDegrees, toRadians } from '../geodesy';
import type { Conditions, WeatherHour } from './schemas';

const PRESSURE_TREND_PERIOD_MS = 3 * millisecondsInHour;
/** The smallest change that counts as a trend over three hours, and over a day. */
const SHORT_TERM_TREND_THRESHOLD_MB = 1;
const DAILY_TREND_THRESHOLD_MB = 3;

/** The smallest amount that rounds to 0.01 in. */
const MIN_HOURLY_PRECIPITATION_MM = 0.13;
/** 0.01 in, the US National Weather Service's measurable amount. */
const MIN_DAILY_PRECIPITATION_MM = 0.25;
const PARTLY_CLOUDY_COVER = 25;
const CLOUDY_COVER = 70;
const OUTLOOK_DAY_COUNT = 7;

export type PressureTrend = 'rising' | 'steady' | 'falling';
export type Sky = 'clear' | 'partlyCloudy' | 'cloudy' | 'rain' | 'snow';

/** The forecast hours of one calendar day in the device's time zone. */
export interface DailyOutlook {
  dayStartMs: number;
  sky: Sky | null;
  highC: number | null;
  lowC: number | null;
  /** The direction of the day's mean wind vector. */
  windDeg: number;
  maxWindKph: number;
  /** Null on a day without measurable precipitation. */
  precipitationMm: number | null;
  pressureTrend: PressureTrend | null;
}

/** Returns the trend over the three hours from `hours[0]`, or null if it is unknown. */
export function calculatePressureTrend(hours: WeatherHour[]): PressureTrend | null {
  const [first] = hours;
  if (!first) return null;
  const endMs = Date.parse(first.t) + PRESSURE_TREND_PERIOD_MS;
  const period = hours.filter(({ t }) => Date.parse(t) <= endMs);
  return classifyPressureChange(period, SHORT_TERM_TREND_THRESHOLD_MB);
}

export function classifySky({
  precipitationMmPerHour,
  isSnow,
  cloudCover,
}: Conditions): Sky | null {
  if ((precipitationMmPerHour ?? 0) >= MIN_HOURLY_PRECIPITATION_MM) return isSnow ? 'snow' : 'rain';
  return cloudCover === null ? null : classifyCloudCover(cloudCover);
}

/** Returns the first seven calendar days of `hours`. */
export function summarizeDays(hours: WeatherHour[]): DailyOutlook[] {
  const hoursByDay = new Map<number, WeatherHour[]>();
  for (const hour of hours) {
    const dayStartMs = startOfDay(hour.t).getTime();
    hoursByDay.set(dayStartMs, [...(hoursByDay.get(dayStartMs) ?? []), hour]);
  }
  return [...hoursByDay]
    .slice(0, OUTLOOK_DAY_COUNT)
    .map(([dayStartMs, dayHours]) => summarizeDay(dayStartMs, dayHours));
}

function summarizeDay(dayStartMs: number, hours: WeatherHour[]): DailyOutlook {
  const temperaturesC = hours.flatMap(({ tempC }) => tempC ?? []);
  const precipitationMm = sumPrecipitationMm(hours);
  return {
    dayStartMs,
    sky: classifyDailySky(hours),
    highC: temperaturesC.length > 0 ? Math.max(...temperaturesC) : null,
    lowC: temperaturesC.length > 0 ? Math.min(...temperaturesC) : null,
    windDeg: calculateMeanWindDeg(hours),
    maxWindKph: Math.max(...hours.map(({ windKph }) => windKph)),
    precipitationMm: precipitationMm >= MIN_DAILY_PRECIPITATION_MM ? precipitationMm : null,
    pressureTrend: classifyPressureChange(hours, DAILY_TREND_THRESHOLD_MB),
  };
}

/** Returns the direction that the mean wind vector of `hours` blows from. */
export function calculateMeanWindDeg(hours: WeatherHour[]): number {
  const sineSum = sumValues(hours.map((hour) => hour.windKph * Math.sin(toRadians(hour.windDeg))));
  const cosineSum = sumValues(
    hours.map((hour) => hour.windKph * Math.cos(toRadians(hour.windDeg))),
  );
  return normalizeBearingDeg(Math.round(toDegrees(Math.atan2(sineSum, cosineSum))));
}

function classifyDailySky(hours: WeatherHour[]): Sky | null {
  const precipitationMm = sumPrecipitationMm(hours);
  if (precipitationMm >= MIN_DAILY_PRECIPITATION_MM) {
    const snowMm = sumPrecipitationMm(hours.filter(({ isSnow }) => isSnow));
    return snowMm >= precipitationMm / 2 ? 'snow' : 'rain';
  }
  const covers = hours.flatMap(({ cloudCover }) => cloudCover ?? []);
  return covers.length > 0 ? classifyCloudCover(sumValues(covers) / covers.length) : null;
}

function classifyCloudCover(cloudCover: number): Sky {
  if (cloudCover >= CLOUDY_COVER) return 'cloudy';
  return cloudCover >= PARTLY_CLOUDY_COVER ? 'partlyCloudy' : 'clear';
}

/**
 * Models reduce pressure to sea level differently, by several millibars in mountains, so the step
 * from one model's hour to another's is not counted as a change.
 */
function classifyPressureChange(hours: WeatherHour[], thresholdMb: number): PressureTrend | null {
  const changesMb = hours.flatMap(({ model, pressureMb }, index) => {
    const nextHour = hours[index + 1];
    if (nextHour?.model !== model || nextHour.pressureMb === null || pressureMb === null) return [];
    return nextHour.pressureMb - pressureMb;
  });
  if (changesMb.length === 0) return null;
  const changeMb = sumValues(changesMb);
  if (Math.abs(changeMb) < thresholdMb) return 'steady';
  return changeMb > 0 ? 'rising' : 'falling';
}

function sumPrecipitationMm(hours: WeatherHour[]): number {
  return sumValues(hours.map(({ precipitationMmPerHour }) => precipitationMmPerHour ?? 0));
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
