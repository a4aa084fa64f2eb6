import {
  downloadPhoto,
  downloadTrackPoints,
  pushChanges,
  uploadPhoto,
  uploadTrackPoints,
} from '@sidehill/core/sync';
import {
  buildFavorite,
  buildJpegBytes,
  buildMarker,
  buildShape,
  buildTrack,
  buildTrackPoints,
} from '@sidehill/dev/testing/recordFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { getPhotoPath } from '@/lib/photos/photoPath';
import { getSourceFeatures, waitForMap } from './support/map';
import { launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { createOtherDeviceClient, listServerRecords, waitUntilSynced } from './support/sync';
import { readStoredPoints, startTracking, walkRoute } from './support/tracking';
import { openTab, pressAlertButton, pressButton, typeText } from './support/user';

const POLL_INTERVAL_MS = 15_000;
const server = setUpServer();
let phone;
let desktop;

beforeEach(async () => {
  phone = await launchPhone(server);
  desktop = createOtherDeviceClient(server, phone.login.token);
  await waitUntilSynced(phone);
});

async function signIn({ email, password }) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
  await waitForMap();
  await waitUntilSynced(phone);
}

function listSignedInAccountRecords() {
  return listServerRecords(server, phone.services.session.store.getState().token);
}

describe('pull', () => {
  it('stores a record of each type when the app returns to the foreground', async () => {
    const changes = [
      { type: 'marker', record: buildMarker() },
      { type: 'shape', record: buildShape() },
      { type: 'track', record: buildTrack() },
      { type: 'favorite', record: buildFavorite() },
    ];
    await phone.setInForeground(false);
    await waitUntilSynced(phone);
    await pushChanges(desktop, changes);

    await phone.setInForeground(true);
    await waitUntilSynced(phone);

    for (const { type, record } of changes) expect(phone.getRecords(type)).toEqual([record]);
  });

  it('stores and draws the points of a track', async () => {
    const track = buildTrack();
    const points = buildTrackPoints(1500);
    await pushChanges(desktop, [{ type: 'track', record: track }]);
    await uploadTrackPoints(desktop, track.id, points);

    await phone.advanceTime(POLL_INTERVAL_MS);

    await waitFor(() => expect(getSourceFeatures('tracks')).toHaveLength(1));
    expect(readStoredPoints(phone)).toEqual(points);
  });

  it('stores a photo before it is opened', async () => {
    const photoId = phone.device.createId();
    await pushChanges(desktop, [{ type: 'marker', record: buildMarker({ photoId }) }]);
    await uploadPhoto(desktop, photoId, buildJpegBytes());

    await phone.advanceTime(POLL_INTERVAL_MS);

    await waitFor(() => expect(phone.account.files.hasFile(getPhotoPath(photoId))).toBe(true));
  });
});

describe('push', () => {
  it('sends a photo a moment after its marker is saved', async () => {
    const photoId = phone.device.createId();
    const photo = new Uint8Array(buildJpegBytes());
    await phone.account.files.writeBytes(getPhotoPath(photoId), photo);
    await phone.createMarker({ photoId });

    await phone.advanceTime(1000);
    await waitUntilSynced(phone);

    expect(new Uint8Array(await downloadPhoto(desktop, photoId))).toEqual(photo);
  });

  it('sends a track that was recorded offline when the signal returns', async () => {
    await phone.setNetwork('offline');
    await startTracking();
    await walkRoute(phone, 200);
    await pressButton('Stop');
    await pressButton('Save');

    await phone.setNetwork('online');
    await waitUntilSynced(phone);

    const [track] = await listSignedInAccountRecords();
    expect(await downloadTrackPoints(desktop, track.id)).toEqual(readStoredPoints(phone));
  });

  it('sends a marker that was saved just before the app was killed', async () => {
    const marker = await phone.createMarker();

    await phone.restartApp();
    await waitUntilSynced(phone);

    expect(await listSignedInAccountRecords()).toEqual([marker]);
  });

  it('does not redraw the markers when the server acknowledges one', async () => {
    await phone.createMarker();
    const drawnMarkers = phone.account.records.store.getState().marker;

    await phone.advanceTime(1000);
    await waitUntilSynced(phone);

    expect(phone.account.records.store.getState().marker).toBe(drawnMarkers);
  });

  it('sends changes that were unsynced at sign-out after the next sign-in', async () => {
    await phone.setNetwork('offline');
    const marker = await phone.createMarker();
    await openTab('Account');
    await pressButton('Sign out');
    await pressAlertButton('Sign out');
    await screen.findByLabelText('Password');

    await phone.setNetwork('online');
    await signIn(phone.login);

    expect(await listSignedInAccountRecords()).toEqual([marker]);
  });
});

describe('after a 401', () => {
  let queuedMarker;

  beforeEach(async () => {
    queuedMarker = await phone.createMarker();
    await server.revokeSessions(phone.login.user.id);
    await phone.advanceTime(1000);
  });

  it('sends the queue once the user has signed in', async () => {
    await signIn(phone.login);

    expect(await listSignedInAccountRecords()).toEqual([queuedMarker]);
  });

  it("does not send the queue as another account's", async () => {
    await signIn(await server.createAccount());

    expect(await listSignedInAccountRecords()).toEqual([]);
    expect(getSourceFeatures('markers')).toEqual([]);
  });

  it('keeps the queue after "Continue offline"', async () => {
    await pressButton('Continue offline');

    await openTab('Account');

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  it('leads from Account back to Sign-in after "Continue offline"', async () => {
    await pressButton('Continue offline');
    await openTab('Account');

    await pressButton('Sign in to sync');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });
});
