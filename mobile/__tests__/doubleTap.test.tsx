import { act, fireEvent, screen } from '@testing-library/react-native';
import { longPressMap, pressMap } from './support/map';
import { getAreas, openAreaSelection } from './support/offlineAreas';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { pressButton, typeText } from './support/user';

const server = setUpServer({ hasMapData: true });
let phone;

beforeEach(async () => {
  phone = await launchPhone(server, { plan: 'pro' });
});

/** Taps that arrive while JavaScript is busy are delivered with no render between them. */
async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

it('saves one marker', async () => {
  await longPressMap(HOME);
  await pressButton('Marker');

  await doubleTapButton('Save');

  expect(phone.getRecords('marker')).toHaveLength(1);
});

it('saves one remote marker', async () => {
  await phone.moveTo(HOME);
  await pressButton('Remote Marker');
  await typeText('Range', '500');
  await typeText('Bearing', '90');

  await doubleTapButton('Save');

  expect(phone.getRecords('marker')).toHaveLength(1);
});

it('saves one shape', async () => {
  await pressButton('Measure');
  await pressMap(HOME);
  await pressMap({ ...HOME, lat: 45.01 });
  await pressButton('Save');
  await screen.findByText('Save shape');

  await doubleTapButton('Save');

  expect(phone.getRecords('shape')).toHaveLength(1);
});

it('saves one favourite', async () => {
  await pressButton('Save this view as a favourite');

  await doubleTapButton('Save');

  expect(phone.getRecords('favorite')).toHaveLength(1);
});

it('downloads one offline area', async () => {
  phone.device.offlinePacks.injectFault = () => 'stall';
  await openAreaSelection();

  await doubleTapButton(/^Download about/);

  expect(getAreas(phone)).toHaveLength(1);
});
