import { BaseDecoder, type GeoTIFFImage, getDecoder, globals } from 'geotiff';
import sharp from 'sharp';

const { BlackIsZero, Palette, RGB, YCbCr } = globals.photometricInterpretations;
const JPEG_COMPRESSION = 7;
const WEBP_COMPRESSION = 50_001;
const JPEG_MARKER_BYTES = 2;

type DecoderParameters = BaseDecoder['parameters'] & { JPEGTables?: ArrayLike<number> };

/** Decodes YCbCr JPEG and WebP blocks to RGB in native code. */
class NativeImageDecoder extends BaseDecoder {
  declare parameters: DecoderParameters;

  override async decodeBlock(buffer: ArrayBufferLike): Promise<ArrayBufferLike> {
    const { JPEGTables, samplesPerPixel } = this.parameters;
    const block = new Uint8Array(buffer);
    // The shared tables and the block are each a JPEG stream with its own start and end markers.
    const stream = JPEGTables
      ? Buffer.concat([
          Uint8Array.from(JPEGTables).subarray(0, -JPEG_MARKER_BYTES),
          block.subarray(JPEG_MARKER_BYTES),
        ])
      : block;
    const image = samplesPerPixel === 4 ? sharp(stream).ensureAlpha() : sharp(stream);
    return new Uint8Array(await image.raw().toBuffer()).buffer;
  }
}

/** Returns a decoder for `getTileOrStrip`, which is several times faster than `readRasters`. */
export async function createBlockDecoder(image: GeoTIFFImage): Promise<BaseDecoder> {
  const { fileDirectory } = image;
  const compression = fileDirectory.getValue('Compression') ?? 1;
  const parameters = {
    tileWidth: image.getTileWidth(),
    tileHeight: image.getTileHeight(),
    planarConfiguration: image.planarConfiguration,
    samplesPerPixel: image.getSamplesPerPixel(),
    bitsPerSample: (await fileDirectory.loadValue('BitsPerSample')) ?? 1,
    predictor: (await fileDirectory.loadValue('Predictor')) ?? 1,
    JPEGTables: await fileDirectory.loadValue('JPEGTables'),
    LercParameters: (await fileDirectory.loadValue('LercParameters')) as unknown,
  };
  return isYCbCrJpeg(image) || compression === WEBP_COMPRESSION
    ? new NativeImageDecoder(parameters)
    : getDecoder(compression, parameters);
}

function isYCbCrJpeg({ fileDirectory }: GeoTIFFImage): boolean {
  return (
    fileDirectory.getValue('Compression') === JPEG_COMPRESSION &&
    fileDirectory.getValue('PhotometricInterpretation') === YCbCr
  );
}

/** Returns the indexes of the decoded bands that hold red, green and blue. */
export function getColorBands(image: GeoTIFFImage): [red: number, green: number, blue: number] {
  const interpretation = image.fileDirectory.getValue('PhotometricInterpretation');
  if (interpretation === Palette) {
    throw new Error('the image has a palette; convert it with gdal_translate -expand rgb');
  }
  if (interpretation !== RGB && interpretation !== BlackIsZero && !isYCbCrJpeg(image)) {
    throw new Error(
      `imagery must be RGB or grayscale, not PhotometricInterpretation ${interpretation}`,
    );
  }
  return image.getSamplesPerPixel() >= 3 ? [0, 1, 2] : [0, 0, 0];
}

/** Returns the band that the file declares as alpha. NAIP's fourth band is infrared, not alpha. */
export function findAlphaBand(image: GeoTIFFImage): number | undefined {
  const extraSamples = Array.from(image.fileDirectory.getValue('ExtraSamples') ?? []);
  const index = extraSamples.findIndex((kind) => kind !== globals.ExtraSamplesValues.Unspecified);
  return index < 0 ? undefined : image.getSamplesPerPixel() - extraSamples.length + index;
}
