import { type TileCoordinates, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { combineHashes } from '../build/inputHashes';
import type { TilePlan } from '../build/tilePlan';
import { getChildTiles, getTileGrid, padGrid } from './pixelGrid';
import { type RasterFile, selectFilesForGrid } from './rasterFile';

interface CoveredTile {
  tile: TileCoordinates;
  files: RasterFile[];
}

interface CoverageOptions {
  /** Extends each tile on every side. */
  paddingPx?: number;
  /** Omits the tiles in which no file satisfies this. */
  isRequired?: (file: RasterFile) => boolean;
}

/** Elevation always reaches the top zoom, so that analysis reads a single zoom everywhere. */
function getMaxZoom(file: RasterFile): number {
  return file.type === 'elevation'
    ? TILESET_MAX_ZOOMS.terrain
    : Math.min(file.nativeZoom, TILESET_MAX_ZOOMS.satellite);
}

/**
 * Yields the tiles of `zoom` that the files affect, each with its files. It descends the quadtree,
 * so it skips empty space and yields adjacent tiles together.
 */
export function iterateCoveredTiles(
  allFiles: RasterFile[],
  zoom: number,
  { paddingPx = 0, isRequired = () => true }: CoverageOptions = {},
): Generator<CoveredTile> {
  function* visitTile(tile: TileCoordinates, candidates: RasterFile[]): Generator<CoveredTile> {
    const files = selectFilesForGrid(candidates, padGrid(getTileGrid(tile), paddingPx));
    if (!files.some(isRequired)) return;
    if (tile.z === zoom) yield { tile, files };
    else for (const child of getChildTiles(tile)) yield* visitTile(child, files);
  }
  return visitTile({ z: 0, x: 0, y: 0 }, allFiles);
}

/** Plans tiles that are resampled from each file at its top zoom, and from their children below. */
export function planPyramid(type: RasterFile['type'], allFiles: RasterFile[]): TilePlan {
  return {
    maxZoom: allFiles.reduce((zoom, file) => Math.max(zoom, getMaxZoom(file)), 0),
    *iterateTiles(zoom) {
      const isRequired = (file: RasterFile): boolean => getMaxZoom(file) >= zoom;
      for (const { tile, files } of iterateCoveredTiles(allFiles, zoom, { isRequired })) {
        yield {
          tile,
          inputHash: combineHashes(files),
          createTask: (store) => ({
            type,
            tile,
            files: files.filter((file) => getMaxZoom(file) <= zoom),
            children: getChildTiles(tile).map(store.readTile),
          }),
        };
      }
    },
  };
}
