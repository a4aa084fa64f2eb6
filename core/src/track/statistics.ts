import { calculateDistanceM } from '../geodesy';
import type { Track, TrackPoint } from '../records';

export const MIN_MOVING_SPEED_MPS = 0.5;
const MIN_ALTITUDE_CHANGE_M = 3;

export interface TrackStatistics {
  distanceM: number;
  gainM: number;
  lossM: number;
  movingSec: number;
  /** The part of `distanceM` that was covered during `movingSec`. */
  movingDistanceM: number;
}

/** The statistics so far, with all that is needed to add a point in constant time. */
export interface TrackAccumulator {
  statistics: TrackStatistics;
  lastPoint: TrackPoint | null;
  /** The altitude from which the next gain or loss is measured. */
  countedAltM: number | null;
}

export const EMPTY_TRACK_ACCUMULATOR: TrackAccumulator = {
  statistics: { distanceM: 0, gainM: 0, lossM: 0, movingSec: 0, movingDistanceM: 0 },
  lastPoint: null,
  countedAltM: null,
};

/** Adds the step to `point`. The step between two segments counts toward nothing. */
export function accumulatePoint(
  accumulator: TrackAccumulator,
  point: TrackPoint,
): TrackAccumulator {
  const { lastPoint } = accumulator;
  if (lastPoint?.segmentIndex !== point.segmentIndex) {
    return { statistics: accumulator.statistics, lastPoint: point, countedAltM: point.altM };
  }

  const statistics = { ...accumulator.statistics };
  const distanceM = calculateDistanceM(lastPoint, point);
  statistics.distanceM += distanceM;

  const durationSec = calculateIntervalSec(lastPoint.t, point.t);
  if (durationSec > 0 && distanceM / durationSec >= MIN_MOVING_SPEED_MPS) {
    statistics.movingSec += durationSec;
    statistics.movingDistanceM += distanceM;
  }

  let countedAltM = accumulator.countedAltM ?? point.altM;
  const riseM = point.altM === null || countedAltM === null ? 0 : point.altM - countedAltM;
  if (Math.abs(riseM) >= MIN_ALTITUDE_CHANGE_M) {
    statistics.gainM += Math.max(0, riseM);
    statistics.lossM += Math.max(0, -riseM);
    countedAltM = point.altM;
  }
  return { statistics, lastPoint: point, countedAltM };
}

/** Returns the statistics of all `points`, without filtering them. */
export function calculateTrackStatistics(points: readonly TrackPoint[]): TrackStatistics {
  return points.reduce(accumulatePoint, EMPTY_TRACK_ACCUMULATOR).statistics;
}

/** Returns moving distance over moving time, and 0 with no moving time. */
export function calculateAverageSpeedMps(
  track: Pick<Track, 'distanceM' | 'movingSec'> & { movingDistanceM?: number | null },
): number {
  return track.movingSec > 0 ? (track.movingDistanceM ?? track.distanceM) / track.movingSec : 0;
}

/** Returns the time from start to end, pauses included, and 0 for a track without an end. */
export function calculateTrackDurationSec(track: Pick<Track, 'startedAt' | 'endedAt'>): number {
  return Math.max(0, calculateIntervalSec(track.startedAt, track.endedAt));
}

/** Returns "12:05" below an hour and "3:12:05" from there. */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.floor(durationSec);
  const hours = Math.floor(wholeSec / 3600);
  const minutes = String(Math.floor(wholeSec / 60) % 60);
  const seconds = String(wholeSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

function calculateIntervalSec(start: string | null, end: string | null): number {
  return start === null || end === null ? 0 : (Date.parse(end) - Date.parse(start)) / 1000;
}
