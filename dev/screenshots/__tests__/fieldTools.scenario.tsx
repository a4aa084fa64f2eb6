import { act } from '@testing-library/react-native';
import { pressFeature, pressMap } from '@/__tests__/support/map';
import { HOME, launchPhone } from '@/__tests__/support/phone';
import { setUpServer } from '@/__tests__/support/server';
import { deliverFixes } from '@/__tests__/support/tracking';
import { chooseOption, pressButton, typeText } from '@/__tests__/support/user';
import { createHike } from '../../testing/gpsSimulation';
import { captureScreen } from './support/captureScreen';
import { openTool } from './support/openTool';

const server = setUpServer();

test('measure', async () => {
  const phone = await launchPhone(server);
  await phone.moveTo(HOME);
  await pressButton('Measure');
  await chooseOption('Polygon');
  await pressMap({ lat: 45.005, lon: -110.005 });
  await pressMap({ lat: 45.0058, lon: -109.998 });
  await pressMap({ lat: 45.001, lon: -109.9965 });
  await pressMap({ lat: 44.9995, lon: -110.004 });
  await captureScreen(phone, 'measure');

  await pressMap({ lat: 45.007, lon: -110.001 });
  await captureScreen(phone, 'measure-crossing');
  await pressButton('Undo');
  await pressButton('Save');
  await typeText('Name', 'North meadow');
  await pressButton('Save');
  await phone.restartApp();
  await pressFeature('shapes');
  await captureScreen(phone, 'shape-sheet');
});

test('track', async () => {
  const phone = await launchPhone(server);
  await phone.moveTo(HOME);
  await pressButton('Track');
  await captureScreen(phone, 'track-start');

  phone.device.locationUpdates.isBackgroundAllowed = false;
  await pressButton('Start');
  await captureScreen(phone, 'track-foreground-only');

  phone.device.locationUpdates.isBackgroundAllowed = true;
  await phone.setInForeground(true);
  const fixes = createHike(phone.device.clock.getNowMs())(220);
  await deliverFixes(phone, fixes);
  await phone.moveTo(fixes.at(-1));
  await captureScreen(phone, 'track-recording');
  await pressButton('Stop');
  await captureScreen(phone, 'track-save');
  await pressButton('Save');
  await captureScreen(phone, 'track-sheet');
});

test('navigate and compass', async () => {
  const camp = { lat: 45.005, lon: -109.996 };
  const phone = await launchPhone(server);
  const { compassSensors } = phone.device;
  await phone.createMarker({ ...camp, name: 'Spike camp', icon: 'camp', color: 'blue' });
  await phone.moveTo({ ...HOME, altM: 2412 });
  await act(async () => compassSensors.setMagneticHeading(45));
  await pressButton('Compass');
  await captureScreen(phone, 'compass');
  await pressButton('Back');

  await openTool('Navigate');
  await pressButton('Choose a marker or favourite');
  await captureScreen(phone, 'navigate-targets');
  await pressButton(/Spike camp/);
  await captureScreen(phone, 'navigate');
  await pressButton('Lock heading');
  await captureScreen(phone, 'navigate-off-course');

  await pressButton('Close');
  await pressButton('Track');
  await pressButton('Start');
  await pressButton('Close');
  await act(async () =>
    compassSensors.setSample({ up: { x: 0, y: 0, z: 1 }, fieldUt: { x: 60, y: 40, z: -50 } }),
  );
  await captureScreen(phone, 'map-recording');
  await pressButton(/Spike camp/);
  await phone.moveTo({ ...camp, lat: 45.00495 });
  await captureScreen(phone, 'navigate-arrived');
  await pressButton('Compass');
  await captureScreen(phone, 'compass-disturbed');
});
