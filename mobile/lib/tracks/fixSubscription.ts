import type { BackgroundLocationService } from '@/lib/backgroundLocation/backgroundLocationService';
import type { FixListener } from '@/lib/backgroundLocation/locationUpdates';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';

const FIX_INTERVAL_MS = 5000;
const BATTERY_SAVER_FIX_INTERVAL_MS = 30_000;

export interface FixSubscriptionDependencies {
  backgroundLocation: Pick<BackgroundLocationService, 'acquireUpdates'>;
  preferences: { store: ReadonlyStore<{ isBatterySaverOn: boolean }> };
  addCleanup(cleanup: () => void): void;
}

/** Calls `onFixes` while active, at the interval that the battery saver preference selects. */
export function createFixSubscription(
  { backgroundLocation, preferences, addCleanup }: FixSubscriptionDependencies,
  onFixes: FixListener,
): { setIsActive(isActive: boolean): void } {
  let releaseUpdates: Unsubscribe | null = null;

  function subscribeToFixes(): void {
    const { isBatterySaverOn } = preferences.store.getState();
    const intervalMs = isBatterySaverOn ? BATTERY_SAVER_FIX_INTERVAL_MS : FIX_INTERVAL_MS;
    releaseUpdates ??= backgroundLocation.acquireUpdates('tracking', { intervalMs, onFixes });
  }

  function unsubscribeFromFixes(): void {
    releaseUpdates?.();
    releaseUpdates = null;
  }

  addCleanup(unsubscribeFromFixes);
  addCleanup(
    preferences.store.subscribe((current, previous) => {
      if (!releaseUpdates || current.isBatterySaverOn === previous.isBatterySaverOn) return;
      unsubscribeFromFixes();
      subscribeToFixes();
    }),
  );

  return { setIsActive: (isActive) => (isActive ? subscribeToFixes() : unsubscribeFromFixes()) };
}
