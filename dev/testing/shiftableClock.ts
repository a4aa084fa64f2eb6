import type { Clock } from '@sidehill/core/clock';

export interface ShiftableClock extends Clock {
  shiftTime(durationMs: number): void;
}

/** Returns a clock that reads `baseClock` plus an offset, and uses its timers unchanged. */
export function createShiftableClock(baseClock: Clock): ShiftableClock {
  let offsetMs = 0;
  return {
    getNowMs: () => baseClock.getNowMs() + offsetMs,
    startTimer: baseClock.startTimer,
    shiftTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
