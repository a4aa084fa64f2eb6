/** Writes GRIB2 messages with simple packing. Offsets are the WMO octet numbers less one. */

const MICRODEGREES_PER_DEGREE = 1e6;
const SPHERICAL_EARTH_SHAPE = 6;
const SIGN_BIT_16 = 0x8000;
const SIGN_BIT_32 = 0x8000_0000;

/** Keyed as in an `.idx` file: parameter category, parameter number, surface type and level. */
const PARAMETER_CODES = {
  'PRMSL:mean sea level': [3, 1, 101, 0],
  'VIS:surface': [19, 0, 1, 0],
  'GUST:surface': [2, 22, 1, 0],
  'TMP:2 m above ground': [0, 0, 103, 2],
  'RH:2 m above ground': [1, 1, 103, 2],
  'UGRD:10 m above ground': [2, 2, 103, 10],
  'VGRD:10 m above ground': [2, 3, 103, 10],
  'PRATE:surface': [1, 7, 1, 0],
  'CSNOW:surface': [1, 195, 1, 0],
  'TCDC:entire atmosphere': [6, 1, 10, 0],
} as const;
export type GribFieldName = keyof typeof PARAMETER_CODES;

export interface GribProduct {
  processId: number;
  issuedAt: Date;
  forecastHour: number;
  name: GribFieldName;
}

/** Returns section 3 for a grid that is scanned eastward, then southward, as GFS is. */
export function encodeGeographicGrid(grid: {
  west: number;
  north: number;
  spacingDeg: number;
  columnCount: number;
  rowCount: number;
}): Buffer {
  const { west, north, spacingDeg, columnCount, rowCount } = grid;
  const section = createGridSection(72, 0, columnCount, rowCount);
  writeAngle(section, north, 46);
  writeAngle(section, (west + 360) % 360, 50);
  section.writeUInt8(0x30, 54); // Both increments are given.
  writeAngle(section, north - (rowCount - 1) * spacingDeg, 55);
  writeAngle(section, (west + (columnCount - 1) * spacingDeg + 360) % 360, 59);
  writeAngle(section, spacingDeg, 63);
  writeAngle(section, spacingDeg, 67);
  return section;
}

/** Returns section 3 for a square part of HRRR's 3 km grid, from its south-west node. */
export function encodeLambertGrid(lat: number, lon: number, nodesPerSide: number): Buffer {
  const section = createGridSection(81, 30, nodesPerSide, nodesPerSide);
  writeAngle(section, lat, 38);
  writeAngle(section, lon + 360, 42);
  section.writeUInt8(0x08, 46); // Wind is relative to the grid.
  for (const parallelOffset of [47, 65, 69]) writeAngle(section, 38.5, parallelOffset);
  writeAngle(section, 262.5, 51);
  for (const spacingOffset of [55, 59]) section.writeUInt32BE(3_000_000, spacingOffset);
  section.writeUInt8(0x40, 64); // Rows run northward.
  return section;
}

/** Returns sections 5 to 7, with 16 bits for each value. */
export function packValues(values: Float32Array, packingTemplate = 0): Buffer {
  const minimum = values.reduce((left, right) => Math.min(left, right));
  const range = values.reduce((left, right) => Math.max(left, right)) - minimum;
  const exponent = range === 0 ? 0 : Math.ceil(Math.log2(range / 0xffff));

  const packing = createSection(5, 21);
  packing.writeUInt32BE(values.length, 5);
  packing.writeUInt16BE(packingTemplate, 9);
  packing.writeFloatBE(minimum, 11);
  packing.writeUInt16BE(Math.abs(exponent) + (exponent < 0 ? SIGN_BIT_16 : 0), 15);
  packing.writeUInt8(16, 19);
  const bitmap = createSection(6, 6);
  bitmap.writeUInt8(0xff, 5); // No bitmap applies.
  const data = createSection(7, 5 + 2 * values.length);
  values.forEach((value, index) =>
    data.writeUInt16BE(Math.round((value - minimum) / 2 ** exponent), 5 + 2 * index),
  );
  return Buffer.concat([packing, bitmap, data]);
}

export function encodeMessage(product: GribProduct, grid: Buffer, packedValues: Buffer): Buffer {
  const message = Buffer.concat([
    Buffer.from('GRIB\0\0\0\x02'),
    Buffer.alloc(8),
    encodeIdentification(product.issuedAt),
    grid,
    encodeProduct(product),
    packedValues,
    Buffer.from('7777'),
  ]);
  message.writeBigUInt64BE(BigInt(message.length), 8);
  return message;
}

function encodeIdentification(issuedAt: Date): Buffer {
  const section = createSection(1, 21);
  section.writeUInt16BE(7, 5); // NCEP
  section.set([2, 1, 1], 9); // Table versions; the reference time starts the forecast.
  section.writeUInt16BE(issuedAt.getUTCFullYear(), 12);
  section.set([issuedAt.getUTCMonth() + 1, issuedAt.getUTCDate(), issuedAt.getUTCHours()], 14);
  return section;
}

function encodeProduct({ name, processId, forecastHour }: GribProduct): Buffer {
  const [category, parameterNumber, surfaceType, level] = PARAMETER_CODES[name];
  const section = createSection(4, 34);
  section.set([category, parameterNumber, 2, 0, processId], 9);
  section.writeUInt8(1, 17); // The time unit is the hour.
  section.writeUInt32BE(forecastHour, 18);
  section.writeUInt8(surfaceType, 22);
  section.writeUInt32BE(level, 24);
  section.writeUInt8(0xff, 28); // There is no second surface.
  return section;
}

function createGridSection(
  length: number,
  template: number,
  columnCount: number,
  rowCount: number,
): Buffer {
  const section = createSection(3, length);
  section.writeUInt32BE(columnCount * rowCount, 6);
  section.writeUInt16BE(template, 12);
  section.writeUInt8(SPHERICAL_EARTH_SHAPE, 14);
  section.writeUInt32BE(columnCount, 30);
  section.writeUInt32BE(rowCount, 34);
  return section;
}

function createSection(sectionNumber: number, length: number): Buffer {
  const section = Buffer.alloc(length);
  section.writeUInt32BE(length, 0);
  section.writeUInt8(sectionNumber, 4);
  return section;
}

function writeAngle(section: Buffer, angleDeg: number, offset: number): void {
  const magnitude = Math.round(Math.abs(angleDeg) * MICRODEGREES_PER_DEGREE);
  section.writeUInt32BE(magnitude + (angleDeg < 0 ? SIGN_BIT_32 : 0), offset);
}
