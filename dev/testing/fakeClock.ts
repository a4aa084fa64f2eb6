import type { Clock } from '@sidehill/core/clock';

export interface FakeClock extends Clock {
  /** Moves time forward by `durationMs`, firing each timer that falls due at its own time. */
  advanceTime(durationMs: number): void;
}

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** Returns a clock that stands at `startMs` until `advanceTime` is called. */
export function createFakeClock(startMs: number = Date.now()): FakeClock {
  let nowMs = startMs;
  const timers = new Set<Timer>();

  function findNextTimer(endMs: number): Timer | undefined {
    return [...timers]
      .filter(({ dueMs }) => dueMs <= endMs)
      .sort((left, right) => left.dueMs - right.dueMs)[0];
  }

  return {
    getNowMs: () => nowMs,
    startTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        nowMs = timer.dueMs;
        timer.callback();
      }
      nowMs = endMs;
    },
  };
}
