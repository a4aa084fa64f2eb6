import { act, screen, within } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { markers } from '@/lib/records/tables';
import {
  getLastCameraStop,
  getSource,
  getSourceFeatures,
  longPressMap,
  panMap,
  pressFeature,
  pressMap,
} from './support/map';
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

async function openNewMarkerEditor() {
  const phone = await launchPhone(server);
  await longPressMap(HOME);
  await pressButton('Marker');
  return phone;
}

async function openMarkerSheet(fields) {
  const phone = await launchPhone(server);
  await phone.createMarker(fields);
  await pressFeature('markers');
  return phone;
}

describe('the marker editor', () => {
  it("keeps a marker's date after an edit on a later day", async () => {
    const phone = await openNewMarkerEditor();
    const expectedDate = format(phone.device.clock.getNowMs(), 'PP');
    await pressButton('Save');
    await phone.setNetwork('offline');
    await phone.advanceTime(2 * millisecondsInDay);

    await pressFeature('markers');
    await pressButton('Edit');
    await chooseOption('Elk');
    await pressButton('Save');
    await pressFeature('markers');

    expect(await screen.findByText(`Elk · ${expectedDate}`)).toBeOnTheScreen();
  });

  it.each([
    ['Icon', 24],
    ['Colour', 12],
  ])('offers %s in %d choices', async (label, expectedCount) => {
    await openNewMarkerEditor();

    expect(within(await screen.findByLabelText(label)).getAllByRole('radio')).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    ['Name', 0, 'Enter a name'],
    ['Name', 61, 'Use at most 60 characters'],
    ['Notes', 1001, 'Use at most 1,000 characters'],
  ])('refuses %s with %d characters', async (label, length, expectedMessage) => {
    const phone = await openNewMarkerEditor();

    await typeText(label, 'a'.repeat(length));
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(phone.getRecords('marker')).toEqual([]);
  });

  it('asks before discarding typed text', async () => {
    await openNewMarkerEditor();
    await typeText('Notes', 'Fresh rub');

    await pressButton('Back');

    expect(getLastAlert().title).toBe('Discard your changes?');
    expect(screen.getByDisplayValue('Fresh rub')).toBeOnTheScreen();
  });

  it('keeps the input on screen when the disk is full', async () => {
    const phone = await openNewMarkerEditor();
    await typeText('Name', 'Wallow');
    phone.device.files.freeByteCount = 0;

    await pressButton('Save');

    expect(await screen.findByText(/Not enough space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wallow')).toBeOnTheScreen();
  });

  it('saves changes to a marker and returns to the Map', async () => {
    const phone = await openMarkerSheet();
    await pressButton('Edit');

    await chooseOption('Elk');
    await typeText('Notes', 'Six-point at dusk');
    await pressButton('Save');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
    expect(phone.getRecords('marker')).toMatchObject([
      { name: 'Ridge', icon: 'elk', notes: 'Six-point at dusk' },
    ]);
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('on %s in the delete confirmation leaves %d markers', async (answer, expectedCount) => {
    await openMarkerSheet();
    await pressButton('Edit');

    await pressButton('Delete');
    await pressAlertButton(answer);

    expect(getSourceFeatures('markers')).toHaveLength(expectedCount);
  });
});

describe('placing a marker', () => {
  it('uses the point tapped with the Marker tool', async () => {
    const phone = await launchPhone(server);

    await pressButton('Marker');
    await pressMap({ lat: 45.01, lon: -110.02 });
    await pressButton('Place here');
    await pressButton('Save');

    expect(phone.getRecords('marker')).toMatchObject([
      { lat: 45.01, lon: -110.02, kind: 'manual' },
    ]);
  });

  it('moves an existing marker', async () => {
    const phone = await openMarkerSheet();

    await pressButton('Move');
    await pressMap({ lat: 45.01, lon: -110.02 });
    await pressButton('Move here');

    expect(phone.getRecords('marker')).toMatchObject([{ name: 'Ridge', lat: 45.01, lon: -110.02 }]);
  });

  it('marks the current position in one tap', async () => {
    const phone = await launchPhone(server);
    await phone.moveTo(HOME);

    await pressButton('Mark my position');

    expect(phone.getRecords('marker')).toMatchObject([
      { ...HOME, name: expect.stringMatching(/^Marker \w+ \d+, /) },
    ]);
  });

  it('times out instead of marking a stale position', async () => {
    const phone = await launchPhone(server);
    await phone.moveTo({ ...HOME, timeMs: phone.device.clock.getNowMs() - 60_000 });

    await pressButton('Mark my position');
    await phone.advanceTime(30_000);

    expect(await screen.findByText(/No GPS position yet/)).toBeOnTheScreen();
    expect(phone.getRecords('marker')).toEqual([]);
  });
});

describe('markers on the map', () => {
  it('shows the distance and direction of a tapped marker', async () => {
    const phone = await openMarkerSheet({ lat: 45, lon: -109.99364 });

    await phone.moveTo(HOME);

    expect(await screen.findByText('547 yd E of you')).toBeOnTheScreen();
  });

  it('zooms in on a tapped cluster', async () => {
    await launchPhone(server);
    await panMap({ center: [-110, 45], zoom: 8 });
    const nativeEvent = {
      lngLat: [-110, 45],
      features: [{ properties: { cluster: true, point_count: 5 } }],
    };

    await act(async () =>
      getSource('markers').props.onPress({ nativeEvent, stopPropagation: jest.fn() }),
    );

    expect(getLastCameraStop()).toMatchObject({ center: [-110, 45], zoom: 10 });
  });

  it('draws 5,000 markers as one clustered source with no view for each', async () => {
    const phone = await launchPhone(server);
    const marker = await phone.createMarker();
    const countMapViews = () =>
      screen.getByTestId('map').findAll(({ type }) => typeof type === 'string').length;
    const viewCountWithOneMarker = countMapViews();
    for (let index = 1; index < 5000; index++)
      phone.account.database
        .insert(markers)
        .values({ ...marker, id: `marker-${index}` })
        .run();
    await phone.setNetwork('offline');

    await phone.restartApp();

    expect(getSourceFeatures('markers')).toHaveLength(5000);
    expect(getSource('markers').props.cluster).toBe(true);
    expect(countMapViews()).toBe(viewCountWithOneMarker);
  });
});
