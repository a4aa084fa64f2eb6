import { createFakeBluetooth } from '@sidehill/dev/mobile/fakes/bluetooth';
import { createFakeCompassSensors } from '@sidehill/dev/mobile/fakes/compassSensors';
import { createFakeLocationUpdates } from '@sidehill/dev/mobile/fakes/locationUpdates';
import { createFakeOfflinePacks } from '@sidehill/dev/mobile/fakes/offlinePacks';
import { createFakePhotoDevice } from '@sidehill/dev/mobile/fakes/photoDevice';
import { createFakeServiceNotification } from '@sidehill/dev/mobile/fakes/serviceNotification';
import { createHash, randomUUID } from 'node:crypto';
import { createFakeAppActivity } from '@sidehill/dev/mobile/fakes/appActivity';
import { createFakeBilling } from '@sidehill/dev/mobile/fakes/fakeBilling';
import { createFakeFileStorage } from '@sidehill/dev/mobile/fakes/fileStorage';
import { createFakeKeyValueStorage } from '@sidehill/dev/mobile/fakes/keyValueStorage';
import { createFakeLocationProvider } from '@sidehill/dev/mobile/fakes/locationProvider';
import { createFakeNetwork } from '@sidehill/dev/mobile/fakes/network';
import { createFakeSqlite } from '@sidehill/dev/mobile/fakes/sqlite';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';

/** Returns a fake of every adapter. Like a real phone, it keeps its state when the app restarts. */
export function createFakeDevice(billingSettings) {
  const clock = createFakeClock();
  const files = createFakeFileStorage();
  const network = createFakeNetwork();
  const isDiskFull = () => files.freeByteCount === 0;

  const adapters = {
    appActivity: createFakeAppActivity(),
    bluetooth: createFakeBluetooth(),
    calculateSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    clipboard: { copyText: jest.fn(() => Promise.resolve()) },
    clock,
    compassSensors: createFakeCompassSensors(),
    createBilling: (api) => createFakeBilling(api, clock, billingSettings),
    createId: randomUUID,
    files,
    haptics: { signalSuccess: jest.fn(), signalSelection: jest.fn() },
    keyValueStorage: createFakeKeyValueStorage(isDiskFull),
    locationProvider: createFakeLocationProvider(),
    locationUpdates: createFakeLocationUpdates(),
    mapSnapshot: { renderImage: jest.fn(() => Promise.resolve('data:image/png;base64,')) },
    network,
    offlinePacks: createFakeOfflinePacks(network, clock),
    photoDevice: createFakePhotoDevice(),
    secureStorage: createFakeKeyValueStorage(isDiskFull),
    serviceNotification: createFakeServiceNotification(),
    sqlite: createFakeSqlite(isDiskFull),
  };
  return adapters;
}
