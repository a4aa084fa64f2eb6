/** The immutable state of a track that is being recorded. Its size does not grow with the track. */
import type { NewRecordByType, TrackPoint } from '../records';
import {
  createFixFilter,
  filterFix,
  type FixFilter,
  type GpsFix,
  startNextSegment,
} from './fixFilter';
import { accumulatePoint, EMPTY_TRACK_ACCUMULATOR, type TrackAccumulator } from './statistics';
import { EMPTY_TRACK_SUMMARY, extendTrackSummary, type TrackSummary } from './summary';

/** Allows for a small difference between the phone's clock and the receiver's. */
const CLOCK_TOLERANCE_MS = 30_000;
/** Recent points are merged into the summary after this many. */
const SUMMARY_INTERVAL_POINT_COUNT = 250;

export interface Recording {
  trackId: string;
  state: 'recording' | 'paused';
  startedAtMs: number;
  /** When the recording was last started, paused or resumed. */
  stateChangedAtMs: number;
  pointCount: number;
  filter: FixFilter;
  accumulator: TrackAccumulator;
  /** Covers the track up to the first of `recentPoints`, and rarely changes. */
  summary: TrackSummary;
  recentPoints: TrackPoint[];
}

export function createRecording(trackId: string, nowMs: number): Recording {
  return {
    trackId,
    state: 'recording',
    startedAtMs: nowMs,
    stateChangedAtMs: nowMs,
    pointCount: 0,
    filter: createFixFilter(),
    accumulator: EMPTY_TRACK_ACCUMULATOR,
    summary: EMPTY_TRACK_SUMMARY,
    recentPoints: [],
  };
}

/** Resuming starts a new segment, so travel during the pause is neither drawn nor counted. */
export function changeRecordingState(
  recording: Recording,
  state: Recording['state'],
  nowMs: number,
): Recording {
  if (state === recording.state) return recording;
  const filter = state === 'recording' ? startNextSegment(recording.filter) : recording.filter;
  return { ...recording, state, stateChangedAtMs: nowMs, filter };
}

/** Returns the recording after `fixes`, which are in time order, and the points that they added. */
export function recordFixes(
  recording: Recording,
  fixes: readonly GpsFix[],
  nowMs: number,
): { recording: Recording; points: TrackPoint[] } {
  const points: TrackPoint[] = [];
  if (recording.state === 'paused') return { recording, points };

  // The system delivers its cached position first, which can be from before the start or a pause.
  const earliestMs = Math.min(recording.stateChangedAtMs, nowMs) - CLOCK_TOLERANCE_MS;
  let current = recording;
  for (const fix of fixes.filter(({ timeMs }) => timeMs >= earliestMs)) {
    const { filter, point } = filterFix(discardFutureFix(current.filter, fix, nowMs), fix);
    current = { ...(point ? appendPoint(current, point) : current), filter };
    if (point) points.push(point);
  }
  return { recording: current, points };
}

/** Returns the index of the first of `recentPoints` in a recording of `pointCount` points. */
export function getFirstRecentPointIndex(pointCount: number): number {
  const lastIndex = Math.max(0, pointCount - 1);
  return lastIndex - (lastIndex % SUMMARY_INTERVAL_POINT_COUNT);
}

/** Returns the time at which the track ends if it is saved at `nowMs`. */
export function getRecordingEndMs(recording: Recording, nowMs: number): number {
  const endMs = recording.state === 'paused' ? recording.stateChangedAtMs : nowMs;
  return Math.max(endMs, recording.startedAtMs, recording.filter.lastFix?.timeMs ?? 0);
}

/** Returns the fields of a Track record that `recording` determines. */
export function getTrackFields(
  recording: Recording,
  nowMs: number,
): Omit<NewRecordByType['track'], 'name' | 'color'> {
  return {
    ...recording.accumulator.statistics,
    state: 'saved',
    startedAt: new Date(recording.startedAtMs).toISOString(),
    endedAt: new Date(getRecordingEndMs(recording, nowMs)).toISOString(),
  };
}

/** After a wrong timestamp or a clock that was set back, `lastFix` would block every later fix. */
function discardFutureFix(filter: FixFilter, nextFix: GpsFix, nowMs: number): FixFilter {
  const latestMs = Math.max(nextFix.timeMs, nowMs) + CLOCK_TOLERANCE_MS;
  return filter.lastFix && filter.lastFix.timeMs > latestMs ? startNextSegment(filter) : filter;
}

function appendPoint(recording: Recording, point: TrackPoint): Recording {
  const accumulator = accumulatePoint(recording.accumulator, point);
  const recentPoints = [...recording.recentPoints, point];
  const extended = {
    ...recording,
    accumulator,
    recentPoints,
    pointCount: recording.pointCount + 1,
  };
  if (recentPoints.length <= SUMMARY_INTERVAL_POINT_COUNT) return extended;
  return {
    ...extended,
    summary: extendTrackSummary(recording.summary, recentPoints),
    recentPoints: [point],
  };
}
