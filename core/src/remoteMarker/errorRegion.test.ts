import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateSightingError, createErrorRing, createSightLine } from '.';
import { calculateDestination, type LonLat, toLonLat } from '../geodesy';

const SOURCE = { lat: 45, lon: -110, accuracyM: 4 };
const SIGHTING = { rangeM: 500, bearingDeg: 90, inclinationDeg: 0 };

function isInsideRing(point: LonLat, ring: LonLat[]) {
  return booleanPointInPolygon(point, { type: 'Polygon', coordinates: [ring] });
}

describe('calculateSightingError', () => {
  it('attributes 44 m to the compass at 500 m', () => {
    const { lateralM, radialM } = calculateSightingError(SOURCE, SIGHTING);

    expect(lateralM - radialM).toBeCloseTo(44, 0);
  });
});

describe('createErrorRing', () => {
  it.each([
    [500, 85, true],
    [500, 95, true],
    [504, 90, true],
    [496, 90, true],
    [500, 84, false],
    [500, 96, false],
    [510, 90, false],
    [490, 90, false],
  ])('contains the point at %d m and %d°: %s', (distanceM, bearingDeg, expected) => {
    const point = toLonLat(calculateDestination(SOURCE, distanceM, bearingDeg));

    expect(isInsideRing(point, createErrorRing(SOURCE, SIGHTING))).toBe(expected);
  });

  it('contains the target of any sighting', () => {
    const sourceArbitrary = fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.integer({ min: -180, max: 180 }),
      accuracyM: fc.nat(100),
    });
    const sightingArbitrary = fc.record({
      rangeM: fc.integer({ min: 1, max: 3000 }),
      bearingDeg: fc.nat(360),
      inclinationDeg: fc.integer({ min: -90, max: 90 }),
    });

    fc.assert(
      fc.property(sourceArbitrary, sightingArbitrary, (source, sighting) => {
        const [, target] = createSightLine(source, sighting);

        expect(isInsideRing(target, createErrorRing(source, sighting))).toBe(true);
      }),
      { seed: 20270108 },
    );
  });
});

describe('createSightLine', () => {
  it('continues past 180° across the antimeridian', () => {
    const [, [targetLon]] = createSightLine({ lat: 45, lon: 179.999 }, SIGHTING);

    expect(targetLon).toBeCloseTo(180.00536, 5);
  });
});
