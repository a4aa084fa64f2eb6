import { createFakeClock, type FakeClock } from '@sidehill/dev/testing/fakeClock';
import type { TestAccount } from '@sidehill/dev/testing/testControls';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { test } from 'vitest';
import { createDevice, type Device } from './device';

interface Fixtures {
  clock: FakeClock;
  server: TestServer;
  account: TestAccount;
  phone: Device;
  desktop: Device;
}

async function provideDevice(
  { server, account, clock }: Fixtures,
  provide: (device: Device) => Promise<void>,
) {
  const device = createDevice(server.url, account.token, clock);
  await device.syncNow();
  device.requests.length = 0;
  await provide(device);
  await device.client.stop();
}

/** Gives each test a new account with two synced devices. A file shares its server and clock. */
export const it = test.extend<Fixtures>({
  clock: [createFakeClock(), { scope: 'file' }],
  server: [
    async ({ clock }, provide) => {
      const server = await startTestServer({ clock });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  account: async ({ server }, provide) => provide(await server.createAccount()),
  phone: provideDevice,
  desktop: provideDevice,
});
