import type { Position } from '@sidehill/core/geodesy';
import {
  DEFAULT_MARKER_ICON,
  DEFAULT_RECORD_COLOR,
  type NewRecordByType,
} from '@sidehill/core/records';
import { format } from 'date-fns/format';

/** Returns a name such as "Marker Oct 12, 6:45 AM", so that saving in gloves needs no typing. */
export function generateRecordName(noun: string, timeMs: number): string {
  return `${noun} ${format(timeMs, 'MMM d, p')}`;
}

export interface NewMarkerOptions {
  name?: string;
  /** Makes the marker a photo marker. */
  photoId?: string;
}

export function createMarkerFields(
  { lat, lon }: Position,
  nowMs: number,
  { name, photoId }: NewMarkerOptions = {},
): NewRecordByType['marker'] {
  const commonFields = {
    lat,
    lon,
    name: name ?? generateRecordName(photoId ? 'Photo' : 'Marker', nowMs),
    color: DEFAULT_RECORD_COLOR,
    recordedAt: new Date(nowMs).toISOString(),
  };
  return photoId
    ? { ...commonFields, kind: 'photo', icon: 'camera', photoId }
    : { ...commonFields, kind: 'manual', icon: DEFAULT_MARKER_ICON };
}
