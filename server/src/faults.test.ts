import { fetchAccount, requestMagicLink, signIn } from '@sidehill/core/account';
import { pushChanges } from '@sidehill/core/sync';
import { records } from '@sidehill/db/schema/sync';
import { type DatabaseProxy, startDatabaseProxy } from '@sidehill/dev/testing/databaseProxy';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '@sidehill/dev/testing/temporaryDatabase';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { sendRequest } from './__tests__/http';
import { createLogger } from './logger';

/** Twice the size of the connection pool. */
const WRITER_COUNT = 20;
const WAIT_OPTIONS = { timeout: 60_000 };
let temporaryDatabase: TemporaryDatabase;
let proxy: DatabaseProxy;
let server: TestServer;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  proxy = await startDatabaseProxy(temporaryDatabase.url);
  server = await startTestServer({ databaseUrl: proxy.url, logger: createLogger('silent') });
});

afterAll(async () => {
  await server.stop();
  await proxy.stop();
  await temporaryDatabase.drop();
});

/** Pushes new markers concurrently until `stop` is called. */
function startWriters(token: string) {
  const api = server.createApiClient(token);
  const acknowledgedIds: string[] = [];
  const errorCodes: string[] = [];
  let isStopped = false;

  async function pushMarkers() {
    while (!isStopped) {
      const record = buildMarker();
      await pushChanges(api, [{ type: 'marker', record }]).then(
        () => acknowledgedIds.push(record.id),
        (error) => errorCodes.push(error.code),
      );
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, pushMarkers);
  return {
    acknowledgedIds,
    errorCodes,
    async stop() {
      isStopped = true;
      await Promise.all(writers);
    },
  };
}

function waitForMoreResults(results: unknown[]) {
  const expectedLength = results.length + WRITER_COUNT;
  return vi.waitUntil(() => results.length >= expectedLength, WAIT_OPTIONS);
}

describe('PostgreSQL restarts three times under load', () => {
  let writers: ReturnType<typeof startWriters>;

  beforeAll(async () => {
    writers = startWriters((await server.createAccount()).token);
    await waitForMoreResults(writers.acknowledgedIds);
    for (let restartCount = 0; restartCount < 3; restartCount++) {
      await proxy.stop();
      await waitForMoreResults(writers.errorCodes);
      await proxy.restart();
      await waitForMoreResults(writers.acknowledgedIds);
    }
    await writers.stop();
  });

  it('keeps every acknowledged write', async () => {
    const rows = await temporaryDatabase.database.select({ id: records.id }).from(records);

    expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(writers.acknowledgedIds));
  });

  it('reports each failed write as temporary', () => {
    expect(new Set(writers.errorCodes)).toEqual(new Set(['database_unavailable']));
  });
});

describe('PostgreSQL is down', () => {
  async function stopDatabase() {
    onTestFinished(proxy.restart);
    await proxy.stop();
  }

  it('answers 503 and not 401, so that clients keep their session', async () => {
    const { token } = await server.createAccount();
    await stopDatabase();

    await expect(fetchAccount(server.createApiClient(token))).rejects.toMatchObject({
      status: 503,
      message: 'Sidehill is temporarily unavailable. Try again in a minute.',
    });
  });

  it.each([
    ['/health', 503],
    ['/styles/topo.json', 200],
  ])('answers %s with status %i', async (path, expectedStatus) => {
    await stopDatabase();

    expect((await sendRequest(server, `GET ${path}`)).status).toBe(expectedStatus);
  });

  it('releases a pooled connection that is lost at the start of a transaction', async () => {
    await server.database.execute(sql`select 1`);

    const stopped = stopDatabase();
    await expect(server.database.transaction(vi.fn())).rejects.toThrow('begin');
    await stopped;

    await expect.poll(() => server.database.$client.totalCount, WAIT_OPTIONS).toBe(0);
  });
});

describe('the SMTP server is down', () => {
  beforeAll(() => server.inbox.stop());

  it('tells the user that the e-mail was not sent', async () => {
    const request = requestMagicLink(server.createApiClient(), { email: 'hunter@example.com' });

    await expect(request).rejects.toThrow("We couldn't send the e-mail");
  });

  it('still signs in with a password', async () => {
    const { email, password, user } = await server.createAccount();

    await expect(signIn(server.createApiClient(), { email, password })).resolves.toMatchObject({
      user,
    });
  });
});
