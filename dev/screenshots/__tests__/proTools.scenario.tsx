import { screen } from '@testing-library/react-native';
import { pressFeature } from '@/__tests__/support/map';
import { HOME, launchPhone } from '@/__tests__/support/phone';
import { createTruPulse, sendSentence } from '@/__tests__/support/rangefinders';
import { setUpServer } from '@/__tests__/support/server';
import {
  acceptFirstInvitation,
  startProPhone,
  startSession,
  waitForDots,
} from '@/__tests__/support/sharing';
import { pressButton, typeText } from '@/__tests__/support/user';
import { captureScreen } from './support/captureScreen';
import { openTool } from './support/openTool';

const server = setUpServer();

test('remote marker and devices', async () => {
  const phone = await launchPhone(server, { plan: 'pro' });
  const rangefinder = createTruPulse();
  phone.device.bluetooth.addPeripheral(rangefinder);
  phone.device.compassSensors.setMagneticHeading(60);
  await phone.moveTo({ ...HOME, accuracyM: 22 });
  await openTool('Remote Marker');
  await typeText('Range', '4000');
  await pressButton('Save');
  await captureScreen(phone, 'remote-marker-invalid');

  await phone.moveTo(HOME);
  await pressButton('Connect a rangefinder');
  await screen.findByText('No rangefinder yet');
  await captureScreen(phone, 'devices-empty');
  phone.device.bluetooth.setState('denied');
  await screen.findByText('Allow Bluetooth');
  await captureScreen(phone, 'devices-denied');
  phone.device.bluetooth.setState('on');
  await pressButton('Scan for rangefinders');
  await captureScreen(phone, 'devices-scan');
  await pressButton(rangefinder.name);
  await screen.findByText(/^Connected/);
  await captureScreen(phone, 'devices');

  await pressButton('Back');
  await sendSentence(rangefinder, '$PLTIT,HV,421.40,Y,62.50,D,7.50,D,425.00,Y*54');
  await captureScreen(phone, 'remote-marker');
  await pressButton('Save');
  await captureScreen(phone, 'remote-marker-saved');
});

test('live sharing', async () => {
  const partner = await startProPhone(server, { email: 'dana.whitlock@example.com' });
  const phone = await launchPhone(server, { plan: 'pro' });
  await phone.moveTo({ lat: 44.998, lon: -110.003 });
  await openTool('Share');
  await captureScreen(phone, 'share-empty');

  await partner.account.share.inviteContact({ email: phone.login.email });
  await startSession(partner);
  await partner.moveTo({ ...HOME, courseDeg: 40 });
  await phone.advanceTime(10_000);
  await screen.findByText('Accept');
  await captureScreen(phone, 'share-invitation');

  await pressButton('Accept');
  await waitForDots([HOME]);
  await phone.account.share.inviteContact({ email: partner.login.email });
  await acceptFirstInvitation(partner);
  await phone.account.share.refreshLists();
  await pressButton('Start sharing');
  await screen.findByText('Stop sharing');
  await captureScreen(phone, 'share');

  await phone.setNetwork('offline');
  await phone.advanceTime(12 * 60_000);
  await pressFeature('peers');
  await captureScreen(phone, 'share-stale-peer');
});
