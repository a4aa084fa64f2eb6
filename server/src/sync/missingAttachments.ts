import type { MissingAttachment } from '@sidehill/core/sync';
import type { Database } from '@sidehill/db/connection';
import { photos, records, trackPoints } from '@sidehill/db/schema/sync';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';

/**
 * Returns the attachments that live records refer to and that have not been uploaded, track
 * points before photos.
 * @param recordIds Limits the result to these records.
 */
export async function findMissingAttachments(
  database: Database,
  userId: string,
  recordIds?: string[],
): Promise<MissingAttachment[]> {
  if (recordIds?.length === 0) return [];
  const rows = await database
    .select({
      recordType: records.type,
      id: sql<string>`${records.attachmentId}`,
      recordName: sql<string>`${records.data}->>'name'`,
    })
    .from(records)
    .leftJoin(
      photos,
      and(
        eq(records.type, 'marker'),
        eq(photos.userId, userId),
        eq(photos.id, records.attachmentId),
      ),
    )
    .leftJoin(
      trackPoints,
      and(
        eq(records.type, 'track'),
        eq(trackPoints.userId, userId),
        eq(trackPoints.trackId, records.attachmentId),
      ),
    )
    .where(
      and(
        eq(records.userId, userId),
        isNotNull(records.attachmentId),
        isNull(photos.id),
        isNull(trackPoints.trackId),
        recordIds && inArray(records.id, recordIds),
      ),
    )
    .orderBy(eq(records.type, 'marker'), records.sequence);
  return rows.map(({ recordType, id, recordName }) => ({
    type: recordType === 'marker' ? 'photo' : 'trackPoints',
    id,
    recordName,
  }));
}
