import { screen, waitFor } from '@testing-library/react-native';
import {
  addArea,
  downloadTestArea,
  getAreas,
  openAreaSelection,
  waitForAreaState,
} from './support/offlineAreas';
import { createSignedInPhone, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { openTab, pressButton } from './support/user';

let mockWakeLockCount = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => (mockWakeLockCount -= 1);
    }, []),
}));

const server = setUpServer({ hasMapData: true });

const launchProPhone = () => launchPhone(server, { plan: 'pro' });
const isFaultyUrl = (url) => url.includes('/tiles/topo/14/');

/** Starts a download whose zoom 14 topo tiles meet `fault`, and waits until it has reached them. */
async function startFaultyDownload(phone, fault) {
  const { offlinePacks } = phone.device;
  offlinePacks.injectFault = (url) => (isFaultyUrl(url) ? fault : undefined);
  await addArea(phone);
  await waitFor(() => expect(offlinePacks.requestedUrls.some(isFaultyUrl)).toBe(true));
}

async function advanceUntilFailed(phone) {
  await waitFor(() => {
    phone.device.clock.advanceTime(10_000);
    expect(getAreas(phone)[0].state).toBe('failed');
  });
}

function clearFaults(phone) {
  phone.device.offlinePacks.injectFault = () => undefined;
}

describe('downloading', () => {
  it('fails before any request when storage is low', async () => {
    const phone = await launchProPhone();
    phone.device.files.freeByteCount = 10e6;

    await openAreaSelection();
    await pressButton(/^Download about/);

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    expect(phone.device.offlinePacks.requestedUrls).toEqual([]);
  });

  it('fails when storage runs out during the download', async () => {
    const phone = await launchProPhone();
    await startFaultyDownload(phone, 'stall');
    await openTab('Offline');

    phone.device.files.freeByteCount = 0;
    await phone.advanceTime(2000);

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  });

  it('shows progress', async () => {
    const phone = await launchProPhone();
    await startFaultyDownload(phone, 'stall');

    await openTab('Offline');

    expect(await screen.findByText(/Hybrid · [1-9]\d?% of 5\.0 MB/)).toBeOnTheScreen();
  });

  it('keeps the screen on until the download ends', async () => {
    const phone = await launchProPhone();
    await startFaultyDownload(phone, 'stall');
    expect(mockWakeLockCount).toBe(1);

    await advanceUntilFailed(phone);

    await waitFor(() => expect(mockWakeLockCount).toBe(0));
  });

  it('skips tiles that answer 404', async () => {
    const phone = await launchProPhone();

    await startFaultyDownload(phone, 404);

    await waitForAreaState(phone, 'ready');
  });

  it.each([429, 500, 'stall'])('times out on a persistent %s', async (fault) => {
    const phone = await launchProPhone();
    await startFaultyDownload(phone, fault);
    await openTab('Offline');

    await advanceUntilFailed(phone);

    expect(await screen.findByText(/The download stopped/)).toBeOnTheScreen();
  });

  it('requests no stored resource again on retry', async () => {
    const phone = await launchProPhone();
    const { offlinePacks } = phone.device;
    await startFaultyDownload(phone, 500);
    await advanceUntilFailed(phone);
    const storedUrls = new Set(offlinePacks.resources.keys());
    offlinePacks.requestedUrls = [];
    clearFaults(phone);

    await openTab('Offline');
    await pressButton('Retry Basin');
    await waitForAreaState(phone, 'ready');

    expect(storedUrls.size).toBeGreaterThan(0);
    expect(offlinePacks.requestedUrls.filter((url) => storedUrls.has(url))).toEqual([]);
  });

  it('resumes on the next launch', async () => {
    const phone = await launchProPhone();
    await startFaultyDownload(phone, 'stall');
    clearFaults(phone);

    await phone.restartApp();

    await waitForAreaState(phone, 'ready');
  });

  it('waits for a signal and resumes when it returns', async () => {
    const phone = await launchProPhone();
    await startFaultyDownload(phone, 'stall');
    await openTab('Offline');
    await phone.setNetwork('offline');
    await screen.findByText(/Waiting for a signal/);
    clearFaults(phone);

    await phone.setNetwork('online');

    await waitForAreaState(phone, 'ready');
  });

  it('downloads a ready area again if its pack is missing', async () => {
    const phone = await launchProPhone();
    await downloadTestArea(phone);
    await phone.device.offlinePacks.deletePack(getAreas(phone)[0].id);

    await phone.restartApp();

    await waitFor(() => expect(phone.device.offlinePacks.resources.size).toBeGreaterThan(0));
  });

  it('refuses a server whose tile URLs differ from those the map draws', async () => {
    const serverByOtherName = { ...server, url: server.url.replace('127.0.0.1', 'localhost') };
    const phone = await createSignedInPhone(serverByOtherName, { plan: 'pro' });
    await phone.launchApp();

    await addArea(phone);
    await openTab('Offline');

    expect(await screen.findByText(/don't work offline/)).toBeOnTheScreen();
  });
});
