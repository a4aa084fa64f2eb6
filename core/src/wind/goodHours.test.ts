import { describe, expect, it } from 'vitest';
import { createHour, getTimeMs } from '../weather/__tests__/fixtures';
import { GAME_DIRECTIONS } from './format';
import { listGoodPeriods, rateHour, rateWind } from './goodHours';

const FROM_NORTH_APPROACH_DEG = 180;
const SHOOTING_LIGHT = [{ startMs: getTimeMs(2.5), endMs: getTimeMs(10) }];

it('offers game from the north as an approach bearing of 180°', () => {
  expect(GAME_DIRECTIONS[0]).toEqual({ label: 'N', approachBearingDeg: 180 });
});

describe('rateWind', () => {
  it.each([
    [314, 'wrongDirection'],
    [315, 'good'],
    [359, 'good'],
    [360, 'good'],
    [0, 'good'],
    [45, 'good'],
    [46, 'wrongDirection'],
    [180, 'wrongDirection'],
  ])('rates wind from %d° as %s for game from the north', (windDeg, expectedRating) => {
    expect(rateWind({ windDeg, windKph: 10 }, FROM_NORTH_APPROACH_DEG)).toBe(expectedRating);
  });

  it.each([
    [269, 'wrongDirection'],
    [270, 'good'],
    [0, 'good'],
    [1, 'wrongDirection'],
  ])('rates wind from %d° as %s for game from the north-west', (windDeg, expectedRating) => {
    expect(rateWind({ windDeg, windKph: 10 }, 135)).toBe(expectedRating);
  });

  it.each([
    [25, 'good'],
    [25.1, 'tooStrong'],
  ])('rates %d km/h as %s', (windKph, expectedRating) => {
    expect(rateWind({ windDeg: 0, windKph }, FROM_NORTH_APPROACH_DEG)).toBe(expectedRating);
  });
});

describe('rateHour', () => {
  it.each([
    [1, true],
    [2, false],
    [9, false],
    [10, true],
  ])('marks hour %d with isDark %s without changing its rating', (hourOffset, isDark) => {
    const hour = createHour(hourOffset, { windDeg: 0 });

    const standHour = rateHour(hour, FROM_NORTH_APPROACH_DEG, SHOOTING_LIGHT);

    expect(standHour).toMatchObject({ rating: 'good', isDark });
  });

  it('marks light wind without changing its rating', () => {
    const hour = createHour(5, { windDeg: 0, windKph: 3 });

    const standHour = rateHour(hour, FROM_NORTH_APPROACH_DEG, SHOOTING_LIGHT);

    expect(standHour).toMatchObject({ rating: 'good', isLightWind: true });
  });

  it('gives no rating without an approach bearing', () => {
    expect(rateHour(createHour(5), null, SHOOTING_LIGHT).rating).toBeNull();
  });
});

describe('listGoodPeriods', () => {
  function listPeriods(firstHourOffset: number, windDirectionsDeg: number[]) {
    const hours = windDirectionsDeg
      .map((windDeg, index) => createHour(firstHourOffset + index, { windDeg }))
      .map((hour) => rateHour(hour, FROM_NORTH_APPROACH_DEG, SHOOTING_LIGHT));
    return listGoodPeriods(hours);
  }

  it('joins consecutive good hours', () => {
    expect(listPeriods(3, [0, 10, 90, 350])).toMatchObject([
      { startMs: getTimeMs(3), endMs: getTimeMs(5) },
      { startMs: getTimeMs(6), endMs: getTimeMs(7) },
    ]);
  });

  it('starts a new period at first light', () => {
    expect(listPeriods(0, [0, 0, 0, 0])).toMatchObject([
      { startMs: getTimeMs(0), isDark: true },
      { startMs: getTimeMs(2), isDark: false },
    ]);
  });
});
