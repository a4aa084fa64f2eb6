import { writeFile } from 'node:fs/promises';
import type { BoundingBox } from '@sidehill/core/geodesy';
import { writeArrayBuffer } from 'geotiff';

const SAMPLE_TAGS = {
  rgb: { SamplesPerPixel: 3, BitsPerSample: [8, 8, 8], SampleFormat: [1, 1, 1] },
  float32: { SamplesPerPixel: 1, BitsPerSample: [32], SampleFormat: [3] },
};

interface Raster {
  format: keyof typeof SAMPLE_TAGS;
  width: number;
  height: number;
  bounds: BoundingBox;
  /** Big-endian samples, in rows from north to south. */
  data: Buffer;
}

/** Writes an uncompressed GeoTIFF in WGS 84 longitude and latitude. */
export async function writeGeoTiff(filePath: string, raster: Raster): Promise<void> {
  const { format, width, height, data } = raster;
  const [west, south, east, north] = raster.bounds;
  // The library allocates a buffer for every sample, which takes minutes for the imagery. So it
  // encodes one placeholder byte, which ends the file, and `data` replaces that byte.
  const header = writeArrayBuffer(new Uint8Array(1), {
    ...SAMPLE_TAGS[format],
    width,
    height,
    StripByteCounts: [data.length],
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelTiepoint: [0, 0, 0, west, north, 0],
    ModelPixelScale: [(east - west) / width, (north - south) / height, 0],
  }).slice(0, -1);
  await writeFile(filePath, [new Uint8Array(header), data]);
}
