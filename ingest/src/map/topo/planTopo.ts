import { TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { combineHashes, FORMAT_VERSIONS, hashInputs } from '../build/inputHashes';
import type { PlannedTile, TilePlan } from '../build/tilePlan';
import type { TileReader } from '../build/tileStore';
import { readElevationTiles } from '../elevation/elevationTiles';
import { getTileGrid } from '../raster/pixelGrid';
import { iterateCoveredTiles } from '../raster/planPyramid';
import { type RasterFile, selectFilesForGrid } from '../raster/rasterFile';
import type { VectorSource } from '../sources';
import { getContourGrid } from './contours';
import { getMaskMarginPx } from './elevationMask';
import type { FeatureCache } from './featureCache';
import type { TopoTask } from './renderTopoTile';

interface TopoInputs {
  elevationFiles: RasterFile[];
  vectorSources: VectorSource[];
  elevationStore: TileReader;
  featureCache: FeatureCache;
}

interface TopoTile extends Pick<TopoTask, 'tile' | 'elevationFiles'> {
  vectorSources: VectorSource[];
}

/** Returns the tiles of `zoom` that have features, contours or a mask, each with its sources. */
function listTopoTiles(inputs: TopoInputs, zoom: number): Iterable<TopoTile> {
  const tiles = new Map<string, TopoTile>();
  const paddingPx = getMaskMarginPx(zoom);
  for (const { tile, files } of iterateCoveredTiles(inputs.elevationFiles, zoom, { paddingPx })) {
    const elevationFiles = selectFilesForGrid(files, getTileGrid(tile));
    tiles.set(`${tile.x}/${tile.y}`, { tile, elevationFiles, vectorSources: [] });
  }
  for (const { tile, sourceHashes } of inputs.featureCache.listTiles(zoom)) {
    const key = `${tile.x}/${tile.y}`;
    const vectorSources = inputs.vectorSources.filter(({ hash }) => sourceHashes.includes(hash));
    tiles.set(key, { ...tiles.get(key), tile, vectorSources });
  }
  return tiles.values();
}

/** The hash covers the tile's own features, so a new edition of a file redoes only what it changes. */
function planTile(
  { tile, elevationFiles, vectorSources }: TopoTile,
  { elevationStore, featureCache }: TopoInputs,
): PlannedTile {
  const serializedFeatures = vectorSources
    .flatMap((source) => featureCache.readSlices(source, tile))
    .join('');
  return {
    tile,
    inputHash: hashInputs([
      FORMAT_VERSIONS.topo,
      elevationFiles && combineHashes(elevationFiles),
      serializedFeatures,
    ]),
    createTask: () => ({
      type: 'topo',
      tile,
      serializedFeatures,
      elevationFiles,
      elevationTiles:
        elevationFiles?.length && tile.z < TILESET_MAX_ZOOMS.topo
          ? readElevationTiles(elevationStore, getContourGrid(tile, elevationFiles))
          : undefined,
    }),
  };
}

export function planTopo(inputs: TopoInputs): TilePlan {
  return {
    maxZoom: TILESET_MAX_ZOOMS.topo,
    *iterateTiles(zoom) {
      for (const topoTile of listTopoTiles(inputs, zoom)) yield planTile(topoTile, inputs);
    },
  };
}
