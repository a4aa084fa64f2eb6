import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { TrackPoint } from '@sidehill/core/records';
import type { Database } from '@sidehill/db/connection';
import { trackPoints } from '@sidehill/db/schema/sync';
import { and, eq } from 'drizzle-orm';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

/** Stores the points of a track unless it already has some. */
export async function storeTrackPoints(
  database: Database,
  userId: string,
  trackId: string,
  points: TrackPoint[],
): Promise<void> {
  const gzippedJson = await gzip(JSON.stringify({ points }));
  await database.insert(trackPoints).values({ userId, trackId, gzippedJson }).onConflictDoNothing();
}

/** Returns `{"points": [...]}` as UTF-8, without the cost of parsing it. */
export async function readTrackPointsJson(
  database: Database,
  userId: string,
  trackId: string,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const [row] = await database
    .select({ gzippedJson: trackPoints.gzippedJson })
    .from(trackPoints)
    .where(and(eq(trackPoints.userId, userId), eq(trackPoints.trackId, trackId)));
  return row && gunzip(row.gzippedJson);
}
