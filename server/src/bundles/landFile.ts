import { gunzipSync } from 'node:zlib';
import {
  BUNDLE_LAYERS,
  getLandEntryName,
  LAND_LAYERS,
  type TileIndex,
} from '@sidehill/core/offline';
import { iterateTiles, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { zipSync } from 'fflate';
import { PbfReader, PbfWriter } from 'pbf';
import type { Tileset } from '../map/tileset';

const TILES_PER_SIDE = 2 ** (TILESET_MAX_ZOOMS.topo - BUNDLE_LAYERS.land.z);
const LAYER_NAME_FIELD = 1;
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
    const landTile = storedTile && extractLandLayers(gunzipSync(storedTile));
    if (landTile?.length) entries[getLandEntryName(tile)] = landTile;
  }
  return Object.keys(entries).length === 0
    ? null
    : new Uint8Array(zipSync(entries, { mtime: ENTRY_TIME }));
}

/** Copies LAND_LAYERS out of a vector tile without decoding any feature. */
function extractLandLayers(vectorTile: Uint8Array): Uint8Array {
  const reader = new PbfReader(vectorTile);
  const writer = new PbfWriter();
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    const layer = reader.readBytes();
    if (LAND_LAYERS.includes(readLayerName(layer))) writer.writeBytesField(field, layer);
  }
  return writer.finish();
}

function readLayerName(layer: Uint8Array): string {
  const reader = new PbfReader(layer);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === LAYER_NAME_FIELD) return reader.readString();
  }
  throw new Error('A vector tile layer has no name');
}
