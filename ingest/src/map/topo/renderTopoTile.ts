import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { TileCoordinates } from '@sidehill/core/tiles';
import { type ElevationTile, stitchElevationTiles } from '../elevation/elevationTiles';
import { warpElevation } from '../elevation/warpElevation';
import type { RasterFile } from '../raster/rasterFile';
import { createBaselines } from './baselines';
import { getContourGrid, traceContours } from './contours';
import { removeDuplicateLabels } from './duplicateLabels';
import { FULL_ELEVATION_MASK, traceElevationMask } from './elevationMask';
import { parseTileFeatures, type TileFeature } from './mapFeature';
import { addPlaceElevations } from './placeElevations';
import { TILE_EXTENT } from './tileGeometry';

export interface TopoTask {
  type: 'topo';
  tile: TileCoordinates;
  /** The features of all vector sources, as `serializeTileFeatures` writes them. */
  serializedFeatures: string;
  /** Empty within the margin of the elevation mask, and undefined beyond it. */
  elevationFiles?: RasterFile[];
  /** If present, contours are traced from these tiles, which is cheaper than reading the files. */
  elevationTiles?: ElevationTile[];
}

/** Returns the tile's contours and its elevation mask. */
async function traceRelief({
  tile,
  elevationFiles,
  elevationTiles,
}: TopoTask): Promise<TileFeature[]> {
  if (!elevationFiles) return [];
  if (elevationFiles.length === 0) return [FULL_ELEVATION_MASK];
  const grid = getContourGrid(tile, elevationFiles);
  const elevationsM = elevationTiles
    ? await stitchElevationTiles(elevationTiles, grid)
    : await warpElevation(elevationFiles, grid);
  return [...traceContours(elevationsM, grid, tile.z), ...traceElevationMask(elevationsM, grid)];
}

/** Returns the gzipped vector tile, or undefined if it has no features. */
export async function renderTopoTile(task: TopoTask): Promise<Uint8Array | undefined> {
  const sourceFeatures = removeDuplicateLabels(parseTileFeatures(task.serializedFeatures));
  await addPlaceElevations(sourceFeatures, task.elevationFiles ?? []);
  const features = [
    ...sourceFeatures,
    ...createBaselines(sourceFeatures, task.tile.z),
    ...(await traceRelief(task)),
  ];
  if (features.length === 0) return undefined;

  const layers: Record<string, { features: TileFeature[] }> = {};
  for (const feature of features)
    (layers[feature.layer] ??= { features: [] }).features.push(feature);
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
}
