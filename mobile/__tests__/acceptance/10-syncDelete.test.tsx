import { launchBrowser } from '@sidehill/dev/testing/browser';
import { buildDesktopApp, createDesktopPage } from '@sidehill/dev/testing/desktopApp';
import { startServerProcess } from '@sidehill/dev/testing/serverProcess';
import { pressFeature } from '../support/map';
import { launchPhone } from '../support/phone';
import { waitUntilSynced } from '../support/sync';
import { pressAlertButton, pressButton } from '../support/user';

const ONE_MINUTE_MS = 60_000;
let server;
let browser;

beforeAll(async () => {
  server = await startServerProcess({ webDirectory: await buildDesktopApp() });
  browser = await launchBrowser();
});

afterAll(async () => {
  await browser?.close();
  await server?.stop();
});

test('Sync delete', async () => {
  const phone = await launchPhone(server);
  await phone.createMarker({ name: 'Ridge' });
  await phone.account.sync.syncNow();
  const desktop = await createDesktopPage(browser, server.url, { session: phone.login });
  await desktop.goto('/');
  const desktopMarker = desktop.getByRole('option', { name: 'Ridge' });
  await desktopMarker.waitFor();

  await phone.setNetwork('offline');
  await pressFeature('markers');
  await pressButton('Edit');
  await pressButton('Delete');
  await pressAlertButton('Delete');
  await phone.advanceTime(ONE_MINUTE_MS);
  expect(await desktopMarker.count()).toBe(1);
  await phone.setNetwork('online');

  await Promise.all([
    waitUntilSynced(phone),
    desktopMarker.waitFor({ state: 'detached', timeout: ONE_MINUTE_MS }),
  ]);
  expect(phone.getRecords('marker')).toEqual([]);
});
