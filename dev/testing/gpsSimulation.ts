import { calculateDestination, normalizeBearingDeg, type Position } from '@sidehill/core/geodesy';
import type { GpsFix } from '@sidehill/core/track';

export interface RouteOptions {
  start?: Position;
  startMs?: number;
  bearingDeg?: number;
  speedMps?: number;
  climbM?: number;
  intervalSec?: number;
}

export const ROUTE_START = { lat: 45, lon: -110 };
const ROUTE_START_MS = Date.parse('2026-10-24T13:00:00Z');
const ROUTE_START_ALT_M = 2400;
const WALKING_SPEED_MPS = 1.25;
const FIX_INTERVAL_SEC = 5;

/** Returns the exact fixes of a straight route of `distanceM`, by default at 4.5 km/h. */
export function simulateRoute(distanceM: number, options: RouteOptions = {}): GpsFix[] {
  return simulateFixes(distanceM / (options.speedMps ?? WALKING_SPEED_MPS), options);
}

export function simulateStop(durationSec: number, options: RouteOptions = {}): GpsFix[] {
  return simulateFixes(durationSec, { ...options, speedMps: 0 });
}

/** Returns a function that gives the next fixes of an endless winding walk over hills. */
export function createHike(startMs: number): (fixCount: number) => GpsFix[] {
  let fix = simulateRoute(1, { startMs })[0]!;
  let index = 0;

  function takeFix(): GpsFix {
    index += 1;
    // Bends at three scales: around trees, along a slope, and from one drainage to the next.
    const courseDeg =
      25 * Math.sin(index / 1.3) + 50 * Math.sin(index / 17) + 150 * Math.sin(index / 190);
    fix = {
      ...fix,
      ...calculateDestination(fix, WALKING_SPEED_MPS * FIX_INTERVAL_SEC, courseDeg),
      timeMs: startMs + index * FIX_INTERVAL_SEC * 1000,
      altM: ROUTE_START_ALT_M + 120 * Math.sin(index / 110) + 15 * Math.sin(index / 13),
      courseDeg: normalizeBearingDeg(courseDeg),
    };
    return fix;
  }

  return (fixCount) => Array.from({ length: fixCount }, takeFix);
}

function simulateFixes(durationSec: number, options: RouteOptions): GpsFix[] {
  const { start = ROUTE_START, startMs = ROUTE_START_MS, bearingDeg = 0 } = options;
  const { speedMps = WALKING_SPEED_MPS, climbM = 0, intervalSec = FIX_INTERVAL_SEC } = options;
  return Array.from({ length: Math.round(durationSec / intervalSec) + 1 }, (_, index) => {
    const elapsedSec = index * intervalSec;
    return {
      ...calculateDestination(start, speedMps * elapsedSec, bearingDeg),
      timeMs: startMs + elapsedSec * 1000,
      accuracyM: 5,
      altM: ROUTE_START_ALT_M + (climbM * elapsedSec) / durationSec,
      speedMps,
      courseDeg: bearingDeg,
    };
  });
}
