import { calculatePathBounds, toLonLat } from '@sidehill/core/geodesy';
import type { AttachmentStorage } from '@sidehill/core/sync';
import { createTrackSummary } from '@sidehill/core/track';
import type { Table } from 'dexie';
import type { AccountDatabase, TrackGeometry } from './accountDatabase';

export function createAttachmentStorage(
  database: AccountDatabase,
  onTrackWritten: (geometry: TrackGeometry) => void,
): AttachmentStorage {
  const { photos, trackPoints, trackGeometries } = database;

  return {
    async hasAttachment({ type, id }) {
      const table = type === 'photo' ? photos : trackPoints;
      return (await table.where('id').equals(id).count()) > 0;
    },
    readPhoto: async (id) => (await readExistingRow(photos, id)).bytes,
    async writePhoto(id, bytes) {
      await photos.put({ id, bytes });
    },
    readTrackPoints: async (id) => (await readExistingRow(trackPoints, id)).points,
    async writeTrackPoints(id, points) {
      const geometry: TrackGeometry = {
        id,
        ...createTrackSummary(points),
        bounds: points.length > 0 ? calculatePathBounds(points.map(toLonLat)) : null,
      };
      await database.transaction('rw', trackPoints, trackGeometries, async () => {
        await trackPoints.put({ id, points });
        await trackGeometries.put(geometry);
      });
      onTrackWritten(geometry);
    },
  };
}

async function readExistingRow<Row>(table: Table<Row, string>, id: string): Promise<Row> {
  const row = await table.get(id);
  if (!row) throw new Error(`Table ${table.name} has no row with id ${id}`);
  return row;
}
