import { TILE_SIZE_PX } from '@sidehill/core/tiles';
import sharp from 'sharp';
import type { PixelFormat } from '../raster/renderPyramidTile';
import { NO_DATA, packPixel } from './rgba';
import { warpImagery } from './warpImagery';

/** On NAIP, the default effort of 4 takes 2.6 times as long to save 5% of the bytes. */
const WEBP_OPTIONS = { quality: 75, effort: 1 };

function downsampleImagery(image: Int32Array, size: number): Int32Array {
  const half = size / 2;
  const output = new Int32Array(half * half);
  for (let row = 0; row < half; row++) {
    for (let column = 0; column < half; column++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      let count = 0;
      for (let corner = 0; corner < 4; corner++) {
        const pixel = image[(2 * row + (corner >> 1)) * size + 2 * column + (corner & 1)]!;
        // WebP keeps an arbitrary color under a transparent pixel, so only alpha identifies one.
        if (pixel >>> 24 === 0) continue;
        red += pixel & 0xff;
        green += (pixel >> 8) & 0xff;
        blue += (pixel >> 16) & 0xff;
        count++;
      }
      if (count === 0) continue;
      output[row * half + column] = packPixel(
        Math.round(red / count),
        Math.round(green / count),
        Math.round(blue / count),
      );
    }
  }
  return output;
}

export const IMAGERY_FORMAT: PixelFormat<Int32Array> = {
  createEmpty: (size) => new Int32Array(size * size),
  isEmpty: (image) => image.every((pixel) => pixel === NO_DATA),
  warp: warpImagery,
  downsample: downsampleImagery,
  encodeTile(image) {
    const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } as const;
    const rgba = sharp(new Uint8Array(image.buffer), { raw });
    return (image.includes(NO_DATA) ? rgba : rgba.removeAlpha()).webp(WEBP_OPTIONS).toBuffer();
  },
  async decodeTile(data) {
    const rgba = await sharp(data).ensureAlpha().raw().toBuffer();
    return new Int32Array(rgba.buffer, rgba.byteOffset, TILE_SIZE_PX * TILE_SIZE_PX);
  },
};
