import { describe, expect, it } from 'vitest';
import { calculateDeviation, calculateGuidance } from './guidance';

// Distances and bearings are GeographicLib's.
const POSITION = { lat: 44.5, lon: -89.5 };
const NORTH_TARGET = { lat: 44.50224830091, lon: -89.5 };

describe('calculateGuidance', () => {
  it('gives the bearing and distance to the target', () => {
    const guidance = calculateGuidance(POSITION, NORTH_TARGET, null);

    expect(guidance).toMatchObject({ bearingDeg: 0, distanceM: expect.closeTo(250, 3) });
  });

  it('reports arrival at 9.9 m', () => {
    expect(calculateGuidance(POSITION, { lat: 44.500089, lon: -89.5 }, null).hasArrived).toBe(true);
  });

  it('reports no arrival at 10.1 m', () => {
    expect(calculateGuidance(POSITION, { lat: 44.499909, lon: -89.5 }, null).hasArrived).toBe(
      false,
    );
  });

  it('keeps the locked bearing after the user leaves the line', () => {
    const lockedLine = { origin: POSITION, destination: NORTH_TARGET };

    const guidance = calculateGuidance({ lat: 44.5, lon: -89.49 }, NORTH_TARGET, lockedLine);

    expect(guidance.bearingDeg).toBe(0);
  });
});

describe('calculateDeviation', () => {
  it.each([
    { bearingDeg: 90, headingDeg: 100, deviationDeg: 10, isOffCourse: false },
    { bearingDeg: 90, headingDeg: 101, deviationDeg: 11, isOffCourse: true },
    { bearingDeg: 5, headingDeg: 355, deviationDeg: -10, isOffCourse: false },
    { bearingDeg: 5, headingDeg: 354, deviationDeg: -11, isOffCourse: true },
  ])(
    'gives $deviationDeg° for heading $headingDeg° on bearing $bearingDeg°',
    ({ bearingDeg, headingDeg, ...expected }) => {
      expect(calculateDeviation(bearingDeg, headingDeg)).toEqual(expected);
    },
  );
});
