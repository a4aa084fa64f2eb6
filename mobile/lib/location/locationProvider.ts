import * as Location from 'expo-location';
import type { Unsubscribe } from '@/lib/services/store';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system dialog, unless permission is permanently denied. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves with true if the user has allowed only an approximate position. */
  isPermissionApproximate(): Promise<boolean>;
  /** Resolves with false while location is switched off for the whole phone. */
  hasServicesEnabled(): Promise<boolean>;
  /** Reports raw fixes in the foreground. With location switched off, it succeeds and reports none. */
  watchPosition(listener: (location: Location.LocationObject) => void): Promise<Unsubscribe>;
}

// There is no single-position method because getCurrentPositionAsync can stay pending forever.
export const nativeLocationProvider: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async isPermissionApproximate() {
    const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
    return granted && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced');
  },
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Highest,
        timeInterval: 1000,
        distanceInterval: 0,
        // Android's dialog asks for network location, and declining it would also stop GPS fixes.
        mayShowUserSettingsDialog: false,
      },
      listener,
    );
    return () => subscription.remove();
  },
};
