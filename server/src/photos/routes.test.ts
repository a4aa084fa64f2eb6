import type { ApiClient } from '@sidehill/core/api';
import { downloadPhoto, pushChanges, uploadPhoto } from '@sidehill/core/sync';
import { photos } from '@sidehill/db/schema/sync';
import { buildJpegBytes, buildMarker } from '@sidehill/dev/testing/recordFixtures';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

const photoId = crypto.randomUUID();
let server: TestServer;
let api: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  api = server.createApiClient((await server.createAccount()).token);
});

/** Stores a marker whose photo counts as 5 GB. */
async function fillQuota(deletedAt: string | null) {
  const id = crypto.randomUUID();
  await pushChanges(api, [{ type: 'marker', record: buildMarker({ photoId: id, deletedAt }) }]);
  await uploadPhoto(api, id, buildJpegBytes());
  await server.database.update(photos).set({ byteCount: 5e9 }).where(eq(photos.id, id));
}

it('keeps the first upload of an id', async () => {
  const firstPhoto = buildJpegBytes(64, 1);

  await uploadPhoto(api, photoId, firstPhoto);
  await uploadPhoto(api, photoId, buildJpegBytes(64, 2));

  expect(new Uint8Array(await downloadPhoto(api, photoId))).toEqual(new Uint8Array(firstPhoto));
});

it('stores a photo of 10 MB', async () => {
  await uploadPhoto(api, photoId, buildJpegBytes(10_000_000));

  expect((await downloadPhoto(api, photoId)).byteLength).toBe(10_000_000);
});

it('refuses a photo over 10 MB and stores nothing', async () => {
  await expect(uploadPhoto(api, photoId, buildJpegBytes(10_000_001))).rejects.toThrow('10 MB');
  await expect(downloadPhoto(api, photoId)).rejects.toMatchObject({ status: 404 });
});

it('refuses a body that is not a JPEG', async () => {
  const html = new TextEncoder().encode('<script>alert(1)</script>').buffer;

  await expect(uploadPhoto(api, photoId, html)).rejects.toMatchObject({ status: 415 });
});

it("refuses a photo past the account's 5 GB and stores nothing", async () => {
  await fillQuota(null);

  await expect(uploadPhoto(api, photoId, buildJpegBytes())).rejects.toThrow('5 GB');
  await expect(downloadPhoto(api, photoId)).rejects.toMatchObject({ status: 404 });
});

it("reuses the space of a deleted marker's photo", async () => {
  await fillQuota('2025-10-01T12:00:00.000Z');

  await uploadPhoto(api, photoId, buildJpegBytes(64));

  expect((await downloadPhoto(api, photoId)).byteLength).toBe(64);
});
