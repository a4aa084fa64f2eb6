import { ROUTE_START, simulateRoute, simulateStop } from '@sidehill/dev/testing/gpsSimulation';
import { describe, expect, it } from 'vitest';
import { calculateDestination } from '../geodesy';
import type { TrackPoint } from '../records';
import { addGpsNoise } from './__tests__/gpsNoise';
import { createFixFilter, filterFix, type GpsFix } from './fixFilter';
import { calculateTrackStatistics } from './statistics';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const POSITION_5_KM_EAST = calculateDestination(ROUTE_START, 5000, 90);

function filterFixes(fixes: GpsFix[]): TrackPoint[] {
  let filter = createFixFilter();
  return fixes.flatMap((fix) => {
    const result = filterFix(filter, fix);
    filter = result.filter;
    return result.point ?? [];
  });
}

function measureFixes(fixes: GpsFix[]) {
  return calculateTrackStatistics(filterFixes(fixes));
}

/** Returns the largest error of one statistic over all seeds. */
function calculateMaxErrorM(fixes: GpsFix[], statistic: 'distanceM' | 'gainM', expectedM: number) {
  const valuesM = SEEDS.map((seed) => measureFixes(addGpsNoise(fixes, seed))[statistic]);
  return Math.max(...valuesM.map((valueM) => Math.abs(valueM - expectedM)));
}

describe('filterFix', () => {
  const fix = simulateRoute(100)[0]!;

  it('keeps a fix with accuracyM of 30', () => {
    expect(filterFixes([{ ...fix, accuracyM: 30 }])).toHaveLength(1);
  });

  it('drops a fix with accuracyM above 30', () => {
    expect(filterFixes([{ ...fix, accuracyM: 30.1 }])).toEqual([]);
  });

  it('drops a first fix at 0, 0', () => {
    expect(filterFixes([{ ...fix, lat: 0, lon: 0 }])).toEqual([]);
  });

  it('drops fixes that are delivered again', () => {
    const route = simulateRoute(100);

    expect(filterFixes([...route, ...route])).toEqual(filterFixes(route));
  });

  it('measures 1 km despite a fix at 0, 0 and a 5 km jump', () => {
    const route = simulateRoute(1000);
    Object.assign(route[40]!, { lat: 0, lon: 0 });
    Object.assign(route[90]!, POSITION_5_KM_EAST);

    expect(measureFixes(route).distanceM).toBeCloseTo(1000);
  });

  it('drops a 5 km jump after an hour at rest', () => {
    const stop = simulateStop(3600);
    Object.assign(stop.at(-1)!, POSITION_5_KM_EAST);

    expect(filterFixes(stop)).toHaveLength(1);
  });

  it('recovers from a first fix that is 5 km off', () => {
    const route = simulateRoute(1000);
    Object.assign(route[0]!, POSITION_5_KM_EAST);

    expect(Math.abs(measureFixes(route).distanceM - 1000)).toBeLessThan(20);
  });

  it('starts a new segment after an hour without fixes', () => {
    const laterFix = { ...fix, ...POSITION_5_KM_EAST, timeMs: fix.timeMs + 3_600_000 };

    expect(filterFixes([fix, laterFix]).map(({ segmentIndex }) => segmentIndex)).toEqual([0, 1]);
  });

  it('follows a bush plane', () => {
    expect(measureFixes(simulateRoute(30_000, { speedMps: 60 })).distanceM).toBeCloseTo(30_000);
  });

  it('measures a walk on a receiver that reports no speed', () => {
    const route = simulateRoute(1000).map((routeFix) => ({ ...routeFix, speedMps: null }));

    expect(measureFixes(route).distanceM).toBeCloseTo(1000);
  });
});

describe('filterFix with GPS noise', () => {
  it('adds under 150 m in a four-hour stop', () => {
    expect(calculateMaxErrorM(simulateStop(4 * 3600), 'distanceM', 0)).toBeLessThan(150);
  });

  it('adds under 30 m of gain in a four-hour stop', () => {
    expect(calculateMaxErrorM(simulateStop(4 * 3600), 'gainM', 0)).toBeLessThan(30);
  });

  it('measures a 500 m stalk at 0.2 m/s within 10%', () => {
    const stalk = simulateRoute(500, { speedMps: 0.2 });

    expect(calculateMaxErrorM(stalk, 'distanceM', 500)).toBeLessThan(50);
  });

  it('measures a 500 m climb within 10%', () => {
    const climb = simulateRoute(3000, { speedMps: 0.75, climbM: 500 });

    expect(calculateMaxErrorM(climb, 'gainM', 500)).toBeLessThan(50);
  });

  it('measures a 5 km walk within 2%', () => {
    expect(calculateMaxErrorM(simulateRoute(5000), 'distanceM', 5000)).toBeLessThan(100);
  });
});
