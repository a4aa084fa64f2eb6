import { ApiError } from '@sidehill/core/api';
import type { CancelTimer } from '@sidehill/core/clock';
import { POSITION_INTERVALS_MS, publishPosition, SHARE_DURATION_MS } from '@sidehill/core/share';
import type { GpsFix } from '@sidehill/core/track';
import type { AccountContext } from '@/lib/services/context';
import type { Unsubscribe } from '@/lib/services/store';
import type { CommandQueue } from './commandQueue';
import type { EndReason, LocalSession } from './shareStore';

/** The system's first fix can be a cached one from before the user started sharing. */
const MAX_FIX_AGE_AT_START_MS = 20_000;
const END_REASONS_BY_ERROR_CODE: Partial<Record<string, EndReason>> = {
  pro_required: 'planLapsed',
  sharing_ended: 'endedByServer',
};

/**
 * Sends the newest fix once per interval, until the result is called. Fixes are never queued, and
 * none is sent while a command is pending.
 */
export function startPositionPublisher(
  { adapters, api, backgroundLocation, connectivity, location }: AccountContext,
  queue: CommandQueue,
  session: Pick<LocalSession, 'id' | 'startedAtMs'>,
  onEnd: (reason: EndReason) => void,
): Unsubscribe {
  const { appActivity, clock } = adapters;
  const endsAtMs = session.startedAtMs + SHARE_DURATION_MS;
  let newestFix: GpsFix | null = null;
  let sentFix: GpsFix | null = null;
  let lastAttemptMs = -Infinity;
  let isSending = false;
  let isStopped = false;
  let cancelNextAttempt: CancelTimer | undefined;

  function getMinFixTimeMs(): number {
    const nowMs = clock.getNowMs();
    // A fix that is stamped in the future must not block the ones after it.
    if (newestFix && newestFix.timeMs <= nowMs) return newestFix.timeMs;
    return Math.min(session.startedAtMs, nowMs) - MAX_FIX_AGE_AT_START_MS;
  }

  async function handleFix(fix: GpsFix | null | undefined): Promise<void> {
    if (fix && fix.timeMs >= getMinFixTimeMs()) newestFix = fix;
    await publishIfDue();
  }

  /** Each fix calls this too, because timers do not run while the app is suspended. */
  async function publishIfDue(): Promise<void> {
    cancelNextAttempt?.();
    if (isStopped) return;
    if (clock.getNowMs() >= endsAtMs) return onEnd('timeout');
    if (isSending || newestFix === sentFix) return;

    const intervalMs =
      POSITION_INTERVALS_MS[appActivity.isInForeground() ? 'foreground' : 'background'];
    const delayMs = lastAttemptMs + intervalMs - clock.getNowMs();
    // A delay above the interval means that the clock was set back.
    if (delayMs > 0 && delayMs <= intervalMs) {
      cancelNextAttempt = clock.startTimer(() => void publishIfDue(), delayMs);
      return;
    }
    isSending = true;
    lastAttemptMs = clock.getNowMs();
    await sendNewestFix().catch(handleError);
    isSending = false;
    void publishIfDue();
  }

  async function sendNewestFix(): Promise<void> {
    await queue.flushCommands();
    const fix = newestFix;
    if (isStopped || !fix) return;
    const t = new Date(fix.timeMs).toISOString();
    await publishPosition(api, {
      sessionId: session.id,
      lat: fix.lat,
      lon: fix.lon,
      t,
      headingDeg: fix.courseDeg,
    });
    sentFix = fix;
  }

  /** Any other error is retried after the next interval. */
  function handleError(error: unknown): void {
    const endReason = error instanceof ApiError && END_REASONS_BY_ERROR_CODE[error.code];
    if (endReason && !isStopped) onEnd(endReason);
  }

  function publishNow(): void {
    if (!isSending) lastAttemptMs = -Infinity;
    void publishIfDue();
  }

  const cleanups = [
    backgroundLocation.acquireUpdates('sharing', {
      intervalMs: POSITION_INTERVALS_MS.foreground,
      onFixes: (fixes) => handleFix(fixes.at(-1)),
    }),
    location.store.subscribe(({ currentFix }) => void handleFix(currentFix)),
    connectivity.subscribeToResume(publishNow),
    clock.startTimer(() => onEnd('timeout'), endsAtMs - clock.getNowMs()),
  ];
  // Deferred, so that `onEnd` is never called before the caller has the result.
  void Promise.resolve(location.store.getState().currentFix).then(handleFix);

  return () => {
    isStopped = true;
    cancelNextAttempt?.();
    for (const cleanup of cleanups) cleanup();
  };
}
