import type { TrackPoint } from '@sidehill/core/records';
import type { AttachmentStorage } from '@sidehill/core/sync';
import { createTrackSummary } from '@sidehill/core/track';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import { getPhotoPath } from '@/lib/photos/photoPath';
import { trackPoints } from '@/lib/records/tables';
import type { AccountStorage } from '@/lib/storage/accountStorage';
import type { TrackSummaryService } from '@/lib/tracks/trackSummaryService';

const POINTS_PER_INSERT = 1000;

export function createAttachmentStorage(
  { database, files }: Pick<AccountStorage, 'database' | 'files'>,
  trackSummaries: TrackSummaryService,
): AttachmentStorage {
  /**
   * SQLite calls block the JavaScript thread, so a long track is written in chunks. Its first
   * point is written last, and marks the track as complete.
   */
  async function writeTrackPoints(trackId: string, points: TrackPoint[]): Promise<void> {
    const [firstRow, ...otherRows] = points.map((point, pointIndex) => ({
      ...point,
      trackId,
      pointIndex,
    }));
    for (let start = 0; start < otherRows.length; start += POINTS_PER_INSERT) {
      const chunk = otherRows.slice(start, start + POINTS_PER_INSERT);
      database.insert(trackPoints).values(chunk).onConflictDoNothing().run();
      await yieldToEventLoop();
    }
    trackSummaries.saveSummary(trackId, createTrackSummary(points));
    if (firstRow) database.insert(trackPoints).values(firstRow).onConflictDoNothing().run();
  }

  return {
    hasAttachment: ({ type, id }) =>
      Promise.resolve(
        type === 'photo' ? files.hasFile(getPhotoPath(id)) : hasFirstPoint(database, id),
      ),
    readPhoto: async (photoId) =>
      new Uint8Array(await files.readBytes(getPhotoPath(photoId))).buffer,
    writePhoto: (photoId, bytes) => files.writeBytes(getPhotoPath(photoId), new Uint8Array(bytes)),
    readTrackPoints: (trackId) => Promise.resolve(readTrackPoints(database, trackId)),
    writeTrackPoints,
  };
}

function hasFirstPoint(database: AccountDatabase, trackId: string): boolean {
  const isFirstPoint = and(eq(trackPoints.trackId, trackId), eq(trackPoints.pointIndex, 0));
  return database.select().from(trackPoints).where(isFirstPoint).get() !== undefined;
}

function readTrackPoints(database: AccountDatabase, id: string): TrackPoint[] {
  const { trackId, pointIndex, ...pointColumns } = getTableColumns(trackPoints);
  return database
    .select(pointColumns)
    .from(trackPoints)
    .where(eq(trackId, id))
    .orderBy(pointIndex)
    .all();
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
