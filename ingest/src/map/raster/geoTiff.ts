import { inflateSync } from 'node:zlib';
import { addDecoder, BaseDecoder, GeoTIFF, type GeoTIFFImage } from 'geotiff';
import { LRUCache } from 'lru-cache';
import { openFileSource } from './fileSource';

const DEFLATE_COMPRESSION_CODES = [8, 32_946];
const MASK_SUBFILE_TYPE = 4;
const MAX_IMAGE_COUNT = 64;
const MAX_OPEN_FILE_COUNT = 16;

/** Several times faster than the JavaScript inflater that geotiff ships. */
class NativeDeflateDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBufferLike {
    return new Uint8Array(inflateSync(new Uint8Array(buffer))).buffer;
  }
}
addDecoder(DEFLATE_COMPRESSION_CODES, () => Promise.resolve(NativeDeflateDecoder));

export interface GeoTiffFile {
  /** The full-resolution image. Overviews are not used, so that tiles do not depend on them. */
  image: GeoTIFFImage;
  /** The internal transparency mask, which JPEG-compressed files use in place of a nodata value. */
  mask?: GeoTIFFImage;
  close(): Promise<void>;
}

/** Does not call `getImageCount`, which never returns if the file's directories form a cycle. */
async function findMask(tiff: GeoTIFF): Promise<GeoTIFFImage | undefined> {
  let image = await tiff.getImage();
  for (let index = 1; image.fileDirectory.nextIFDByteOffset !== 0; index++) {
    if (index === MAX_IMAGE_COUNT) throw new Error(`the file has over ${MAX_IMAGE_COUNT} images`);
    image = await tiff.getImage(index);
    if ((await image.fileDirectory.loadValue('NewSubfileType')) === MASK_SUBFILE_TYPE) return image;
  }
  return undefined;
}

export async function loadBlockByteCounts(image: GeoTIFFImage): Promise<ArrayLike<number>> {
  return (
    (await image.fileDirectory.loadValue(image.isTiled ? 'TileByteCounts' : 'StripByteCounts')) ??
    []
  );
}

/** Finds an interrupted download or a corrupt header at the start of a build, not hours into it. */
async function assertBlocksPresent(image: GeoTIFFImage, fileSize: number): Promise<void> {
  const offsets = Array.from(
    (await image.fileDirectory.loadValue(image.isTiled ? 'TileOffsets' : 'StripOffsets')) ?? [],
  );
  const byteCounts = await loadBlockByteCounts(image);
  if (
    offsets.length === 0 ||
    offsets.some((offset, index) => offset + byteCounts[index]! > fileSize)
  ) {
    throw new Error(`the file is truncated at ${fileSize} bytes`);
  }
  const expectedCount =
    Math.ceil(image.getWidth() / image.getTileWidth()) *
    Math.ceil(image.getHeight() / image.getTileHeight()) *
    (image.planarConfiguration === 1 ? 1 : image.getSamplesPerPixel());
  if (offsets.length !== expectedCount) {
    throw new Error(`the file is corrupt: it has ${offsets.length} blocks, not ${expectedCount}`);
  }
}

export async function openGeoTiff(filePath: string): Promise<GeoTiffFile> {
  const source = await openFileSource(filePath);
  try {
    const tiff = await GeoTIFF.fromSource(source).catch((error: Error) => {
      throw new Error(
        `not a readable TIFF file (${error.message}); convert other formats with gdal_translate -of COG`,
        { cause: error },
      );
    });
    const image = await tiff.getImage();
    await assertBlocksPresent(image, source.fileSize);
    return { image, mask: await findMask(tiff), close: source.close };
  } catch (error) {
    await source.close();
    throw error;
  }
}

const openFiles = new LRUCache<string, GeoTiffFile>({
  max: MAX_OPEN_FILE_COUNT,
  fetchMethod: (filePath) => openGeoTiff(filePath),
  dispose: (file) => void file.close(),
});

/** Returns a file that the worker thread keeps open. The caller does not close it. */
export function getCachedGeoTiff(filePath: string): Promise<GeoTiffFile> {
  return openFiles.forceFetch(filePath);
}
