import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { describe, expect, it, vi } from 'vitest';
import { type ApiClient, type ApiRequest, UnreachableError } from '../api';
import { createGrid, createSnapshot, POSITION, repeatWind, START_MS } from './__tests__/fixtures';
import { createWeatherService, getSnapshotKey } from './weatherService';

const MINUTE_MS = 60_000;

function createFixture(items = new Map<string, string>()) {
  const clock = createFakeClock(START_MS);
  const sendRequest = vi.fn(async ({ path, query }: ApiRequest<unknown>): Promise<unknown> =>
    path === '/weather' ? createSnapshot(query) : createGrid(repeatWind(270, 1)),
  );
  const weather = createWeatherService({
    api: { baseUrl: '', sendRequest } as ApiClient,
    clock,
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      removeItem: async (key) => items.delete(key),
    },
  });
  const listQueries = () => sendRequest.mock.calls.map(([request]) => request.query);
  return { weather, clock, sendRequest, listQueries, items };
}

async function restartService(items: Map<string, string>) {
  const { weather } = createFixture(items);
  await vi.waitUntil(() => weather.grids.statusStore.getState().isLoaded);
  return weather;
}

describe('snapshots', () => {
  it('requests one cell for the positions within it', async () => {
    const { weather, listQueries } = createFixture();

    await Promise.all([
      weather.refreshSnapshot({ lat: 45.0123, lon: -110.0234 }),
      weather.refreshSnapshot({ lat: 44.9876, lon: -109.9765 }),
    ]);

    expect(listQueries()).toEqual([{ lat: 45, lon: -110 }]);
  });

  it.each([
    { ageMs: 10 * MINUTE_MS - 1, requestCount: 1 },
    { ageMs: 10 * MINUTE_MS, requestCount: 2 },
    { ageMs: -MINUTE_MS, requestCount: 2 },
  ])('has made $requestCount requests at an age of $ageMs ms', async ({ ageMs, requestCount }) => {
    const { weather, clock, sendRequest } = createFixture();
    await weather.refreshSnapshot(POSITION);
    clock.advanceTime(ageMs);

    await weather.refreshSnapshot(POSITION);

    expect(sendRequest).toHaveBeenCalledTimes(requestCount);
  });

  it("dates a snapshot by the device's clock", async () => {
    const { weather, clock } = createFixture();
    clock.advanceTime(90 * MINUTE_MS);

    await weather.refreshSnapshot(POSITION);

    const [entry] = weather.snapshots.store.getState().entries;
    expect(entry?.response.fetchedAt).toBe('2027-10-10T13:30:00.000Z');
  });

  it('keeps the snapshot and records the error when a refresh fails', async () => {
    const { weather, clock, sendRequest } = createFixture();
    await weather.refreshSnapshot(POSITION);
    clock.advanceTime(20 * MINUTE_MS);
    sendRequest.mockRejectedValue(new UnreachableError(null));

    await weather.refreshSnapshot(POSITION);

    const { errors } = weather.snapshots.statusStore.getState();
    expect(errors[getSnapshotKey(POSITION)]).toBeInstanceOf(UnreachableError);
    expect(weather.snapshots.store.getState().entries).toHaveLength(1);
  });

  it('persists only the ten newest cells', async () => {
    const { weather, items } = createFixture();
    for (let lat = 1; lat <= 12; lat++) await weather.refreshSnapshot({ lat, lon: 0 });

    const { entries } = (await restartService(items)).snapshots.store.getState();

    expect(entries.map(({ response }) => response.lat)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
  });

  it.each(['{"state":', '{"state":{"entries":[{}]},"version":0}'])(
    'replaces the unreadable cache %s',
    async (text) => {
      const { weather } = createFixture(new Map([['weatherSnapshots', text]]));

      await weather.refreshSnapshot(POSITION);

      expect(weather.snapshots.store.getState().entries).toMatchObject([{ response: POSITION }]);
    },
  );
});

describe('grids', () => {
  it('requests one rounded box for nearby stands and another for a distant one', async () => {
    const { weather, listQueries } = createFixture();

    await weather.refreshStandGrids([
      { lat: 45.0123, lon: -110.0234 },
      { lat: 39.6211, lon: -90.8912 },
      { lat: 45.0789, lon: -110.1111 },
    ]);

    expect(listQueries()).toEqual([
      { bbox: '-110.15,45,-110,45.1' },
      { bbox: '-90.9,39.6,-90.85,39.65' },
    ]);
  });

  it('discards a late response for an earlier viewport', async () => {
    const { weather, sendRequest } = createFixture();
    const resolvers: ((grid: unknown) => void)[] = [];
    sendRequest.mockReturnValueOnce(new Promise((resolve) => resolvers.push(resolve)));
    const earlierRefresh = weather.refreshViewportGrid([0, 0, 0.1, 0.1]);
    await weather.refreshViewportGrid([1, 1, 1.1, 1.1]);

    resolvers[0]!(createGrid([]));
    await earlierRefresh;

    expect(weather.grids.store.getState().entries).toMatchObject([{ query: '1,1,1.1,1.1' }]);
  });

  it('requests nothing for a viewport that spans several states', async () => {
    const { weather, sendRequest } = createFixture();

    await weather.refreshViewportGrid([-115, 40, -105, 48]);

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('persists at most 160 nodes', async () => {
    const { weather, items } = createFixture();
    await weather.refreshStandGrids(Array.from({ length: 30 }, (_, lat) => ({ lat, lon: 0 })));

    const { entries } = (await restartService(items)).grids.store.getState();

    expect(entries).toHaveLength(Math.floor(160 / 9));
  });
});
