import { calculateDestination } from '@sidehill/core/geodesy';
import { screen } from '@testing-library/react-native';
import { getSource, getSourceFeatures, pressFeature } from './support/map';
import { createSignedInPhone, HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { readStoredPoints, startTracking, stopAndSaveTrack, walkRoute } from './support/tracking';
import {
  chooseOption,
  getLastAlert,
  pressAlertButton,
  pressButton,
  toggleSwitch,
  typeText,
} from './support/user';

const server = setUpServer();

async function launchAndStartTracking({ isBackgroundAllowed = true } = {}) {
  const phone = await launchPhone(server, { units: 'metric' });
  phone.device.locationUpdates.isBackgroundAllowed = isBackgroundAllowed;
  await phone.setNetwork('offline');
  await startTracking();
  return phone;
}

describe('while recording', () => {
  it('shows live figures', async () => {
    const phone = await launchAndStartTracking();

    await walkRoute(phone, 500);

    for (const figure of [
      'Distance: 0.50 km',
      'Gain: 0 m',
      'Loss: 0 m',
      'Elapsed: 6:40',
      'Speed: 4.5 km/h',
      'Avg speed: 4.5 km/h',
    ]) {
      expect(screen.getByLabelText(figure)).toBeOnTheScreen();
    }
  });

  it('charts the elevation', async () => {
    const phone = await launchAndStartTracking();

    await walkRoute(phone, 500, { climbM: 100 });

    expect(screen.getByLabelText(/^Elevation profile from 2,400 m to 2,49\d m$/)).toBeOnTheScreen();
  });

  it('says when fixes have stopped', async () => {
    const phone = await launchAndStartTracking();
    await walkRoute(phone, 100);

    await phone.advanceTime(120_000);

    expect(screen.getByText('Waiting for a good GPS signal')).toBeOnTheScreen();
  });

  it('continues while another tool is open', async () => {
    const phone = await launchAndStartTracking();
    await pressButton('Close');
    await pressButton('Measure');

    await walkRoute(phone, 500);

    expect(screen.getByText('Recording · 0.50 km')).toBeOnTheScreen();
  });

  it('does not resend the earlier part of the track to the map', async () => {
    const phone = await launchAndStartTracking();
    const start = await walkRoute(phone, 2000);
    const { props } = getSource('recording-earlier');

    await walkRoute(phone, 50, { start });

    expect(getSource('recording-earlier').props).toBe(props);
  });

  it('asks for a fix every 30 s with the battery saver on', async () => {
    const phone = await launchAndStartTracking();

    await toggleSwitch('Battery saver');

    expect(phone.device.locationUpdates.activeOptions.intervalMs).toBe(30_000);
  });

  it('warns when points cannot be stored', async () => {
    const phone = await launchAndStartTracking();
    phone.device.files.freeByteCount = 0;

    await walkRoute(phone, 100);

    expect(screen.getByText(/isn't stored yet/)).toBeOnTheScreen();
  });
});

describe('pausing', () => {
  it('stops location updates', async () => {
    const phone = await launchAndStartTracking();

    await pressButton('Pause');

    expect(phone.device.locationUpdates.activeOptions).toBeNull();
  });

  it('leaves the travel during the pause out of the track', async () => {
    const phone = await launchAndStartTracking();
    await walkRoute(phone, 500);

    await pressButton('Pause');
    await phone.advanceTime(300_000);
    await pressButton('Resume');
    await walkRoute(phone, 500, { start: calculateDestination(HOME, 5500, 0) });
    await stopAndSaveTrack();

    expect(await screen.findByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
    expect(getSourceFeatures('tracks')[0].geometry.coordinates).toHaveLength(2);
  });
});

describe('permissions', () => {
  it('records with a notice when "always" is denied', async () => {
    const phone = await launchAndStartTracking({ isBackgroundAllowed: false });

    await walkRoute(phone, 500);

    expect(screen.getByText(/Recording only while Sidehill is open/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 0.50 km')).toBeOnTheScreen();
  });

  it('changes to background updates after "always" is granted in Settings', async () => {
    const phone = await launchAndStartTracking({ isBackgroundAllowed: false });

    await phone.setInForeground(false);
    phone.device.locationUpdates.isBackgroundAllowed = true;
    await phone.setInForeground(true);

    expect(phone.device.locationUpdates.activeOptions.isBackground).toBe(true);
  });

  it('prompts instead of opening Track when location is denied', async () => {
    const phone = await createSignedInPhone(server);
    phone.device.locationProvider.permission = 'denied';
    await phone.launchApp();

    await pressButton('Track');

    expect(getLastAlert().title).toBe('Location is off');
  });
});

describe('after the app is terminated', () => {
  it.each([
    { situation: 'while recording', button: 'Close', expectedText: 'Recording · 0.50 km' },
    { situation: 'while paused', button: 'Pause', expectedText: 'Track paused · 0.50 km' },
    { situation: 'on the save sheet', button: 'Stop', expectedText: 'Track paused · 0.50 km' },
  ])('$situation, the track is still there', async ({ button, expectedText }) => {
    const phone = await launchAndStartTracking();
    await walkRoute(phone, 500);
    await pressButton(button);

    await phone.restartApp();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('the whole route is drawn again', async () => {
    const getDrawnRoute = () =>
      ['recording-earlier', 'recording-recent'].flatMap(getSourceFeatures);
    const phone = await launchAndStartTracking();
    await walkRoute(phone, 2000);
    const [earlierPart, recentPart] = getDrawnRoute();

    await phone.restartApp();

    expect(getDrawnRoute()).toStrictEqual([earlierPart, recentPart]);
  });
});

describe('stopping', () => {
  it('draws the saved track with its name and colour', async () => {
    const phone = await launchAndStartTracking();
    await walkRoute(phone, 100);

    await pressButton('Stop');
    await typeText('Name', 'The "long" way \\ back');
    await chooseOption('Blue');
    await pressButton('Save');

    expect(getSourceFeatures('tracks')).toMatchObject([
      { properties: { name: 'The "long" way \\ back', color: 'blue' } },
    ]);
  });

  it('deletes the points of a discarded track', async () => {
    const phone = await launchAndStartTracking();
    await walkRoute(phone, 100);

    await pressButton('Stop');
    await pressButton('Discard');
    await pressAlertButton('Discard');

    expect(readStoredPoints(phone)).toEqual([]);
  });

  it('does not offer to save a track without points', async () => {
    await launchAndStartTracking();

    await pressButton('Stop');

    expect(await screen.findByText('Nothing was recorded')).toBeOnTheScreen();
  });
});

describe('a saved track', () => {
  it('opens with its chart without reading a track point', async () => {
    const phone = await launchAndStartTracking();
    await walkRoute(phone, 500);
    await stopAndSaveTrack();
    phone.device.sqlite.executedSql.length = 0;

    await phone.restartApp();
    await pressFeature('tracks');

    expect(screen.getByLabelText(/^Elevation profile/)).toBeOnTheScreen();
    expect(phone.device.sqlite.executedSql.filter((sql) => sql.includes('track_points'))).toEqual(
      [],
    );
  });

  it('leads back to its start', async () => {
    const phone = await launchAndStartTracking();
    await phone.moveTo(await walkRoute(phone, 500));
    await stopAndSaveTrack();

    await pressButton('Go to start');

    expect(await screen.findByText('180° S true')).toBeOnTheScreen();
  });
});
