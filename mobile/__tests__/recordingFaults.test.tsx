import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { createRoute, startTracking, walkRoute } from './support/tracking';
import { pressButton } from './support/user';

jest.mock('@/components/measure/MeasureSheet', () => ({
  MeasureSheet() {
    throw new Error('Injected rendering fault');
  },
}));

const server = setUpServer();

afterEach(() => jest.restoreAllMocks());

async function launchOffline() {
  const phone = await launchPhone(server, { units: 'metric' });
  await phone.setNetwork('offline');
  return phone;
}

describe('an error in a screen', () => {
  it('does not interrupt the recording', async () => {
    jest.spyOn(console, 'error').mockImplementation(jest.fn());
    const phone = await launchOffline();
    await startTracking();
    const start = await walkRoute(phone, 500);
    await pressButton('Close');

    await pressButton('Measure');
    await screen.findByText(/a track you are recording is still running/);
    await walkRoute(phone, 500, { start });
    await pressButton('Try again');

    expect(await screen.findByText('Recording · 1.00 km')).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  async function recordOnFullDisk() {
    const phone = await launchOffline();
    await startTracking();
    phone.device.files.freeByteCount = 0;
    await walkRoute(phone, 500);
    return phone;
  }

  it('refuses Save, which then stores the whole track once there is space', async () => {
    const phone = await recordOnFullDisk();
    await pressButton('Stop');
    await pressButton('Save');
    await screen.findByText(/^Not enough space/);

    phone.device.files.freeByteCount = 1e9;
    await pressButton('Save');
    await phone.restartApp();

    expect(phone.getRecords('track')).toMatchObject([{ distanceM: expect.closeTo(500) }]);
  });

  it('loses nothing of a paused track once the user returns from freeing space', async () => {
    const phone = await recordOnFullDisk();
    await pressButton('Pause');

    await phone.setInForeground(false);
    phone.device.files.freeByteCount = 1e9;
    await phone.setInForeground(true);
    await phone.restartApp();

    expect(await screen.findByText('Track paused · 0.50 km')).toBeOnTheScreen();
  });
});

describe('location that is switched off at Start', () => {
  it('is used as soon as it is switched on', async () => {
    jest.spyOn(console, 'warn').mockImplementation(jest.fn());
    const phone = await launchOffline();
    phone.device.locationUpdates.areServicesEnabled = false;
    await startTracking();
    await screen.findByText(/The GPS didn't start/);

    phone.device.locationUpdates.areServicesEnabled = true;
    await phone.advanceTime(10_000);

    await waitFor(() => expect(phone.device.locationUpdates.activeOptions).not.toBeNull());
  });
});

describe.each([
  ['ahead', millisecondsInHour],
  ['behind', -millisecondsInHour],
])('a phone clock that is an hour %s', (_direction, clockErrorMs) => {
  async function walkWithSatelliteTime(phone, distanceM) {
    for (const fix of createRoute(phone, distanceM)) {
      await phone.advanceTime(fix.timeMs - phone.device.clock.getNowMs());
      await phone.moveTo({ ...fix, timeMs: fix.timeMs - clockErrorMs });
    }
  }

  it('costs the track only its first step of 6 m', async () => {
    const phone = await launchOffline();
    await startTracking();

    await walkWithSatelliteTime(phone, 100);

    expect(screen.getByLabelText('Distance: 0.09 km')).toBeOnTheScreen();
  });

  it('still lets the user mark their position', async () => {
    const phone = await launchOffline();
    await walkWithSatelliteTime(phone, 25);

    await pressButton('Mark my position');

    expect(phone.getRecords('marker')).toMatchObject([{ lon: expect.closeTo(HOME.lon) }]);
  });
});
