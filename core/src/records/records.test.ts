import { describe, expect, it } from 'vitest';
import { calculateUpdatedAt, markerSchema, nameSchema, shapeSchema } from '.';

const COMMON_FIELDS = {
  id: '3f2c1d9e-8a47-4c1b-9d55-0e6f7a8b9c0d',
  name: 'Ridge',
  updatedAt: '2027-10-01T12:00:00.000Z',
};
const MARKER = { ...COMMON_FIELDS, lat: 45, lon: -110, icon: 'flag', color: 'red', kind: 'manual' };

describe('a name', () => {
  it('may have 60 characters outside the Basic Multilingual Plane', () => {
    expect(nameSchema.safeParse('🦌'.repeat(60)).success).toBe(true);
  });

  it.each([
    ['only spaces', '   '],
    ['61 characters', 'a'.repeat(61)],
    ['a NUL', 'a\0b'],
    ['an unpaired surrogate', 'a\uD83E'],
  ])('is refused with %s', (_description, name) => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  });
});

it('normalizes a timestamp to UTC', () => {
  const { updatedAt } = markerSchema.parse({ ...MARKER, updatedAt: '2027-10-01T06:00:00-06:00' });

  expect(updatedAt).toBe('2027-10-01T12:00:00.000Z');
});

it.each([
  ['a polygon of 2 vertices', { type: 'polygon', coords: Array(2).fill([-110, 45]) }],
  ['a circle with no radius', { type: 'circle', coords: [[-110, 45]] }],
  ['a line of 100,001 vertices', { type: 'line', coords: Array(100_001).fill([-110, 45]) }],
])('refuses %s', (_description, geometry) => {
  expect(shapeSchema.safeParse({ ...COMMON_FIELDS, ...geometry }).success).toBe(false);
});

it('stamps an edit after the previous version when the clock has moved back', () => {
  const nowMs = Date.parse('2027-10-01T11:00:00Z');

  expect(calculateUpdatedAt(nowMs, '2027-10-01T12:00:00.000Z')).toBe('2027-10-01T12:00:00.001Z');
});
