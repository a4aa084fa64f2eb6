import {
  type BoundingBox,
  calculateDistanceM,
  calculatePathBounds,
  doBoundsOverlap,
  type LonLat,
  toPosition,
} from '@sidehill/core/geodesy';
import type { GeoTIFFImage } from 'geotiff';
import { createProjection } from '../crs';
import { runWithFilePathInErrors } from '../../fileErrors';
import type { RasterSource } from '../sources';
import { type Georeference, readGeoreference } from './georeference';
import { openGeoTiff } from './geoTiff';
import { groupIntoMosaics } from './mosaic';
import { calculateZoomForResolution, getGridBounds, padGrid, type PixelGrid } from './pixelGrid';

/** A file affects the map this far beyond its edge, in its own pixels, through interpolation. */
export const KERNEL_RADIUS_PX = 2;
/** A file affects the map this far beyond its edge, in map pixels, through blending. */
export const BLEND_WIDTH_PX = 16;

const OUTLINE_SEGMENT_COUNT = 16;
/** Losing up to 10% of a file's resolution is better than storing four times the tiles. */
const ZOOM_TOLERANCE = 0.15;
const MIN_PIXEL_SIZE_M = 0.01;
const MAX_PIXEL_SIZE_M = 2000;

interface Footprint {
  bounds: BoundingBox;
  resolutionM: number;
  /** The lowest zoom that shows the file's full detail. */
  nativeZoom: number;
}

export type RasterFile = RasterSource & Georeference & Footprint;

/** Outside these limits the georeference is wrong, and resampling would take unbounded time. */
function assertPixelSize(sizeM: number): void {
  if (sizeM >= MIN_PIXEL_SIZE_M && sizeM <= MAX_PIXEL_SIZE_M) return;
  throw new RangeError(
    `the pixel size (${sizeM.toPrecision(2)} m) must be between ${MIN_PIXEL_SIZE_M} and ${MAX_PIXEL_SIZE_M} m`,
  );
}

function measureFootprint(image: GeoTIFFImage, georeference: Georeference): Footprint {
  const { crs, originX, originY, pixelWidth, pixelHeight } = georeference;
  const projection = createProjection(crs);
  const locatePixel = (column: number, row: number): LonLat =>
    projection.toLonLat(originX + column * pixelWidth, originY + row * pixelHeight);

  // The edges are curves in longitude and latitude, so the corners alone would not bound them.
  const start = -KERNEL_RADIUS_PX;
  const right = image.getWidth() + KERNEL_RADIUS_PX;
  const bottom = image.getHeight() + KERNEL_RADIUS_PX;
  const outline: LonLat[] = [];
  for (let step = 0; step <= OUTLINE_SEGMENT_COUNT; step++) {
    const column = start + ((right - start) * step) / OUTLINE_SEGMENT_COUNT;
    const row = start + ((bottom - start) * step) / OUTLINE_SEGMENT_COUNT;
    outline.push(locatePixel(column, start), locatePixel(column, bottom));
    outline.push(locatePixel(start, row), locatePixel(right, row));
  }

  const center = toPosition(locatePixel(right / 2, bottom / 2));
  const measureStepM = (columns: number, rows: number): number =>
    calculateDistanceM(center, toPosition(locatePixel(right / 2 + columns, bottom / 2 + rows)));
  const pixelHeightM = measureStepM(0, 1);
  assertPixelSize(measureStepM(1, 0));
  assertPixelSize(pixelHeightM);
  return {
    bounds: calculatePathBounds(outline),
    // Rounded, so that the files of one survey are equal despite the projection's varying scale.
    resolutionM: Number(pixelHeightM.toPrecision(2)),
    nativeZoom: Math.ceil(calculateZoomForResolution(pixelHeightM, center.lat) - ZOOM_TOLERANCE),
  };
}

async function assertSampleLayout({ type }: RasterSource, image: GeoTIFFImage): Promise<void> {
  if (type === 'imagery' && image.getBitsPerSample() !== 8) {
    throw new Error(`imagery must have 8 bits per sample, not ${image.getBitsPerSample()}`);
  }
  if (type === 'elevation' && image.getSamplesPerPixel() !== 1) {
    throw new Error(`elevation must have 1 band, not ${image.getSamplesPerPixel()}`);
  }
  // geotiff reverses a predictor as if samples were little-endian, which gives wrong elevations.
  const hasPredictor = ((await image.fileDirectory.loadValue('Predictor')) ?? 1) !== 1;
  if (type === 'elevation' && hasPredictor && !image.littleEndian) {
    throw new Error(
      'a big-endian file with a predictor is not supported; rewrite it with gdal_translate -of COG',
    );
  }
}

async function inspectRasterFile(source: RasterSource): Promise<RasterFile> {
  const { image, close } = await openGeoTiff(source.path);
  try {
    const georeference = readGeoreference(image);
    await assertSampleLayout(source, image);
    return { ...source, ...georeference, ...measureFootprint(image, georeference) };
  } finally {
    await close();
  }
}

/** Reads the headers. Returns the files by priority: finest first, then in manifest order. */
export async function inspectRasterFiles(sources: RasterSource[]): Promise<RasterFile[]> {
  const files: RasterFile[] = [];
  for (const source of sources) {
    files.push(await runWithFilePathInErrors(source.path, () => inspectRasterFile(source)));
  }
  files.sort((first, second) => first.resolutionM - second.resolutionM);
  // With each mosaic's files together, two mosaics overlap in the same order in every tile.
  return groupIntoMosaics(files).flat();
}

/** Returns those of `files` that can affect a pixel of `grid`. */
export function selectFilesForGrid(files: RasterFile[], grid: PixelGrid): RasterFile[] {
  const bounds = getGridBounds(padGrid(grid, BLEND_WIDTH_PX));
  return files.filter((file) => doBoundsOverlap(file.bounds, bounds));
}
