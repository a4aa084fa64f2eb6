import { panMap } from '@/__tests__/support/map';
import { HOME } from '@/__tests__/support/phone';
import { chooseOption, openTab, pressButton } from '@/__tests__/support/user';
import {
  launchWeatherPhone,
  moveHourSlider,
  openHuntWind,
  setUpWeatherServer,
} from '@/__tests__/support/weather';
import { screen } from '@testing-library/react-native';
import { captureScreen } from './support/captureScreen';

const STANDS = [
  { name: 'Aspen saddle', approachBearingDeg: 90 },
  { name: 'North wallow', lat: 45.006, lon: -110.004, approachBearingDeg: 180 },
  { name: 'Creek crossing below the burn', lat: 44.994, lon: -109.995, approachBearingDeg: 0 },
  { name: 'Meadow edge', lat: 45.003, lon: -109.992, approachBearingDeg: 45 },
  { name: 'Old ladder', lat: 44.99, lon: -110.01 },
];

const server = setUpWeatherServer();
beforeAll(() => server.storeDemoForecast());

test('Weather', async () => {
  const phone = await launchWeatherPhone(server, {}, 'offline');
  await phone.moveTo(HOME);
  await openTab('Weather');
  await screen.findByText('Weather unavailable offline');
  await captureScreen(phone, 'weather-unavailable');

  await phone.setNetwork('online');
  await screen.findByText('updated just now');
  await captureScreen(phone, 'weather');
  await captureScreen(phone, 'weather-outlook', { isScrolledToEnd: true });

  await phone.setNetwork('offline');
  await phone.advanceTime(17 * 3_600_000);
  await captureScreen(phone, 'weather-stored-forecast');

  await pressButton('Adjust shooting light');
  await captureScreen(phone, 'shooting-light');
});

test('HuntWind', async () => {
  const phone = await launchWeatherPhone(server, { plan: 'pro' });
  for (const stand of STANDS)
    await phone.createMarker({ icon: 'stand', color: 'orange', ...stand });
  await panMap({ center: [-110, 44.994] });
  await screen.findByRole('button', { name: /^Wind / });
  await captureScreen(phone, 'wind-chip');

  await panMap({ center: [HOME.lon, HOME.lat] });
  await openHuntWind();
  await screen.findByText('Good hours');
  await panMap({ center: [-110, 44.994] });
  await moveHourSlider(19);
  await captureScreen(phone, 'hunt-wind');

  // The drawing cannot scroll, so the grid must start with the present hour, within the evening.
  await phone.advanceTime(4 * 3_600_000);
  await pressButton('Compare stands');
  await chooseOption('Next evening');
  await screen.findByText(/^1\. /);
  await captureScreen(phone, 'compare-stands');

  await pressButton('Back');
  await pressButton(/^Game comes from/);
  await captureScreen(phone, 'game-direction');
});
