import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runInTimeSlices } from '.';

/** Returns the order in which two steps of `stepDurationMs` and a due timer ran. */
async function recordRunOrder(stepDurationMs) {
  const events = [];
  const timer = new Promise((resolve) => setTimeout(() => resolve(events.push('timer')), 0));
  await runInTimeSlices(2, (index) => {
    events.push(`step ${index}`);
    vi.setSystemTime(Date.now() + stepDurationMs);
  });
  await timer;
  return events;
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

it('lets other tasks run between slow steps', async () => {
  expect(await recordRunOrder(100)).toEqual(['step 0', 'timer', 'step 1']);
});

it('runs fast steps without a delay between them', async () => {
  expect(await recordRunOrder(1)).toEqual(['step 0', 'step 1', 'timer']);
});
