import { deleteAccount } from '@sidehill/core/account';
import type { ApiClient } from '@sidehill/core/api';
import {
  type Change,
  downloadPhoto,
  downloadTrackPoints,
  pullChanges,
  pushChanges,
  uploadPhoto,
  uploadTrackPoints,
} from '@sidehill/core/sync';
import { photos, records, trackPoints } from '@sidehill/db/schema/sync';
import {
  buildJpegBytes,
  buildMarker,
  buildTrack,
  buildTrackPoints,
} from '@sidehill/dev/testing/recordFixtures';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

const photoId = crypto.randomUUID();
const photo = buildJpegBytes();
const marker = buildMarker({ name: 'Secret wallow', photoId });
const track = buildTrack();
const points = buildTrackPoints(3);
const ownerChanges: Change[] = [
  { type: 'marker', record: marker },
  { type: 'track', record: track },
];

let server: TestServer;
let ownerId: string;
let owner: ApiClient;
let otherUser: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  const { token, user } = await server.createAccount();
  ownerId = user.id;
  owner = server.createApiClient(token);
  otherUser = server.createApiClient((await server.createAccount()).token);
  await pushChanges(owner, ownerChanges);
  await uploadPhoto(owner, photoId, photo);
  await uploadTrackPoints(owner, track.id, points);
});

describe('another user who knows the ids', () => {
  it('pulls none of the records', async () => {
    expect((await pullChanges(otherUser, null)).changes).toEqual([]);
  });

  it('cannot read a record by pushing an older version of it', async () => {
    const record = buildMarker({ id: marker.id, updatedAt: '2020-01-01T00:00:00.000Z' });

    const { results } = await pushChanges(otherUser, [{ type: 'marker', record }]);

    expect(results).toEqual([{ status: 'applied' }]);
  });

  it('cannot overwrite or delete a record', async () => {
    const now = new Date().toISOString();

    await pushChanges(otherUser, [
      { type: 'marker', record: { ...marker, updatedAt: now, deletedAt: now } },
    ]);

    expect((await pullChanges(owner, null)).changes).toEqual(ownerChanges);
  });

  it('cannot read attachments by pushing records that refer to them', async () => {
    const { missingAttachments } = await pushChanges(otherUser, ownerChanges);

    expect(missingAttachments).toHaveLength(2);
    await expect(downloadPhoto(otherUser, photoId)).rejects.toMatchObject({ status: 404 });
    await expect(downloadTrackPoints(otherUser, track.id)).rejects.toMatchObject({ status: 404 });
  });

  it('cannot overwrite a photo', async () => {
    await uploadPhoto(otherUser, photoId, buildJpegBytes(64, 2));

    expect(new Uint8Array(await downloadPhoto(owner, photoId))).toEqual(new Uint8Array(photo));
  });

  it("cannot overwrite a track's points", async () => {
    await uploadTrackPoints(otherUser, track.id, buildTrackPoints(1));

    expect(await downloadTrackPoints(owner, track.id)).toEqual(points);
  });
});

it.each<[string, (api: ApiClient) => Promise<unknown>]>([
  ['POST /sync/push', (api) => pushChanges(api, ownerChanges)],
  ['GET /sync/pull', (api) => pullChanges(api, null)],
  ['PUT /photos/{id}', (api) => uploadPhoto(api, photoId, photo)],
  ['GET /photos/{id}', (api) => downloadPhoto(api, photoId)],
  ['PUT /tracks/{id}/points', (api) => uploadTrackPoints(api, track.id, points)],
  ['GET /tracks/{id}/points', (api) => downloadTrackPoints(api, track.id)],
])('answers 401 to %s without a token', async (_, sendRequest) => {
  await expect(sendRequest(server.createApiClient())).rejects.toMatchObject({ status: 401 });
});

it('removes the records, photos and points of a deleted account', async () => {
  await deleteAccount(owner);

  for (const table of [records, photos, trackPoints]) {
    expect(await server.database.$count(table, eq(table.userId, ownerId))).toBe(0);
  }
});
