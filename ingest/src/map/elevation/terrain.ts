/** The `terrain` tileset: the elevation pyramid with its gaps filled, so that none draws a cliff. */
import { TILE_SIZE_PX, type TileCoordinates, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import type { TilePlan } from '../build/tilePlan';
import type { TileReader } from '../build/tileStore';
import { copyPixels, getTileGrid, padGrid, type PixelGrid } from '../raster/pixelGrid';
import { iterateCoveredTiles } from '../raster/planPyramid';
import type { RasterFile } from '../raster/rasterFile';
import { combineHashes } from '../sources';
import { ELEVATION_FORMAT, encodeTerrariumPng } from './elevationFormat';
import { type ElevationTile, readElevationTiles, stitchElevationTiles } from './elevationTiles';
import { sampleBilinear } from './resampleElevations';

const NEIGHBORHOOD_TILES_PER_SIDE = 3;

export interface TerrainTask {
  type: 'terrain';
  tile: TileCoordinates;
  /** The elevation tile itself and those around it. */
  neighborhood: ElevationTile[];
}

function getNeighborhoodGrid(tile: TileCoordinates): PixelGrid {
  return padGrid(getTileGrid(tile), TILE_SIZE_PX);
}

/**
 * Pull-push interpolation, in place: each gap takes its value from the image at half the size,
 * which is filled likewise, down to one pixel a tile. The result within a pixel of the central tile
 * depends on nothing outside the neighborhood, so adjacent tiles meet without a step.
 */
function fillGaps(elevationsM: Float32Array, size: number): void {
  if (size === NEIGHBORHOOD_TILES_PER_SIDE) return;
  const half = size / 2;
  const coarse = ELEVATION_FORMAT.downsample(elevationsM, size);
  fillGaps(coarse, half);

  const tileSize = size / NEIGHBORHOOD_TILES_PER_SIDE;
  for (let row = tileSize - 1; row <= 2 * tileSize; row++) {
    for (let column = tileSize - 1; column <= 2 * tileSize; column++) {
      if (!Number.isNaN(elevationsM[row * size + column])) continue;
      const x = (column - 0.5) / 2;
      const y = (row - 0.5) / 2;
      const index = Math.floor(y) * half + Math.floor(x);
      elevationsM[row * size + column] = sampleBilinear(coarse, half, index, x % 1, y % 1);
    }
  }
}

export async function renderTerrainTile({ tile, neighborhood }: TerrainTask): Promise<Uint8Array> {
  const { data } = neighborhood.find(({ tile: { x, y } }) => x === tile.x && y === tile.y)!;
  const elevationsM = await ELEVATION_FORMAT.decodeTile(data);
  if (!elevationsM.includes(NaN)) return data;

  const grid = getNeighborhoodGrid(tile);
  const neighborhoodElevationsM = await stitchElevationTiles(neighborhood, grid);
  fillGaps(neighborhoodElevationsM, grid.size);
  const fillElevationsM = new Float32Array(elevationsM.length);
  copyPixels(neighborhoodElevationsM, grid, fillElevationsM, getTileGrid(tile));
  return encodeTerrariumPng(elevationsM, fillElevationsM);
}

export function planTerrain(elevationFiles: RasterFile[], elevationStore: TileReader): TilePlan {
  return {
    maxZoom: TILESET_MAX_ZOOMS.terrain,
    *iterateTiles(zoom) {
      const coveredTiles = iterateCoveredTiles(elevationFiles, zoom, { paddingPx: TILE_SIZE_PX });
      for (const { tile, files } of coveredTiles) {
        if (!elevationStore.hasTile(tile)) continue;
        yield {
          tile,
          inputHash: combineHashes(files),
          createTask: () => ({
            type: 'terrain',
            tile,
            neighborhood: readElevationTiles(elevationStore, getNeighborhoodGrid(tile)),
          }),
        };
      }
    },
  };
}
