import type { ServerResponse } from 'node:http';
import type { Clock } from '@sidehill/core/clock';
import type { TileCoordinates } from '@sidehill/core/tiles';
import { freeBuffer } from './freeBuffer';
import { createTileCache } from './tileCache';
import type { Tileset } from './tileset';

/** The vector tiles of about 20,000 km² of mountains. */
const MAX_CACHED_BYTE_COUNT = 256_000_000;

/** Returns a tile's bytes, which are valid until `response` has finished. */
export type TileLoader = (
  tileset: Tileset,
  coordinates: TileCoordinates,
  response: ServerResponse,
) => Buffer<ArrayBuffer> | undefined;

export function createTileLoader(clock: Clock): TileLoader {
  const cache = createTileCache(clock, MAX_CACHED_BYTE_COUNT);

  return ({ format, version, readTile }, { z, x, y }, response) => {
    const key = `${format}/${version}/${z}/${x}/${y}`;
    const cachedTile = cache.findTile(key);
    if (cachedTile) return cachedTile;

    const tile = readTile({ z, x, y });
    if (!tile) return undefined;
    // Every style uses the vector tiles, and images would soon fill the cache.
    const isCached = format === 'pbf' && cache.addTile(key, tile);
    // Left to the garbage collector, sent tiles cause several full collections a second.
    if (!isCached) response.once('finish', () => freeBuffer(tile.buffer));
    return tile;
  };
}
