import { groupIntoMosaics, type Mosaic, readMosaicWindows } from '../raster/mosaic';
import { copyPixels, padGrid, type PixelGrid } from '../raster/pixelGrid';
import { BLEND_WIDTH_PX, type RasterFile } from '../raster/rasterFile';
import { createWarpMesh } from '../raster/warpMesh';
import { blendSurveys } from './blendSurveys';
import { readElevationWindow } from './readElevationWindow';
import { resampleElevations } from './resampleElevations';

/** Fills the gaps of the first image from the later ones. */
function mergeElevations(images: Float32Array[]): Float32Array {
  return images.reduce((merged, image) =>
    merged.map((elevationM, index) => (Number.isNaN(elevationM) ? image[index]! : elevationM)),
  );
}

async function warpMosaic(mosaic: Mosaic, grid: PixelGrid): Promise<Float32Array> {
  const mesh = createWarpMesh(mosaic[0], grid);
  const source = mergeElevations(await readMosaicWindows(mosaic, mesh.window, readElevationWindow));
  return resampleElevations(source, mesh, grid.size);
}

/** Reprojects `files` to `grid`, in metres with NaN for no data. The earlier file wins. */
export async function warpElevation(files: RasterFile[], grid: PixelGrid): Promise<Float32Array> {
  const mosaics = groupIntoMosaics(files);
  if (mosaics.length === 1) return warpMosaic(mosaics[0]!, grid);

  // The padding reveals a survey's edge just outside the grid, so that adjacent tiles agree.
  const paddedGrid = padGrid(grid, BLEND_WIDTH_PX);
  const surveys: Float32Array[] = [];
  for (const mosaic of mosaics) surveys.push(await warpMosaic(mosaic, paddedGrid));
  const elevationsM = new Float32Array(grid.size * grid.size);
  copyPixels(blendSurveys(surveys, paddedGrid.size), paddedGrid, elevationsM, grid);
  return elevationsM;
}
