import { groupIntoMosaics, readMosaicWindows } from '../raster/mosaic';
import type { PixelGrid } from '../raster/pixelGrid';
import type { RasterFile } from '../raster/rasterFile';
import { createWarpMesh, locateRow, type WarpMesh } from '../raster/warpMesh';
import { readImageryWindow } from './readImageryWindow';
import { BLACK, FULL_WEIGHT, isBlank, mixPixels, NO_DATA } from './rgba';

/** Fills the blank pixels of the first image from the later ones, and returns it. */
function mergeImages(images: Int32Array[]): Int32Array {
  return images.reduce((merged, image) => {
    for (let index = 0; index < merged.length; index++) {
      if (isBlank(merged[index]!) && image[index] !== NO_DATA) merged[index] = image[index]!;
    }
    return merged;
  });
}

/** An output pixel is blank only if the nearest source pixel is, so abutting files leave no gap. */
function resampleBilinear(source: Int32Array, mesh: WarpMesh, size: number): Int32Array {
  const { width } = mesh.window;
  const output = new Int32Array(size * size);
  const xs = new Float64Array(size);
  const ys = new Float64Array(size);
  for (let row = 0; row < size; row++) {
    locateRow(mesh, row, xs, ys);
    for (let column = 0; column < size; column++) {
      // Fixed-point coordinates with 8 fractional bits.
      const x = (xs[column]! * FULL_WEIGHT) | 0;
      const y = (ys[column]! * FULL_WEIGHT) | 0;
      const nearest = source[((y + 0x80) >> 8) * width + ((x + 0x80) >> 8)]!;
      if (isBlank(nearest)) {
        output[row * size + column] = nearest;
        continue;
      }
      const index = (y >> 8) * width + (x >> 8);
      const upper = mixPixels(source[index]!, source[index + 1]!, x & 0xff);
      const lower = mixPixels(source[index + width]!, source[index + width + 1]!, x & 0xff);
      output[row * size + column] = mixPixels(upper, lower, y & 0xff);
    }
  }
  return output;
}

/** Reprojects one or more `files` to `grid`. Where they overlap, the earlier file wins. */
export async function warpImagery(files: RasterFile[], grid: PixelGrid): Promise<Int32Array> {
  const images: Int32Array[] = [];
  for (const mosaic of groupIntoMosaics(files)) {
    const mesh = createWarpMesh(mosaic[0], grid);
    const source = mergeImages(await readMosaicWindows(mosaic, mesh.window, readImageryWindow));
    const image = resampleBilinear(source, mesh, grid.size);
    images.push(image);
    if (!image.includes(NO_DATA) && !image.includes(BLACK)) break;
  }
  return mergeImages(images);
}
