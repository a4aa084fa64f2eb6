import { describe, expect, it } from 'vitest';
import { calculateHorizontalDistanceM, calculateTargetPosition, needsAccuracyWarning } from '.';

const SOURCE = { lat: 45, lon: -110 };

describe('calculateHorizontalDistanceM', () => {
  it.each([
    [0, 500],
    [60, 250],
    [-60, 250],
    [90, 0],
  ])('for 500 m at %d° is %d m', (inclinationDeg, expectedM) => {
    expect(calculateHorizontalDistanceM(500, inclinationDeg)).toBeCloseTo(expectedM, 6);
  });
});

describe('calculateTargetPosition', () => {
  it.each([
    [500, 0],
    [1000, 60],
  ])('for %d m at bearing 90° and inclination %d° is 500 m east', (rangeM, inclinationDeg) => {
    expect(calculateTargetPosition(SOURCE, { rangeM, bearingDeg: 90, inclinationDeg })).toEqual({
      lat: expect.closeTo(45, 5),
      lon: expect.closeTo(-109.99364, 5),
    });
  });
});

describe('needsAccuracyWarning', () => {
  it.each([
    [15, false],
    [15.1, true],
  ])('for accuracyM %d is %s', (accuracyM, expected) => {
    expect(needsAccuracyWarning(accuracyM)).toBe(expected);
  });
});
