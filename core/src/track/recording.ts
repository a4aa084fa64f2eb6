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

/** Allows for a phone clock that is ahead of the receiver's. */
const CLOCK_TOLERANCE_MS = 30_000;

export interface Recording {
  trackId: string;
  state: 'recording' | 'paused';
  startedAtMs: number;
  /** When the recording was last started, paused or resumed. */
  stateChangedAtMs: number;
  pointCount: number;
  filter: FixFilter;
  accumulator: TrackAccumulator;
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

/** Returns the recording after `fix`, and the point to store if the fix became one. */
export function recordFix(
  recording: Recording,
  fix: GpsFix,
): { recording: Recording; point: TrackPoint | null } {
  // The system delivers its cached position first, which can be from before the start or a pause.
  const isStale = fix.timeMs < recording.stateChangedAtMs - CLOCK_TOLERANCE_MS;
  if (recording.state === 'paused' || isStale) return { recording, point: null };

  const { filter, point } = filterFix(recording.filter, fix);
  if (!point) return { recording: { ...recording, filter }, point };
  const accumulator = accumulatePoint(recording.accumulator, point);
  return {
    recording: { ...recording, filter, accumulator, pointCount: recording.pointCount + 1 },
    point,
  };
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
