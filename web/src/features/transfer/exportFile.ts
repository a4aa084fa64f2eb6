import { createGpx, createKml } from '@sidehill/core/export';
import type { AttachmentStorage } from '@sidehill/core/sync';
import { format } from 'date-fns/format';
import type { SavedRecord } from '../../storage/recordCache';
import { filterRecordsOfType } from '../records/hooks';

const FORMATS = {
  gpx: { createText: createGpx, mediaType: 'application/gpx+xml' },
  kml: { createText: createKml, mediaType: 'application/vnd.google-earth.kml+xml' },
};
export type ExportFormat = keyof typeof FORMATS;

/**
 * Removes the fields that reveal where a marker was ranged from. A selection is usually exported for
 * somebody else, and the user did not select that position.
 */
export function omitSighting(savedRecord: SavedRecord): SavedRecord {
  if (savedRecord.type !== 'marker') return savedRecord;
  const sighting = { sourceLat: null, sourceLon: null, rangeM: null, bearingDeg: null };
  return { ...savedRecord, record: { ...savedRecord.record, ...sighting } };
}

export async function createExportFile(
  savedRecords: SavedRecord[],
  exportFormat: ExportFormat,
  attachments: AttachmentStorage,
  nowMs: number,
): Promise<File> {
  const { createText, mediaType } = FORMATS[exportFormat];
  const tracks = filterRecordsOfType(savedRecords, 'track');
  const text = createText({
    markers: filterRecordsOfType(savedRecords, 'marker'),
    shapes: filterRecordsOfType(savedRecords, 'shape'),
    favorites: filterRecordsOfType(savedRecords, 'favorite'),
    tracks: await Promise.all(
      tracks.map(async (track) => ({
        ...track,
        points: await attachments.readTrackPoints(track.id),
      })),
    ),
  });
  return new File([text], `sidehill-${format(nowMs, 'yyyy-MM-dd')}.${exportFormat}`, {
    type: mediaType,
  });
}

export function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
