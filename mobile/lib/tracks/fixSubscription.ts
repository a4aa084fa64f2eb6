import type { BackgroundLocationService } from '@/lib/backgroundLocation/backgroundLocationService';
import type { FixListener } from '@/lib/backgroundLocation/locationUpdates';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';

const FIX_INTERVAL_MS = 5000;
const BATTERY_SAVER_FIX_INTERVAL_MS = 30_000;

export interface FixSubscriptionDependencies {
  backgroundLocation: Pick<BackgroundLocationService, 'acquire'>;
  preferences: { store: ReadonlyStore<{ isBatterySaverOn: boolean }> };
  addCleanup(cleanup: () => void): void;
}

/** Calls `onFixes` while active, at the interval that the battery saver preference selects. */
export function createFixSubscription(
  { backgroundLocation, preferences, addCleanup }: FixSubscriptionDependencies,
  onFixes: FixListener,
): { setIsActive(isActive: boolean): void } {
  let release: Unsubscribe | null = null;

  function subscribe(): void {
    const { isBatterySaverOn } = preferences.store.getState();
    const intervalMs = isBatterySaverOn ? BATTERY_SAVER_FIX_INTERVAL_MS : FIX_INTERVAL_MS;
    release ??= backgroundLocation.acquire('tracking', { intervalMs, onFixes });
  }

  function unsubscribe(): void {
    release?.();
    release = null;
  }

  addCleanup(unsubscribe);
  addCleanup(
    preferences.store.subscribe((current, previous) => {
      if (!release || current.isBatterySaverOn === previous.isBatterySaverOn) return;
      unsubscribe();
      subscribe();
    }),
  );

  return { setIsActive: (isActive) => (isActive ? subscribe() : unsubscribe()) };
}
