import { screen, waitFor } from '@testing-library/react-native';
import { getMapStyle, getSourceData, pressMap } from './support/map';
import {
  addArea,
  downloadAreaThroughScreens,
  downloadTestArea,
  getAreas,
  openAreaSelection,
  waitForAreaState,
} from './support/offlineAreas';
import { createSignedInPhone, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { chooseOption, openTab, pressAlertButton, pressButton, typeText } from './support/user';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = setUpServer({ hasMapData: true });

const launchProPhone = (options) => launchPhone(server, { plan: 'pro', ...options });
const getDateInDays = (dayCount) => new Date(Date.now() + dayCount * DAY_MS).toISOString();
const isFaultyUrl = (url) => url.includes('/tiles/topo/14/');
const getTopoTemplate = () => getMapStyle().sources.topo.tiles[0];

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

describe('choosing an area', () => {
  it('stores the chosen name, style and zoom range', async () => {
    const phone = await launchProPhone();
    await openAreaSelection();

    await typeText('Name', 'North basin');
    await chooseOption('Topo');
    await pressButton('Decrease Closest zoom');
    await pressButton('Increase Widest zoom');
    await pressButton(/^Download about/);

    expect(await screen.findByText('North basin')).toBeOnTheScreen();
    expect(getAreas(phone)).toMatchObject([{ style: 'topo', minZoom: 1, maxZoom: 15 }]);
  });

  it('moves the nearest corner to a tap', async () => {
    await launchProPhone();
    await openAreaSelection();

    await pressMap({ lat: 45.012, lon: -109.985 });

    expect(getSourceData('area-selection').coordinates[0][0]).toContainEqual([-109.985, 45.012]);
  });

  it('estimates the downloaded size within 5%', async () => {
    const phone = await launchProPhone();

    await downloadAreaThroughScreens();

    const [{ bytes, estimatedBytes }] = getAreas(phone);
    expect(Math.abs(estimatedBytes / bytes - 1)).toBeLessThan(0.05);
  });

  it('refuses an area outside the coverage', async () => {
    await launchProPhone();

    await openAreaSelection([-90, 35]);

    expect(await screen.findByText(/outside Sidehill's map coverage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  it('refuses an area of more than 100,000 tiles', async () => {
    await launchProPhone();

    await openAreaSelection([-110, 45], { bounds: [-112, 42, -108, 48] });

    expect(await screen.findByText(/the limit is 100,000/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  it('refuses a 21st area', async () => {
    const phone = await launchProPhone();
    phone.device.offlinePacks.injectFault = () => 'stall';
    for (let count = 0; count < 20; count++) await addArea(phone);

    await openAreaSelection();

    expect(await screen.findByText(/up to 20 areas/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Download about/ })).toBeDisabled();
  });

  it('refuses an area that brings the total past 4 GB', async () => {
    const phone = await launchProPhone();
    phone.device.offlinePacks.injectFault = () => 'stall';
    await addArea(phone, { estimatedBytes: 4e9 });

    await openAreaSelection();

    expect(await screen.findByText(/more than 4 GB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Download about/ })).toBeDisabled();
  });
});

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

  it('skips tiles that answer 404', async () => {
    const phone = await launchProPhone();

    await startFaultyDownload(phone, 404);

    await waitForAreaState(phone, 'ready');
  });

  it.each([429, 500, 'stall'])('fails instead of hanging on a lasting %s', async (fault) => {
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

  it('downloads a ready area again if its pack is gone', async () => {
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

describe('a downloaded area', () => {
  it('is deleted with its tiles after confirmation', async () => {
    const phone = await launchProPhone();
    await downloadTestArea(phone);
    await openTab('Offline');

    await pressButton('Delete Basin');
    await pressAlertButton('Delete');

    expect(await screen.findByText('No offline areas yet')).toBeOnTheScreen();
    expect(phone.device.offlinePacks.resources.size).toBe(0);
  });

  it('is listed and completed again if the app is killed during its deletion', async () => {
    const phone = await launchProPhone();
    await downloadTestArea(phone);
    const listBundlePaths = () =>
      [...phone.device.files.contents.keys()].filter((path) => path.includes('/bundles/')).sort();
    const expectedPaths = listBundlePaths();
    phone.device.offlinePacks.deletePack = () => new Promise(jest.fn());
    await openTab('Offline');
    await pressButton('Delete Basin');
    await pressAlertButton('Delete');

    await phone.restartApp();

    await waitFor(() => expect(listBundlePaths()).toEqual(expectedPaths));
    expect(getAreas(phone)).toHaveLength(1);
  });

  it('is outlined on the map with no signal', async () => {
    const phone = await launchProPhone();
    await downloadTestArea(phone);

    await phone.setNetwork('offline');

    expect(getSourceData('downloaded-areas').coordinates).toHaveLength(1);
  });
});

describe('a plan that ends', () => {
  async function launchLapsedPhone() {
    const phone = await launchProPhone({ proExpiresAt: getDateInDays(1) });
    await downloadTestArea(phone);
    phone.terminateApp();
    await phone.advanceTime(2 * DAY_MS);
    await phone.launchApp();
    return phone;
  }

  it('is announced from 14 days before', async () => {
    await launchProPhone({ proExpiresAt: getDateInDays(13.5) });

    await openTab('Offline');

    expect(await screen.findByText(/Pro ends within 14 days/)).toBeOnTheScreen();
  });

  it('hides the areas and keeps them on disk', async () => {
    const phone = await launchLapsedPhone();

    expect(getTopoTemplate()).not.toBe(`${server.url}/tiles/topo/{z}/{x}/{y}`);
    expect(await phone.device.offlinePacks.listAreaIds()).toHaveLength(1);
  });

  it('shows the areas again after renewal, with no download', async () => {
    const phone = await launchLapsedPhone();
    phone.device.offlinePacks.requestedUrls = [];

    await openTab('Offline');
    await pressButton('Get Pro for a year');
    await openTab('Offline');

    expect(await screen.findByText(/Ready/)).toBeOnTheScreen();
    expect(getTopoTemplate()).toBe(`${server.url}/tiles/topo/{z}/{x}/{y}`);
    expect(phone.device.offlinePacks.requestedUrls).toEqual([]);
  });
});
