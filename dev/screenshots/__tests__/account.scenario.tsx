import { screen } from '@testing-library/react-native';
import { launchPhone } from '@/__tests__/support/phone';
import { setUpServer } from '@/__tests__/support/server';
import { openTab, pressButton } from '@/__tests__/support/user';
import { getPhotoPath } from '@/lib/photos/photoPath';
import { captureScreen } from './support/captureScreen';

const FIVE_DAYS_MS = 5 * 86_400_000;
const server = setUpServer();

test('a synced free account', async () => {
  const phone = await launchPhone(server);
  await openTab('Account');
  await screen.findByText('Everything is synced');
  await captureScreen(phone, 'account');
  await captureScreen(phone, 'account-settings', { isScrolledToEnd: true });
});

test('an expiring plan with pending and rejected changes', async () => {
  const proExpiresAt = new Date(Date.now() + FIVE_DAYS_MS).toISOString();
  const phone = await launchPhone(server, { plan: 'pro', proExpiresAt });
  const photoId = phone.device.createId();
  await phone.account.files.writeBytes(getPhotoPath(photoId), new Uint8Array(8));
  await phone.createMarker({ name: 'Wallow', photoId });
  await openTab('Account');
  await pressButton('Sync now');
  await screen.findByText("1 change didn't sync");

  await phone.setNetwork('offline');
  await phone.createMarker();
  await phone.advanceTime(1000);
  await screen.findByText(/Your changes are safe/);
  await captureScreen(phone, 'account-unsynced');
});
