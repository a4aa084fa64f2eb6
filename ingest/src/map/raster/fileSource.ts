import { open } from 'node:fs/promises';
import type { GeoTIFF } from 'geotiff';

export type FileSource = Parameters<typeof GeoTIFF.fromSource>[0] & { fileSize: number };

/** geotiff requests this much for a directory before it knows the directory's size. */
const READ_AHEAD_BYTES = 4096;

/**
 * Opens a file for geotiff, and refuses reads past its end. geotiff's own file source answers them
 * with zeros, so one corrupt length makes it allocate and parse gigabytes.
 */
export async function openFileSource(filePath: string): Promise<FileSource> {
  const file = await open(filePath);
  const { size } = await file.stat();
  const fetchSlice: FileSource['fetchSlice'] = async ({ offset, length }) => {
    if (offset + length > size + READ_AHEAD_BYTES) {
      throw new RangeError(`the file is truncated at ${size} bytes, or corrupt`);
    }
    const { buffer: bytes } = await file.read(new Uint8Array(length), 0, length, offset);
    return { offset, length, data: bytes.buffer };
  };
  return {
    fileSize: size,
    fetchSlice,
    fetch: (slices) => Promise.all(slices.map(async (slice) => (await fetchSlice(slice)).data)),
    close: () => file.close(),
  };
}
