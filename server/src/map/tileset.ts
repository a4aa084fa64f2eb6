import { pathToFileURL } from 'node:url';
import type { BoundingBox } from '@sidehill/core/geodesy';
import { flipTileRow, type TileCoordinates, type TileRange } from '@sidehill/core/tiles';
import SqliteDatabase from 'libsql';
import { z } from 'zod';
import { boundingBoxParameterSchema, createNumberParameterSchema } from '../http/querySchemas';

const IN_RANGE = 'zoom_level = ? and tile_column between ? and ? and tile_row between ? and ?';

const metadataSchema = z.object({
  format: z.enum(['webp', 'png', 'jpg', 'pbf']),
  bounds: boundingBoxParameterSchema,
  maxzoom: createNumberParameterSchema(z.int()),
  attribution: z.string().optional(),
});

export type TileFormat = z.infer<typeof metadataSchema>['format'];

/** An open MBTiles file. */
export interface Tileset {
  /** Changes when the file is replaced. */
  version: string;
  format: TileFormat;
  bounds: BoundingBox;
  maxZoom: number;
  attribution?: string;
  /** Returns a copy of the stored bytes in its own ArrayBuffer, gzipped for a vector tile. */
  readTile(tile: TileCoordinates): Buffer<ArrayBuffer> | undefined;
  hasTiles(range: TileRange): boolean;
  /** Returns the total size of the stored tiles in `range`. */
  measureByteCount(range: TileRange): number;
  close(): void;
}

/** @throws Error if the file is not a valid MBTiles file. */
export function openTileset(filePath: string, version: string): Tileset {
  // A build replaces the file and never edits it, so SQLite can skip its lock on each read.
  const database = new SqliteDatabase(`${pathToFileURL(filePath).href}?mode=ro&immutable=1`);
  try {
    return createTileset(database, version);
  } catch (error) {
    database.close();
    throw new Error(`${filePath} is not a valid MBTiles file: ${String(error)}`, { cause: error });
  }
}

function createTileset(database: SqliteDatabase.Database, version: string): Tileset {
  const metadataRows = database.prepare('select name, value from metadata').raw().all();
  const { maxzoom, ...metadata } = metadataSchema.parse(
    Object.fromEntries(metadataRows as [string, string][]),
  );
  const tileStatement = database
    .prepare(
      'select tile_data from tiles where zoom_level = ? and tile_column = ? and tile_row = ?',
    )
    .raw();
  const anyTileStatement = database.prepare(`select 1 from tiles where ${IN_RANGE} limit 1`);
  const byteCountStatement = database
    .prepare(`select total(length(tile_data)) from tiles where ${IN_RANGE}`)
    .raw();

  function readTile({ z, x, y }: TileCoordinates): Buffer<ArrayBuffer> | undefined {
    const row = tileStatement.get([z, x, flipTileRow(z, y)]) as [Buffer<ArrayBuffer>] | undefined;
    return row?.[0];
  }

  return {
    ...metadata,
    version,
    maxZoom: maxzoom,
    readTile,
    hasTiles: (range) => anyTileStatement.get(toRangeParameters(range)) !== undefined,
    measureByteCount: (range) => (byteCountStatement.get(toRangeParameters(range)) as [number])[0],
    close: () => database.close(),
  };
}

function toRangeParameters({ z, minX, maxX, minY, maxY }: TileRange): number[] {
  return [z, minX, maxX, flipTileRow(z, maxY), flipTileRow(z, minY)];
}
