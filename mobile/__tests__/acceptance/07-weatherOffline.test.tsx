import { screen } from '@testing-library/react-native';
import { openTab } from '../support/user';
import { launchWeatherPhone, setUpWeatherServer, storeForecast } from '../support/weather';

const server = setUpWeatherServer();

test('Weather offline', async () => {
  await storeForecast(server);
  const phone = await launchWeatherPhone(server);
  await openTab('Weather');
  await screen.findByText('updated just now');
  await openTab('Map');
  await phone.setInForeground(false);
  await phone.advanceTime(20 * 60_000);
  await phone.setNetwork('offline');
  await phone.setInForeground(true);

  await openTab('Weather');

  expect(await screen.findByText('updated 20 min ago')).toBeOnTheScreen();
  expect(screen.getByText('W 10 mph')).toBeOnTheScreen();
});
