import { runWithFilePathInErrors } from '../../fileErrors';
import type { PixelWindow } from './blocks';
import type { RasterFile } from './rasterFile';

const ALIGNMENT_TOLERANCE_PX = 0.01;
const PIXEL_SIZE_TOLERANCE = 1e-7;

/**
 * Files whose pixels lie on one lattice, by priority. They are resampled as a single image, so that
 * interpolation crosses the edges between them. The first file defines the pixel coordinates.
 */
export type Mosaic = [RasterFile, ...RasterFile[]];

function getOffsetPx(file: RasterFile, anchor: RasterFile): [columns: number, rows: number] {
  return [
    (file.originX - anchor.originX) / anchor.pixelWidth,
    (file.originY - anchor.originY) / anchor.pixelHeight,
  ];
}

function isAligned(file: RasterFile, anchor: RasterFile): boolean {
  return (
    file.crs === anchor.crs &&
    Math.abs(file.pixelWidth / anchor.pixelWidth - 1) < PIXEL_SIZE_TOLERANCE &&
    Math.abs(file.pixelHeight / anchor.pixelHeight - 1) < PIXEL_SIZE_TOLERANCE &&
    getOffsetPx(file, anchor).every(
      (offset) => Math.abs(offset - Math.round(offset)) < ALIGNMENT_TOLERANCE_PX,
    )
  );
}

export function groupIntoMosaics(files: RasterFile[]): Mosaic[] {
  const mosaics: Mosaic[] = [];
  for (const file of files) {
    const mosaic = mosaics.find(([anchor]) => isAligned(file, anchor));
    if (mosaic) mosaic.push(file);
    else mosaics.push([file]);
  }
  return mosaics;
}

/** Reads `window` from each file of `mosaic`, and returns the images by priority. */
export async function readMosaicWindows<Image>(
  mosaic: Mosaic,
  window: PixelWindow,
  readWindow: (file: RasterFile, fileWindow: PixelWindow) => Promise<Image>,
): Promise<Image[]> {
  const images: Image[] = [];
  for (const file of mosaic) {
    const [columns, rows] = getOffsetPx(file, mosaic[0]);
    const left = window.left - Math.round(columns);
    const top = window.top - Math.round(rows);
    images.push(
      await runWithFilePathInErrors(file.path, () => readWindow(file, { ...window, left, top })),
    );
  }
  return images;
}
