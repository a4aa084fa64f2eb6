import { METERS_PER_FOOT } from '@sidehill/core/units';
import type { GeoTIFFImage } from 'geotiff';
import { type GeoKeys, toProj4 } from 'geotiff-geokeys-to-proj4';
import {
  type Block,
  createBlockCache,
  intersectWindows,
  listBlocks,
  type PixelWindow,
} from '../raster/blocks';
import { getCachedGeoTiff, loadBlockByteCounts } from '../raster/geoTiff';
import type { RasterFile } from '../raster/rasterFile';

const MIN_ELEVATION_M = -1000;
const MAX_ELEVATION_M = 9000;
const MAX_INT16 = 32_767;
const LERC_COMPRESSION = 34_887;
/** More than a sea cliff drops between the adjacent pixels of a fine survey. */
const MAX_SEA_CLIFF_M = 300;
const FOOT_UNIT_NAME = /ft|foot|feet/i;

const getCachedBlock = createBlockCache<Float32Array>();

/** Recognizes -9999, the limits of 16-bit and floating-point samples, and the like. */
function isUndeclaredNoData(value: number): boolean {
  return value < MIN_ELEVATION_M || value >= MAX_INT16;
}

function getNoDataValue(image: GeoTIFFImage): number {
  const value = image.getGDALNoData();
  // LERC stores NaN in a mask, which geotiff decodes as 0.
  const isLerc = image.fileDirectory.getValue('Compression') === LERC_COMPRESSION;
  return isLerc && Number.isNaN(value) ? 0 : Math.fround(value ?? NaN);
}

/** 0 is also sea level, so only the cliff at its edge shows that it marks missing data. */
function assertNoZeroFill(elevationsM: Float32Array, width: number, resolutionM: number): void {
  for (let index = 0; index < elevationsM.length; index++) {
    if (elevationsM[index] !== 0) continue;
    const column = index % width;
    const neighborM = Math.max(
      (column > 0 && elevationsM[index - 1]) || 0,
      (column < width - 1 && elevationsM[index + 1]) || 0,
      elevationsM[index - width] || 0,
      elevationsM[index + width] || 0,
    );
    if (neighborM <= MAX_SEA_CLIFF_M + resolutionM) continue;
    throw new RangeError(
      `elevation drops from ${Math.round(neighborM)} m to 0 within one pixel; declare 0 as nodata with gdal_translate -a_nodata 0`,
    );
  }
}

function getMetersPerUnit(unitName: string | undefined, geoKeys: GeoKeys): number {
  if (unitName) return FOOT_UNIT_NAME.test(unitName) ? METERS_PER_FOOT : 1;
  const { isGCS, conversionParameters } = toProj4(geoKeys);
  const hasVerticalUnit = geoKeys.VerticalUnitsGeoKey ?? geoKeys.VerticalCSTypeGeoKey;
  // Surveys in State Plane feet have elevations in feet, and files reprojected to it keep metres.
  if (!hasVerticalUnit && !isGCS && conversionParameters.x !== 1) {
    throw new Error(
      'the coordinates are in feet and the elevation has no unit; set "elevationUnit" to "feet" or "meters"',
    );
  }
  return conversionParameters.z;
}

/** Returns the coefficients of `elevationM = sample * scale + offsetM`. */
async function readSampleScale(
  file: RasterFile,
  image: GeoTIFFImage,
): Promise<{ scale: number; offsetM: number }> {
  const band = (await image.getGDALMetadata(0)) as Partial<Record<string, string>> | null;
  const unitName = (file.type === 'elevation' && file.elevationUnit) || band?.UNITTYPE;
  const metersPerUnit = getMetersPerUnit(unitName, image.getGeoKeys() ?? {});
  return {
    scale: Number(band?.SCALE ?? 1) * metersPerUnit,
    offsetM: Number(band?.OFFSET ?? 0) * metersPerUnit,
  };
}

async function decodeBlock(
  file: RasterFile,
  image: GeoTIFFImage,
  block: Block,
): Promise<Float32Array> {
  const { left, top, width, height } = block;
  const elevationsM = new Float32Array(width * height).fill(NaN);
  const isSparse = (await loadBlockByteCounts(image))[block.index] === 0;
  if (isSparse) return elevationsM;

  const window = [left, top, left + width, top + height];
  const samples = await image.readRasters({ window, samples: [0], interleave: true });
  const { scale, offsetM } = await readSampleScale(file, image);
  const noData = getNoDataValue(image);
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index]!;
    const elevationM = sample * scale + offsetM;
    if (Math.fround(sample) === noData || isUndeclaredNoData(elevationM)) continue;
    if (elevationM > MAX_ELEVATION_M) {
      throw new RangeError(
        `elevation ${Math.round(elevationM)} m is above ${MAX_ELEVATION_M} m; if the file is in feet, set "elevationUnit": "feet"`,
      );
    }
    elevationsM[index] = elevationM;
  }
  assertNoZeroFill(elevationsM, width, file.resolutionM);
  return elevationsM;
}

/** Returns the elevations of `window` in metres, with NaN for nodata and outside the image. */
export async function readElevationWindow(
  file: RasterFile,
  window: PixelWindow,
): Promise<Float32Array> {
  const { image } = await getCachedGeoTiff(file.path);
  const elevationsM = new Float32Array(window.width * window.height).fill(NaN);
  for (const block of listBlocks(image, window)) {
    const blockElevationsM = await getCachedBlock(`${file.hash}/${block.index}`, () =>
      decodeBlock(file, image, block),
    );
    const { left, top, width, height } = intersectWindows(block, window);
    for (let row = top; row < top + height; row++) {
      const blockIndex = (row - block.top) * block.width + left - block.left;
      const windowIndex = (row - window.top) * window.width + left - window.left;
      elevationsM.set(blockElevationsM.subarray(blockIndex, blockIndex + width), windowIndex);
    }
  }
  return elevationsM;
}
