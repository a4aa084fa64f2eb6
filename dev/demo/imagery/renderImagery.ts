import sharp, { type Sharp } from 'sharp';
import type { Landscape } from '../landscape/generateLandscape';
import { drawSurfaceFeatures } from './features';
import { calculateSunlight, paintGround } from './ground';
import { addGrain, drawTrees, type RgbImage } from './texture';

/** Returns the RGB pixels of an aerial photograph of `landscape`, `sizePx` square. */
export async function renderImagery(landscape: Landscape, sizePx: number): Promise<Buffer> {
  const sunlight = calculateSunlight(landscape.terrain);
  const ground = await openImage({ size: sunlight.size, pixels: paintGround(landscape, sunlight) })
    .resize(sizePx)
    .raw()
    .toBuffer();

  const image = {
    size: sizePx,
    pixels: new Uint8ClampedArray(ground.buffer, ground.byteOffset, ground.length),
  };
  addGrain(image);
  drawTrees(image, landscape.canopy, sunlight);

  return openImage(image)
    .composite([{ input: Buffer.from(drawSurfaceFeatures(landscape, sizePx)) }])
    .removeAlpha()
    .raw()
    .toBuffer();
}

function openImage({ size, pixels }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width: size, height: size, channels: 3 } });
}
