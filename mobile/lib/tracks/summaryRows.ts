import type { TrackSummary } from '@sidehill/core/track';
import { eq, sql } from 'drizzle-orm';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import { trackSummaries } from './tables';

/** Returns every stored outline by track id, unparsed. */
export function readOutlineJson(database: AccountDatabase): Map<string, string> {
  const rows = database
    .select({ trackId: trackSummaries.trackId, json: sql<string>`${trackSummaries.outline}` })
    .from(trackSummaries)
    .all();
  return new Map(rows.map(({ trackId, json }) => [trackId, json]));
}

export function readSummaryRow(
  database: AccountDatabase,
  trackId: string,
): TrackSummary | undefined {
  const { distanceM, outline, profile } = trackSummaries;
  return database
    .select({ distanceM, outline, profile })
    .from(trackSummaries)
    .where(eq(trackSummaries.trackId, trackId))
    .get();
}

export function writeSummaryRow(
  database: AccountDatabase,
  trackId: string,
  summary: TrackSummary,
): void {
  database
    .insert(trackSummaries)
    .values({ trackId, ...summary })
    .onConflictDoUpdate({ target: trackSummaries.trackId, set: summary })
    .run();
}

export function deleteSummaryRow(database: AccountDatabase, trackId: string): void {
  database.delete(trackSummaries).where(eq(trackSummaries.trackId, trackId)).run();
}
