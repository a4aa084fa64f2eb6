import { describe, expect, it } from 'vitest';
import { createHour } from './__tests__/fixtures';
import { calculatePressureTrend, summarizeDays } from './outlook';
import type { WeatherHour } from './schemas';

describe('calculatePressureTrend', () => {
  it.each([
    [[1015, 1015.5, 1016, 1016.5, 1000], 'rising'],
    [[1015, 1014.5, 1014, 1013.5, 1030], 'falling'],
    [[1015, 1015.2, 1015.4, 1015.6, 1030], 'steady'],
    [[null, null, null, null], null],
  ])('classifies the first three hours of %j as %s', (pressuresMb, expectedTrend) => {
    const hours = pressuresMb.map((pressureMb, offset) => createHour(offset, { pressureMb }));

    expect(calculatePressureTrend(hours)).toBe(expectedTrend);
  });

  it('ignores the step between two models', () => {
    const hrrrHours = [0, 1].map((offset) =>
      createHour(offset, { model: 'HRRR', pressureMb: 1010 }),
    );

    expect(calculatePressureTrend([...hrrrHours, createHour(2), createHour(3)])).toBe('steady');
  });
});

describe('summarizeDays', () => {
  /** Returns consecutive hours from local midnight. */
  function createLocalHours(overrides: Partial<WeatherHour>[]) {
    return overrides.map((fields, hour) =>
      createHour(0, { t: new Date(2027, 6, 10, hour).toISOString(), ...fields }),
    );
  }

  it('returns at most seven days', () => {
    expect(summarizeDays(createLocalHours(Array(180).fill({})))).toHaveLength(7);
  });

  it('finds the high and the low', () => {
    const [day] = summarizeDays(createLocalHours([{ tempC: -4 }, { tempC: null }, { tempC: 9 }]));

    expect(day).toMatchObject({ lowC: -4, highC: 9 });
  });

  it('averages wind direction across north', () => {
    const [day] = summarizeDays(createLocalHours([{ windDeg: 350 }, { windDeg: 10 }]));

    expect(day?.windDeg).toBe(0);
  });

  it('adds up precipitation and names it after the larger part', () => {
    const hours = [{ precipitationMmPerHour: 1 }, { precipitationMmPerHour: 2, isSnow: true }];

    const [day] = summarizeDays(createLocalHours(hours));

    expect(day).toMatchObject({ precipitationMm: 3, sky: 'snow' });
  });
});
