import type { TrackPoint } from '@sidehill/core/records';
import {
  EMPTY_TRACK_SUMMARY,
  getFirstRecentPointIndex,
  type Recording,
} from '@sidehill/core/track';
import { eq, sql } from 'drizzle-orm';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import { trackPoints } from '@/lib/records/tables';
import { readPointRows } from './pointRows';
import { deleteSummaryRow, readSummaryRow, writeSummaryRow } from './summaryRows';
import { recordings } from './tables';

/** No method's cost depends on the length of the track, except that of `discardRecording`. */
export interface RecordingStorage {
  loadRecording(): Recording | null;
  /**
   * Commits `recording` and its last points, `newPoints`, together. If it throws, the points are
   * kept in memory and written by the next call.
   */
  writeRecording(recording: Recording, newPoints: TrackPoint[]): void;
  /** Removes the recording, and keeps its points for the saved track. */
  finishRecording(trackId: string): void;
  discardRecording(trackId: string): void;
}

export function createRecordingStorage(database: AccountDatabase): RecordingStorage {
  const insertPoint = database
    .insert(trackPoints)
    .values({
      trackId: sql.placeholder('trackId'),
      pointIndex: sql.placeholder('pointIndex'),
      segmentIndex: sql.placeholder('segmentIndex'),
      t: sql.placeholder('t'),
      lat: sql.placeholder('lat'),
      lon: sql.placeholder('lon'),
      altM: sql.placeholder('altM'),
      accuracyM: sql.placeholder('accuracyM'),
      speedMps: sql.placeholder('speedMps'),
    })
    .prepare();
  let storedSummary = EMPTY_TRACK_SUMMARY;
  let unwrittenPoints: TrackPoint[] = [];

  function finishRecording(trackId: string): void {
    database.delete(recordings).where(eq(recordings.trackId, trackId)).run();
  }

  return {
    loadRecording() {
      const row = database.select().from(recordings).get();
      if (!row) return null;
      storedSummary = readSummaryRow(database, row.trackId) ?? EMPTY_TRACK_SUMMARY;
      const recentPoints = readPointRows(
        database,
        row.trackId,
        getFirstRecentPointIndex(row.pointCount),
      );
      return { ...row, summary: storedSummary, recentPoints };
    },
    writeRecording({ summary, recentPoints, ...row }, newPoints) {
      const { trackId, pointCount } = row;
      unwrittenPoints = [...unwrittenPoints, ...newPoints];
      database.transaction(() => {
        unwrittenPoints.forEach((point, offset) => {
          const pointIndex = pointCount - unwrittenPoints.length + offset;
          insertPoint.run({ ...point, trackId, pointIndex });
        });
        database
          .insert(recordings)
          .values(row)
          .onConflictDoUpdate({ target: recordings.trackId, set: row })
          .run();
        if (summary !== storedSummary) writeSummaryRow(database, trackId, summary);
      });
      storedSummary = summary;
      unwrittenPoints = [];
    },
    finishRecording,
    discardRecording(trackId) {
      database.transaction(() => {
        database.delete(trackPoints).where(eq(trackPoints.trackId, trackId)).run();
        finishRecording(trackId);
        deleteSummaryRow(database, trackId);
      });
      unwrittenPoints = [];
    },
  };
}
