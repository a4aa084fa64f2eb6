/** Decides which GPS fixes become track points. */
import { calculateDistanceM, type Position } from '../geodesy';
import type { TrackPoint } from '../records';
import { MIN_MOVING_SPEED_MPS } from './statistics';

const MAX_ACCURACY_M = 30;
/** A fix that implies more than this, and more than twice its reported speed, is an outlier. */
const MAX_UNREPORTED_SPEED_MPS = 30;
/** After this many consecutive outliers, the earlier position is the one that was wrong. */
const MAX_OUTLIER_COUNT = 2;
/** The route during a longer gap, as after a flat battery, is unknown and is not counted. */
const MAX_FIX_GAP_MS = 10 * 60_000;
/** A receiver at rest reports single speed spikes, so movement takes consecutive fixes. */
const MIN_MOVING_FIX_COUNT = 3;
const MOVING_SPACING_M = 5;
/** Beyond the drift of a receiver at rest. A slow stalk is recorded in steps of this size. */
const MIN_STATIONARY_SPACING_M = 20;
const STATIONARY_SPACING_PER_ACCURACY = 3;
const ALTITUDE_TIME_CONSTANT_SEC = 30;

export interface GpsFix extends Position {
  /** When the receiver took the fix, in milliseconds since the Unix epoch. */
  timeMs: number;
  accuracyM: number;
  /** Height above mean sea level. */
  altM: number | null;
  speedMps: number | null;
  /** The direction of travel, relative to true north. */
  courseDeg: number | null;
}

/** Plain data, so that a recording can store it and continue after a restart. */
export interface FixFilter {
  segmentIndex: number;
  /** The newest plausible fix, with its altitude smoothed. */
  lastFix: GpsFix | null;
  /** The position of the newest point of this segment. */
  lastPosition: Position | null;
  movingFixCount: number;
  outlierCount: number;
}

export interface FixFilterResult {
  filter: FixFilter;
  /** The point to store, or null if the fix adds nothing to the track. */
  point: TrackPoint | null;
}

export function createFixFilter(segmentIndex = 0): FixFilter {
  return { segmentIndex, lastFix: null, lastPosition: null, movingFixCount: 0, outlierCount: 0 };
}

export function startNextSegment({ segmentIndex }: FixFilter): FixFilter {
  return createFixFilter(segmentIndex + 1);
}

/** Fixes must arrive in time order; a repeated or older one is dropped. */
export function filterFix(filter: FixFilter, fix: GpsFix): FixFilterResult {
  const { lastFix, outlierCount } = filter;
  if (!isUsable(fix) || (lastFix && fix.timeMs <= lastFix.timeMs)) return { filter, point: null };
  if (!lastFix) return acceptFix(filter, fix);
  if (fix.timeMs - lastFix.timeMs > MAX_FIX_GAP_MS) return acceptFix(startNextSegment(filter), fix);
  if (isReachable(lastFix, fix)) return acceptFix(filter, fix);
  if (outlierCount >= MAX_OUTLIER_COUNT) return acceptFix(startNextSegment(filter), fix);
  return { filter: { ...filter, outlierCount: outlierCount + 1 }, point: null };
}

function acceptFix(filter: FixFilter, fix: GpsFix): FixFilterResult {
  const { segmentIndex, lastPosition } = filter;
  const { lat, lon, accuracyM, speedMps } = fix;
  const altM = smoothAltitudeM(filter.lastFix, fix);
  const movingFixCount = (speedMps ?? 0) >= MIN_MOVING_SPEED_MPS ? filter.movingFixCount + 1 : 0;
  const nextFilter = { ...filter, lastFix: { ...fix, altM }, movingFixCount, outlierCount: 0 };

  const spacingM =
    movingFixCount >= MIN_MOVING_FIX_COUNT
      ? MOVING_SPACING_M
      : Math.max(MIN_STATIONARY_SPACING_M, STATIONARY_SPACING_PER_ACCURACY * accuracyM);
  if (lastPosition && calculateDistanceM(lastPosition, fix) < spacingM) {
    return { filter: nextFilter, point: null };
  }

  const t = new Date(fix.timeMs).toISOString();
  return {
    filter: { ...nextFilter, lastPosition: { lat, lon } },
    point: { segmentIndex, t, lat, lon, altM, accuracyM, speedMps },
  };
}

function isUsable({ lat, lon, accuracyM }: GpsFix): boolean {
  // Some receivers report 0, 0 with a good accuracy when they have no position.
  return accuracyM <= MAX_ACCURACY_M && !(lat === 0 && lon === 0);
}

function isReachable(from: GpsFix, to: GpsFix): boolean {
  const maxSpeedMps = Math.max(MAX_UNREPORTED_SPEED_MPS, 2 * (to.speedMps ?? 0));
  const maxDistanceM = (maxSpeedMps * (to.timeMs - from.timeMs)) / 1000;
  return calculateDistanceM(from, to) <= maxDistanceM + from.accuracyM + to.accuracyM;
}

/** GPS altitude varies by more than the 3 m gain threshold, so it passes a low-pass filter. */
function smoothAltitudeM(lastFix: GpsFix | null, fix: GpsFix): number | null {
  if (!lastFix || lastFix.altM === null || fix.altM === null) return fix.altM;
  const intervalSec = (fix.timeMs - lastFix.timeMs) / 1000;
  const weight = 1 - Math.exp(-intervalSec / ALTITUDE_TIME_CONSTANT_SEC);
  return lastFix.altM + weight * (fix.altM - lastFix.altM);
}
