import {
  buildJpegBytes,
  buildMarker,
  buildTrack,
  buildTrackPoints,
} from '@sidehill/dev/testing/recordFixtures';
import { expect, vi } from 'vitest';
import { type Device, listServerRecords, type Network, OFFLINE } from './__tests__/device';
import { it } from './__tests__/fixtures';

const FAILING_UPLOADS: Network = (request, forwardRequest) =>
  request.method === 'PUT' ? OFFLINE(request, forwardRequest) : forwardRequest();

function savePhotoMarker(device: Device, photo = buildJpegBytes()) {
  const photoId = crypto.randomUUID();
  device.storage.photos.set(photoId, photo);
  return device.saveMarker(buildMarker({ name: 'Wallow', photoId }));
}

function saveTrack(device: Device) {
  const record = buildTrack();
  device.storage.trackPoints.set(record.id, buildTrackPoints(5));
  return device.saveRecord({ type: 'track', record }).record;
}

it("downloads another device's photos and points before they are opened", async ({
  phone,
  desktop,
}) => {
  savePhotoMarker(phone);
  saveTrack(phone);

  await phone.syncNow();
  await desktop.syncNow();

  expect(desktop.storage.photos).toStrictEqual(phone.storage.photos);
  expect(desktop.storage.trackPoints).toEqual(phone.storage.trackPoints);
});

it('sends records, then track points, then photos', async ({ phone }) => {
  const { photoId } = savePhotoMarker(phone);
  const track = saveTrack(phone);

  await phone.syncNow();

  expect(phone.requests).toEqual([
    'POST /sync/push',
    'GET /sync/pull',
    `PUT /tracks/${track.id}/points`,
    `PUT /photos/${photoId}`,
  ]);
});

it('does not resend the points of a renamed track', async ({ phone }) => {
  const track = saveTrack(phone);
  await phone.syncNow();

  phone.saveRecord({ type: 'track', record: { ...track, name: 'Renamed' } });
  await phone.syncNow();

  expect(phone.requests.filter((request) => request.startsWith('PUT'))).toHaveLength(1);
});

it('counts a photo as pending until it is uploaded', async ({ phone }) => {
  savePhotoMarker(phone);

  await phone.syncThrough(FAILING_UPLOADS);

  expect(phone.getStatus()).toMatchObject({ pendingCount: 1, failure: 'unreachable' });
});

it('downloads a photo that reaches the server after its marker', async ({ phone, desktop }) => {
  const { photoId } = savePhotoMarker(phone);
  await phone.syncThrough(FAILING_UPLOADS);
  await desktop.syncNow();

  await phone.syncNow();
  await desktop.syncNow();

  expect([...desktop.storage.photos.keys()]).toEqual([photoId]);
});

it('uploads a photo whose queue entry was lost', async ({ phone, desktop }) => {
  const { photoId } = savePhotoMarker(phone);
  await phone.syncThrough(FAILING_UPLOADS);
  phone.storage.stateValues.delete('queue');

  await phone.restart();
  await phone.syncNow();
  await desktop.syncNow();

  expect([...desktop.storage.photos.keys()]).toEqual([photoId]);
});

it('pushes a record while a photo upload is stalled', async ({ phone, server, account, clock }) => {
  savePhotoMarker(phone);
  const uploadStarted = new Promise<void>((resolve) => {
    phone.network = (request, forwardRequest) => {
      if (request.method !== 'PUT') return forwardRequest();
      resolve();
      return new Promise((_, reject) => request.signal?.addEventListener('abort', reject));
    };
  });
  void phone.syncNow();
  await uploadStarted;

  const marker = phone.saveMarker(buildMarker());
  clock.advanceTime(1000);

  await vi.waitFor(
    async () => expect(await listServerRecords(server.url, account.token)).toContainEqual(marker),
    60_000,
  );
});

it('lists a photo over 10 MB as rejected and uploads the next one', async ({ phone }) => {
  savePhotoMarker(phone, buildJpegBytes(10_000_001));
  savePhotoMarker(phone);

  await phone.syncNow();

  expect(phone.getStatus()).toMatchObject({
    pendingCount: 0,
    rejectedChanges: [
      { type: 'photo', recordName: 'Wallow', reason: expect.stringContaining('10 MB') },
    ],
  });
});

it('drops a rejected photo when its marker no longer has it', async ({ phone }) => {
  const marker = savePhotoMarker(phone, new ArrayBuffer(8));
  await phone.syncNow();

  phone.saveMarker({ ...marker, photoId: null });
  await phone.syncNow();

  expect(phone.getStatus()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
});

it('sends a rejected photo again only on request', async ({ phone }) => {
  savePhotoMarker(phone, new ArrayBuffer(8));
  await phone.syncNow();

  await phone.syncNow();
  await phone.client.retryRejected();

  expect(phone.requests.filter((request) => request.startsWith('PUT'))).toHaveLength(2);
});
