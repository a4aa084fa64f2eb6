import { describe, expect, it } from 'vitest';
import {
  type BoundingBox,
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  calculatePathBounds,
  calculateTurnDeg,
  createCircleRing,
  doBoundsOverlap,
  mergeBounds,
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

describe('mergeBounds', () => {
  it('spans the gap between separate boxes', () => {
    const bounds = mergeBounds([
      [-111, 45, -110, 46],
      [-107, 39, -106, 40],
    ]);

    expect(bounds).toEqual([-111, 39, -106, 46]);
  });
});

describe('doBoundsOverlap', () => {
  it.each<[boolean, string, BoundingBox]>([
    [true, 'a box across a corner', [1, 1, 3, 3]],
    [true, 'a point inside', [1, 1, 1, 1]],
    [false, 'a box that shares only an edge', [2, 0, 4, 2]],
    [false, 'a box to the north', [0, 3, 2, 4]],
  ])('is %s for %s', (expected, _, otherBounds) => {
    expect(doBoundsOverlap([0, 0, 2, 2], otherBounds)).toBe(expected);
  });
});
