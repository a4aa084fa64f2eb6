import type { Billing } from '@sidehill/core/account';
import type { ApiClient } from '@sidehill/core/api';
import type { Clock } from '@sidehill/core/clock';
import type { LocationUpdates } from '@/lib/backgroundLocation/locationUpdates';
import type { ServiceNotification } from '@/lib/backgroundLocation/serviceNotification';
import type { Sqlite } from '@/lib/database/sqlite';
import type { AppActivity } from '@/lib/device/appActivity';
import type { Clipboard } from '@/lib/device/clipboard';
import type { Haptics } from '@/lib/device/haptics';
import type { Sha256Function } from '@/lib/device/sha256';
import type { CompassSensors } from '@/lib/heading/compassSensors';
import type { LocationProvider } from '@/lib/location/locationProvider';
import type { Network } from '@/lib/network/network';
import type { OfflinePacks } from '@/lib/offline/offlinePacks';
import type { PhotoDevice } from '@/lib/photos/photoDevice';
import type { Bluetooth } from '@/lib/rangefinder/bluetooth';
import type { FileStorage } from '@/lib/storage/fileStorage';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { MapSnapshot } from '@/lib/terrain3d/mapSnapshot';

/** The app's whole boundary to the phone. An entry point supplies one implementation of each. */
export interface Adapters {
  appActivity: AppActivity;
  bluetooth: Bluetooth;
  calculateSha256: Sha256Function;
  clipboard: Clipboard;
  clock: Clock;
  compassSensors: CompassSensors;
  createBilling: (api: ApiClient) => Billing;
  createId: () => string;
  files: FileStorage;
  haptics: Haptics;
  /** Android limits it to about 2 MB a value and 6 MB in all. */
  keyValueStorage: KeyValueStorage & { getAllKeys(): Promise<readonly string[]> };
  locationProvider: LocationProvider;
  locationUpdates: LocationUpdates;
  mapSnapshot: MapSnapshot;
  network: Network;
  offlinePacks: OfflinePacks;
  photoDevice: PhotoDevice;
  secureStorage: KeyValueStorage;
  serviceNotification: ServiceNotification;
  sqlite: Sqlite;
}
