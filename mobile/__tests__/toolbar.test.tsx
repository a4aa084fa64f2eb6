import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { panMap } from './support/map';
import { launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { pressBackButton, pressButton } from './support/user';

const server = setUpServer();

function launchWithWidth(width) {
  const window = { ...Dimensions.get('window'), width };
  Dimensions.set({ window, screen: window });
  return launchPhone(server, { plan: 'pro' });
}

const listToolLabels = () =>
  within(screen.UNSAFE_getByProps({ role: 'toolbar' }))
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);

it('shows all seven tools at 390 points', async () => {
  await launchWithWidth(390);

  expect(listToolLabels()).toEqual([
    'Marker',
    'Photo',
    'Measure',
    'Track',
    'Navigate',
    'Remote Marker',
    'Share',
  ]);
});

it.each([
  [320, ['Marker', 'Photo', 'Measure', 'Track', 'More tools']],
  [360, ['Marker', 'Photo', 'Measure', 'Track', 'Navigate', 'More tools']],
])('keeps each tool 56 points wide at %i points', async (width, expectedLabels) => {
  await launchWithWidth(width);

  expect(listToolLabels()).toEqual(expectedLabels);
});

it('shows the other three tools after More', async () => {
  await launchWithWidth(320);

  await pressButton('More tools');

  expect(listToolLabels()).toEqual(['Navigate', 'Remote Marker', 'Share', 'More tools']);
});

it('places a marker at a valid longitude after a pan across the antimeridian', async () => {
  const phone = await launchWithWidth(390);
  await panMap({ center: [-187, 52.9] });

  await pressButton('Marker');
  await pressButton('Place here');
  await pressButton('Save');

  expect(phone.getRecords('marker')).toMatchObject([{ lon: 173 }]);
});

it.each([
  'Marker',
  'Measure',
  'Track',
  'Navigate',
  'Remote Marker',
  'Share',
  'Map style and layers',
  'Save this view as a favourite',
])(`closes the sheet of "%s" on Android's back button`, async (label) => {
  await launchWithWidth(390);
  await pressButton(label);
  await screen.findByRole('button', { name: 'Close' });

  await pressBackButton();

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
