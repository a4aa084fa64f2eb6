import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getMapStyle, getNativeMap, getSourceData, pressMap } from './support/map';
import {
  addArea,
  downloadAreaThroughScreens,
  downloadTestArea,
  getAreas,
  openAreaSelection,
} from './support/offlineAreas';
import { launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { chooseOption, openTab, pressAlertButton, pressButton, typeText } from './support/user';

const server = setUpServer({ hasMapData: true });

const launchProPhone = (options) => launchPhone(server, { plan: 'pro', ...options });
const getDateInDays = (dayCount) =>
  new Date(Date.now() + dayCount * millisecondsInDay).toISOString();
const getTopoTemplate = () => getMapStyle().sources.topo.tiles[0];

async function launchWithTwentyAreas() {
  const phone = await launchProPhone();
  phone.device.offlinePacks.injectFault = () => 'stall';
  for (let count = 0; count < 20; count++) await addArea(phone);
  return phone;
}

it('opens the Map with 20 stored areas before the native packs are read', async () => {
  const phone = await launchWithTwentyAreas();
  phone.device.offlinePacks.listAreaIds = () => new Promise(jest.fn());

  await phone.restartApp();

  expect(getNativeMap()).toBeOnTheScreen();
});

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
    await launchWithTwentyAreas();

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
    await phone.advanceTime(2 * millisecondsInDay);
    await phone.launchApp();
    return phone;
  }

  it('is announced from 14 days before', async () => {
    await launchProPhone({ proExpiresAt: getDateInDays(13.5) });

    await openTab('Offline');

    expect(await screen.findByText(/Pro ends within 14 days/)).toBeOnTheScreen();
  });

  it('opens the upgrade sheet instead of adding the area that was being chosen', async () => {
    const phone = await launchProPhone({ proExpiresAt: getDateInDays(1 / 24) });
    await openAreaSelection();
    await phone.advanceTime(2 * millisecondsInHour);

    await pressButton(/^Download about/);

    expect(getAreas(phone)).toEqual([]);
    expect(await screen.findByText('Get Pro for a year')).toBeOnTheScreen();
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
