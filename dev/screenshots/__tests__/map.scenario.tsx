import { act, screen } from '@testing-library/react-native';
import { longPressMap, pressFeature } from '@/__tests__/support/map';
import { createSignedInPhone, HOME, launchPhone } from '@/__tests__/support/phone';
import { setUpServer } from '@/__tests__/support/server';
import { openTab, pressButton } from '@/__tests__/support/user';
import { captureScreen } from './support/captureScreen';

const server = setUpServer();

test('map and markers', async () => {
  const phone = await launchPhone(server);
  await phone.createMarker({
    name: 'Wallow stand',
    icon: 'stand',
    color: 'orange',
    lat: 45.004,
    lon: -110.003,
    notes: 'Best on a north wind. Come in from the creek.',
  });
  await phone.createMarker({
    name: 'Bull, 6x6',
    icon: 'elk',
    color: 'red',
    lat: 44.996,
    lon: -109.997,
  });
  await phone.createMarker({
    name: 'Spike camp',
    icon: 'camp',
    color: 'blue',
    lat: 44.994,
    lon: -110.005,
  });
  await phone.moveTo({ ...HOME, accuracyM: 60 });
  await captureScreen(phone, 'map');

  await longPressMap({ lat: 45.002, lon: -109.996 });
  await captureScreen(phone, 'map-point');
  await pressFeature('markers');
  await captureScreen(phone, 'marker-sheet');
  await pressButton('Edit');
  await captureScreen(phone, 'marker-editor');
  await pressButton('Back');
  await pressButton('Close');
  await pressButton('Save this view as a favourite');
  await captureScreen(phone, 'favorite-new');
  await pressButton('Close');
  await openTab('Saved');
  await captureScreen(phone, 'saved');
});

test('denied and empty states', async () => {
  const phone = await createSignedInPhone(server);
  phone.device.locationProvider.permission = 'denied';
  phone.device.photoDevice.isCameraAllowed = false;
  await phone.setNetwork('offline');
  await phone.launchApp();
  await captureScreen(phone, 'map-offline-denied');

  await pressButton('Measure');
  await captureScreen(phone, 'measure-offline-denied');
  await pressButton('Close');

  await pressButton('Photo');
  await captureScreen(phone, 'photo-denied');
  await pressButton('Choose from library');
  await captureScreen(phone, 'photo-location');
  await phone.restartApp();
  await openTab('Saved');
  await captureScreen(phone, 'saved-empty');
  await openTab('Offline');
  await captureScreen(phone, 'upgrade');
});

test('a screen that throws', async () => {
  const phone = await launchPhone(server);
  jest.spyOn(console, 'error').mockImplementation(jest.fn());
  await act(async () => phone.account.map.setMode({ name: 'unknownMode' }));
  await screen.findByText('Something went wrong');
  await captureScreen(phone, 'failure');
});
