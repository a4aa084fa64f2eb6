import type { ApiClient } from '@sidehill/core/api';
import type { Marker } from '@sidehill/core/records';
import { type Change, pullChanges, pushChanges } from '@sidehill/core/sync';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import {
  buildFavorite,
  buildMarker,
  buildShape,
  buildTrack,
} from '@sidehill/dev/testing/recordFixtures';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';

const NOW = '2025-10-02T12:00:00.000Z';
const EARLIER = '2025-10-02T11:00:00.000Z';

let server: TestServer;
let api: ApiClient;

beforeAll(async () => {
  server = await startTestServer({ clock: createFakeClock(Date.parse(NOW)) });
});
afterAll(() => server.stop());
beforeEach(async () => {
  api = server.createApiClient((await server.createAccount()).token);
});

async function pushMarkers(...markers: Marker[]) {
  const changes = markers.map((record): Change => ({ type: 'marker', record }));
  return (await pushChanges(api, changes)).results;
}

async function pullRecords(cursor: string | null = null) {
  return (await pullChanges(api, cursor)).changes.map(({ record }) => record);
}

function buildMarkers(count: number): Marker[] {
  return Array.from({ length: count }, () => buildMarker());
}

function buildLineChange(vertexCount: number): Change {
  const coords = Array.from({ length: vertexCount }, (): [number, number] => [
    -110.123456, 45.123456,
  ]);
  return { type: 'shape', record: { ...buildShape({ type: 'line' }), coords } };
}

describe('POST /sync/push', () => {
  it('stores a record of each type unchanged', async () => {
    const changes: Change[] = [
      {
        type: 'marker',
        record: buildMarker({ name: `Peña "🦌" <b>\\'`, notes: "'); drop table records; --" }),
      },
      { type: 'shape', record: buildShape() },
      { type: 'track', record: buildTrack() },
      { type: 'favorite', record: buildFavorite() },
    ];

    await pushChanges(api, changes);

    expect((await pullChanges(api, null)).changes).toEqual(changes);
  });

  it('replaces a record with a later version', async () => {
    const marker = buildMarker({ updatedAt: EARLIER });
    const edited = { ...marker, name: 'Saddle', updatedAt: NOW };
    await pushMarkers(marker);

    expect(await pushMarkers(edited)).toEqual([{ status: 'applied' }]);
    expect(await pullRecords()).toEqual([edited]);
  });

  it.each([
    ['an earlier version', { updatedAt: EARLIER }],
    ['an earlier delete', { updatedAt: EARLIER, deletedAt: EARLIER }],
    ['an edit with the same updatedAt', { name: 'Saddle' }],
  ])('answers %s with the stored record', async (_, fields) => {
    const stored = buildMarker({ updatedAt: NOW });
    await pushMarkers(stored);

    expect(await pushMarkers({ ...stored, ...fields })).toEqual([
      { status: 'superseded', stored: { type: 'marker', record: stored } },
    ]);
  });

  it('lets a delete win a tie', async () => {
    const marker = buildMarker({ updatedAt: NOW });
    await pushMarkers(marker);

    await pushMarkers({ ...marker, deletedAt: NOW });

    expect(await pullRecords()).toMatchObject([{ deletedAt: NOW }]);
  });

  it('acknowledges a repeated push without a new write', async () => {
    const marker = buildMarker();
    await pushMarkers(marker);
    const { cursor } = await pullChanges(api, null);

    expect(await pushMarkers(marker)).toEqual([{ status: 'applied' }]);
    expect(await pullRecords(cursor)).toEqual([]);
  });

  it('keeps the latest of several versions in one push', async () => {
    const marker = buildMarker({ updatedAt: EARLIER });
    const latest = { ...marker, updatedAt: NOW };

    await pushMarkers(marker, latest, marker);

    expect(await pullRecords()).toEqual([latest]);
  });

  it('rejects an invalid record and applies the others', async () => {
    expect(await pushMarkers({ ...buildMarker(), name: '' }, buildMarker())).toEqual([
      { status: 'rejected', code: 'invalid_record', reason: 'record.name: Enter a name' },
      { status: 'applied' },
    ]);
  });

  it('rejects a track that is still recording', async () => {
    const { results } = await pushChanges(api, [
      { type: 'track', record: buildTrack({ state: 'recording' }) },
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }]);
  });

  it('rejects an updatedAt more than 5 minutes ahead', async () => {
    const atLimit = buildMarker({ updatedAt: '2025-10-02T12:05:00.000Z' });
    const pastLimit = buildMarker({ updatedAt: '2025-10-02T12:05:00.001Z' });

    expect(await pushMarkers(atLimit, pastLimit)).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', code: 'future_timestamp' },
    ]);
  });

  it('rejects a shape with more than 100,000 vertices', async () => {
    const { results } = await pushChanges(api, [
      buildLineChange(100_000),
      buildLineChange(100_001),
    ]);

    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', reason: expect.stringContaining('100,000') },
    ]);
  });

  it('rejects a shape whose vertices are not coordinate pairs', async () => {
    const record = { ...buildShape({ type: 'line' }), coords: Array(100_000).fill(0) };

    const { results } = await pushChanges(api, [{ type: 'shape', record }]);

    expect(results).toMatchObject([
      { status: 'rejected', reason: expect.stringContaining('[longitude, latitude]') },
    ]);
  });

  it('refuses more than 500 changes and stores none', async () => {
    await expect(pushMarkers(...buildMarkers(501))).rejects.toThrow('at most 500 changes');
    expect(await pullRecords()).toEqual([]);
  });

  it('refuses more than 8 MB and stores nothing', async () => {
    const changes = Array.from({ length: 4 }, () => buildLineChange(90_000));

    await expect(pushChanges(api, changes)).rejects.toThrow('8 MB');
    expect(await pullRecords()).toEqual([]);
  });
});

