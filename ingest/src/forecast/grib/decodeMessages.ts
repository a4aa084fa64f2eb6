import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { BoundingBox } from '@sidehill/core/geodesy';
import type { ModelGrid } from '@sidehill/db/forecasts/modelGrid';
import { loadGdal } from '../../gdal';
import { cropGrid } from '../cropGrid';
import type { MessageHeader } from './messageHeader';

/** GDAL's value for a node that a message's bitmap leaves out. */
const GDAL_MISSING_VALUE = 9999;
/** An ENVI file holds only the values, one band after another. */
const RAW_OUTPUT_OPTIONS = '-of ENVI -co INTERLEAVE=BSQ -ot Float32'.split(' ');

export interface GribMessage {
  header: MessageHeader;
  bytes: Buffer;
}

export interface DecodedMessages {
  grid: ModelGrid;
  /** For each message, its values in GRIB units, row by row. NaN is a missing value. */
  bands: Float32Array[];
}

/** Decodes `messages`, which must share a grid, within `bounds` or else entirely. */
export async function decodeMessages(
  messages: GribMessage[],
  bounds?: BoundingBox,
): Promise<DecodedMessages> {
  if (new Set(messages.map(({ header }) => header.gridDefinition)).size !== 1) {
    throw new Error('the messages are not on one grid');
  }
  // gdal3.js opens only files.
  const directory = await mkdtemp(path.join(tmpdir(), 'sidehill-grib-'));
  try {
    const filePath = path.join(directory, 'messages.grib2');
    await writeFile(
      filePath,
      messages.map(({ bytes }) => bytes),
    );
    const isProjected = messages.some(({ header }) => header.isProjected);
    const decoded = await decodeFile(filePath, isProjected, bounds).catch(throwAsError);
    if (decoded.bands.length !== messages.length) {
      throw new Error(`${messages.length} messages decoded to ${decoded.bands.length} fields`);
    }
    return decoded;
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function decodeFile(
  filePath: string,
  isProjected: boolean,
  bounds?: BoundingBox,
): Promise<DecodedMessages> {
  const gdal = await loadGdal({ env: { GRIB_NORMALIZE_UNITS: 'NO', GDAL_PAM_ENABLED: 'NO' } });
  const dataset = (await gdal.open(filePath)).datasets[0]!;
  try {
    const info = await gdal.getInfo(dataset);
    const { grid, firstColumn, firstRow } = cropGrid(toModelGrid(info, isProjected), bounds);
    const window = [firstColumn, firstRow, grid.columnCount, grid.rowCount].map(String);
    // The output is in GDAL's in-memory file system, where the next call overwrites it.
    const output = await gdal.gdal_translate(dataset, [
      ...RAW_OUTPUT_OPTIONS,
      '-srcwin',
      ...window,
    ]);
    return { grid, bands: splitBands(await gdal.getFileBytes(output), grid) };
  } finally {
    await gdal.close(dataset);
  }
}

function toModelGrid(info: DatasetInfo, isProjected: boolean): ModelGrid {
  if (isProjected && !info.projectionWkt) throw new Error('corrupt: the projection is invalid');
  const transform = info.coordinateTransform!;
  const spacingX = transform[1]!;
  const spacingY = transform[5]!;
  return {
    projectionWkt: isProjected ? info.projectionWkt! : null,
    // GDAL's origin is the outer corner of a pixel, and a node is the pixel's centre.
    firstX: transform[0]! + spacingX / 2,
    firstY: transform[3]! + spacingY / 2,
    spacingX,
    spacingY,
    columnCount: info.width!,
    rowCount: info.height!,
  };
}

function splitBands(bytes: Uint8Array, grid: ModelGrid): Float32Array[] {
  const values = new Float32Array(bytes.buffer);
  for (let index = 0; index < values.length; index++) {
    if (values[index] === GDAL_MISSING_VALUE) values[index] = NaN;
  }
  const nodeCount = grid.columnCount * grid.rowCount;
  return Array.from({ length: values.length / nodeCount }, (_, bandIndex) =>
    values.subarray(bandIndex * nodeCount, (bandIndex + 1) * nodeCount),
  );
}

/** gdal3.js rejects with a plain `{ message }` object, or with an array of them. */
function throwAsError(rejection: unknown): never {
  if (rejection instanceof Error) throw rejection;
  const [failure] = [rejection].flat() as { message?: string }[];
  const message = failure?.message?.trim() ?? String(rejection);
  throw new Error(`GDAL cannot decode it: ${message}`, { cause: rejection });
}
