import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCoordinates, parseCoordinates } from '.';
import { calculateDistanceM } from '../geodesy';

describe('formatCoordinates', () => {
  it('writes five decimals', () => {
    expect(formatCoordinates({ lat: 45, lon: -110.123456 }, 'dd')).toBe('45.00000, -110.12346');
  });

  it('writes MGRS in four groups', () => {
    expect(formatCoordinates({ lat: 45, lon: -110 }, 'mgrs')).toBe('12T WQ 78815 83436');
  });

  it('writes decimals where MGRS has no UTM zone', () => {
    expect(formatCoordinates({ lat: 85, lon: 10 }, 'mgrs')).toBe('85.00000, 10.00000');
  });
});

describe('parseCoordinates', () => {
  it.each([
    '45.5125, -110.25',
    ' 45.5125 -110.25\n',
    '(45.5125,−110.25)',
    '45.5125° N, 110.25° W',
    '110.25w 45.5125n',
    'N45 30.75 W110 15',
    `45°30'45"N 110°15'00.0"W`,
    '45°30’45”N 110°15’0”W',
    '45 30 45, -110 15 0',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(45.5125, 9), lon: -110.25 });
  });

  it('keeps the sign of zero degrees', () => {
    expect(parseCoordinates('-0 30, 36 45')).toEqual({ lat: -0.5, lon: 36.75 });
  });

  it('reads lowercase MGRS as the centre of its square', () => {
    expect(parseCoordinates('12twq 78815 83436')).toEqual({
      lat: expect.closeTo(44.99999756, 6),
      lon: expect.closeTo(-109.99999754, 6),
    });
  });

  it.each([
    '',
    'Bear Creek',
    'Unit 44',
    '45.5',
    '45 30',
    '91, 10',
    '45, -181',
    '45 60 N 110 0 W',
    '12T WQ 788 8343',
    '61T WQ 78815 83436',
  ])('returns null for %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('never throws on text shaped like MGRS', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{1,2}[A-Z]{3}\d{0,11}$/), (text) => {
        expect(() => parseCoordinates(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('returns null or a valid position for any damaged text', () => {
    const originals = fc.constantFrom('45.5, -110.25', `45°30'15"N 110°15'W`, '12T WQ 78815 83436');
    const insertions = fc.string({
      unit: fc.constantFrom(...`0169-+.,; °'"NSEWQß\0🦌`),
      maxLength: 4,
    });

    fc.assert(
      fc.property(originals, fc.nat(20), fc.nat(3), insertions, (text, index, count, insertion) => {
        const position = parseCoordinates(
          text.slice(0, index) + insertion + text.slice(index + count),
        );

        return position === null || (Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it.each(['dd', 'mgrs'] as const)('reads back %s text within 1 m', (coordFormat) => {
    const positions = fc.record({
      lat: fc.integer({ min: -79e6, max: 83e6 }).map((value) => value / 1e6),
      lon: fc.integer({ min: -179e6, max: 179e6 }).map((value) => value / 1e6),
    });

    fc.assert(
      fc.property(positions, (position) => {
        const parsed = parseCoordinates(formatCoordinates(position, coordFormat))!;

        expect(calculateDistanceM(position, parsed)).toBeLessThan(1);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
