import { millisecondsInHour } from 'date-fns/constants';
import {
  hasOverlap,
  listShootingLight,
  type ShootingLightOffsets,
  type TimeRange,
} from '../daylight';
import type { Marker } from '../records';
import { findStoredForecast, getHourOffset, getHourStartMs, type StoredWeather } from '../weather';
import { calculateWindOffsetDeg, rateHour, type StandHour } from './goodHours';

export const MAX_HOUR_OFFSET = 72;
export const PLANNED_HOUR_COUNT = MAX_HOUR_OFFSET + 1;
const SIT_DURATION_MS = 3 * millisecondsInHour;

/** A sit is the first or the last three hours of a day's shooting light. */
export type SitName = 'morning' | 'evening';

export interface SitScore extends TimeRange {
  /** The forecast hours that overlap the sit, from the present hour on. */
  hourCount: number;
  goodHourCount: number;
  meanWindOffsetDeg: number;
}

export interface StandPlan {
  stand: Marker;
  /** When the forecast was fetched, or null without one. */
  fetchedAt: string | null;
  /** From the present hour to 72 hours ahead, as far as the stored forecast reaches. */
  hours: StandHour[];
  /** A sit is null without an approach bearing, a forecast or shooting light. */
  nextSits: Record<SitName, SitScore | null>;
}

export interface PlanningContext {
  stored: StoredWeather;
  offsets: ShootingLightOffsets;
  nowMs: number;
}

export function createStandPlan(
  stand: Marker,
  { stored, offsets, nowMs }: PlanningContext,
): StandPlan {
  const startMs = getHourStartMs(nowMs);
  const period = { startMs, endMs: startMs + PLANNED_HOUR_COUNT * millisecondsInHour };
  const shootingLight = listShootingLight(stand, period, offsets);
  const forecast = findStoredForecast(stored, stand, nowMs, PLANNED_HOUR_COUNT);
  const hours = (forecast?.hours ?? []).map((hour) =>
    rateHour(hour, stand.approachBearingDeg, shootingLight),
  );

  function scoreNextSit(sitName: SitName): SitScore | null {
    const sit = shootingLight
      .map((light) => getSitRange(light, sitName))
      .find(({ endMs }) => endMs > nowMs);
    if (!sit || stand.approachBearingDeg === null) return null;
    return scoreSit(sit, hours, stand.approachBearingDeg);
  }

  return {
    stand,
    fetchedAt: forecast?.fetchedAt ?? null,
    hours,
    nextSits: { morning: scoreNextSit('morning'), evening: scoreNextSit('evening') },
  };
}

export function findStandHour({ hours }: StandPlan, hourStartMs: number): StandHour | undefined {
  return hours.find(({ startMs }) => startMs === hourStartMs);
}

/**
 * Returns `plans` ordered by the share of good hours in the next `sitName`, then by how close the
 * wind is to ideal. Plans without a score come last.
 */
export function rankStandPlans(plans: StandPlan[], sitName: SitName): StandPlan[] {
  return [...plans].sort(
    (left, right) =>
      compareSitScores(left.nextSits[sitName], right.nextSits[sitName]) ||
      left.stand.name.localeCompare(right.stand.name),
  );
}

/** Returns the number of hours until the next `sitName` at the first of `rankedPlans`. */
export function getSitHourOffset(
  rankedPlans: StandPlan[],
  sitName: SitName,
  nowMs: number,
): number {
  const sitStartMs = rankedPlans[0]?.nextSits[sitName]?.startMs ?? nowMs;
  return Math.max(0, getHourOffset(getHourStartMs(sitStartMs), nowMs));
}

function compareSitScores(left: SitScore | null, right: SitScore | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return (
    right.goodHourCount / right.hourCount - left.goodHourCount / left.hourCount ||
    left.meanWindOffsetDeg - right.meanWindOffsetDeg
  );
}

function getSitRange({ startMs, endMs }: TimeRange, sitName: SitName): TimeRange {
  const durationMs = Math.min(SIT_DURATION_MS, (endMs - startMs) / 2);
  return sitName === 'morning'
    ? { startMs, endMs: startMs + durationMs }
    : { startMs: endMs - durationMs, endMs };
}

function scoreSit(sit: TimeRange, hours: StandHour[], approachBearingDeg: number): SitScore | null {
  const sitHours = hours.filter((hour) => hasOverlap(hour, sit));
  if (sitHours.length === 0) return null;
  const totalOffsetDeg = sitHours.reduce(
    (sum, { windDeg }) => sum + calculateWindOffsetDeg(windDeg, approachBearingDeg),
    0,
  );
  return {
    ...sit,
    hourCount: sitHours.length,
    goodHourCount: sitHours.filter(({ rating }) => rating === 'good').length,
    meanWindOffsetDeg: totalOffsetDeg / sitHours.length,
  };
}
