import { flipTileRow, type TileCoordinates } from '@sidehill/core/tiles';
import Database from 'libsql';

const KEY_COLUMNS = 'zoom_level, tile_column, tile_row';
const KEY_DEFINITIONS = 'zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER';
const KEY_CONDITION = `(${KEY_COLUMNS}) = (?, ?, ?)`;

/** MBTiles, plus `tile_inputs`: one row for each rendered tile, including the empty ones. */
const SCHEMA = `
  CREATE TABLE IF NOT EXISTS metadata (name TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE IF NOT EXISTS tiles (${KEY_DEFINITIONS}, tile_data BLOB);
  CREATE UNIQUE INDEX IF NOT EXISTS tile_index ON tiles (${KEY_COLUMNS});
  CREATE TABLE IF NOT EXISTS tile_inputs (
    ${KEY_DEFINITIONS}, input_hash TEXT, is_current INTEGER, PRIMARY KEY (${KEY_COLUMNS})
  ) WITHOUT ROWID;
`;

interface TileVersion {
  tile: TileCoordinates;
  inputHash: string;
}

export interface TileReader {
  hasTile(tile: TileCoordinates): boolean;
  readTile(tile: TileCoordinates): Uint8Array | undefined;
}

export interface TileStore extends TileReader {
  /** Deletes every tile that is not among `versions`, and returns how many of those are missing. */
  retainTiles(versions: Iterable<TileVersion>): number;
  isRendered(tile: TileCoordinates): boolean;
  /** Commits at once, so that a killed build keeps the tiles. `data` is undefined for an empty tile. */
  writeTiles(tiles: (TileVersion & { data: Uint8Array | undefined })[]): void;
  writeMetadata(metadata: Record<string, string>): void;
  close(): void;
}

function toKey({ z, x, y }: TileCoordinates): number[] {
  return [z, x, flipTileRow(z, y)];
}

export function openTileStore(filePath: string): TileStore {
  const database = new Database(filePath);
  database.exec(`PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; ${SCHEMA}`);
  const selectTile = database.prepare(`SELECT 1 FROM tiles WHERE ${KEY_CONDITION}`);
  const selectData = database.prepare(`SELECT tile_data FROM tiles WHERE ${KEY_CONDITION}`).raw();
  const selectInput = database.prepare(`SELECT 1 FROM tile_inputs WHERE ${KEY_CONDITION}`);
  const markCurrent = database.prepare(
    `UPDATE tile_inputs SET is_current = 1 WHERE ${KEY_CONDITION} AND input_hash = ?`,
  );
  const insertTile = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  const insertInput = database.prepare('INSERT INTO tile_inputs VALUES (?, ?, ?, ?, 1)');
  const insertMetadata = database.prepare('INSERT OR REPLACE INTO metadata VALUES (?, ?)');

  return {
    hasTile: (tile) => selectTile.get(toKey(tile)) !== undefined,
    readTile: (tile) => (selectData.get(toKey(tile)) as [Buffer] | undefined)?.[0],
    isRendered: (tile) => selectInput.get(toKey(tile)) !== undefined,
    retainTiles: database.transaction<TileStore['retainTiles']>((versions) => {
      database.exec('UPDATE tile_inputs SET is_current = 0');
      let missingCount = 0;
      for (const { tile, inputHash } of versions) {
        if (markCurrent.run([...toKey(tile), inputHash]).changes === 0) missingCount++;
      }
      database.exec(`
        DELETE FROM tiles
          WHERE (${KEY_COLUMNS}) IN (SELECT ${KEY_COLUMNS} FROM tile_inputs WHERE NOT is_current);
        DELETE FROM tile_inputs WHERE NOT is_current;
      `);
      return missingCount;
    }),
    writeTiles: database.transaction<TileStore['writeTiles']>((tiles) => {
      for (const { tile, inputHash, data } of tiles) {
        if (data) insertTile.run([...toKey(tile), Buffer.from(data)]);
        insertInput.run([...toKey(tile), inputHash]);
      }
    }),
    writeMetadata(metadata) {
      for (const entry of Object.entries(metadata)) insertMetadata.run(entry);
    },
    close() {
      // Merges the write-ahead log, so that the file can be renamed and read on its own.
      database.exec('PRAGMA journal_mode = DELETE');
      database.close();
    },
  };
}
