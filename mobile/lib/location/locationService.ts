import type { CancelTimer } from '@sidehill/core/clock';
import { createClockAligner, type GpsFix } from '@sidehill/core/track';
import type { LocationObject } from 'expo-location';
import { createStore } from 'zustand/vanilla';
import { convertLocation } from '@/lib/backgroundLocation/convertLocation';
import type { Adapters } from '@/lib/services/adapters';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';
import type { LocationPermission } from './locationProvider';

const MAX_FIX_AGE_MS = 20_000;
const FIX_TIMEOUT_MS = 30_000;

export interface LocationState {
  permission: LocationPermission;
  /** True if permission covers only an approximate position, which is kilometres off. */
  isApproximate: boolean;
  /** True if location is switched off, or the phone refused to start the GPS. */
  isUnavailable: boolean;
  /** The latest fix, however old. It places the dot and sorts lists, and is never saved. */
  lastFix: GpsFix | null;
  /** `lastFix` until it is 20 s old, then null. */
  currentFix: GpsFix | null;
}

export interface LocationService {
  store: ReadonlyStore<LocationState>;
  /** Resolves with whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Requests permission only if the user has never been asked. */
  requestPermissionOnce(): Promise<void>;
  /** Keeps the GPS running in the foreground until the returned function is called. */
  acquireGps(): Unsubscribe;
  /** Resolves with a current fix, or with null if none arrives within 30 s. */
  waitForFix(): Promise<GpsFix | null>;
}

export function createLocationService({
  appActivity,
  clock,
  locationProvider,
}: Pick<Adapters, 'appActivity' | 'clock' | 'locationProvider'>): LocationService {
  const store = createStore<LocationState>(() => ({
    permission: 'undetermined',
    isApproximate: false,
    isUnavailable: false,
    lastFix: null,
    currentFix: null,
  }));
  const alignFixes = createClockAligner();
  let consumerCount = 0;
  let stopWatch: Unsubscribe | null = null;
  let cancelFixExpiry: CancelTimer | undefined;
  let lastWatchUpdate = Promise.resolve();

  function handleLocation(location: LocationObject): void {
    const nowMs = clock.getNowMs();
    const fix = alignFixes([convertLocation(location, 'watch')], nowMs)[0]!;
    if (!Number.isFinite(fix.accuracyM)) return;
    // The first fix of a watch can be the system's cached position from hours ago.
    const remainingMs = MAX_FIX_AGE_MS - Math.abs(nowMs - fix.timeMs);
    cancelFixExpiry?.();
    cancelFixExpiry = clock.startTimer(expireFix, remainingMs);
    store.setState({
      lastFix: fix,
      currentFix: remainingMs > 0 ? fix : null,
      isUnavailable: false,
    });
  }

  function expireFix(): void {
    store.setState({ currentFix: null });
    // Fixes also stop when the user switches location off.
    void enqueueWatchUpdate();
  }

  async function updateWatch(): Promise<void> {
    const [permission, isApproximate, hasServicesEnabled] = await Promise.all([
      locationProvider.getPermission(),
      locationProvider.isPermissionApproximate(),
      locationProvider.hasServicesEnabled(),
    ]);
    store.setState({ permission, isApproximate, isUnavailable: !hasServicesEnabled });
    if (permission === 'granted' && consumerCount > 0 && appActivity.isInForeground()) {
      stopWatch ??= await locationProvider.watchPosition(handleLocation);
    } else {
      stopWatch?.();
      stopWatch = null;
    }
  }

  /** Updates run one at a time, so that there is never a second watch. */
  function enqueueWatchUpdate(): Promise<void> {
    lastWatchUpdate = lastWatchUpdate
      .then(updateWatch)
      .catch(() => store.setState({ isUnavailable: true }));
    return lastWatchUpdate;
  }

  async function requestPermission(): Promise<boolean> {
    await locationProvider.requestPermission();
    await enqueueWatchUpdate();
    return store.getState().permission === 'granted';
  }

  function acquireGps(): Unsubscribe {
    consumerCount += 1;
    void enqueueWatchUpdate();
    return () => {
      consumerCount -= 1;
      void enqueueWatchUpdate();
    };
  }

  function waitForNextFix(): Promise<GpsFix | null> {
    return new Promise((resolve) => {
      const cleanups = [
        acquireGps(),
        store.subscribe(({ currentFix }) => currentFix && finishWaiting(currentFix)),
        clock.startTimer(() => finishWaiting(null), FIX_TIMEOUT_MS),
      ];

      function finishWaiting(fix: GpsFix | null): void {
        cleanups.forEach((cleanup) => cleanup());
        resolve(fix);
      }
    });
  }

  appActivity.subscribe((isInForeground) => {
    // Timers stop while the app is suspended, so the expiry timer alone would keep an old fix.
    if (!isInForeground) store.setState({ currentFix: null });
    void enqueueWatchUpdate();
  });

  return {
    store,
    acquireGps,
    waitForFix: async () => store.getState().currentFix ?? (await waitForNextFix()),
    requestPermission,
    async requestPermissionOnce() {
      if ((await locationProvider.getPermission()) === 'undetermined') await requestPermission();
    },
  };
}
