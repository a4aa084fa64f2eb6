import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { MAP_FONT } from '@sidehill/core/mapStyle';

const fontDirectory = path.join(
  path.dirname(createRequire(import.meta.url).resolve('tileserver-gl-styles/package.json')),
  'fonts',
  MAP_FONT,
);

const files = readdirSync(fontDirectory).map((name) => ({
  name,
  data: readFileSync(path.join(fontDirectory, name)),
}));

/** All 256 ranges by file name, such as `0-255.pbf`. A range that the font lacks has no glyphs. */
export const GZIPPED_GLYPH_RANGES = new Map(files.map(({ name, data }) => [name, gzipSync(data)]));

/** The size of all ranges. An offline pack stores each one, compressed. */
export const GLYPH_BYTE_COUNT = [...GZIPPED_GLYPH_RANGES.values()].reduce(
  (sum, { length }) => sum + length,
  0,
);
