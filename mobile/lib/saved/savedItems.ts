import { calculateDistanceM, type Position, toPosition } from '@sidehill/core/geodesy';
import type { RecordByType, RecordType } from '@sidehill/core/records';
import type { LiveRecords } from '@/lib/records/recordCache';
import type { TrackSummaryService } from '@/lib/tracks/trackSummaryService';

/** A record of any type, as lists show it. */
export type SavedItem = {
  [Type in RecordType]: {
    type: Type;
    record: RecordByType[Type];
    /** Null for a synced track whose points have not arrived yet. */
    position: Position | null;
  };
}[RecordType];

export function listSavedItems(
  records: LiveRecords,
  trackSummaries: TrackSummaryService,
): SavedItem[] {
  function getTrackStart(trackId: string): Position | null {
    const start = trackSummaries.readSummary(trackId)?.outline[0]?.[0];
    return start ? toPosition(start) : null;
  }

  return [
    ...Array.from(records.marker.values(), (record): SavedItem => ({
      type: 'marker',
      record,
      position: record,
    })),
    ...Array.from(records.track.values(), (record): SavedItem => ({
      type: 'track',
      record,
      position: getTrackStart(record.id),
    })),
    ...Array.from(records.shape.values(), (record): SavedItem => ({
      type: 'shape',
      record,
      position: toPosition(record.coords[0]!),
    })),
    ...Array.from(records.favorite.values(), (record): SavedItem => ({
      type: 'favorite',
      record,
      position: record,
    })),
  ];
}

/** Returns when the item was made in the field, or else when it was last edited. */
export function getItemDate({ type, record }: SavedItem): string {
  if (type === 'track') return record.startedAt;
  return (type === 'marker' && record.recordedAt) || record.updatedAt;
}

/** Returns `items` nearest first if there is an `origin`, and otherwise newest first. */
export function sortSavedItems(items: SavedItem[], origin: Position | null): SavedItem[] {
  function getRank(item: SavedItem): number {
    if (!origin) return -Date.parse(getItemDate(item));
    return item.position ? calculateDistanceM(origin, item.position) : Number.MAX_VALUE;
  }

  return items
    .map((item) => ({ item, rank: getRank(item) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}
