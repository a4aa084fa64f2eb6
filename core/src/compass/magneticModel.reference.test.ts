import { hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { describe, expect, it } from 'vitest';
import { readVectorCases } from '../geodesy/__tests__/referenceVectors';
import { calculateMagneticModel } from './magneticModel';

const YEAR_MS = 365 * 24 * 3600 * 1000;

const cases = readVectorCases<
  Record<'decimal_year' | 'altitude_km' | 'lat' | 'lon' | 'declination_deg', number>
>('magnetic-declination.json');

describe.skipIf(!hasReferenceData)('agreement with the WMM2025 test values', () => {
  it.each(cases)('$name', (vector) => {
    const timeMs = Date.UTC(Math.floor(vector.decimal_year)) + (vector.decimal_year % 1) * YEAR_MS;

    const { declinationDeg } = calculateMagneticModel(vector, timeMs, vector.altitude_km * 1000);

    expect(Math.abs(declinationDeg - vector.declination_deg)).toBeLessThan(0.01);
  });
});
