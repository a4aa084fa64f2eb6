import { screen } from '@testing-library/react-native';
import { launchPhone } from '../support/phone';
import { setUpServer } from '../support/server';
import { startTracking, walkRoute } from '../support/tracking';
import { chooseOption, openTab, pressButton, typeText } from '../support/user';

const server = setUpServer();

test('Record a track', async () => {
  const phone = await launchPhone(server, { units: 'metric' });

  await startTracking();
  await walkRoute(phone, 1000, { speedMps: 1.25 });
  await pressButton('Stop');
  await typeText('Name', 'Morning hunt');
  await pressButton('Save');

  expect(await screen.findByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  await pressButton('Close');
  await openTab('Saved');
  await chooseOption(/Tracks/);
  expect(await screen.findByRole('button', { name: /Morning hunt/ })).toHaveTextContent(
    /1\.00 km.*13:20.*4\.5 km\/h/,
  );
});
