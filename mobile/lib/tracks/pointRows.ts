import type { TrackPoint } from '@sidehill/core/records';
import { and, eq, getTableColumns, gte } from 'drizzle-orm';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import { trackPoints } from '@/lib/records/tables';

/** Returns the points of the track `id` in order, from `firstIndex` on. */
export function readPointRows(database: AccountDatabase, id: string, firstIndex = 0): TrackPoint[] {
  const { trackId, pointIndex, ...pointColumns } = getTableColumns(trackPoints);
  return database
    .select(pointColumns)
    .from(trackPoints)
    .where(and(eq(trackId, id), gte(pointIndex, firstIndex)))
    .orderBy(pointIndex)
    .all();
}
