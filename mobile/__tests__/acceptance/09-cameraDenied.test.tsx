import { screen } from '@testing-library/react-native';
import { HOME, launchPhone } from '../support/phone';
import { setUpServer } from '../support/server';
import { pressButton } from '../support/user';

const server = setUpServer();

test('Camera denied', async () => {
  const phone = await launchPhone(server);
  phone.device.photoDevice.isCameraAllowed = false;
  await phone.moveTo(HOME);

  await pressButton('Photo');
  await pressButton('Choose from library');

  expect(await screen.findByRole('heading', { name: 'New marker' })).toBeOnTheScreen();
});
