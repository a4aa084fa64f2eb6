import { simulateRoute } from '@sidehill/dev/testing/gpsSimulation';
import { act } from '@testing-library/react-native';
import { trackPoints } from '@/lib/records/tables';
import { pressButton } from './user';

export async function startTracking() {
  await pressButton('Track');
  await pressButton('Start');
}

/** Returns the fixes of a straight route that starts now, by default at 4.5 km/h. */
export function createRoute(phone, distanceM, options) {
  return simulateRoute(distanceM, { startMs: phone.device.clock.getNowMs(), ...options });
}

/** Moves the clock to the newest of `fixes` and delivers them in one batch. */
export async function deliverFixes({ device }, fixes) {
  const endMs = fixes.reduce((latestMs, { timeMs }) => Math.max(latestMs, timeMs), 0);
  await act(async () => {
    device.clock.advanceTime(Math.max(0, endMs - device.clock.getNowMs()));
    await device.locationUpdates.deliverFixes(fixes);
  });
}

/** Returns the last fix. */
export async function walkRoute(phone, distanceM, options) {
  const fixes = createRoute(phone, distanceM, options);
  await deliverFixes(phone, fixes);
  return fixes.at(-1);
}

export function readStoredPoints(phone) {
  const rows = phone.account.database
    .select()
    .from(trackPoints)
    .orderBy(trackPoints.pointIndex)
    .all();
  return rows.map(({ trackId, pointIndex, ...point }) => point);
}

export async function stopAndSaveTrack() {
  await pressButton('Stop');
  await pressButton('Save');
}
