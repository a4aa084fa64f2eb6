import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { takePhoto } from './support/camera';
import { getMapStyle } from './support/map';
import { downloadTestArea, restartOfflineAfterFiveDays } from './support/offlineAreas';
import { launchPhone } from './support/phone';
import { renderOfflineMap } from './support/renderOfflineMap';
import { setUpServer } from './support/server';
import { chooseOption, openTab, pressButton } from './support/user';

const server = setUpServer({ hasMapData: true });
let phone;

beforeEach(async () => {
  jest.spyOn(Appearance, 'setColorScheme');
  phone = await launchPhone(server, { plan: 'pro' });
  await openTab('Account');
});

it('makes native dialogs dark in the night theme', async () => {
  await chooseOption('Night');

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it("returns native dialogs to the system's colour scheme on Auto", async () => {
  await chooseOption('Night');

  await chooseOption('Auto');

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

it('shows no photo thumbnail in the night theme', async () => {
  await chooseOption('Night');
  await openTab('Map');
  await pressButton('Photo');

  await takePhoto();

  expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  expect(screen.queryByTestId('photo-preview')).toBeNull();
});

it('filters the camera preview in the night theme', async () => {
  await chooseOption('Night');
  await openTab('Map');

  await pressButton('Photo');

  expect(await screen.findByTestId('night-filter')).toBeOnTheScreen();
});

it('filters a full-screen photo in the night theme', async () => {
  await chooseOption('Night');
  await openTab('Map');
  await pressButton('Photo');
  await takePhoto();

  await pressButton('View photo');

  expect(await screen.findByTestId('night-filter')).toBeOnTheScreen();
});

describe('in a downloaded area, five days from a signal', () => {
  afterEach(() => server.restart());

  it('draws the map in the night theme', async () => {
    await downloadTestArea(phone);
    const dayLayers = getMapStyle().layers;
    await chooseOption('Night');
    await openTab('Map');
    const expectedLayers = getMapStyle().layers;

    await restartOfflineAfterFiveDays(phone, server);
    const { failedRequests, features } = renderOfflineMap(phone, [
      { center: [-110, 45], zoom: 14.5 },
    ]);

    expect(expectedLayers).not.toEqual(dayLayers);
    expect(getMapStyle().layers).toEqual(expectedLayers);
    expect(failedRequests).toEqual([]);
    expect(features.map(({ layerId }) => layerId)).toContain('contour');
  });
});
