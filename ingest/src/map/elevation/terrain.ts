/** The `terrain` tileset: the elevation pyramid with its gaps filled, so that none draws a cliff. */
import { TILE_SIZE_PX, type TileCoordinates, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { combineHashes } from '../build/inputHashes';
import type { TilePlan } from '../build/tilePlan';
import type { TileReader } from '../build/tileStore';
import { copyPixels, getTileGrid, padGrid, type PixelGrid } from '../raster/pixelGrid';
import { iterateCoveredTiles } from '../raster/planPyramid';
import type { RasterFile } from '../raster/rasterFile';
import { ELEVATION_FORMAT, encodeTerrariumPng } from './elevationFormat';
import { type ElevationTile, readElevationTiles, stitchElevationTiles } from './elevationTiles';
import { fillGaps } from './fillGaps';

export interface TerrainTask {
  type: 'terrain';
  tile: TileCoordinates;
  /** The elevation tile itself and those around it. */
  neighborhood: ElevationTile[];
}

function getNeighborhoodGrid(tile: TileCoordinates): PixelGrid {
  return padGrid(getTileGrid(tile), TILE_SIZE_PX);
}

export async function renderTerrainTile({ tile, neighborhood }: TerrainTask): Promise<Uint8Array> {
  const { data } = neighborhood.find(({ tile: { x, y } }) => x === tile.x && y === tile.y)!;
  const elevationsM = await ELEVATION_FORMAT.decodeTile(data);
  if (!elevationsM.includes(NaN)) return data;

  const grid = getNeighborhoodGrid(tile);
  const filledNeighborhood = fillGaps(await stitchElevationTiles(neighborhood, grid), grid.size);
  const fillElevationsM = new Float32Array(elevationsM.length);
  copyPixels(filledNeighborhood, grid, fillElevationsM, getTileGrid(tile));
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
