import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBackendBilling } from '@sidehill/core/account';
import { systemClock } from '@sidehill/core/clock';
import { randomUUID } from 'expo-crypto';
import { createNativeLocationUpdates } from '@/lib/backgroundLocation/locationUpdates';
import { createNativeServiceNotification } from '@/lib/backgroundLocation/serviceNotification';
import { createNativeSqlite } from '@/lib/database/sqlite';
import { nativeAppActivity } from '@/lib/device/appActivity';
import { nativeClipboard } from '@/lib/device/clipboard';
import { nativeHaptics } from '@/lib/device/haptics';
import { calculateNativeSha256 } from '@/lib/device/sha256';
import { nativeCompassSensors } from '@/lib/heading/compassSensors';
import { nativeLocationProvider } from '@/lib/location/locationProvider';
import { nativeNetwork } from '@/lib/network/network';
import { nativeOfflinePacks } from '@/lib/offline/offlinePacks';
import { nativePhotoDevice } from '@/lib/photos/photoDevice';
import { createBlePlxBluetooth } from '@/lib/rangefinder/blePlxBluetooth';
import { nativeFileStorage } from '@/lib/storage/fileStorage';
import { nativeSecureStorage } from '@/lib/storage/secureStorage';
import { nativeMapSnapshot } from '@/lib/terrain3d/mapSnapshot';
import type { Adapters } from './adapters';

export function createNativeAdapters(): Adapters {
  return {
    appActivity: nativeAppActivity,
    bluetooth: createBlePlxBluetooth(),
    calculateSha256: calculateNativeSha256,
    clipboard: nativeClipboard,
    clock: systemClock,
    compassSensors: nativeCompassSensors,
    createBilling: createBackendBilling,
    createId: randomUUID,
    files: nativeFileStorage,
    haptics: nativeHaptics,
    keyValueStorage: AsyncStorage,
    locationProvider: nativeLocationProvider,
    locationUpdates: createNativeLocationUpdates(),
    mapSnapshot: nativeMapSnapshot,
    network: nativeNetwork,
    offlinePacks: nativeOfflinePacks,
    photoDevice: nativePhotoDevice,
    secureStorage: nativeSecureStorage,
    serviceNotification: createNativeServiceNotification(),
    sqlite: createNativeSqlite(),
  };
}
