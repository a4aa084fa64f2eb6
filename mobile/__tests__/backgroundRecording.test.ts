import { simulateStop } from '@sidehill/dev/testing/gpsSimulation';
import { waitFor } from '@testing-library/react-native';
import { count } from 'drizzle-orm';
import { trackPoints } from '@/lib/records/tables';
import { recordings } from '@/lib/tracks/tables';
import { createSignedInPhone, HOME } from './support/phone';
import { setUpServer } from './support/server';
import { createRoute, deliverFixes, readStoredPoints, walkRoute } from './support/tracking';

const server = setUpServer();

/** Returns a phone that is recording with no signal and no screen mounted. */
async function startRecordingPhone() {
  const phone = await createSignedInPhone(server);
  phone.device.network.setCondition('offline');
  await phone.startServices();
  phone.account.recorder.startRecording();
  await phone.services.backgroundLocation.requestPermission();
  await phone.setInForeground(false);
  return phone;
}

async function restartServices(phone) {
  phone.terminateApp();
  await phone.startServices();
}

const saveTrack = (phone) => phone.account.recorder.saveRecording({ name: 'Hunt', color: 'red' });

/** Records `pointCount` points 25 m apart, and returns the SQL that stores one more. */
async function listStatementsOfNextFix(pointCount) {
  const phone = await startRecordingPhone();
  const { locationUpdates, sqlite } = phone.device;
  const fixes = createRoute(phone, 25 * pointCount, { speedMps: 5, bearingDeg: 180 });
  await locationUpdates.deliverFixes(fixes.slice(0, -1));
  sqlite.executedSql.length = 0;
  await locationUpdates.deliverFixes(fixes.slice(-1));
  return [...sqlite.executedSql];
}

describe('recording in the background', () => {
  it('gives the same track for a reordered batch with duplicates as for single fixes', async () => {
    const [singlePhone, batchPhone] = [await startRecordingPhone(), await startRecordingPhone()];
    const fixes = createRoute(batchPhone, 2000, { climbM: 200 }).slice(0, 300);
    for (const fix of fixes) await deliverFixes(singlePhone, [fix]);

    await deliverFixes(batchPhone, [...fixes.slice(100).reverse(), ...fixes.slice(0, 150)]);

    expect(readStoredPoints(singlePhone).length).toBeGreaterThan(290);
    expect(readStoredPoints(batchPhone)).toEqual(readStoredPoints(singlePhone));
  });

  it('continues the track with the fixes that relaunch the app', async () => {
    const phone = await startRecordingPhone();
    const start = await walkRoute(phone, 500);
    phone.terminateApp();

    await Promise.all([phone.startServices(), walkRoute(phone, 500, { start })]);

    expect(saveTrack(phone).distanceM).toBeCloseTo(1000);
  });

  it('writes nothing while the user is stationary', async () => {
    const phone = await startRecordingPhone();
    const start = await walkRoute(phone, 100);
    phone.device.sqlite.executedSql.length = 0;

    await deliverFixes(phone, simulateStop(600, { start, startMs: start.timeMs }));

    expect(phone.device.sqlite.executedSql).toEqual([]);
  });

  it('stores a fix with the same statements after 100,100 points as after 100', async () => {
    // Neither count is a multiple of 250, at which a fix also writes the track summary.
    const expectedStatements = await listStatementsOfNextFix(100);

    const statements = await listStatementsOfNextFix(100_100);

    expect(expectedStatements).not.toEqual([]);
    expect(statements).toEqual(expectedStatements);
  });

  it('stores the points from a full disk once there is space', async () => {
    const phone = await startRecordingPhone();
    phone.device.files.freeByteCount = 0;
    const start = await walkRoute(phone, 500);

    phone.device.files.freeByteCount = 1e9;
    await walkRoute(phone, 500, { start });

    expect(readStoredPoints(phone)[0]).toMatchObject({ lat: expect.closeTo(HOME.lat, 7) });
  });

  it('is paused when a closed account is opened again', async () => {
    const phone = await startRecordingPhone();

    await phone.account.closeAccount();
    await restartServices(phone);

    expect(phone.account.recorder.store.getState().recording.state).toBe('paused');
  });

  it('saves the track and continues as a new one at 500,000 points', async () => {
    const phone = await startRecordingPhone();
    const start = await walkRoute(phone, 500);
    phone.account.database.update(recordings).set({ pointCount: 500_000 }).run();
    await restartServices(phone);

    await walkRoute(phone, 100, { start });
    saveTrack(phone);

    expect(phone.getRecords('track').map(({ distanceM }) => Math.round(distanceM))).toEqual([
      500, 100,
    ]);
  });

  it('keeps 2,000 markers and 260,000 points across a restart', async () => {
    const phone = await startRecordingPhone();
    for (let index = 0; index < 2000; index++) {
      phone.account.records.createRecord('marker', {
        ...HOME,
        name: 'Rub',
        icon: 'rub',
        color: 'red',
        kind: 'manual',
      });
    }
    await phone.device.locationUpdates.deliverFixes(
      createRoute(phone, 25 * 259_999, { speedMps: 5, bearingDeg: 180 }),
    );
    saveTrack(phone);

    await restartServices(phone);

    expect(phone.getRecords('marker')).toHaveLength(2000);
    expect(phone.account.database.select({ pointCount: count() }).from(trackPoints).get()).toEqual({
      pointCount: 260_000,
    });
  });
});

describe('the location task', () => {
  const SHARING = { intervalMs: 15_000, onFixes: jest.fn() };

  it('names both purposes in one notification', async () => {
    const { device, services } = await startRecordingPhone();

    services.backgroundLocation.acquireUpdates('sharing', SHARING);

    await waitFor(() =>
      expect(device.serviceNotification.title).toBe('Recording your track · Sharing your position'),
    );
  });

  it('keeps running for sharing after the track is saved', async () => {
    const phone = await startRecordingPhone();
    phone.services.backgroundLocation.acquireUpdates('sharing', SHARING);

    saveTrack(phone);

    await waitFor(() =>
      expect(phone.device.locationUpdates.activeOptions).toEqual({
        isBackground: true,
        intervalMs: 15_000,
      }),
    );
  });

  it('hides the notification when its last purpose ends', async () => {
    const phone = await startRecordingPhone();

    saveTrack(phone);

    await waitFor(() => expect(phone.device.serviceNotification.title).toBeNull());
  });

  it('does not start the foreground service from the background', async () => {
    const phone = await startRecordingPhone();
    phone.device.serviceNotification.title = null;

    await restartServices(phone);

    await waitFor(() =>
      expect(phone.services.backgroundLocation.store.getState().delivery).toBe('background'),
    );
    expect(phone.device.serviceNotification.title).toBeNull();
  });

  it('stops when the user signs out', async () => {
    const phone = await startRecordingPhone();

    await phone.services.session.signOut();

    await waitFor(() => expect(phone.device.locationUpdates.activeOptions).toBeNull());
  });

  it('stops if an earlier process left it running with no purpose', async () => {
    const phone = await createSignedInPhone(server);
    phone.device.locationUpdates.activeOptions = { isBackground: true, intervalMs: 5000 };
    await phone.startServices();

    await phone.moveTo(HOME);

    expect(phone.device.locationUpdates.activeOptions).toBeNull();
  });
});
