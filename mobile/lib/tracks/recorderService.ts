import type { Clock } from '@sidehill/core/clock';
import {
  DEFAULT_RECORD_COLOR,
  MAX_TRACK_POINT_COUNT,
  type NewRecordByType,
  type Track,
  type TrackPoint,
} from '@sidehill/core/records';
import {
  changeRecordingState,
  createRecording,
  extendTrackSummary,
  getTrackFields,
  type GpsFix,
  recordFixes,
  type Recording,
} from '@sidehill/core/track';
import { createStore } from 'zustand/vanilla';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import type { AppActivity } from '@/lib/device/appActivity';
import { generateRecordName } from '@/lib/records/defaults';
import type { RecordService } from '@/lib/records/recordService';
import type { ReadonlyStore } from '@/lib/services/store';
import { createFixSubscription, type FixSubscriptionDependencies } from './fixSubscription';
import { createRecordingStorage } from './recordingStorage';
import type { TrackSummaryService } from './trackSummaryService';

type TrackDetails = Pick<NewRecordByType['track'], 'name' | 'color' | 'notes'>;

export interface RecorderState {
  recording: Recording | null;
  /** True while the newest points are only in memory, as on a full disk. */
  hasWriteFailed: boolean;
}

export interface RecorderService {
  /** Not updated while the app is in the background, so that nothing renders there. */
  store: ReadonlyStore<RecorderState>;
  /** Starts a new recording, or resumes the paused one. */
  startRecording(): void;
  pauseRecording(): void;
  /** Throws, and keeps the recording, if the track could not be written. */
  saveRecording(details: TrackDetails): Track;
  discardRecording(): void;
}

export interface RecorderDependencies extends FixSubscriptionDependencies {
  adapters: { appActivity: AppActivity; clock: Clock; createId(): string };
  database: AccountDatabase;
  records: Pick<RecordService, 'createRecord'>;
  trackSummaries: Pick<TrackSummaryService, 'saveSummary'>;
}

/** Continues the recording that an earlier process left, whether or not a screen is mounted. */
export function createRecorderService(dependencies: RecorderDependencies): RecorderService {
  const { adapters, database, records, trackSummaries, addCleanup } = dependencies;
  const { appActivity, clock, createId } = adapters;
  const storage = createRecordingStorage(database);
  const subscription = createFixSubscription(dependencies, handleFixes);
  let state: RecorderState = { recording: storage.loadRecording(), hasWriteFailed: false };
  const store = createStore(() => state);

  function updateState(changes: Partial<RecorderState>): void {
    state = { ...state, ...changes };
    subscription.setIsActive(state.recording?.state === 'recording');
    if (appActivity.isInForeground()) store.setState(state);
  }

  function commitRecording(recording: Recording, newPoints: TrackPoint[] = []): void {
    try {
      storage.writeRecording(recording, newPoints);
      updateState({ recording, hasWriteFailed: false });
    } catch {
      updateState({ recording, hasWriteFailed: true });
    }
  }

  function handleFixes(fixes: GpsFix[]): void {
    if (state.recording && state.recording.pointCount + fixes.length > MAX_TRACK_POINT_COUNT) {
      const name = generateRecordName('Track', state.recording.startedAtMs);
      saveRecording({ name, color: DEFAULT_RECORD_COLOR });
      commitRecording(createRecording(createId(), fixes[0]!.timeMs));
    }
    if (!state.recording) return;
    const { recording, points } = recordFixes(state.recording, fixes, clock.getNowMs());
    // Nothing is written while the user is stationary.
    if (points.length > 0 || state.hasWriteFailed) commitRecording(recording, points);
    else updateState({ recording });
  }

  /** The user leaves the app to free some space, and a paused recording receives no fix. */
  function handleAppActivity(): void {
    if (state.recording && state.hasWriteFailed) commitRecording(state.recording);
    store.setState(state);
  }

  function pauseRecording(): void {
    if (!state.recording) return;
    commitRecording(changeRecordingState(state.recording, 'paused', clock.getNowMs()));
  }

  function saveRecording(details: TrackDetails): Track {
    const { recording } = state;
    if (!recording) throw new Error('saveRecording was called without a recording');
    const { trackId, summary, recentPoints } = recording;
    storage.writeRecording(recording, []);
    const fields = { ...getTrackFields(recording, clock.getNowMs()), ...details };
    // All three services write through the same connection, so this covers their statements.
    const track = database.transaction(() => {
      storage.finishRecording(trackId);
      trackSummaries.saveSummary(trackId, extendTrackSummary(summary, recentPoints));
      return records.createRecord('track', fields, trackId);
    });
    updateState({ recording: null, hasWriteFailed: false });
    return track;
  }

  subscription.setIsActive(state.recording?.state === 'recording');
  addCleanup(appActivity.subscribe(handleAppActivity));
  // Otherwise the next sign-in would resume recording without the user asking.
  addCleanup(pauseRecording);

  return {
    store,
    startRecording() {
      const recording = state.recording ?? createRecording(createId(), clock.getNowMs());
      commitRecording(changeRecordingState(recording, 'recording', clock.getNowMs()));
    },
    pauseRecording,
    saveRecording,
    discardRecording() {
      if (state.recording) storage.discardRecording(state.recording.trackId);
      updateState({ recording: null, hasWriteFailed: false });
    },
  };
}
