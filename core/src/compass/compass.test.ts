import { createCompassSample } from '@sidehill/dev/testing/compassSamples';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  calculateDeclinationDeg,
  calculateMagneticHeadingDeg,
  calculateMagneticModel,
  isFieldDisturbed,
  smoothHeadingDeg,
} from '.';
import { calculateTurnDeg } from '../geodesy';
import { formatBearing } from '../units';

function calculateMaxErrorDeg(attitude: { pitchDeg?: number; rollDeg?: number }): number {
  const errorsDeg = [0, 37, 90, 180, 251, 359].map((magneticHeadingDeg) => {
    const sample = createCompassSample({ magneticHeadingDeg, ...attitude });
    return Math.abs(calculateTurnDeg(magneticHeadingDeg, calculateMagneticHeadingDeg(sample)!));
  });
  return Math.max(...errorsDeg);
}

describe('calculateMagneticHeadingDeg', () => {
  it('is east when north lies toward the left edge of a flat phone', () => {
    const sample = { up: { x: 0, y: 0, z: 1 }, fieldUt: { x: -19, y: 0, z: -50 } };

    expect(calculateMagneticHeadingDeg(sample)).toBeCloseTo(90);
  });

  it.each([-30, 0, 15, 30, 45, 60, 75, 90, 120])('is within 2° at pitch %d°', (pitchDeg) => {
    expect(calculateMaxErrorDeg({ pitchDeg })).toBeLessThan(2);
  });

  it('is within 2° for a flat phone that is tilted sideways', () => {
    expect(calculateMaxErrorDeg({ pitchDeg: 20, rollDeg: 25 })).toBeLessThan(2);
  });

  it('follows the camera of a phone raised on its long edge', () => {
    const sample = { up: { x: 1, y: 0, z: 0 }, fieldUt: { x: -50, y: 0, z: 19 } };

    expect(calculateMagneticHeadingDeg(sample)).toBeCloseTo(180);
  });

  it('is null without a magnetic field', () => {
    const sample = { up: { x: 0, y: 0, z: 1 }, fieldUt: { x: 0, y: 0, z: 0 } };

    expect(calculateMagneticHeadingDeg(sample)).toBeNull();
  });
});

describe('smoothHeadingDeg', () => {
  it('smooths 359° and 1° to 0°', () => {
    expect(formatBearing(smoothHeadingDeg(359, 1))).toBe('0°');
  });

  it('reduces an oscillation of 10° to under 2°', () => {
    const measuredDeg = Array.from({ length: 40 }, (_, index) => (index % 2 === 0 ? 80 : 100));

    expect(Math.abs(measuredDeg.reduce(smoothHeadingDeg) - 90)).toBeLessThan(2);
  });
});

describe('magnetic model', () => {
  it('matches a NOAA test value', () => {
    const model = calculateMagneticModel({ lat: -33, lon: 109 }, Date.UTC(2025), 51_000);

    expect(model.declinationDeg).toBeCloseTo(-5.49, 2);
  });

  it('extrapolates past the end of the model', () => {
    const consoleError = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => consoleError.mockRestore());
    const position = { lat: 45, lon: -110 };
    const lastValidDeg = calculateDeclinationDeg(position, Date.UTC(2029));

    expect(calculateDeclinationDeg(position, Date.UTC(2031))).toBeCloseTo(lastValidDeg, 0);
  });

  it.each([
    { measuredUt: 55, expectedUt: 53, isDisturbed: false },
    { measuredUt: 66, expectedUt: 53, isDisturbed: true },
    { measuredUt: 30, expectedUt: null, isDisturbed: false },
    { measuredUt: 120, expectedUt: null, isDisturbed: true },
  ])(
    'classifies $measuredUt µT against $expectedUt µT as disturbed: $isDisturbed',
    ({ measuredUt, expectedUt, isDisturbed }) => {
      expect(isFieldDisturbed(measuredUt, expectedUt)).toBe(isDisturbed);
    },
  );
});
