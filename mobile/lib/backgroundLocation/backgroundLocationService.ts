import type { CancelTimer, Clock } from '@sidehill/core/clock';
import { createClockAligner, type GpsFix } from '@sidehill/core/track';
import { createStore } from 'zustand/vanilla';
import type { AppActivity } from '@/lib/device/appActivity';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';
import type { FixListener, LocationUpdates } from './locationUpdates';
import type { ServiceNotification } from './serviceNotification';

/** Switching location on in Android's quick settings sends the app no event. */
const RETRY_DELAY_MS = 10_000;

const NOTIFICATION_TITLES = { tracking: 'Recording your track', sharing: 'Sharing your position' };

type LocationPurpose = keyof typeof NOTIFICATION_TITLES;

interface LocationConsumer {
  /** The longest acceptable time between fixes. They can arrive more often. */
  intervalMs: number;
  /** Receives each batch in time order. The system keeps the app awake until it has finished. */
  onFixes: FixListener;
}

export interface BackgroundLocationState {
  /** `foreground` means that the "always" permission is missing. */
  delivery: 'stopped' | 'background' | 'foreground' | 'failed';
}

/** Shares one location task and one notification between track recording and live sharing. */
export interface BackgroundLocationService {
  store: ReadonlyStore<BackgroundLocationState>;
  /** Delivers fixes to `consumer`, with no screen mounted, until the result is called. */
  acquireUpdates(purpose: LocationPurpose, consumer: LocationConsumer): Unsubscribe;
  /** Asks for "always". Call it on a user's action, after the foreground permission is granted. */
  requestPermission(): Promise<void>;
}

export interface BackgroundLocationAdapters {
  appActivity: AppActivity;
  clock: Clock;
  locationUpdates: LocationUpdates;
  serviceNotification: ServiceNotification;
}

/** @param waitForAccount resolves once the stored account has restored its consumers. */
export function createBackgroundLocationService(
  { appActivity, clock, locationUpdates, serviceNotification }: BackgroundLocationAdapters,
  waitForAccount: () => Promise<void>,
): BackgroundLocationService {
  const store = createStore<BackgroundLocationState>(() => ({ delivery: 'stopped' }));
  const consumers = new Map<LocationPurpose, LocationConsumer>();
  const alignFixes = createClockAligner();
  let cancelRetry: CancelTimer | undefined;
  let isNotificationShown = false;
  let lastUpdate = Promise.resolve();

  /** Applies the consumers' needs one update at a time, so that a stop cannot overtake a start. */
  function enqueueUpdate(): Promise<void> {
    lastUpdate = lastUpdate.then(updateDelivery);
    return lastUpdate;
  }

  async function updateDelivery(): Promise<void> {
    cancelRetry?.();
    try {
      await (consumers.size > 0 ? startDelivery() : stopDelivery());
    } catch (error) {
      console.warn('Failed to change location updates', error);
      store.setState({ delivery: 'failed' });
      cancelRetry = clock.startTimer(() => void enqueueUpdate(), RETRY_DELAY_MS);
    }
  }

  async function startDelivery(): Promise<void> {
    const intervalMs = Math.min(...[...consumers.values()].map((consumer) => consumer.intervalMs));
    const title = [...consumers.keys()].map((purpose) => NOTIFICATION_TITLES[purpose]).join(' · ');
    const isBackground = await locationUpdates.hasBackgroundPermission();
    await locationUpdates.startUpdates({ isBackground, intervalMs });
    if (isBackground && (isNotificationShown || appActivity.isInForeground())) {
      await serviceNotification.showNotification(title);
      isNotificationShown = true;
    }
    store.setState({ delivery: isBackground ? 'background' : 'foreground' });
  }

  async function stopDelivery(): Promise<void> {
    await locationUpdates.stopUpdates();
    await serviceNotification.hideNotification();
    isNotificationShown = false;
    store.setState({ delivery: 'stopped' });
  }

  async function handleFixes(fixes: GpsFix[]): Promise<void> {
    await waitForAccount();
    // The task outlives the process, so it can be running with nothing left to serve.
    if (consumers.size === 0) return enqueueUpdate();
    const sortedFixes = [...fixes].sort((left, right) => left.timeMs - right.timeMs);
    const alignedFixes = alignFixes(sortedFixes, clock.getNowMs());
    await Promise.all([...consumers.values()].map(async ({ onFixes }) => onFixes(alignedFixes)));
  }

  locationUpdates.setListener(handleFixes);
  // The user may have changed the permission or switched location on in Settings.
  appActivity.subscribe((isInForeground) => {
    if (isInForeground && consumers.size > 0) void enqueueUpdate();
  });

  return {
    store,
    acquireUpdates(purpose, consumer) {
      consumers.set(purpose, consumer);
      void enqueueUpdate();
      return () => {
        if (consumers.get(purpose) === consumer) consumers.delete(purpose);
        void enqueueUpdate();
      };
    },
    async requestPermission() {
      await serviceNotification.requestPermission();
      await locationUpdates.requestBackgroundPermission();
      await enqueueUpdate();
    },
  };
}
