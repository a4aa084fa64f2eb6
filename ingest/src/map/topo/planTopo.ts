import { type TileCoordinates, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import type { TilePlan } from '../build/tilePlan';
import type { TileReader } from '../build/tileStore';
import { readElevationTiles } from '../elevation/elevationTiles';
import { iterateCoveredTiles } from '../raster/planPyramid';
import type { RasterFile } from '../raster/rasterFile';
import { combineHashes, type VectorSource } from '../sources';
import { getContourGrid, MIN_CONTOUR_ZOOM } from './contours';
import type { FeatureCache } from './featureCache';
import type { TopoTask } from './renderTopoTile';

interface TopoSources {
  elevationFiles: RasterFile[];
  vectorSources: VectorSource[];
}

interface TopoInputs extends TopoSources {
  elevationStore: TileReader;
  featureCache: FeatureCache;
}

interface TopoTile extends TopoSources {
  tile: TileCoordinates;
}

/** Returns the tiles of `zoom` that have features or contours, each with its sources. */
function listTopoTiles(inputs: TopoInputs, zoom: number): Iterable<TopoTile> {
  const tiles = new Map<string, TopoTile>();
  if (zoom >= MIN_CONTOUR_ZOOM) {
    for (const { tile, files } of iterateCoveredTiles(inputs.elevationFiles, zoom)) {
      tiles.set(`${tile.x}/${tile.y}`, { tile, elevationFiles: files, vectorSources: [] });
    }
  }
  for (const { tile, sourceHashes } of inputs.featureCache.listTiles(zoom)) {
    const key = `${tile.x}/${tile.y}`;
    tiles.set(key, {
      tile,
      elevationFiles: tiles.get(key)?.elevationFiles ?? [],
      vectorSources: inputs.vectorSources.filter(({ hash }) => sourceHashes.includes(hash)),
    });
  }
  return tiles.values();
}

function createTopoTask(
  { tile, elevationFiles, vectorSources }: TopoTile,
  { elevationStore, featureCache }: TopoInputs,
): TopoTask {
  return {
    type: 'topo',
    tile,
    slices: vectorSources.flatMap((source) => featureCache.readSlices(source, tile)),
    elevationFiles,
    elevationTiles:
      tile.z < TILESET_MAX_ZOOMS.topo
        ? readElevationTiles(elevationStore, getContourGrid(tile, elevationFiles))
        : undefined,
  };
}

export function planTopo(inputs: TopoInputs): TilePlan {
  return {
    maxZoom: TILESET_MAX_ZOOMS.topo,
    *iterateTiles(zoom) {
      for (const topoTile of listTopoTiles(inputs, zoom)) {
        yield {
          tile: topoTile.tile,
          inputHash: combineHashes([...topoTile.elevationFiles, ...topoTile.vectorSources]),
          createTask: () => createTopoTask(topoTile, inputs),
        };
      }
    },
  };
}
