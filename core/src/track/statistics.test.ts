import { describe, expect, it } from 'vitest';
import { createPoint } from './__tests__/trackPoints';
import { calculateAverageSpeedMps, calculateTrackStatistics, formatDuration } from './statistics';

function measureAltitudes(altitudesM: (number | null)[]) {
  return calculateTrackStatistics(altitudesM.map((altM) => createPoint({ altM })));
}

const WALK_THEN_STALK = [
  createPoint({ northM: 0, timeSec: 0 }),
  createPoint({ northM: 51, timeSec: 100 }),
  createPoint({ northM: 100, timeSec: 200 }),
];

describe('calculateTrackStatistics', () => {
  it('ignores altitude changes under 3 m', () => {
    expect(measureAltitudes([100, 102.9, 97.1, 100])).toMatchObject({ gainM: 0, lossM: 0 });
  });

  it('counts gain from the last counted altitude', () => {
    expect(measureAltitudes([100, 101, 102, 103, 104, 105]).gainM).toBe(3);
  });

  it('counts loss by the same rule', () => {
    expect(measureAltitudes([100, 98, 96, 95]).lossM).toBe(4);
  });

  it('counts gain across points without an altitude', () => {
    expect(measureAltitudes([null, 100, null, 110]).gainM).toBe(10);
  });

  it('counts moving time only from 0.5 m/s', () => {
    expect(calculateTrackStatistics(WALK_THEN_STALK).movingSec).toBe(100);
  });

  it('counts distance at any speed', () => {
    expect(calculateTrackStatistics(WALK_THEN_STALK).distanceM).toBeCloseTo(100);
  });

  it('counts nothing between segments', () => {
    const statistics = calculateTrackStatistics([
      createPoint({ northM: 0, altM: 100, timeSec: 0 }),
      createPoint({ northM: 5000, altM: 400, timeSec: 600, segmentIndex: 1 }),
    ]);

    expect(statistics).toMatchObject({ distanceM: 0, gainM: 0, movingSec: 0 });
  });
});

describe('calculateAverageSpeedMps', () => {
  it('divides moving distance by moving time', () => {
    expect(calculateAverageSpeedMps(calculateTrackStatistics(WALK_THEN_STALK))).toBeCloseTo(0.51);
  });

  it('is 0 for points without times', () => {
    const points = [createPoint({ northM: 0 }), createPoint({ northM: 100 })];

    expect(calculateAverageSpeedMps(calculateTrackStatistics(points))).toBe(0);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [3599.9, '59:59'],
    [3605, '1:00:05'],
    [90_000, '25:00:00'],
  ])('writes %d s as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});
