import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { panMap } from './map';
import { openTab, pressButton } from './user';

/** About 2.4 km a side, inside the small demo region. */
export const TEST_AREA = {
  name: 'Basin',
  bbox: [-110.015, 44.989, -109.985, 45.011],
  style: 'hybrid',
  minZoom: 0,
  maxZoom: 14,
  estimatedBytes: 5e6,
};

export const getAreas = (phone) => phone.account.offlineAreas.store.getState().areas;

/** Opens the area selection from the Offline tab, with the map at `center`. */
export async function openAreaSelection(center = [-110, 45], view = {}) {
  await panMap({ center, ...view });
  await openTab('Offline');
  await pressButton('Download an area');
}

export async function downloadAreaThroughScreens() {
  await openAreaSelection();
  await pressButton(/^Download about/);
  await screen.findByText(/Ready/, {}, { timeout: 120_000 });
}

export const addArea = (phone, fields) =>
  act(async () => phone.account.offlineAreas.addArea({ ...TEST_AREA, ...fields }));

export const waitForAreaState = (phone, state) =>
  waitFor(() => expect(getAreas(phone).at(-1)).toMatchObject({ state }), { timeout: 120_000 });

/** Downloads TEST_AREA without going through the screens. */
export async function downloadTestArea(phone) {
  await addArea(phone);
  await waitForAreaState(phone, 'ready');
}

/**
 * Kills `server`, and restarts the app five days later on a link over which no request ever
 * completes, so a feature that waited for one would hang. The caller restarts `server`.
 */
export async function restartOfflineAfterFiveDays(phone, server) {
  phone.terminateApp();
  await server.kill();
  await phone.setNetwork('stalled');
  await phone.advanceTime(5 * millisecondsInDay);
  await phone.launchApp();
}
