import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createNativeLocationUpdates } from './locationUpdates';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

// One of NGA's EGM96 test points, where the geoid lies 31.628 m below the ellipsoid.
const COORDS = {
  latitude: 38.628155,
  longitude: -90.220845,
  accuracy: 5,
  altitude: null,
  altitudeAccuracy: 5,
  speed: 1,
  heading: 90,
};
const SEA_LEVEL_ALT_M = 150;
const ELLIPSOID_ALT_M = SEA_LEVEL_ALT_M - 31.628;

/** Reports a location through the task or the watch, and returns the fix that the app receives. */
async function receiveFix(isBackground, coords) {
  const updates = createNativeLocationUpdates();
  const listener = jest.fn();
  updates.setListener(listener);
  await updates.startUpdates({ isBackground, intervalMs: 5000 });

  const location = { timestamp: 1000, coords: { ...COORDS, ...coords } };
  if (isBackground) await defineTask.mock.lastCall[1]({ data: { locations: [location] } });
  else Location.watchPositionAsync.mock.lastCall[1](location);
  return listener.mock.lastCall[0][0];
}

describe('native location updates', () => {
  it('gives the sea-level altitude of a background fix', async () => {
    const fix = await receiveFix(true, { altitude: ELLIPSOID_ALT_M });

    expect(fix.altM).toBeCloseTo(SEA_LEVEL_ALT_M, 0);
  });

  it('gives the sea-level altitude of a foreground fix', async () => {
    const altitude = Platform.select({ ios: SEA_LEVEL_ALT_M, android: ELLIPSOID_ALT_M });

    const fix = await receiveFix(false, { altitude });

    expect(fix.altM).toBeCloseTo(SEA_LEVEL_ALT_M, 0);
  });

  it.each([
    ['iOS', { altitude: 12, altitudeAccuracy: -1 }],
    ['Android', { altitude: 0, altitudeAccuracy: 0 }],
  ])('reads the missing altitude of %s as null', async (_platform, coords) => {
    expect((await receiveFix(true, coords)).altM).toBeNull();
  });

  it('reads negative values as unknown', async () => {
    const fix = await receiveFix(true, { accuracy: -1, speed: -1, heading: -1 });

    expect(fix).toMatchObject({ accuracyM: Infinity, speedMps: null, courseDeg: null });
  });

  it('does not start while location is switched off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

    await expect(receiveFix(true, {})).rejects.toThrow('Location services are disabled');
  });

  it('does not let iOS pause the task', async () => {
    await createNativeLocationUpdates().startUpdates({ isBackground: true, intervalMs: 5000 });

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].pausesUpdatesAutomatically).toBe(
      false,
    );
  });
});
