import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Feature } from 'geojson';
import { open } from 'shapefile';
import { createProjection } from '../crs';
import { reprojectFeature } from './reprojectFeature';
import { findSidecarFiles } from './sidecarFiles';

const HEADER_BYTES = 32;
const LANGUAGE_DRIVER_OFFSET = 29;

/** Converts ArcGIS's names, such as "ANSI 1252" and "88591", to encoding labels. */
function toEncodingLabel(codePage: string): string {
  return codePage
    .replace(/^65001$/, 'utf-8')
    .replace(/^(?:ANSI )?(125\d)$/, 'windows-$1')
    .replace(/^8859-?/, 'iso-8859-');
}

function readHeader(filePath: string): Promise<Buffer> {
  return buffer(createReadStream(filePath, { end: HEADER_BYTES }));
}

/** With no `.cpg`, a language driver id in the `.dbf` means Windows-1252, and none means UTF-8. */
async function readEncoding(dbfPath: string, cpgPath: string | undefined): Promise<string> {
  const codePage = cpgPath && (await readFile(cpgPath, 'utf8')).trim();
  if (codePage) return toEncodingLabel(codePage);
  return (await readHeader(dbfPath))[LANGUAGE_DRIVER_OFFSET] ? 'windows-1252' : 'utf-8';
}

function getDeclaredShpSize(header: Buffer): number {
  const wordCount = header.readUInt32BE(24);
  return 2 * wordCount;
}

function getDeclaredDbfSize(header: Buffer): number {
  const recordCount = header.readUInt32LE(4);
  const firstRecordOffset = header.readUInt16LE(8);
  const recordSize = header.readUInt16LE(10);
  return firstRecordOffset + recordCount * recordSize;
}

/** The parser takes the end of a truncated file for the end of its records. */
async function assertComplete(
  filePath: string,
  getDeclaredSize: (header: Buffer) => number,
): Promise<void> {
  const { size } = await stat(filePath);
  const header = await readHeader(filePath);
  if (size < HEADER_BYTES || size < getDeclaredSize(header)) {
    throw new Error(`${path.basename(filePath)} is truncated or corrupt`);
  }
}

export async function* readShapefile(filePath: string): AsyncGenerator<Feature> {
  const { dbf, prj, cpg } = findSidecarFiles(filePath);
  if (!prj) throw new Error('the shapefile is not georeferenced: its .prj file is missing');
  if (!dbf) throw new Error('the shapefile has no attributes: its .dbf file is missing');
  await assertComplete(filePath, getDeclaredShpSize);
  await assertComplete(dbf, getDeclaredDbfSize);
  const projection = createProjection((await readFile(prj, 'utf8')).trim());
  const encoding = await readEncoding(dbf, cpg);

  const shapeStream = createReadStream(filePath);
  const attributeStream = createReadStream(dbf);
  try {
    const reader = await open(shapeStream, attributeStream, { encoding });
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      yield reprojectFeature(result.value, projection);
    }
  } finally {
    shapeStream.destroy();
    attributeStream.destroy();
  }
}
