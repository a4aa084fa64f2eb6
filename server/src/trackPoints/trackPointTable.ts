import { arrayBuffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { TrackPoint } from '@sidehill/core/records';
import type { Database } from '@sidehill/db/connection';
import { trackPoints } from '@sidehill/db/schema/sync';
import { and, eq } from 'drizzle-orm';

type PointBatches = AsyncIterable<TrackPoint[]> | Iterable<TrackPoint[]>;

/** Stores the points of a track unless it already has some. If `batches` throws, it stores none. */
export async function storeTrackPoints(
  database: Database,
  userId: string,
  trackId: string,
  batches: PointBatches,
): Promise<void> {
  const gzippedJson = Buffer.from(
    await pipeline(serializePoints(batches), createGzip(), arrayBuffer),
  );
  await database.insert(trackPoints).values({ userId, trackId, gzippedJson }).onConflictDoNothing();
}

/** Returns `{"points": [...]}` as it is stored, so that a download costs no parsing or compression. */
export async function readGzippedTrackPoints(
  database: Database,
  userId: string,
  trackId: string,
): Promise<Buffer<ArrayBuffer> | undefined> {
  const [row] = await database
    .select({ gzippedJson: trackPoints.gzippedJson })
    .from(trackPoints)
    .where(and(eq(trackPoints.userId, userId), eq(trackPoints.trackId, trackId)));
  return row?.gzippedJson;
}

async function* serializePoints(batches: PointBatches): AsyncGenerator<string> {
  let separator = '';
  yield '{"points":[';
  for await (const points of batches) {
    if (points.length === 0) continue;
    yield separator + points.map((point) => JSON.stringify(point)).join(',');
    separator = ',';
  }
  yield ']}';
}
