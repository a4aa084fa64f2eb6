import { screen } from '@testing-library/react-native';
import { emitCameraEvent, takePhoto } from '@/__tests__/support/camera';
import { pressFeature } from '@/__tests__/support/map';
import { HOME, launchPhone } from '@/__tests__/support/phone';
import { setUpServer } from '@/__tests__/support/server';
import { pressButton } from '@/__tests__/support/user';
import { captureScreen } from './support/captureScreen';

const server = setUpServer();

test('hand-off', async () => {
  const phone = await launchPhone(server);
  await phone.createMarker({ name: 'Wallow below the second bench, north of the old burn' });
  await pressFeature('markers');
  await captureScreen(phone, 'marker-long-name');
  await pressButton('Hand off');
  await captureScreen(phone, 'hand-off');

  await pressButton('Back');
  await pressButton('Close');
  await pressButton('Marker');
  await captureScreen(phone, 'place-marker');
  await pressButton('Scan a code');
  await screen.findByText(/taps Hand off/);
  await captureScreen(phone, 'scanner');

  await pressButton('Back');
  phone.device.photoDevice.isCameraAllowed = false;
  await pressButton('Scan a code');
  await screen.findByText('The camera is off');
  await captureScreen(phone, 'scanner-denied');
});

test('photo', async () => {
  const phone = await launchPhone(server);
  await phone.moveTo(HOME);
  await pressButton('Photo');
  await emitCameraEvent('onMountError');
  await captureScreen(phone, 'photo-camera-failed');
  await pressButton('Try again');
  await emitCameraEvent('onCameraReady');
  await captureScreen(phone, 'photo-camera');
  await takePhoto();
  await screen.findByText('New marker');
  await captureScreen(phone, 'photo-editor', { isScrolledToEnd: true });
  await pressButton('View photo');
  await captureScreen(phone, 'photo-viewer');
});
