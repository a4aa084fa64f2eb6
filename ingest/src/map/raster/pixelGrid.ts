import { type BoundingBox, toRadians } from '@sidehill/core/geodesy';
import {
  TILE_SIZE_PX,
  type TileCoordinates,
  unprojectLatitude,
  unprojectLongitude,
} from '@sidehill/core/tiles';

const EQUATOR_LENGTH_M = 40_075_016.686;

/** A square of Web Mercator pixels. `left` and `top` count from the world's north-west corner. */
export interface PixelGrid {
  zoom: number;
  left: number;
  top: number;
  size: number;
}

/** The quarters of a square in row-major order. */
export const QUADRANTS = [
  { column: 0, row: 0 },
  { column: 1, row: 0 },
  { column: 0, row: 1 },
  { column: 1, row: 1 },
];

/** Returns the four children in the order of QUADRANTS. */
export function getChildTiles({ z, x, y }: TileCoordinates): TileCoordinates[] {
  return QUADRANTS.map(({ column, row }) => ({ z: z + 1, x: 2 * x + column, y: 2 * y + row }));
}

export function getWorldSizePx(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}

/** Returns the pixels of `zoom` that cover the tile. */
export function getTileGrid({ z, x, y }: TileCoordinates, zoom = z): PixelGrid {
  const size = TILE_SIZE_PX * 2 ** (zoom - z);
  return { zoom, left: x * size, top: y * size, size };
}

export function padGrid({ zoom, left, top, size }: PixelGrid, paddingPx: number): PixelGrid {
  return { zoom, left: left - paddingPx, top: top - paddingPx, size: size + 2 * paddingPx };
}

export function getGridBounds({ zoom, left, top, size }: PixelGrid): BoundingBox {
  const worldSizePx = getWorldSizePx(zoom);
  return [
    unprojectLongitude(left / worldSizePx),
    unprojectLatitude((top + size) / worldSizePx),
    unprojectLongitude((left + size) / worldSizePx),
    unprojectLatitude(top / worldSizePx),
  ];
}

/** Returns the fractional zoom at which a pixel at latitude `lat` measures `resolutionM`. */
export function calculateZoomForResolution(resolutionM: number, lat: number): number {
  return Math.log2((EQUATOR_LENGTH_M * Math.cos(toRadians(lat))) / (TILE_SIZE_PX * resolutionM));
}

/** One 32-bit value a pixel, in row-major order: packed RGBA, or elevation in metres. */
export type Pixels = Int32Array | Float32Array;

/** Copies the pixels that two grids of the same zoom have in common. */
export function copyPixels(
  source: Pixels,
  sourceGrid: PixelGrid,
  target: Pixels,
  targetGrid: PixelGrid,
): void {
  const left = Math.max(sourceGrid.left, targetGrid.left);
  const top = Math.max(sourceGrid.top, targetGrid.top);
  const right = Math.min(sourceGrid.left + sourceGrid.size, targetGrid.left + targetGrid.size);
  const bottom = Math.min(sourceGrid.top + sourceGrid.size, targetGrid.top + targetGrid.size);
  for (let row = top; row < bottom; row++) {
    const sourceIndex = (row - sourceGrid.top) * sourceGrid.size + left - sourceGrid.left;
    const targetIndex = (row - targetGrid.top) * targetGrid.size + left - targetGrid.left;
    target.set(source.subarray(sourceIndex, sourceIndex + right - left), targetIndex);
  }
}
