import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { panMap } from '../support/map';
import { downloadAreaThroughScreens } from '../support/offlineAreas';
import { launchPhone } from '../support/phone';
import { renderOfflineMap } from '../support/renderOfflineMap';
import { setUpServer } from '../support/server';
import { chooseOption, pressButton } from '../support/user';

const CAMERAS = [
  { center: [-110, 45], zoom: 14.5 },
  { center: [-109.995, 45.003], zoom: 15.4 },
];

const server = setUpServer({ hasMapData: true });

test('Offline map use', async () => {
  const phone = await launchPhone(server, { plan: 'pro' });
  await pressButton('Map style and layers');
  await chooseOption('Hybrid');
  await pressButton('Close');
  await downloadAreaThroughScreens();
  phone.terminateApp();
  await server.kill();
  await phone.setNetwork('offline');
  await phone.advanceTime(30 * millisecondsInDay);

  await phone.launchApp();
  await phone.createMarker({ name: 'Peña Ridge' });
  await panMap(CAMERAS[1]);
  const { failedRequests, features } = renderOfflineMap(phone, CAMERAS);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(failedRequests).toEqual([]);
  expect(features).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ layerId: expect.stringContaining('contour') }),
      { layerId: 'markers-icon', properties: expect.objectContaining({ icon: 'flag' }) },
      { layerId: 'marker-names-text', properties: expect.objectContaining({ name: 'Peña Ridge' }) },
    ]),
  );
});
