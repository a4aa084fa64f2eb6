import { millisecondsInMinute } from 'date-fns/constants';

/** Lets a burst of edits share one push. */
export const CHANGE_DEBOUNCE_MS = 350;
const FIRST_RETRY_DELAY_MS = 2000;

export interface SyncSchedule {
  pollIntervalMs: number;
  maxRetryDelayMs: number;
}

/** One device's longest retry delay plus another's poll interval is under a minute. */
export const FOREGROUND_SCHEDULE: SyncSchedule = {
  pollIntervalMs: 15_000,
  maxRetryDelayMs: 30_000,
};

/** Saves the battery while a recording keeps the app running with the screen off. */
export const BACKGROUND_SCHEDULE: SyncSchedule = {
  pollIntervalMs: 15 * millisecondsInMinute,
  maxRetryDelayMs: 15 * millisecondsInMinute,
};

export const MAX_ATTACHMENT_RETRY_DELAY_MS = 5 * millisecondsInMinute;

/** Returns the back-off after `failureCount` consecutive failures. */
export function calculateRetryDelayMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}
