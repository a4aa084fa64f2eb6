import { act, fireEvent, screen } from '@testing-library/react-native';
import { getNativeMap, getSourceFeatures, panMap, pressFeature, pressMap } from './support/map';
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

async function dragPoint(label, { lat, lon }, eventName = 'drag') {
  await act(async () => {
    fireEvent(screen.getByLabelText(label), 'dragStart');
    fireEvent(screen.getByLabelText(label), eventName, { nativeEvent: { lngLat: [lon, lat] } });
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

  it('mounts its handles again after a style change, which erases them on Android', async () => {
    await drawShape('Line', [HOME]);
    const getAnnotationId = () => screen.UNSAFE_getByType('MLRNPointAnnotation').props.id;
    const previousId = getAnnotationId();

    fireEvent(getNativeMap(), 'didFinishLoadingStyle');

    expect(getAnnotationId()).not.toBe(previousId);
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

  it("keeps the handle of a point that is dragged away from the map's centre", async () => {
    await openSavedLine(Array.from({ length: 100 }, (_, index) => [-110, 45 + index / 100_000]));
    await pressButton('Reshape');
    await panMap({ center: [-110, 45] });

    await dragPoint('Point 1', NORTHEAST);

    expect(screen.getByLabelText('Point 1')).toBeOnTheScreen();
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

describe('a saved shape of 1,000 points', () => {
  /** Northward from HOME, about 11 m apart. */
  const coords = Array.from({ length: 1000 }, (_, index) => [-110, 45 + index / 10_000]);
  let phone;

  beforeEach(async () => {
    phone = await openSavedLine(coords);
    await pressButton('Reshape');
    await panMap({ center: [-110, 45.04995] });
  });

  it("has handles on the 50 points nearest the map's centre", () => {
    const labels = screen.getAllByLabelText(/^Point \d/).map(({ props }) => props['aria-label']);

    expect(labels).toEqual(Array.from({ length: 50 }, (_, index) => `Point ${476 + index}`));
  });

  it('saves a moved point and keeps the others', async () => {
    await dragPoint('Point 500', NORTHEAST, 'dragEnd');
    await pressButton('Save');

    expect(phone.getRecords('shape')[0].coords).toEqual(
      coords.with(499, [expect.closeTo(NORTHEAST.lon, 9), NORTHEAST.lat]),
    );
  });

  it('is not redrawn before a drag ends', async () => {
    await dragPoint('Point 500', NORTHEAST);

    expect(getSourceFeatures('drawing')[0].geometry.coordinates).toEqual(coords);
  });
});
