import type { GeoTIFFImage } from 'geotiff';
import {
  type Block,
  createBlockCache,
  intersectWindows,
  listBlocks,
  type PixelWindow,
} from '../raster/blocks';
import { getCachedGeoTiff } from '../raster/geoTiff';
import type { RasterFile } from '../raster/rasterFile';
import { createBlockDecoder, findAlphaBand, getColorBands } from './blockDecoder';
import { NO_DATA, packPixel } from './rgba';

const getCachedBlock = createBlockCache<Uint8Array>();

interface BandReader {
  image: GeoTIFFImage;
  /** The distance between the samples of adjacent pixels in the result of `readBand`. */
  stride: number;
  readBand(block: Block, band: number): Promise<Uint8Array>;
}

async function createBandReader(image: GeoTIFFImage, cacheKey: string): Promise<BandReader> {
  const decoder = await createBlockDecoder(image);
  const isInterleaved = image.planarConfiguration === 1;
  return {
    image,
    stride: isInterleaved ? image.getSamplesPerPixel() : 1,
    async readBand({ column, row, index }, band) {
      const plane = isInterleaved ? 0 : band;
      const samples = await getCachedBlock(`${cacheKey}/${plane}/${index}`, async () => {
        const { data } = await image.getTileOrStrip(column, row, plane, decoder);
        return new Uint8Array(data);
      });
      return isInterleaved ? samples.subarray(band) : samples;
    },
  };
}

/** Calls `visitRow` for each row of pixels that `block` and `window` have in common. */
function forEachSharedRow(
  { image, stride }: BandReader,
  block: Block,
  window: PixelWindow,
  visitRow: (sampleIndex: number, startIndex: number, endIndex: number) => void,
): void {
  const { left, top, width, height } = intersectWindows(block, window);
  const blockWidth = image.getTileWidth();
  for (let row = top; row < top + height; row++) {
    const sampleIndex = ((row - block.top) * blockWidth + left - block.left) * stride;
    const startIndex = (row - window.top) * window.width + left - window.left;
    visitRow(sampleIndex, startIndex, startIndex + width);
  }
}

async function readColors(reader: BandReader, window: PixelWindow): Promise<Int32Array> {
  const { image, stride } = reader;
  const [redBand, greenBand, blueBand] = getColorBands(image);
  const noData = image.getGDALNoData();
  const noDataColor = noData === null ? NO_DATA : packPixel(noData, noData, noData);
  const pixels = new Int32Array(window.width * window.height);
  const copyBlock = async (block: Block): Promise<void> => {
    const reds = await reader.readBand(block, redBand);
    const greens = await reader.readBand(block, greenBand);
    const blues = await reader.readBand(block, blueBand);
    forEachSharedRow(reader, block, window, (firstSample, startIndex, endIndex) => {
      for (
        let index = startIndex, sample = firstSample;
        index < endIndex;
        index++, sample += stride
      ) {
        const color = packPixel(reds[sample]!, greens[sample]!, blues[sample]!);
        if (color !== noDataColor) pixels[index] = color;
      }
    });
  };
  await Promise.all(listBlocks(image, window).map(copyBlock));
  return pixels;
}

/** Sets `pixels` to NO_DATA wherever `band` is 0. */
async function applyMask(
  reader: BandReader,
  band: number,
  window: PixelWindow,
  pixels: Int32Array,
): Promise<void> {
  const { image, stride } = reader;
  for (const block of listBlocks(image, window)) {
    const opacities = await reader.readBand(block, band);
    forEachSharedRow(reader, block, window, (firstSample, startIndex, endIndex) => {
      for (
        let index = startIndex, sample = firstSample;
        index < endIndex;
        index++, sample += stride
      ) {
        if (opacities[sample] === 0) pixels[index] = NO_DATA;
      }
    });
  }
}

/** Returns the packed pixels of `window`. Those outside the image or masked out are NO_DATA. */
export async function readImageryWindow(
  file: RasterFile,
  window: PixelWindow,
): Promise<Int32Array> {
  const { image, mask } = await getCachedGeoTiff(file.path);
  const reader = await createBandReader(image, file.hash);
  const pixels = await readColors(reader, window);
  const alphaBand = findAlphaBand(image);
  if (alphaBand !== undefined) await applyMask(reader, alphaBand, window, pixels);
  if (mask) await applyMask(await createBandReader(mask, `${file.hash}/mask`), 0, window, pixels);
  return pixels;
}
