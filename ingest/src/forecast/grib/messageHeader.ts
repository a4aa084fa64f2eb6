/**
 * Reads what identifies a GRIB2 message, so that only the needed ones reach the decoder. Offsets
 * are the octet numbers of the WMO specification less one.
 */
import { GFS } from '../models/gfs';
import { HRRR } from '../models/hrrr';
import type { ForecastModel } from '../models/model';
import { GRIB_PARAMETERS, type GribParameter } from './parameters';

export const INDICATOR_SECTION_LENGTH = 16;
const SECTION_PREFIX_LENGTH = 5;
const END_SECTION = '7777';
const SECTION_NUMBERS = { identification: 1, grid: 3, product: 4, packing: 5 };

const NCEP_CENTER_ID = 7;
const INSTANTANEOUS_PRODUCT_TEMPLATE = 0;
const HOUR_TIME_UNIT = 1;
/** The last step of GFS, the longest of the models. */
const MAX_FORECAST_HOUR = 384;
const MAX_YEAR = 9999;
const GEOGRAPHIC_GRID_TEMPLATE = 0;
const LAMBERT_GRID_TEMPLATE = 30;
const GRID_RELATIVE_WIND_FLAG = 0x08;

/** Simple, complex, complex with spatial differencing, and IEEE floating point. */
const SUPPORTED_PACKING_TEMPLATES = [0, 2, 3, 4];
const UNSUPPORTED_PACKING_NAMES: Record<number, string> = {
  40: 'JPEG 2000',
  41: 'PNG',
  42: 'CCSDS',
};

export interface MessageHeader {
  model: ForecastModel;
  issuedAt: Date;
  forecastHour: number;
  parameter: GribParameter;
  /** Section 3 in hexadecimal. It is equal for messages on the same grid. */
  gridDefinition: string;
  isProjected: boolean;
  /** True if the wind components follow the grid's axes instead of east and north. */
  isWindGridRelative: boolean;
}

/** Returns the length in bytes of the message that starts with `indicatorSection`. */
export function parseMessageLength(indicatorSection: Buffer): number {
  if (indicatorSection.toString('latin1', 0, 4) !== 'GRIB') throw new Error('not a GRIB2 message');
  if (indicatorSection.length < INDICATOR_SECTION_LENGTH) throw new Error('truncated in section 0');
  const edition = indicatorSection.readUInt8(7);
  if (edition !== 2) throw new Error(`GRIB edition ${edition} is not supported`);
  return Number(indicatorSection.readBigUInt64BE(8));
}

/**
 * Returns null if `message` holds a parameter that is not stored.
 * @throws Error if `message` is incomplete, or its model, grid or packing is not supported.
 */
export function parseMessageHeader(message: Buffer): MessageHeader | null {
  assertComplete(message);
  const product = findSection(message, SECTION_NUMBERS.product);
  const parameter = findParameter(message.readUInt8(6), product);
  if (!parameter) return null;

  assertSupportedPacking(findSection(message, SECTION_NUMBERS.packing));
  const identification = findSection(message, SECTION_NUMBERS.identification);
  return {
    model: identifyModel(identification.readUInt16BE(5), product.readUInt8(13)),
    issuedAt: parseReferenceTime(identification),
    forecastHour: parseForecastHour(product),
    parameter,
    ...parseGridSection(findSection(message, SECTION_NUMBERS.grid)),
  };
}

function assertComplete(message: Buffer): void {
  const length = parseMessageLength(message);
  if (message.length < length) {
    throw new Error(`truncated after ${message.length} of ${length} bytes`);
  }
  if (message.toString('latin1', length - END_SECTION.length, length) !== END_SECTION) {
    throw new Error(`corrupt: it does not end with "${END_SECTION}"`);
  }
}

function findSection(message: Buffer, sectionNumber: number): Buffer {
  let offset = INDICATOR_SECTION_LENGTH;
  while (offset + SECTION_PREFIX_LENGTH <= message.length) {
    const length = message.readUInt32BE(offset);
    if (length < SECTION_PREFIX_LENGTH) break;
    if (message[offset + 4] === sectionNumber) return message.subarray(offset, offset + length);
    offset += length;
  }
  throw new Error(`corrupt: section ${sectionNumber} is missing`);
}

function findParameter(discipline: number, product: Buffer): GribParameter | undefined {
  if (product.readUInt16BE(7) !== INSTANTANEOUS_PRODUCT_TEMPLATE) return undefined;
  const [category, parameterNumber] = product.subarray(9);
  const surfaceType = product.readUInt8(22);
  const level = Math.round(product.readUInt32BE(24) / 10 ** product.readUInt8(23));
  const code = `${discipline}.${category}.${parameterNumber}@${surfaceType}:${level}`;
  return GRIB_PARAMETERS.find((parameter) => parameter.code === code);
}

function assertSupportedPacking(packing: Buffer): void {
  const template = packing.readUInt16BE(9);
  if (SUPPORTED_PACKING_TEMPLATES.includes(template)) return;
  const name = UNSUPPORTED_PACKING_NAMES[template] ?? 'unknown';
  throw new Error(`${name} packing (template 5.${template}) is not supported`);
}

function identifyModel(centerId: number, processId: number): ForecastModel {
  const model = [GFS, HRRR].find(({ processIds }) => processIds.includes(processId));
  if (centerId === NCEP_CENTER_ID && model) return model;
  throw new Error(`center ${centerId} with generating process ${processId} is not GFS or HRRR`);
}

function parseReferenceTime(identification: Buffer): Date {
  const year = identification.readUInt16BE(12);
  if (year > MAX_YEAR) throw new Error(`corrupt: the year is ${year}`);
  const monthIndex = identification.readUInt8(14) - 1;
  const [day, hour, minute] = identification.subarray(15);
  return new Date(Date.UTC(year, monthIndex, day, hour, minute));
}

function parseForecastHour(product: Buffer): number {
  const timeUnit = product.readUInt8(17);
  if (timeUnit !== HOUR_TIME_UNIT) throw new Error(`time unit ${timeUnit} is not supported`);
  const forecastHour = product.readUInt32BE(18);
  if (forecastHour > MAX_FORECAST_HOUR) {
    throw new Error(`corrupt: the forecast hour is ${forecastHour}`);
  }
  return forecastHour;
}

function parseGridSection(
  grid: Buffer,
): Pick<MessageHeader, 'gridDefinition' | 'isProjected' | 'isWindGridRelative'> {
  const template = grid.readUInt16BE(12);
  const isProjected = template === LAMBERT_GRID_TEMPLATE;
  if (!isProjected && template !== GEOGRAPHIC_GRID_TEMPLATE) {
    throw new Error(`grid template 3.${template} is not supported`);
  }
  return {
    gridDefinition: grid.toString('hex'),
    isProjected,
    isWindGridRelative: isProjected && (grid.readUInt8(46) & GRID_RELATIVE_WIND_FLAG) !== 0,
  };
}
