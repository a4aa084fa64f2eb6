import {
  BUNDLE_LAYERS,
  getLandEntryName,
  LAND_LAYERS,
  type TileIndex,
} from '@sidehill/core/offline';
import { iterateTiles, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { zipSync } from 'fflate';
import type { Tileset } from '../map/tileset';
import { joinLayers, splitLayers } from '../map/vectorTileLayers';

const TILES_PER_SIDE = 2 ** (TILESET_MAX_ZOOMS.topo - BUNDLE_LAYERS.land.z);
/** A fixed local time, so that every server instance produces the same bytes and checksum. */
const ENTRY_TIME = new Date(2000, 0, 1);

/** Returns the bundle's `land` file for a tile, or null if it has no owner or unit data. */
export function createLandFile(topo: Tileset, { x, y }: TileIndex): Uint8Array<ArrayBuffer> | null {
  const [minX, minY] = [x * TILES_PER_SIDE, y * TILES_PER_SIDE];
  const range = {
    z: TILESET_MAX_ZOOMS.topo,
    minX,
    minY,
    maxX: minX + TILES_PER_SIDE - 1,
    maxY: minY + TILES_PER_SIDE - 1,
  };
  const entries: Record<string, Uint8Array> = {};
  for (const tile of iterateTiles(range)) {
    const storedTile = topo.readTile(tile);
    if (!storedTile) continue;
    const layers = splitLayers(storedTile).filter(({ name }) => LAND_LAYERS.includes(name));
    if (layers.length > 0) entries[getLandEntryName(tile)] = joinLayers(layers);
  }
  return Object.keys(entries).length === 0
    ? null
    : new Uint8Array(zipSync(entries, { mtime: ENTRY_TIME }));
}
