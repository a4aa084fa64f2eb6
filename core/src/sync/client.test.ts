import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { createMemorySyncStorage } from '@sidehill/dev/testing/memorySyncStorage';
import { expect, it } from 'vitest';
import { type ApiClient, ApiError, UnreachableError } from '../api';
import { createSyncClient } from './client';

const EMPTY_PAGE = { changes: [], cursor: 'cursor', hasMore: false, missingAttachments: [] };

/** Tests when the client syncs. The tests in server/src/sync cover what it sends. */
async function startClient() {
  const clock = createFakeClock(0);
  const server = { error: null as Error | null, requestTimesSec: [] as number[] };
  const api: ApiClient = {
    baseUrl: '',
    async sendRequest({ responseSchema }) {
      server.requestTimesSec.push(clock.getNowMs() / 1000);
      if (server.error) throw server.error;
      return responseSchema.parse({
        ...EMPTY_PAGE,
        serverTime: new Date(clock.getNowMs()).toISOString(),
      });
    },
  };
  const client = createSyncClient({ ...createMemorySyncStorage(), api, clock });
  await client.syncNow();
  server.requestTimesSec = [];

  async function advanceSeconds(durationSec: number) {
    for (let second = 0; second < durationSec; second++) {
      await new Promise(setImmediate);
      clock.advanceTime(1000);
    }
  }

  return { client, server, advanceSeconds };
}

it('polls every 15 seconds', async () => {
  const { server, advanceSeconds } = await startClient();

  await advanceSeconds(50);

  expect(server.requestTimesSec).toEqual([15, 30, 45]);
});

it('syncs once within a second of a burst of changes', async () => {
  const { client, server, advanceSeconds } = await startClient();

  client.enqueueRecords([{ type: 'marker', id: crypto.randomUUID() }]);
  client.enqueueRecords([{ type: 'shape', id: crypto.randomUUID() }]);
  await advanceSeconds(5);

  expect(server.requestTimesSec).toEqual([1]);
});

it('doubles the retry delay from 2 to at most 30 seconds', async () => {
  const { client, server, advanceSeconds } = await startClient();
  server.error = new UnreachableError('No network');

  await client.syncNow();
  await advanceSeconds(100);

  expect(server.requestTimesSec).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

it('stops polling after a 401', async () => {
  const { client, server, advanceSeconds } = await startClient();
  server.error = new ApiError(401, 'unauthorized', 'Sign in to continue.');

  await advanceSeconds(100);

  expect(server.requestTimesSec).toEqual([15]);
  expect(client.status.getState().failure).toBe('unauthorized');
});

it('polls every 15 minutes in the background', async () => {
  const { client, server, advanceSeconds } = await startClient();

  client.setForeground(false);
  await advanceSeconds(1000);

  expect(server.requestTimesSec).toEqual([0, 900]);
});

it('sends nothing after stop', async () => {
  const { client, server, advanceSeconds } = await startClient();

  await client.stop();
  await client.syncNow();
  await advanceSeconds(60);

  expect(server.requestTimesSec).toEqual([]);
});
