import type { TileIndex } from '../offline';
import { iterateTiles, TILE_SIZE_PX } from '../tiles';

/** A square of elevation pixels that can span several tiles. Coordinates are global pixels. */
export interface PixelWindow {
  leftPx: number;
  topPx: number;
  sizePx: number;
  elevationsM: Float32Array;
}

/** Returns a window with no data, large enough to interpolate anywhere in the given square. */
export function createWindow(leftPx: number, topPx: number, spanPx: number): PixelWindow {
  const sizePx = Math.ceil(spanPx) + 2;
  return {
    leftPx: Math.floor(leftPx),
    topPx: Math.floor(topPx),
    sizePx,
    elevationsM: new Float32Array(sizePx * sizePx).fill(NaN),
  };
}

export function listWindowTiles({ leftPx, topPx, sizePx }: PixelWindow): TileIndex[] {
  const toTileIndex = (px: number): number => Math.floor(px / TILE_SIZE_PX);
  const [minX, minY] = [toTileIndex(leftPx), toTileIndex(topPx)];
  const [maxX, maxY] = [toTileIndex(leftPx + sizePx - 1), toTileIndex(topPx + sizePx - 1)];
  return [...iterateTiles({ z: 0, minX, minY, maxX, maxY })];
}

/** Copies the part of a tile that lies inside `window`. */
export function copyTile(window: PixelWindow, tile: TileIndex, elevationsM: Float32Array): void {
  const offsetX = tile.x * TILE_SIZE_PX - window.leftPx;
  const offsetY = tile.y * TILE_SIZE_PX - window.topPx;
  const [startX, endX] = [Math.max(0, -offsetX), Math.min(TILE_SIZE_PX, window.sizePx - offsetX)];
  const [startY, endY] = [Math.max(0, -offsetY), Math.min(TILE_SIZE_PX, window.sizePx - offsetY)];
  for (let y = startY; y < endY; y++) {
    const row = elevationsM.subarray(y * TILE_SIZE_PX + startX, y * TILE_SIZE_PX + endX);
    window.elevationsM.set(row, (offsetY + y) * window.sizePx + offsetX + startX);
  }
}

/** Fills `target` with bilinear samples, `stepPx` apart, eastward from (`leftPx`, `yPx`). */
export function resampleRow(
  window: PixelWindow,
  { leftPx, yPx, stepPx }: { leftPx: number; yPx: number; stepPx: number },
  target: Float32Array,
): void {
  const { elevationsM, sizePx } = window;
  const startX = leftPx - window.leftPx;
  const y = yPx - window.topPx;
  const rowOffset = Math.floor(y) * sizePx;
  const southWeight = y % 1;
  for (let column = 0; column < target.length; column++) {
    const x = startX + column * stepPx;
    const westX = x | 0;
    const eastWeight = x - westX;
    const index = rowOffset + westX;
    const northM = elevationsM[index]! * (1 - eastWeight) + elevationsM[index + 1]! * eastWeight;
    const southM =
      elevationsM[index + sizePx]! * (1 - eastWeight) +
      elevationsM[index + sizePx + 1]! * eastWeight;
    target[column] = northM * (1 - southWeight) + southM * southWeight;
  }
}
