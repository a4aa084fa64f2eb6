import type { GpsFix } from '@sidehill/core/track';
import type {
  FixListener,
  LocationUpdateOptions,
  LocationUpdates,
} from '@/lib/backgroundLocation/locationUpdates';

export interface FakeLocationUpdates extends LocationUpdates {
  /** The user's answer to a request for the "always" permission. */
  isBackgroundAllowed: boolean;
  areServicesEnabled: boolean;
  /** Null while stopped. Like the system's task, it outlives the services that started it. */
  activeOptions: LocationUpdateOptions | null;
  /** Delivers `fixes` as one batch if updates are running. */
  deliverFixes(fixes: GpsFix[]): Promise<void>;
}

export function createFakeLocationUpdates(): FakeLocationUpdates {
  let listener: FixListener | undefined;

  const fake: FakeLocationUpdates = {
    isBackgroundAllowed: true,
    areServicesEnabled: true,
    activeOptions: null,
    hasBackgroundPermission: () => Promise.resolve(fake.isBackgroundAllowed),
    requestBackgroundPermission: () => Promise.resolve(),
    setListener(newListener) {
      listener = newListener;
    },
    startUpdates(options) {
      if (!fake.areServicesEnabled)
        return Promise.reject(new Error('Location services are disabled'));
      fake.activeOptions = options;
      return Promise.resolve();
    },
    stopUpdates() {
      fake.activeOptions = null;
      return Promise.resolve();
    },
    async deliverFixes(fixes) {
      if (fake.activeOptions) await listener?.(fixes);
    },
  };
  return fake;
}
