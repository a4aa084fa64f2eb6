import type { ApiClient } from '@sidehill/core/api';
import type { TrackPoint } from '@sidehill/core/records';
import { downloadTrackPoints, uploadTrackPoints } from '@sidehill/core/sync';
import { buildTrackPoints } from '@sidehill/dev/testing/recordFixtures';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { sendRequest } from '../__tests__/http';

const trackId = crypto.randomUUID();
let server: TestServer;
let token: string;
let api: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ token } = await server.createAccount());
  api = server.createApiClient(token);
});

it.each([0, 1, 5000])('returns %i uploaded points in order', async (pointCount) => {
  const points = buildTrackPoints(pointCount);

  await uploadTrackPoints(api, trackId, points);

  expect(await downloadTrackPoints(api, trackId)).toEqual(points);
});

it('keeps the first upload of a track', async () => {
  await uploadTrackPoints(api, trackId, buildTrackPoints(3));
  await uploadTrackPoints(api, trackId, buildTrackPoints(1));

  expect(await downloadTrackPoints(api, trackId)).toHaveLength(3);
});

it('names the point that is invalid', async () => {
  const points = [...buildTrackPoints(2), { lat: 91, lon: 0 } as TrackPoint];

  await expect(uploadTrackPoints(api, trackId, points)).rejects.toThrow('points.2.lat');
});

it('refuses more than 500,000 points and stores none', async () => {
  const points = new Array(500_001).fill({ lat: 45, lon: -110 });

  await expect(uploadTrackPoints(api, trackId, points)).rejects.toThrow('500,000');
  await expect(downloadTrackPoints(api, trackId)).rejects.toMatchObject({ status: 404 });
});

it('returns plain JSON to a client that does not accept gzip', async () => {
  const points = buildTrackPoints(3);
  await uploadTrackPoints(api, trackId, points);

  const response = await sendRequest(server, `GET /tracks/${trackId}/points`, {
    token,
    headers: { 'Accept-Encoding': 'identity' },
  });

  expect(response.headers.get('Content-Encoding')).toBeNull();
  expect(await response.json()).toEqual({ points });
});