describe('GET /sync/pull', () => {
  it('returns a late push of an old edit after a newer cursor', async () => {
    await pushMarkers(buildMarker({ updatedAt: NOW }));
    const { cursor } = await pullChanges(api, null);
    const sixDaysOld = buildMarker({ updatedAt: '2025-09-26T12:00:00.000Z' });

    await pushMarkers(sixDaysOld);

    expect(await pullRecords(cursor)).toEqual([sixDaysOld]);
  });

  it('splits the changes into pages of at most 500', async () => {
    await pushMarkers(...buildMarkers(500));
    await pushMarkers(...buildMarkers(20));

    const firstPage = await pullChanges(api, null);
    const lastPage = await pullChanges(api, firstPage.cursor);

    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([500, true]);
    expect([lastPage.changes.length, lastPage.hasMore]).toEqual([20, false]);
  });

  it('ends a page after a large record', async () => {
    await pushChanges(api, [buildLineChange(20_000), buildLineChange(2)]);

    const page = await pullChanges(api, null);

    expect([page.changes.length, page.hasMore]).toEqual([1, true]);
  });

  it('skips no write while pushes commit concurrently', async () => {
    const batches = Array.from({ length: 20 }, (_, index) => buildMarkers(index % 2 ? 1 : 50));
    const pulledIds = new Set<string>();
    let cursor: string | null = null;
    let isPushing = true;

    const pushes = Promise.all(batches.map((batch) => pushMarkers(...batch))).finally(
      () => (isPushing = false),
    );
    for (let hasMore = true; hasMore;) {
      const wasPushing = isPushing;
      const page = await pullChanges(api, cursor);
      for (const { record } of page.changes) pulledIds.add(record.id);
      cursor = page.cursor;
      hasMore = wasPushing || page.hasMore;
    }
    await pushes;

    expect(pulledIds.size).toBe(batches.flat().length);
  });

  it("sets each record's userId from the session, not from the push", async () => {
    const { token, user } = await server.createAccount();
    api = server.createApiClient(token);
    await pushMarkers({ ...buildMarker(), userId: crypto.randomUUID() } as Marker);

    const body = await api.sendRequest({
      method: 'GET',
      path: '/sync/pull',
      responseSchema: z.unknown(),
    });

    expect(body).toMatchObject({ changes: [{ record: { userId: user.id } }] });
  });

  it('answers 409 to a cursor that it did not issue', async () => {
    await expect(pullChanges(api, NOW)).rejects.toMatchObject({
      status: 409,
      code: 'stale_cursor',
    });
  });
});
