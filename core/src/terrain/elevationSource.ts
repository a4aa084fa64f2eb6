import UPNG from 'upng-js';
import { runInTimeSlices, yieldToEventLoop } from '../clock';
import type { Position } from '../geodesy';
import {
  BUNDLE_LAYERS,
  type BundleFileReader,
  getBundleFilePath,
  type TileIndex,
} from '../offline';
import {
  decodeTerrarium,
  projectLatitude,
  projectLongitude,
  TERRARIUM_CHANNEL_COUNT,
  TILE_SIZE_PX,
} from '../tiles';
import { type ElevationGrid, getSideCellCount, getWorldCellSize, type GridGeometry } from './grid';
import {
  copyTile,
  createWindow,
  listWindowTiles,
  type PixelWindow,
  resampleRow,
} from './pixelWindow';

/** A decoded tile takes 1 MB, and a viewshed reads up to 16. */
const MAX_CACHED_TILE_COUNT = 20;

export type ElevationLayer = 'fineElevation' | 'coarseElevation';

/** Interpolates elevations, loading tiles on demand. It works in slices, so screens stay responsive. */
export interface ElevationSource {
  loadGrid(layer: ElevationLayer, geometry: GridGeometry): Promise<ElevationGrid>;
  /** Resolves with NaN where there is no data. */
  loadElevationM(layer: ElevationLayer, position: Position): Promise<number>;
}

export function createElevationSource(readFile: BundleFileReader): ElevationSource {
  /** In order of last use. */
  const tilesByPath = new Map<string, Float32Array>();
  let lastTimeSlice = Promise.resolve();

  async function readTile(layer: ElevationLayer, tile: TileIndex): Promise<Float32Array | null> {
    const png = await readFile(layer, tile);
    if (!png) return null;
    // Timers that start together fire together, so each tile waits for the one before it.
    lastTimeSlice = lastTimeSlice.then(yieldToEventLoop);
    await lastTimeSlice;
    return decodeTile(png);
  }

  async function loadTile(layer: ElevationLayer, tile: TileIndex): Promise<Float32Array | null> {
    const path = getBundleFilePath(layer, tile);
    const elevationsM = tilesByPath.get(path) ?? (await readTile(layer, tile));
    tilesByPath.delete(path);
    if (elevationsM) tilesByPath.set(path, elevationsM);
    if (tilesByPath.size > MAX_CACHED_TILE_COUNT) tilesByPath.delete([...tilesByPath.keys()][0]!);
    return elevationsM;
  }

  async function fillWindow(layer: ElevationLayer, window: PixelWindow): Promise<void> {
    await Promise.all(
      listWindowTiles(window).map(async (tile) => {
        const elevationsM = await loadTile(layer, tile);
        if (elevationsM) copyTile(window, tile, elevationsM);
      }),
    );
  }

  async function loadGrid(layer: ElevationLayer, geometry: GridGeometry): Promise<ElevationGrid> {
    const worldSizePx = TILE_SIZE_PX * 2 ** BUNDLE_LAYERS[layer].z;
    const stepPx = getWorldCellSize(geometry) * worldSizePx;
    const radiusPx = geometry.radiusCellCount * stepPx;
    // A pixel's value is the elevation at its centre.
    const leftPx = projectLongitude(geometry.center.lon) * worldSizePx - radiusPx - 0.5;
    const topPx = projectLatitude(geometry.center.lat) * worldSizePx - radiusPx - 0.5;
    const window = createWindow(leftPx, topPx, 2 * radiusPx);
    await fillWindow(layer, window);

    const sideCount = getSideCellCount(geometry);
    const elevationsM = new Float32Array(sideCount * sideCount);
    await runInTimeSlices(sideCount, (row) => {
      const target = elevationsM.subarray(row * sideCount, (row + 1) * sideCount);
      resampleRow(window, { leftPx, yPx: topPx + row * stepPx, stepPx }, target);
    });
    return { ...geometry, elevationsM };
  }

  return {
    loadGrid,
    loadElevationM: async (layer, center) =>
      (await loadGrid(layer, { center, cellSizeM: 1, radiusCellCount: 0 })).elevationsM[0]!,
  };
}

function decodeTile(png: Uint8Array<ArrayBuffer>): Float32Array {
  // fast-png cannot load on the phone, whose TextDecoder lacks Latin-1.
  const pixels = new Uint8Array(UPNG.decode(png.slice().buffer).data);
  return decodeTerrarium(pixels.subarray(0, TILE_SIZE_PX ** 2 * TERRARIUM_CHANNEL_COUNT));
}
