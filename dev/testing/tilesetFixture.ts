import { renameSync } from 'node:fs';
import path from 'node:path';
import type { BoundingBox } from '@sidehill/core/geodesy';
import {
  getTileRange,
  iterateTiles,
  type TileCoordinates,
  type TilesetName,
} from '@sidehill/core/tiles';
import { openTileStore } from '@sidehill/ingest/map/build/tileStore';

const FORMATS: Record<TilesetName, string> = { satellite: 'webp', topo: 'pbf', terrain: 'png' };

export interface TilesetFixture {
  name: TilesetName;
  bounds: BoundingBox;
  maxZoom: number;
  /** Returns the stored bytes of `tile`, or undefined to leave it out. */
  createTile: (tile: TileCoordinates) => Uint8Array | undefined;
}

/** Writes an MBTiles file and moves it into `directory`, as a map build does. */
export function writeTileset(
  directory: string,
  { name, bounds, maxZoom, createTile }: TilesetFixture,
): void {
  const draftPath = path.join(directory, `${name}.draft`);
  const store = openTileStore(draftPath);
  store.writeMetadata({
    name,
    format: FORMATS[name],
    bounds: bounds.join(','),
    minzoom: '0',
    maxzoom: String(maxZoom),
    attribution: `Test ${name} data`,
  });
  for (let zoom = 0; zoom <= maxZoom; zoom++) {
    const tiles = [...iterateTiles(getTileRange(bounds, zoom))];
    store.writeTiles(tiles.map((tile) => ({ tile, inputHash: '', data: createTile(tile) })));
  }
  store.close();
  renameSync(draftPath, path.join(directory, `${name}.mbtiles`));
}
