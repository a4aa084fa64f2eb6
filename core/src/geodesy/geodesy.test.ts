import { describe, expect, it } from 'vitest';
import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  calculatePathBounds,
  calculateTurnDeg,
  createCircleRing,
  normalizeBearingDeg,
  toPosition,
} from '.';

// Expected values are GeographicLib's, on a sphere of radius 6,371,008.8 m.
describe('great circles', () => {
  const from = { lat: 39.6, lon: -107.1 };
  const to = { lat: 39.619, lon: -107.125 };

  it('measures a distance', () => {
    expect(calculateDistanceM(from, to)).toBeCloseTo(3008.345549, 3);
  });

  it('gives a westerly bearing as a positive angle', () => {
    expect(calculateBearingDeg(from, to)).toBeCloseTo(314.618334615, 4);
  });

  it('finds the position 500 m east', () => {
    expect(calculateDestination({ lat: 45, lon: -110 }, 500, 90).lon).toBeCloseTo(-109.99364084, 7);
  });

  it('wraps a destination across the antimeridian', () => {
    expect(calculateDestination({ lat: 0, lon: 179.999 }, 1000, 90).lon).toBeCloseTo(-179.992, 3);
  });

  it('puts every vertex of a circle at its radius', () => {
    const radiiM = createCircleRing(from, 300).map((vertex) =>
      Math.round(calculateDistanceM(from, toPosition(vertex))),
    );

    expect(new Set(radiiM)).toEqual(new Set([300]));
  });
});

describe('angles', () => {
  it.each([
    [-10, 350],
    [360, 0],
    [725, 5],
  ])('normalizes %d° to %d°', (angleDeg, expectedDeg) => {
    expect(normalizeBearingDeg(angleDeg)).toBe(expectedDeg);
  });

  it('turns the short way across north', () => {
    expect(calculateTurnDeg(10, 350)).toBe(-20);
  });
});

describe('calculatePathBounds', () => {
  it('spans the antimeridian instead of the rest of the globe', () => {
    const bounds = calculatePathBounds([
      [179, 52],
      [-179, 51],
    ]);

    expect(bounds).toEqual([179, 51, 181, 52]);
  });
});
