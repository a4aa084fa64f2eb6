export type CancelTimer = () => void;

/** The time source of every service, so that tests can control time. */
export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Calls `callback` every `intervalMs`, starting `intervalMs` from now. */
export function startInterval(clock: Clock, callback: () => void, intervalMs: number): CancelTimer {
  let cancelTimer = clock.startTimer(handleTick, intervalMs);

  function handleTick(): void {
    cancelTimer = clock.startTimer(handleTick, intervalMs);
    callback();
  }

  return () => cancelTimer();
}
