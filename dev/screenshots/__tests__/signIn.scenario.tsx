import { screen } from '@testing-library/react-native';
import { createPhone } from '@/__tests__/support/phone';
import { setUpServer } from '@/__tests__/support/server';
import { pressButton, typeText } from '@/__tests__/support/user';
import { captureScreen } from './support/captureScreen';

const server = setUpServer();

test('sign-in', async () => {
  const phone = createPhone(server);
  await phone.launchApp();
  await screen.findByText('Sidehill');
  await captureScreen(phone, 'sign-in');

  await pressButton('Create account');
  await pressButton('Send e-mail');
  await captureScreen(phone, 'sign-up-invalid');
  await typeText('E-mail', 'hunter@example.com');
  await typeText('New password', 'elk in the timber');
  await pressButton('Send e-mail');
  await screen.findByText('Check your e-mail');
  await captureScreen(phone, 'sign-in-code');
});
