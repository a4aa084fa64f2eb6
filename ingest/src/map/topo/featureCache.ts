import type { BoundingBox } from '@sidehill/core/geodesy';
import type { TileCoordinates } from '@sidehill/core/tiles';
import Database from 'libsql';
import type { VectorSource } from '../sources';

/** Worker threads write concurrently, each through its own connection. */
const SCHEMA = `
  PRAGMA busy_timeout = 600000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  CREATE TABLE IF NOT EXISTS complete_sources (hash TEXT PRIMARY KEY, bounds TEXT);
  CREATE TABLE IF NOT EXISTS slices (z INTEGER, x INTEGER, y INTEGER, source_hash TEXT, features TEXT);
  CREATE INDEX IF NOT EXISTS slice_index ON slices (z, x, y, source_hash);
`;

export type SlicedSource = VectorSource & { bounds: BoundingBox };

/** Some of one source's features in one tile. */
export interface Slice {
  tile: TileCoordinates;
  serializedFeatures: string;
}

/** The features of the vector sources, cut into tiles. It keeps them on disk and between builds. */
export interface FeatureCache {
  /** Deletes all other sources, and the slices of any that an interrupted build left incomplete. */
  retainSources(sources: VectorSource[]): void;
  addSlices(source: VectorSource, slices: Slice[]): void;
  completeSource(source: VectorSource, bounds: BoundingBox): void;
  /** Returns undefined until the source is complete. */
  getBounds(source: VectorSource): BoundingBox | undefined;
  listTiles(zoom: number): { tile: TileCoordinates; sourceHashes: string[] }[];
  /** Returns the `serializedFeatures` of each slice, in the order of the source file. */
  readSlices(source: VectorSource, tile: TileCoordinates): string[];
  close(): void;
}

export function openFeatureCache(filePath: string): FeatureCache {
  const database = new Database(filePath);
  database.exec(SCHEMA);
  const deleteOtherSources = database.prepare(
    'DELETE FROM complete_sources WHERE hash NOT IN (SELECT value FROM json_each(?))',
  );
  const insertSource = database.prepare('INSERT INTO complete_sources VALUES (?, ?)');
  const selectBounds = database.prepare('SELECT bounds FROM complete_sources WHERE hash = ?').raw();
  const insertSlice = database.prepare('INSERT INTO slices VALUES (?, ?, ?, ?, ?)');
  const selectTiles = database
    .prepare(
      'SELECT x, y, group_concat(DISTINCT source_hash) FROM slices WHERE z = ? GROUP BY x, y',
    )
    .raw();
  const selectSlices = database
    .prepare(
      'SELECT features FROM slices WHERE (z, x, y, source_hash) = (?, ?, ?, ?) ORDER BY rowid',
    )
    .raw();

  return {
    retainSources(sources) {
      deleteOtherSources.run([JSON.stringify(sources.map(({ hash }) => hash))]);
      database.exec(`
        DELETE FROM slices WHERE rowid IN (
          SELECT rowid FROM slices WHERE source_hash NOT IN (SELECT hash FROM complete_sources)
        )
      `);
    },
    addSlices: database.transaction<FeatureCache['addSlices']>(({ hash }, slices) => {
      for (const { tile, serializedFeatures } of slices) {
        insertSlice.run([tile.z, tile.x, tile.y, hash, serializedFeatures]);
      }
    }),
    completeSource({ hash }, bounds) {
      insertSource.run([hash, JSON.stringify(bounds)]);
    },
    getBounds({ hash }) {
      const row = selectBounds.get([hash]) as [string] | undefined;
      return row && (JSON.parse(row[0]) as BoundingBox);
    },
    listTiles: (z) =>
      (selectTiles.all([z]) as [number, number, string][]).map(([x, y, hashes]) => ({
        tile: { z, x, y },
        sourceHashes: hashes.split(','),
      })),
    readSlices: ({ hash }, { z, x, y }) => (selectSlices.all([z, x, y, hash]) as [string][]).flat(),
    close() {
      database.close();
    },
  };
}
