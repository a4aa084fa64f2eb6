import { act, fireEvent, screen } from '@testing-library/react-native';
import { getSourceFeatures, pressFeature, pressMap } from './support/map';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import {
  chooseOption,
  getLastAlert,
  pressAlertButton,
  pressButton,
  typeText,
} from './support/user';

const server = setUpServer();

const EAST_500_M = { lat: 44.99999982355, lon: -109.99364084474 };
const NORTH_1_KM = { lat: 45.00899320364, lon: -110 };
const NORTHEAST = { lat: NORTH_1_KM.lat, lon: EAST_500_M.lon };

async function drawShape(type, positions) {
  const phone = await launchPhone(server, { units: 'metric' });
  await pressButton('Measure');
  await chooseOption(type);
  for (const position of positions) await pressMap(position);
  return phone;
}

async function dragPoint(label, { lat, lon }) {
  await act(async () => {
    fireEvent(screen.getByLabelText(label), 'dragStart');
    fireEvent(screen.getByLabelText(label), 'drag', { nativeEvent: { lngLat: [lon, lat] } });
  });
}

async function openSavedLine(coords = [HOME, EAST_500_M].map(({ lat, lon }) => [lon, lat])) {
  const phone = await launchPhone(server, { units: 'metric' });
  await phone.createRecord('shape', { name: 'Fence', type: 'line', coords });
  await pressFeature('shapes');
  return phone;
}

describe('Measure', () => {
  it('shows the length of a line', async () => {
    await drawShape('Line', [EAST_500_M, HOME, NORTH_1_KM]);

    expect(screen.getByLabelText('Distance: 1.50 km')).toBeOnTheScreen();
  });

  it('removes the last point on Undo', async () => {
    await drawShape('Line', [EAST_500_M, HOME, NORTH_1_KM]);

    await pressButton('Undo');

    expect(screen.getByLabelText('Distance: 0.50 km')).toBeOnTheScreen();
  });

  it('updates the area while the radius is dragged', async () => {
    await drawShape('Circle', [HOME, EAST_500_M]);

    await dragPoint('Point 2', NORTH_1_KM);

    expect(screen.getByLabelText('Area: 314.2 ha')).toBeOnTheScreen();
  });

  it('shows a warning instead of an area for a polygon that crosses itself', async () => {
    await drawShape('Polygon', [HOME, NORTHEAST, EAST_500_M, NORTH_1_KM]);

    expect(screen.getByText(/crosses itself/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Area: –')).toBeOnTheScreen();
  });

  it('cannot save a polygon of two points', async () => {
    await drawShape('Polygon', [HOME, EAST_500_M]);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before closing an unsaved polygon', async () => {
    await drawShape('Polygon', [HOME, EAST_500_M, NORTH_1_KM]);

    await pressButton('Close');

    expect(getLastAlert().title).toBe('Discard this drawing?');
  });

  it('saves a shape with its name, colour and totals', async () => {
    const phone = await drawShape('Circle', [HOME, EAST_500_M]);

    await pressButton('Save');
    await typeText('Name', 'Wallow');
    await chooseOption('Blue');
    await pressButton('Save');

    expect(phone.getRecords('shape')).toMatchObject([
      {
        name: 'Wallow',
        color: 'blue',
        type: 'circle',
        coords: [[-110, 45]],
        radiusM: expect.closeTo(500),
        areaM2: expect.closeTo(785_398, 0),
      },
    ]);
  });

  it('keeps the form open when the disk is full', async () => {
    const phone = await drawShape('Line', [HOME, EAST_500_M]);
    await pressButton('Save');
    await typeText('Name', 'Fence');
    phone.device.files.freeByteCount = 0;

    await pressButton('Save');

    await screen.findByText(/Not enough space/, { includeHiddenElements: true });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fence');
  });
});

describe('a saved shape', () => {
  it('can be reshaped', async () => {
    const phone = await openSavedLine();

    await pressButton('Reshape');
    await dragPoint('Point 2', NORTH_1_KM);
    await pressButton('Save');

    expect(phone.getRecords('shape')).toMatchObject([
      { name: 'Fence', lengthM: expect.closeTo(1000) },
    ]);
  });

  it('cannot be reshaped with more than 50 points', async () => {
    await openSavedLine(Array.from({ length: 51 }, (_, index) => [-110, 45 + index / 1000]));

    expect(screen.getByRole('button', { name: 'Reshape' })).toBeDisabled();
    expect(screen.getByText(/Use the desktop app/)).toBeOnTheScreen();
  });

  it('can be renamed', async () => {
    await openSavedLine();

    await pressButton('Edit');
    await typeText('Name', 'North fence');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'North fence' })).toBeOnTheScreen();
  });

  it('leaves the map when it is deleted', async () => {
    await openSavedLine();

    await pressButton('Edit');
    await pressButton('Delete');
    await pressAlertButton('Delete');

    expect(getSourceFeatures('shapes')).toEqual([]);
  });
});
