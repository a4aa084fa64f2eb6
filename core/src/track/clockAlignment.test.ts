import { describe, expect, it } from 'vitest';
import { createClockAligner } from './clockAlignment';
import type { GpsFix } from './fixFilter';

const HOUR_MS = 3_600_000;

/** Delivers one fix for each pair, and returns the age of the last one after alignment. */
function getLastAgeMs(...deliveries: [timeMs: number, nowMs: number][]): number {
  const alignFixes = createClockAligner();
  return deliveries
    .map(([timeMs, nowMs]) => nowMs - alignFixes([{ timeMs } as GpsFix], nowMs)[0]!.timeMs)
    .at(-1)!;
}

describe('createClockAligner', () => {
  it.each([HOUR_MS, -HOUR_MS])('corrects live fixes for a clock error of %d ms', (errorMs) => {
    expect(getLastAgeMs([0, errorMs], [5000, errorMs + 5200])).toBe(0);
  });

  it('keeps the delivery latency', () => {
    expect(getLastAgeMs([0, 900], [5000, 5900])).toBe(900);
  });

  it('keeps the age of a cached fix', () => {
    expect(getLastAgeMs([0, HOUR_MS])).toBe(HOUR_MS);
  });

  it('keeps the age of a cached fix that is delivered twice', () => {
    expect(getLastAgeMs([0, HOUR_MS], [0, HOUR_MS])).toBe(HOUR_MS);
  });

  it('keeps the age of delayed fixes that arrive in a burst', () => {
    expect(getLastAgeMs([-1000, HOUR_MS - 50], [0, HOUR_MS])).toBe(HOUR_MS);
  });

  it('stops correcting after the clock is set right', () => {
    expect(
      getLastAgeMs([0, HOUR_MS], [5000, HOUR_MS + 5000], [10_000, 10_000], [15_000, 15_000]),
    ).toBe(0);
  });
});
