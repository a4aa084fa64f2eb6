import type { ApiClient } from '@sidehill/core/api';
import { pushChanges } from '@sidehill/core/sync';
import { migrateDatabase } from '@sidehill/db/migrate';
import { records } from '@sidehill/db/schema/sync';
import { startDatabaseProxy } from '@sidehill/dev/testing/databaseProxy';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import { createTemporaryDatabase } from '@sidehill/dev/testing/temporaryDatabase';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { canStartCluster, startPostgresCluster, type StopMode } from './__tests__/postgresCluster';
import { createLogger } from './logger';
import {
  createAcceptedShare,
  openPeerSocket,
  START_MS,
  waitForLatitudes,
} from './share/__tests__/shareFixture';

/** Twice the size of the connection pool. */
const WRITER_COUNT = 20;
const RESTART_COUNT = 3;
const LISTEN_RETRY_DELAY_MS = 1000;

interface RestartableDatabase {
  url: string;
  stop(): Promise<void>;
  start(): Promise<void>;
  remove(): Promise<void>;
}

async function startClusterDatabase(mode: StopMode): Promise<RestartableDatabase> {
  const cluster = await startPostgresCluster();
  return { ...cluster, url: cluster.getDatabaseUrl('postgres'), stop: () => cluster.stop(mode) };
}

async function startProxiedDatabase(): Promise<RestartableDatabase> {
  const temporaryDatabase = await createTemporaryDatabase();
  const { url, stop, restart } = await startDatabaseProxy(temporaryDatabase.url);
  return { url, stop, start: restart, remove: () => stop().then(temporaryDatabase.drop) };
}

/** Pushes new markers concurrently until `stop` is called. */
function startWriters(api: ApiClient) {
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
  return vi.waitUntil(() => results.length >= expectedLength, { timeout: 60_000 });
}

function defineRestartTests(startDatabase: () => Promise<RestartableDatabase>) {
  // It never advances as far as a heartbeat, so each socket message comes from a notification.
  const clock = createFakeClock(START_MS);
  let database: RestartableDatabase;
  let server: TestServer;

  beforeAll(async () => {
    database = await startDatabase();
    const logger = createLogger('silent');
    server = await startTestServer({ databaseUrl: database.url, clock, logger });
    await migrateDatabase(server.database);
  });

  afterAll(async () => {
    await server?.stop();
    await database.remove();
  });

  async function restartUnderLoad() {
    const writers = startWriters(server.createApiClient((await server.createAccount()).token));
    await waitForMoreResults(writers.acknowledgedIds);
    for (let restartIndex = 0; restartIndex < RESTART_COUNT; restartIndex++) {
      await database.stop();
      await waitForMoreResults(writers.errorCodes);
      clock.advanceTime(LISTEN_RETRY_DELAY_MS);
      await waitForMoreResults(writers.errorCodes);
      await database.start();
      await waitForMoreResults(writers.acknowledgedIds);
      clock.advanceTime(LISTEN_RETRY_DELAY_MS);
    }
    await writers.stop();
    return writers;
  }

  it('keeps every acknowledged write', async () => {
    const { acknowledgedIds } = await restartUnderLoad();

    const rows = await server.database.select({ id: records.id }).from(records);
    expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('reports each failed write as temporary', async () => {
    const { errorCodes } = await restartUnderLoad();

    expect(new Set(errorCodes)).toEqual(new Set(['database_unavailable']));
  });

  it('resumes live sharing on a socket that stayed open', async () => {
    const { viewer, publishLatitude } = await createAcceptedShare(server);
    const socket = await openPeerSocket(server, viewer);

    await restartUnderLoad();

    for (const lat of [45, 45.1]) {
      await publishLatitude(lat);
      await waitForLatitudes(socket, [lat]);
    }
  });
}

describe.runIf(canStartCluster)('PostgreSQL shuts down and starts under load', () =>
  defineRestartTests(() => startClusterDatabase('fast')),
);

describe.runIf(canStartCluster)('PostgreSQL crashes and recovers under load', () =>
  defineRestartTests(() => startClusterDatabase('immediate')),
);

describe('the network to PostgreSQL fails and recovers under load', () =>
  defineRestartTests(startProxiedDatabase));
