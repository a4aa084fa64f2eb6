import type { GpsFix } from './fixFilter';

/** A smaller difference between the two clocks is delivery latency. */
const MIN_CLOCK_ERROR_MS = 10_000;
const MAX_DELIVERY_JITTER_MS = 2000;

/** Takes a batch in time order that arrived at `nowMs`, and returns it on the phone's clock. */
export type ClockAligner = (fixes: GpsFix[], nowMs: number) => GpsFix[];

/**
 * Android can stamp a fix with satellite time, so on a phone whose clock is wrong every fix would
 * look stale. Fixes that arrive at the pace of their timestamps are live, and their apparent age is
 * the error of the clock. A cached or delayed fix does not keep that pace, so it keeps its age.
 */
export function createClockAligner(): ClockAligner {
  let previous: { timeMs: number; ageMs: number } | undefined;
  let clockErrorMs = 0;

  function isLive(timeMs: number, ageMs: number): boolean {
    if (!previous) return false;
    const toleranceMs = Math.min((timeMs - previous.timeMs) / 2, MAX_DELIVERY_JITTER_MS);
    return Math.abs(ageMs - previous.ageMs) < toleranceMs;
  }

  function updateClockError({ timeMs }: GpsFix, nowMs: number): void {
    const ageMs = nowMs - timeMs;
    if (isLive(timeMs, ageMs) && Math.abs(ageMs - clockErrorMs) >= MIN_CLOCK_ERROR_MS) {
      clockErrorMs = ageMs;
    }
    previous = { timeMs, ageMs };
  }

  return (fixes, nowMs) => {
    const newestFix = fixes.at(-1);
    if (newestFix) updateClockError(newestFix, nowMs);
    return fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + clockErrorMs }));
  };
}
