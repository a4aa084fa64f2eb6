import type { GeoTIFFImage } from 'geotiff';
import { LRUCache } from 'lru-cache';

const BLOCK_CACHE_BYTES = 32 * 1024 * 1024;

/** A rectangle of source pixels. It may extend beyond the image. */
export interface PixelWindow {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A TIFF tile or strip: the unit in which a file is compressed. */
export interface Block extends PixelWindow {
  column: number;
  row: number;
  /** The position in the file's list of blocks. */
  index: number;
}

export function intersectWindows(first: PixelWindow, second: PixelWindow): PixelWindow {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const right = Math.min(first.left + first.width, second.left + second.width);
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  return { left, top, width: Math.max(0, right - left), height: Math.max(0, bottom - top) };
}

/** Returns the blocks of `image` that intersect `window`, clipped to the image. */
export function listBlocks(image: GeoTIFFImage, window: PixelWindow): Block[] {
  const extent = { left: 0, top: 0, width: image.getWidth(), height: image.getHeight() };
  const overlap = intersectWindows(window, extent);
  if (overlap.width === 0 || overlap.height === 0) return [];

  const width = image.getTileWidth();
  const height = image.getTileHeight();
  const columnCount = Math.ceil(extent.width / width);
  const endColumn = (overlap.left + overlap.width) / width;
  const endRow = (overlap.top + overlap.height) / height;
  const blocks: Block[] = [];
  for (let row = Math.floor(overlap.top / height); row < endRow; row++) {
    for (let column = Math.floor(overlap.left / width); column < endColumn; column++) {
      const unclipped = { left: column * width, top: row * height, width, height };
      const index = row * columnCount + column;
      blocks.push({ column, row, index, ...intersectWindows(unclipped, extent) });
    }
  }
  return blocks;
}

type BlockCache<Samples> = (key: string, decode: () => Promise<Samples>) => Promise<Samples>;

/** Keeps decoded blocks for the adjacent map tiles, which need many of the same ones. */
export function createBlockCache<Samples extends ArrayBufferView>(): BlockCache<Samples> {
  const cache = new LRUCache<string, Samples>({
    maxSize: BLOCK_CACHE_BYTES,
    // A larger block would never be stored, and so be decoded again for every map tile.
    sizeCalculation: (samples) => Math.min(samples.byteLength, BLOCK_CACHE_BYTES / 4),
  });
  return async (key, decode) => {
    const samples = cache.get(key) ?? (await decode());
    cache.set(key, samples);
    return samples;
  };
}
