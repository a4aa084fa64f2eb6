import { describe, expect, it } from 'vitest';
import { type SightingForm, sightingFormSchema, toSighting } from '.';

const FORM: SightingForm = {
  range: '500',
  rangeUnit: 'm',
  bearing: '90',
  northReference: 'true',
  inclination: '0',
};
const DECLINATION_DEG = 11;

function parseSighting(fields: Partial<SightingForm>) {
  return toSighting(sightingFormSchema.parse({ ...FORM, ...fields }), DECLINATION_DEG);
}

function listErrors(fields: Partial<SightingForm>) {
  const { error } = sightingFormSchema.safeParse({ ...FORM, ...fields });
  return error?.issues.map(({ message }) => message) ?? [];
}

describe('sightingFormSchema', () => {
  it.each([
    { range: '1' },
    { range: '3000' },
    { range: '3280', rangeUnit: 'yd' },
    { bearing: '0' },
    { bearing: '360' },
    { inclination: '-90' },
  ])('accepts %o', (fields) => {
    expect(listErrors(fields)).toEqual([]);
  });

  it.each([
    [{ range: '0.9' }, 'Enter 1 to 3,000 m'],
    [{ range: '3000.1' }, 'Enter 1 to 3,000 m'],
    [{ range: '1e2' }, 'Enter 1 to 3,000 m'],
    [{ range: '3281', rangeUnit: 'yd' }, 'Enter 2 to 3,280 yd'],
    [{ bearing: '' }, 'Enter 0 to 360'],
    [{ bearing: '-1' }, 'Enter 0 to 360'],
    [{ bearing: '360.1' }, 'Enter 0 to 360'],
    [{ inclination: '91' }, 'Enter -90 to 90'],
  ])('refuses %o', (fields, expectedError) => {
    expect(listErrors(fields)).toEqual([expectedError]);
  });

  it('reports every invalid field at once', () => {
    expect(listErrors({ range: '', bearing: '', inclination: 'up' })).toHaveLength(3);
  });
});

describe('toSighting', () => {
  it('converts yards to metres', () => {
    expect(parseSighting({ rangeUnit: 'yd' }).rangeM).toBeCloseTo(457.2);
  });

  it('leaves a true bearing unchanged', () => {
    expect(parseSighting({ bearing: '90' }).bearingDeg).toBe(90);
  });

  it('adds the declination to a magnetic bearing', () => {
    expect(parseSighting({ bearing: '355', northReference: 'magnetic' }).bearingDeg).toBe(6);
  });

  it('reads an empty inclination as level', () => {
    expect(parseSighting({ inclination: ' ' }).inclinationDeg).toBe(0);
  });

  it.each([
    ['1,200', 1200],
    ['1,200.5', 1200.5],
    ['12,5', 12.5],
    [' 12. ', 12],
  ])('reads the range "%s" as %d', (range, expectedM) => {
    expect(parseSighting({ range }).rangeM).toBe(expectedM);
  });
});
