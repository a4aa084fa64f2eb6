import { hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { describe, expect, it } from 'vitest';
import type { LonLat } from '../geodesy';
import { readVectorCases } from '../geodesy/__tests__/referenceVectors';
import { measureShape } from './shapeMeasurement';

const cases = readVectorCases<{
  vertices_lat_lon: [lat: number, lon: number][];
  perimeter_m: number;
  area_m2: number;
}>('polygon-area.json');

describe.skipIf(!hasReferenceData)('polygon agreement with GeographicLib', () => {
  it.each(cases)('$name', ({ vertices_lat_lon, perimeter_m, area_m2 }) => {
    const coords = vertices_lat_lon.map(([lat, lon]): LonLat => [lon, lat]);

    const measurement = measureShape({ type: 'polygon', coords, holes: null, radiusM: null });

    expect(Math.abs(measurement.lengthM - perimeter_m)).toBeLessThan(0.001);
    expect(Math.abs(measurement.areaM2! - area_m2)).toBeLessThan(Math.max(0.01, area_m2 * 1e-6));
  });
});
