import type { GpsFix } from '@sidehill/core/track';
import type { LocationObject } from 'expo-location';
import type { LocationPermission, LocationProvider } from '@/lib/location/locationProvider';

export interface FakeLocationProvider extends LocationProvider {
  permission: LocationPermission;
  /** What the user answers if `permission` is undetermined. */
  dialogAnswer: LocationPermission;
  isApproximate: boolean;
  areServicesEnabled: boolean;
  isWatching(): boolean;
  /** Reports `fix` to current watches, and as the cached position to later ones. */
  reportFix(fix: GpsFix): void;
}

export function createFakeLocationProvider(): FakeLocationProvider {
  const listeners = new Set<(location: LocationObject) => void>();
  let cachedLocation: LocationObject | undefined;

  const fake: FakeLocationProvider = {
    permission: 'granted',
    dialogAnswer: 'granted',
    isApproximate: false,
    areServicesEnabled: true,
    getPermission: () => Promise.resolve(fake.permission),
    requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.dialogAnswer;
      return fake.getPermission();
    },
    isPermissionApproximate: () => Promise.resolve(fake.isApproximate),
    hasServicesEnabled: () => Promise.resolve(fake.areServicesEnabled),
    watchPosition(listener) {
      listeners.add(listener);
      if (cachedLocation) listener(cachedLocation);
      return Promise.resolve(() => listeners.delete(listener));
    },
    isWatching: () => listeners.size > 0,
    reportFix({ lat, lon, timeMs, accuracyM, altM, speedMps, courseDeg }) {
      cachedLocation = {
        timestamp: timeMs,
        coords: {
          latitude: lat,
          longitude: lon,
          accuracy: accuracyM,
          altitude: altM,
          altitudeAccuracy: accuracyM,
          speed: speedMps,
          heading: courseDeg,
        },
      };
      for (const listener of listeners) listener(cachedLocation);
    },
  };
  return fake;
}
