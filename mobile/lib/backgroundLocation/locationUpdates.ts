import type { GpsFix } from '@sidehill/core/track';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { convertLocation } from './convertLocation';

/** The system stores this name across launches and updates, so it must not change. */
const TASK_NAME = 'sidehill-location';
/** Above this interval, iOS is asked for 10 m accuracy, which lets it power the receiver down. */
const MAX_HIGHEST_ACCURACY_INTERVAL_MS = 5000;

export type FixListener = (fixes: GpsFix[]) => void | Promise<void>;

export interface LocationUpdateOptions {
  /** Requires the background permission. Otherwise fixes stop while the app is not open. */
  isBackground: boolean;
  intervalMs: number;
}

export interface LocationUpdates {
  hasBackgroundPermission(): Promise<boolean>;
  requestBackgroundPermission(): Promise<void>;
  /** Call it while the bundle loads: the system can launch the app only to deliver fixes. */
  setListener(listener: FixListener): void;
  /** Replaces the options of updates that are already running. Rejects if location is switched off. */
  startUpdates(options: LocationUpdateOptions): Promise<void>;
  /** Also stops updates that an earlier process started. */
  stopUpdates(): Promise<void>;
}

export function createNativeLocationUpdates(): LocationUpdates {
  let listener: FixListener | undefined;
  let watch: Location.LocationSubscription | undefined;

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // iOS reports an error for each moment without a position, and keeps trying.
    if (error) return;
    await listener?.(data.locations.map((location) => convertLocation(location, 'task')));
  });

  function stopWatch(): void {
    watch?.remove();
    watch = undefined;
  }

  async function stopUpdates(): Promise<void> {
    stopWatch();
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  }

  async function startTask(intervalMs: number): Promise<void> {
    stopWatch();
    // `foregroundService` stays unset because it would add a second service and notification.
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...createRequestOptions(intervalMs),
      // iOS ignores `timeInterval`; deferring keeps it from waking JavaScript every second.
      deferredUpdatesInterval: Platform.OS === 'ios' ? intervalMs : 0,
      // The native default is true, and iOS does not resume updates after it paused them.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.Fitness,
      showsBackgroundLocationIndicator: true,
    });
  }

  async function startWatch(intervalMs: number): Promise<void> {
    await stopUpdates();
    watch = await Location.watchPositionAsync(createRequestOptions(intervalMs), (location) => {
      void listener?.([convertLocation(location, 'watch')]);
    });
  }

  return {
    hasBackgroundPermission: async () => (await Location.getBackgroundPermissionsAsync()).granted,
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    setListener(newListener) {
      listener = newListener;
    },
    async startUpdates({ isBackground, intervalMs }) {
      // Android would register the task, and not start it when location is switched on.
      if (!(await Location.hasServicesEnabledAsync())) {
        throw new Error('Location services are disabled');
      }
      await (isBackground ? startTask(intervalMs) : startWatch(intervalMs));
    },
    stopUpdates,
  };
}

function createRequestOptions(intervalMs: number): Location.LocationOptions {
  const { High, Highest } = Location.Accuracy;
  return {
    accuracy: intervalMs > MAX_HIGHEST_ACCURACY_INTERVAL_MS ? High : Highest,
    timeInterval: intervalMs,
    // Live sharing and the outlier filter both need fixes while the user sits still.
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  };
}
