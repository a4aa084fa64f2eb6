import type { TrackSummary } from '@sidehill/core/track';
import { eq, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import type { ReadonlyStore } from '@/lib/services/store';
import { trackSummaries } from './tables';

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
  deleteSummary(trackId: string): void;
}

export function createTrackSummaryService(database: AccountDatabase): TrackSummaryService {
  const store = createStore<TrackSummaryState>(() => ({ outlineJsonByTrackId: readOutlines() }));

  function readOutlines(): Map<string, string> {
    const rows = database
      .select({ trackId: trackSummaries.trackId, json: sql<string>`${trackSummaries.outline}` })
      .from(trackSummaries)
      .all();
    return new Map(rows.map(({ trackId, json }) => [trackId, json]));
  }

  return {
    store,
    readSummary(trackId) {
      const { distanceM, outline, profile } = trackSummaries;
      return database
        .select({ distanceM, outline, profile })
        .from(trackSummaries)
        .where(eq(trackSummaries.trackId, trackId))
        .get();
    },
    saveSummary(trackId, summary) {
      database
        .insert(trackSummaries)
        .values({ trackId, ...summary })
        .onConflictDoUpdate({ target: trackSummaries.trackId, set: summary })
        .run();
      const outlineJsonByTrackId = new Map(store.getState().outlineJsonByTrackId);
      outlineJsonByTrackId.set(trackId, JSON.stringify(summary.outline));
      store.setState({ outlineJsonByTrackId });
    },
    deleteSummary(trackId) {
      database.delete(trackSummaries).where(eq(trackSummaries.trackId, trackId)).run();
      const outlineJsonByTrackId = new Map(store.getState().outlineJsonByTrackId);
      outlineJsonByTrackId.delete(trackId);
      store.setState({ outlineJsonByTrackId });
    },
  };
}
