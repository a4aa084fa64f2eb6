import { screen } from '@testing-library/react-native';
import { launchPhone } from '../support/phone';
import { setUpServer } from '../support/server';
import { openTab } from '../support/user';

const server = setUpServer();

test('Pro gating', async () => {
  const phone = await launchPhone(server);

  await openTab('Offline');

  expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  expect(await phone.device.offlinePacks.listAreaIds()).toEqual([]);
});
