import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { TileCoordinates } from '@sidehill/core/tiles';
import { type ElevationTile, stitchElevationTiles } from '../elevation/elevationTiles';
import { warpElevation } from '../elevation/warpElevation';
import type { RasterFile } from '../raster/rasterFile';
import { getContourGrid, traceContours } from './contours';
import { TILE_EXTENT, type TileFeature } from './mapFeature';
import { addPlaceElevations, removeDuplicatePlaces } from './places';

export interface TopoTask {
  type: 'topo';
  tile: TileCoordinates;
  /** JSON arrays of TileFeature. */
  slices: string[];
  elevationFiles: RasterFile[];
  /** If present, contours are traced from these tiles, which is cheaper than reading the files. */
  elevationTiles?: ElevationTile[];
}

async function createContours({
  tile,
  elevationFiles,
  elevationTiles,
}: TopoTask): Promise<TileFeature[]> {
  const grid = getContourGrid(tile, elevationFiles);
  const elevationsM = elevationTiles
    ? await stitchElevationTiles(elevationTiles, grid)
    : await warpElevation(elevationFiles, grid);
  return traceContours(elevationsM, grid, tile.z);
}

/** Returns the gzipped vector tile, or undefined if it has no features. */
export async function renderTopoTile(task: TopoTask): Promise<Uint8Array | undefined> {
  const features = removeDuplicatePlaces(
    task.slices.flatMap((slice) => JSON.parse(slice) as TileFeature[]),
  );
  if (task.elevationFiles.length > 0) {
    await addPlaceElevations(features, task.elevationFiles);
    features.push(...(await createContours(task)));
  }
  if (features.length === 0) return undefined;

  const layers: Record<string, { features: TileFeature[] }> = {};
  for (const feature of features)
    (layers[feature.layer] ??= { features: [] }).features.push(feature);
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
}
