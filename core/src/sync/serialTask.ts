import type { CancelTimer, Clock } from '../clock';

/** Runs a function on demand or after a delay, and never twice at once. */
export interface SerialTask {
  /** Resolves at the end of a run that started after this call. */
  runNow(): Promise<void>;
  /** Schedules a run, replacing the one that is scheduled. */
  runAfter(delayMs: number): void;
  /** Prevents further runs, and resolves when the current one has ended. */
  stop(): Promise<void>;
}

/** `run` must not reject. */
export function createSerialTask(clock: Clock, run: () => Promise<void>): SerialTask {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  let cancelTimer: CancelTimer | undefined;

  async function startQueuedRun(): Promise<void> {
    isRunQueued = false;
    cancelTimer?.();
    if (!isStopped) await run();
  }

  function runNow(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(startQueuedRun);
    isRunQueued = true;
    return lastRun;
  }

  return {
    runNow,
    runAfter(delayMs) {
      cancelTimer?.();
      if (!isStopped) cancelTimer = clock.startTimer(() => void runNow(), delayMs);
    },
    stop() {
      isStopped = true;
      cancelTimer?.();
      return lastRun;
    },
  };
}
