import type { TileCoordinates } from '@sidehill/core/tiles';
import { copyPixels, getTileGrid, type PixelGrid, type Pixels, QUADRANTS } from './pixelGrid';
import { type RasterFile, selectFilesForGrid } from './rasterFile';

export interface PyramidTask {
  type: RasterFile['type'];
  tile: TileCoordinates;
  /** The files that `children` may not cover, by priority. */
  files: RasterFile[];
  /** The encoded child tiles in the order of QUADRANTS. */
  children: (Uint8Array | undefined)[];
}

/** What differs between imagery and elevation. Every image is a square with `size` pixels a side. */
export interface PixelFormat<Image extends Pixels> {
  createEmpty(size: number): Image;
  isEmpty(image: Image): boolean;
  warp(files: RasterFile[], grid: PixelGrid): Promise<Image>;
  /** Averages the pixels that have data in each 2 × 2 block. */
  downsample(image: Image, size: number): Image;
  encodeTile(image: Image): Promise<Uint8Array>;
  decodeTile(data: Uint8Array): Promise<Image>;
}

function getQuadrantGrids({ zoom, left, top, size }: PixelGrid): PixelGrid[] {
  const half = size / 2;
  return QUADRANTS.map(({ column, row }) => ({
    zoom,
    left: left + column * half,
    top: top + row * half,
    size: half,
  }));
}

/**
 * A file much finer than the grid is resampled a quadrant at a time at the next zoom and averaged,
 * which prevents aliasing and bounds the window that is read.
 */
async function resampleFiles<Image extends Pixels>(
  format: PixelFormat<Image>,
  candidates: RasterFile[],
  grid: PixelGrid,
): Promise<Image> {
  const files = selectFilesForGrid(candidates, grid);
  if (files.length === 0) return format.createEmpty(grid.size);
  if (files.every((file) => file.nativeZoom <= grid.zoom + 1)) return format.warp(files, grid);

  const image = format.createEmpty(grid.size);
  for (const quadrant of getQuadrantGrids(grid)) {
    const finerGrid = {
      zoom: grid.zoom + 1,
      left: 2 * quadrant.left,
      top: 2 * quadrant.top,
      size: grid.size,
    };
    const finerImage = await resampleFiles(format, files, finerGrid);
    copyPixels(format.downsample(finerImage, grid.size), quadrant, image, grid);
  }
  return image;
}

/** Returns the encoded tile, or undefined if none of its pixels has data. */
export async function renderPyramidTile<Image extends Pixels>(
  format: PixelFormat<Image>,
  { tile, files, children }: PyramidTask,
): Promise<Uint8Array | undefined> {
  const grid = getTileGrid(tile);
  const image = await resampleFiles(format, files, grid);
  for (const [index, quadrant] of getQuadrantGrids(grid).entries()) {
    const child = children[index];
    if (!child) continue;
    copyPixels(format.downsample(await format.decodeTile(child), grid.size), quadrant, image, grid);
  }
  return format.isEmpty(image) ? undefined : format.encodeTile(image);
}
