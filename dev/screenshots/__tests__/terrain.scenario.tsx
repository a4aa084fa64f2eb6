import { act, screen, waitFor } from '@testing-library/react-native';
import { panMap, pressFeature, pressMap } from '@/__tests__/support/map';
import { HOME } from '@/__tests__/support/phone';
import { pressButton } from '@/__tests__/support/user';
import { launchWeatherPhone, setUpWeatherServer } from '@/__tests__/support/weather';
import { captureScreen } from './support/captureScreen';

const FOREST = { lat: 45.01, lon: -110 };
const FAR_AWAY = { lat: 40, lon: -100 };
const MARKERS = [
  { name: 'Wallow stand', icon: 'stand', color: 'orange', lat: 45.004, lon: -110.003 },
  { name: 'Bull, 6x6', icon: 'elk', color: 'red', lat: 45.002, lon: -109.997 },
  { name: 'Spike camp', icon: 'camp', color: 'blue', lat: 44.9965, lon: -110.005 },
];

const server = setUpWeatherServer({ hasMapData: true });
beforeAll(() => server.storeDemoForecast());

async function launchAtHome() {
  const phone = await launchWeatherPhone(server, { plan: 'pro' });
  for (const marker of MARKERS) await phone.createMarker({ ...marker, approachBearingDeg: 180 });
  await phone.moveTo(HOME);
  await act(async () => phone.device.compassSensors.setMagneticHeading(298));
  await screen.findByText(/^You are on/);
  await screen.findByRole('button', { name: /^Wind / });
  return phone;
}

test('the Map with its chips and notices', async () => {
  const phone = await launchAtHome();
  await captureScreen(phone, 'map-land');

  await pressButton('Track');
  await pressButton('Start');
  await pressFeature('markers');
  await pressButton('Navigate');
  await pressButton('Close');
  await phone.setNetwork('offline');
  await panMap({ center: [HOME.lon, HOME.lat], bearing: 30 });
  await captureScreen(phone, 'map-crowded');
  await pressFeature('markers');
  await captureScreen(phone, 'map-crowded-sheet');
});

test('land facts and viewshed', async () => {
  const phone = await launchAtHome();
  await pressMap(FOREST);
  await screen.findByText(/^Source:/);
  await captureScreen(phone, 'point-facts');

  await pressButton('Viewshed');
  await screen.findByText(/acres in view/);
  await captureScreen(phone, 'viewshed');
  await pressMap(HOME);
  await waitFor(() => expect(screen.queryByText('Reading the terrain…')).toBeNull());
  await captureScreen(phone, 'viewshed-sight-line');

  await pressButton('Close');
  await phone.setNetwork('offline');
  await pressMap(FAR_AWAY);
  await screen.findByText(/outside your offline areas/);
  await captureScreen(phone, 'point-no-signal');
});

test('line profile and thermals, in metric units', async () => {
  const phone = await launchAtHome();
  await act(async () => phone.account.profile.updateSettings({ units: 'metric' }));
  await pressButton('Measure');
  await pressMap(FOREST);
  await pressMap(HOME);
  await screen.findByLabelText(/^Elevation profile/);
  await captureScreen(phone, 'line-profile', { isScrolledToEnd: true });

  await pressButton('Close');
  await pressFeature('markers');
  await screen.findByLabelText(/^Slope/);
  await captureScreen(phone, 'marker-actions', { isScrolledToEnd: true });
  await pressButton('HuntWind');
  await screen.findByText(/^Sun on this slope/);
  await screen.findByText('Good hours');
  await captureScreen(phone, 'thermals', { isScrolledToEnd: true });
});

test('3D terrain', async () => {
  const phone = await launchAtHome();
  await pressButton('3D terrain');
  const { props } = await waitFor(() => screen.UNSAFE_getByType('TerrainWebView'));
  await captureScreen(phone, 'terrain-3d-loading');
  await act(async () => props.onIdle(2412));
  await captureScreen(phone, 'terrain-3d');
  await act(async () => props.onFailure());
  await captureScreen(phone, 'terrain-3d-failed');
});
