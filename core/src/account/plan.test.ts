import { describe, expect, it } from 'vitest';
import { getExpiryWarningDays, hasActivePro } from '.';

const NOW_MS = Date.parse('2027-10-01T00:00:00Z');

describe('hasActivePro', () => {
  it.each([
    ['pro', '2027-10-01T00:00:00.001Z', true],
    ['pro', '2027-10-01T00:00:00.000Z', false],
    ['pro', null, false],
    ['free', '2028-10-01T00:00:00.000Z', false],
  ])('for plan %s and proExpiresAt %s is %s', (plan, proExpiresAt, expected) => {
    expect(hasActivePro({ plan, proExpiresAt }, NOW_MS)).toBe(expected);
  });
});

describe('getExpiryWarningDays', () => {
  it.each([
    ['2027-10-15T00:00:01Z', null],
    ['2027-10-15T00:00:00Z', 14],
    ['2027-10-01T01:00:00Z', 1],
    ['2027-09-30T00:00:00Z', null],
  ])('for proExpiresAt %s is %s', (proExpiresAt, expected) => {
    expect(getExpiryWarningDays({ plan: 'pro', proExpiresAt }, NOW_MS)).toBe(expected);
  });
});
