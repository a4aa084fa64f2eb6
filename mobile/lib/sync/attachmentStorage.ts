import { yieldToEventLoop } from '@sidehill/core/clock';
import type { TrackPoint } from '@sidehill/core/records';
import type { AttachmentStorage } from '@sidehill/core/sync';
import { createTrackSummary } from '@sidehill/core/track';
import { getPhotoPath } from '@/lib/photos/photoPath';
import { trackPoints } from '@/lib/records/tables';
import type { AccountStorage } from '@/lib/storage/accountStorage';
import { readPointRows } from '@/lib/tracks/pointRows';
import type { TrackSummaryService } from '@/lib/tracks/trackSummaryService';

const POINTS_PER_INSERT = 1000;

export function createAttachmentStorage(
  { database, files }: Pick<AccountStorage, 'database' | 'files'>,
  trackSummaries: TrackSummaryService,
): AttachmentStorage {
  /**
   * SQLite calls block the JavaScript thread, so a long track is written in chunks. Its summary is
   * written last, and marks the points as complete.
   */
  async function writeTrackPoints(trackId: string, points: TrackPoint[]): Promise<void> {
    const rows = points.map((point, pointIndex) => ({ ...point, trackId, pointIndex }));
    for (let start = 0; start < rows.length; start += POINTS_PER_INSERT) {
      const chunk = rows.slice(start, start + POINTS_PER_INSERT);
      database.insert(trackPoints).values(chunk).onConflictDoNothing().run();
      await yieldToEventLoop();
    }
    trackSummaries.saveSummary(trackId, createTrackSummary(points));
  }

  function hasTrackPoints(trackId: string): boolean {
    return trackSummaries.store.getState().outlineJsonByTrackId.has(trackId);
  }

  return {
    hasAttachment: ({ type, id }) =>
      Promise.resolve(type === 'photo' ? files.hasFile(getPhotoPath(id)) : hasTrackPoints(id)),
    readPhoto: async (photoId) =>
      new Uint8Array(await files.readBytes(getPhotoPath(photoId))).buffer,
    writePhoto: (photoId, bytes) => files.writeBytes(getPhotoPath(photoId), new Uint8Array(bytes)),
    readTrackPoints: (trackId) => Promise.resolve(readPointRows(database, trackId)),
    writeTrackPoints,
  };
}
