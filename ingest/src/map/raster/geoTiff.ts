import { stat } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { addDecoder, BaseDecoder, fromFile, type GeoTIFF, type GeoTIFFImage } from 'geotiff';
import { LRUCache } from 'lru-cache';

const DEFLATE_COMPRESSION_CODES = [8, 32_946];
const MASK_SUBFILE_TYPE = 4;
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

async function findMask(tiff: GeoTIFF): Promise<GeoTIFFImage | undefined> {
  const imageCount = await tiff.getImageCount();
  for (let index = 1; index < imageCount; index++) {
    const image = await tiff.getImage(index);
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

/** geotiff reads zeros past the end of a file, so an interrupted download would pass unnoticed. */
async function assertNotTruncated(filePath: string, image: GeoTIFFImage): Promise<void> {
  const { size } = await stat(filePath);
  const offsets = await image.fileDirectory.loadValue(
    image.isTiled ? 'TileOffsets' : 'StripOffsets',
  );
  const byteCounts = await loadBlockByteCounts(image);
  if (!offsets || Array.from(offsets).some((offset, index) => offset + byteCounts[index]! > size)) {
    throw new Error(`the file is truncated at ${size} bytes`);
  }
}

export async function openGeoTiff(filePath: string): Promise<GeoTiffFile> {
  const tiff = await fromFile(filePath).catch((error: Error) => {
    throw new Error(`not a readable TIFF file (${error.message})`, { cause: error });
  });
  const closeFile = async (): Promise<void> => {
    await tiff.close();
  };
  try {
    const image = await tiff.getImage();
    await assertNotTruncated(filePath, image);
    return { image, mask: await findMask(tiff), close: closeFile };
  } catch (error) {
    await closeFile();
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
