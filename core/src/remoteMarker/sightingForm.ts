import { z } from 'zod';
import { normalizeBearingDeg } from '../geodesy';
import { formatNumber, METERS_PER_YARD } from '../units';
import { MAX_INCLINATION_DEG, MAX_RANGE_M, MIN_RANGE_M, type Sighting } from './sighting';

export const METERS_PER_RANGE_UNIT = { yd: METERS_PER_YARD, m: 1 };
export type RangeUnit = keyof typeof METERS_PER_RANGE_UNIT;

export const northReferenceSchema = z.enum(['true', 'magnetic']);
export type NorthReference = z.infer<typeof northReferenceSchema>;

const BEARING_ERROR = 'Enter 0 to 360';
const INCLINATION_ERROR = `Enter -${MAX_INCLINATION_DEG} to ${MAX_INCLINATION_DEG}`;

/** Validates the Remote Marker form, whose numbers are typed text. */
export const sightingFormSchema = z
  .object({
    range: z.string(),
    rangeUnit: z.enum(['yd', 'm']),
    bearing: z.string().refine((text) => isBetween(parseNumber(text), 0, 360), BEARING_ERROR),
    northReference: northReferenceSchema,
    inclination: z
      .string()
      .overwrite((text) => text.trim() || '0')
      .refine((text) => Math.abs(parseNumber(text)) <= MAX_INCLINATION_DEG, INCLINATION_ERROR),
  })
  .superRefine(({ range, rangeUnit }, context) => {
    if (isBetween(parseRangeM(range, rangeUnit), MIN_RANGE_M, MAX_RANGE_M)) return;
    context.addIssue({ code: 'custom', path: ['range'], message: formatRangeError(rangeUnit) });
  });
export type SightingForm = z.infer<typeof sightingFormSchema>;

/**
 * @param form must have been parsed by `sightingFormSchema`.
 * @param declinationDeg is positive east.
 */
export function toSighting(form: SightingForm, declinationDeg: number): Sighting {
  const correctionDeg = form.northReference === 'magnetic' ? declinationDeg : 0;
  return {
    rangeM: parseRangeM(form.range, form.rangeUnit),
    bearingDeg: normalizeBearingDeg(parseNumber(form.bearing) + correctionDeg),
    inclinationDeg: parseNumber(form.inclination),
  };
}

function parseRangeM(text: string, unit: RangeUnit): number {
  return parseNumber(text) * METERS_PER_RANGE_UNIT[unit];
}

/** Reads "1,200" as 1200 and "12,5" as 12.5: some keypads have only a decimal comma. */
function parseNumber(text: string): number {
  const decimal = text
    .trim()
    .replace(/,(?=\d{3}\b)/, '')
    .replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(decimal) ? Number(decimal) : NaN;
}

function isBetween(value: number, min: number, max: number): boolean {
  return value >= min && value <= max;
}

function formatRangeError(unit: RangeUnit): string {
  const min = Math.ceil(MIN_RANGE_M / METERS_PER_RANGE_UNIT[unit]);
  const max = Math.floor(MAX_RANGE_M / METERS_PER_RANGE_UNIT[unit]);
  return `Enter ${min} to ${formatNumber(max)} ${unit}`;
}
