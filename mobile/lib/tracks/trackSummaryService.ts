import type { TrackSummary } from '@sidehill/core/track';
import { createStore } from 'zustand/vanilla';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import type { ReadonlyStore } from '@/lib/services/store';
import { readOutlineJson, readSummaryRow, writeSummaryRow } from './summaryRows';

export interface TrackSummaryState {
  /** Each TrackOutline as JSON, which is how the native map takes it, so none is ever parsed. */
  outlineJsonByTrackId: ReadonlyMap<string, string>;
}

/** Stores what screens draw of each track, so that no screen reads track points. */
export interface TrackSummaryService {
  store: ReadonlyStore<TrackSummaryState>;
  /** Returns undefined for a synced track whose points have not arrived yet. */
  readSummary(trackId: string): TrackSummary | undefined;
  saveSummary(trackId: string, summary: TrackSummary): void;
}

export function createTrackSummaryService(database: AccountDatabase): TrackSummaryService {
  const store = createStore<TrackSummaryState>(() => ({
    outlineJsonByTrackId: readOutlineJson(database),
  }));

  return {
    store,
    readSummary: (trackId) => readSummaryRow(database, trackId),
    saveSummary(trackId, summary) {
      writeSummaryRow(database, trackId, summary);
      const outlineJsonByTrackId = new Map(store.getState().outlineJsonByTrackId);
      outlineJsonByTrackId.set(trackId, JSON.stringify(summary.outline));
      store.setState({ outlineJsonByTrackId });
    },
  };
}
