import { type BoundingBox, calculatePathBounds, type LonLat } from '@sidehill/core/geodesy';
import { calculateShapeBounds } from '@sidehill/core/measure';
import type { RecordCacheState, SavedRecord } from '../../storage/recordCache';

type TrackGeometries = RecordCacheState['trackGeometries'];

/** Returns null for a track whose points have not arrived. */
export function calculateRecordBounds(
  { type, record }: SavedRecord,
  trackGeometries: TrackGeometries,
): BoundingBox | null {
  if (type === 'shape') return calculateShapeBounds(record);
  if (type === 'track') return trackGeometries.get(record.id)?.bounds ?? null;
  return [record.lon, record.lat, record.lon, record.lat];
}

/** Returns null if none of `savedRecords` has a known position. */
export function calculateCombinedBounds(
  savedRecords: SavedRecord[],
  trackGeometries: TrackGeometries,
): BoundingBox | null {
  const corners = savedRecords
    .map((savedRecord) => calculateRecordBounds(savedRecord, trackGeometries))
    .filter((bounds) => bounds !== null)
    .flatMap(([west, south, east, north]): LonLat[] => [
      [west, south],
      [east, north],
    ]);
  return corners.length > 0 ? calculatePathBounds(corners) : null;
}
