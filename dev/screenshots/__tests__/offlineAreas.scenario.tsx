import { screen } from '@testing-library/react-native';
import { addArea, downloadTestArea, openAreaSelection } from '@/__tests__/support/offlineAreas';
import { launchPhone } from '@/__tests__/support/phone';
import { setUpServer } from '@/__tests__/support/server';
import { openTab, pressButton } from '@/__tests__/support/user';
import { captureScreen } from './support/captureScreen';

const server = setUpServer({ hasMapData: true });

test('offline areas', async () => {
  const phone = await launchPhone(server, { plan: 'pro' });
  await openTab('Offline');
  await captureScreen(phone, 'offline-empty');

  await openAreaSelection();
  await screen.findByText(/^Download about/);
  await captureScreen(phone, 'offline-selection');

  await pressButton('Close');
  await downloadTestArea(phone);
  phone.device.offlinePacks.injectFault = () => 'stall';
  phone.device.files.freeByteCount = 1e9;
  await addArea(phone, { name: 'Whole unit', estimatedBytes: 2e9 });
  await addArea(phone, { name: 'North fork', maxZoom: 16 });
  await openTab('Offline');
  await screen.findByText(/[1-9]\d?% of 5/);
  await captureScreen(phone, 'offline-list');
});
