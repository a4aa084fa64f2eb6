import { iterateTiles, TILE_SIZE_PX, type TileCoordinates } from '@sidehill/core/tiles';
import type { TileReader } from '../build/tileStore';
import { copyPixels, getTileGrid, type PixelGrid } from '../raster/pixelGrid';
import { ELEVATION_FORMAT } from './elevationFormat';

export interface ElevationTile {
  tile: TileCoordinates;
  data: Uint8Array;
}

/** Returns the encoded tiles that intersect `grid`. */
export function readElevationTiles(
  store: TileReader,
  { zoom, left, top, size }: PixelGrid,
): ElevationTile[] {
  const tiles = iterateTiles({
    z: zoom,
    minX: Math.floor(left / TILE_SIZE_PX),
    minY: Math.floor(top / TILE_SIZE_PX),
    maxX: Math.floor((left + size - 1) / TILE_SIZE_PX),
    maxY: Math.floor((top + size - 1) / TILE_SIZE_PX),
  });
  return [...tiles].flatMap((tile) => {
    const data = store.readTile(tile);
    return data ? [{ tile, data }] : [];
  });
}

/** Decodes `tiles` into one image of `grid`, with NaN for no data. */
export async function stitchElevationTiles(
  tiles: ElevationTile[],
  grid: PixelGrid,
): Promise<Float32Array> {
  const elevationsM = ELEVATION_FORMAT.createEmpty(grid.size);
  for (const { tile, data } of tiles) {
    copyPixels(await ELEVATION_FORMAT.decodeTile(data), getTileGrid(tile), elevationsM, grid);
  }
  return elevationsM;
}
