import { hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { describe, expect, it } from 'vitest';
import { formatCoordinates, parseCoordinates } from '.';
import { readVectorCases } from '../geodesy/__tests__/referenceVectors';

const cases = readVectorCases<
  { mgrs: string } & Record<'lat' | 'lon' | 'mgrs_center_lat' | 'mgrs_center_lon', number>
>('mgrs-utm.json');

describe.skipIf(!hasReferenceData)('MGRS agreement with GeographicLib', () => {
  it.each(cases)('formats $name', (vector) => {
    const reference = formatCoordinates(vector, 'mgrs');

    expect(reference.replaceAll(' ', '').padStart(15, '0')).toBe(vector.mgrs);
  });

  it.each(cases)('parses $name', (vector) => {
    const position = parseCoordinates(vector.mgrs)!;

    expect(Math.abs(position.lat - vector.mgrs_center_lat)).toBeLessThan(1e-6);
    expect(Math.abs(position.lon - vector.mgrs_center_lon)).toBeLessThan(1e-6);
  });
});
