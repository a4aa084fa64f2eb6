import { fetchPeers, updateViewers } from '@sidehill/core/share';
import { migrateDatabase } from '@sidehill/db/migrate';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  canStartCluster,
  type PostgresCluster,
  startPostgresCluster,
} from '../__tests__/postgresCluster';
import { createAcceptedShare, START_MS } from '../share/__tests__/shareFixture';
import { createDevice, sortById } from '../sync/__tests__/device';
import { createCompleteRestoreCommand } from './completeRestore';

const DATABASE_NAME = 'sidehill';
const DUMP_FILE_NAME = 'sidehill.dump';

describe.runIf(canStartCluster)('after pg_restore and complete-restore', () => {
  const clock = createFakeClock(START_MS);
  let cluster: PostgresCluster;
  let server: TestServer;

  beforeAll(async () => {
    cluster = await startPostgresCluster();
    await cluster.runProgram('createdb', DATABASE_NAME);
    server = await startTestServer({ databaseUrl: cluster.getDatabaseUrl(DATABASE_NAME), clock });
    await migrateDatabase(server.database);
    vi.stubEnv('DATABASE_URL', server.databaseUrl);
    vi.spyOn(console, 'log').mockReturnValue();
  });

  afterAll(async () => {
    await server?.stop();
    await cluster.remove();
  });

  function createBackup() {
    return cluster.runProgram('pg_dump', '-Fc', `--file=${DUMP_FILE_NAME}`, DATABASE_NAME);
  }

  async function restoreBackup() {
    const { databaseUrl, port } = server;
    await server.stop();
    await cluster.runProgram('dropdb', '--force', DATABASE_NAME);
    await cluster.runProgram('createdb', DATABASE_NAME);
    await cluster.runProgram('pg_restore', `--dbname=${DATABASE_NAME}`, DUMP_FILE_NAME);
    await createCompleteRestoreCommand().parseAsync([], { from: 'user' });
    server = await startTestServer({ databaseUrl, port, clock });
  }

  it('devices exchange the records that they saved before and after the restore', async () => {
    const { token } = await server.createAccount();
    const phone = createDevice(server.url, token, clock);
    const desktop = createDevice(server.url, token, clock);
    await createBackup();
    const lostMarker = phone.saveMarker(buildMarker());
    await phone.syncNow();

    await restoreBackup();
    const newMarker = desktop.saveMarker(buildMarker());
    for (const device of [desktop, phone, desktop]) await device.syncNow();

    const expected = sortById([lostMarker, newMarker]);
    expect([phone.listRecords(), desktop.listRecords()]).toEqual([expected, expected]);
  });

  it('a viewer who was removed after the backup receives no position', async () => {
    const { owner, viewer, session, publishLatitude } = await createAcceptedShare(server);
    await createBackup();
    await updateViewers(owner.api, session.id, { viewerIds: [], revision: 1 });

    await restoreBackup();
    await Promise.allSettled([publishLatitude(45)]);

    expect(await fetchPeers(viewer.api)).toEqual([]);
  });
});
