import { SHAPE_TYPE_LABELS } from '@sidehill/core/measure';
import { MARKER_ICON_LABELS, type RecordType, type Shape } from '@sidehill/core/records';
import {
  formatArea,
  formatDistance,
  formatLength,
  formatNumber,
  type UnitSystem,
} from '@sidehill/core/units';
import { format } from 'date-fns/format';
import type { SavedRecord } from '../../storage/recordCache';

export const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  marker: 'Markers',
  shape: 'Shapes',
  track: 'Tracks',
  favorite: 'Favourites',
};

export function formatItemCount(count: number): string {
  return count === 1 ? '1 item' : `${formatNumber(count)} items`;
}

/** Returns the quoted name of a single record, or the number of several. */
export function formatRecordsSubject(savedRecords: SavedRecord[]): string {
  return savedRecords.length === 1
    ? `“${savedRecords[0]!.record.name}”`
    : formatItemCount(savedRecords.length);
}

/** Returns the line below a record's name, such as "Stand · Oct 12, 2026". */
export function describeRecord({ type, record }: SavedRecord, units: UnitSystem): string {
  switch (type) {
    case 'marker':
      return `${MARKER_ICON_LABELS[record.icon]} · ${format(record.recordedAt ?? record.updatedAt, 'PP')}`;
    case 'shape':
      return `${SHAPE_TYPE_LABELS[record.type]} · ${formatShapeSize(record, units)}`;
    case 'track':
      return `Track · ${formatLength(record.distanceM, units)} · ${format(record.startedAt, 'PP')}`;
    case 'favorite':
      return 'Favourite view';
  }
}

function formatShapeSize({ areaM2, lengthM }: Shape, units: UnitSystem): string {
  return areaM2 === null ? formatDistance(lengthM ?? 0, units) : formatArea(areaM2, units);
}
