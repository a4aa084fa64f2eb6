import { describe, expect, it } from 'vitest';
import { isPositionStale } from '.';

describe('isPositionStale', () => {
  it.each([
    ['2027-10-01T06:04:59.999Z', false],
    ['2027-10-01T06:05:00.000Z', true],
  ])('for a position from 06:00 at %s is %s', (now, expected) => {
    expect(isPositionStale({ t: '2027-10-01T06:00:00.000Z' }, Date.parse(now))).toBe(expected);
  });
});
