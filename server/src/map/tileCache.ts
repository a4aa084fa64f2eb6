import type { Clock } from '@sidehill/core/clock';
import { millisecondsInHour } from 'date-fns/constants';

const CLEAR_INTERVAL_MS = millisecondsInHour;
/** The key and the objects around a tile's bytes, which can exceed a nearly empty tile. */
const ENTRY_OVERHEAD_BYTE_COUNT = 500;

export interface TileCache {
  findTile(key: string): Buffer<ArrayBuffer> | undefined;
  /** Returns false, and keeps no reference to `tile`, if it does not fit. */
  addTile(key: string, tile: Buffer<ArrayBuffer>): boolean;
}

/**
 * Returns a cache that takes no more tiles once it is full, and starts again each hour. Evicting a
 * tile at each miss would cost the garbage collector more than the hits save.
 */
export function createTileCache(clock: Clock, maxByteCount: number): TileCache {
  const tilesByKey = new Map<string, Buffer<ArrayBuffer>>();
  let byteCount = 0;
  let clearedAtMs = clock.getNowMs();

  return {
    findTile: (key) => tilesByKey.get(key),
    addTile(key, tile) {
      if (clock.getNowMs() - clearedAtMs >= CLEAR_INTERVAL_MS) {
        tilesByKey.clear();
        byteCount = 0;
        clearedAtMs = clock.getNowMs();
      }
      const entryByteCount = tile.length + ENTRY_OVERHEAD_BYTE_COUNT;
      if (byteCount + entryByteCount > maxByteCount) return false;
      tilesByKey.set(key, tile);
      byteCount += entryByteCount;
      return true;
    },
  };
}
