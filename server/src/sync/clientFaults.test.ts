import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buildJpegBytes, buildMarker } from '@sidehill/dev/testing/recordFixtures';
import { startServerProcess } from '@sidehill/dev/testing/serverProcess';
import type { TestServer } from '@sidehill/dev/testing/testServer';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createDevice, listServerRecords, OFFLINE, sortById } from './__tests__/device';
import { it } from './__tests__/fixtures';
import { rotateSyncEpoch } from './cursor';

const SYNC_TABLE_NAMES = ['records', 'photos', 'track_points', 'sync_epoch'];

/** Copies the sync tables, and returns the function that restores the copy. */
async function createBackup({ database }: TestServer) {
  for (const name of SYNC_TABLE_NAMES)
    await database.execute(`create table ${name}_backup as table ${name}`);
  return async () => {
    for (const name of SYNC_TABLE_NAMES) {
      await database.execute(
        `truncate ${name}; insert into ${name} table ${name}_backup; drop table ${name}_backup`,
      );
    }
  };
}

/** Returns the URL of a server that answers every request with 200 and a sign-in page. */
async function startCaptivePortal() {
  const portal = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>Motel Wi-Fi</html>');
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void portal.close());
  return `http://127.0.0.1:${(portal.address() as AddressInfo).port}`;
}

it('delivers every other record after a timeout, a 401 and one rejection', async ({
  phone,
  server,
  account,
}) => {
  phone.saveMarker({ ...buildMarker(), lat: 91 });
  const validMarkers = [phone.saveMarker(buildMarker()), phone.saveMarker(buildMarker())];
  await phone.syncThrough(OFFLINE);
  phone.token = 'expired';
  await phone.syncNow();

  phone.token = account.token;
  await phone.syncNow();

  expect(await listServerRecords(server.url, account.token)).toEqual(sortById(validMarkers));
  expect(phone.getStatus().rejectedChanges).toHaveLength(1);
});

it('loses nothing when the server is killed during a push', async ({ server, account, phone }) => {
  const crashingServer = await startServerProcess({ databaseUrl: server.databaseUrl });
  onTestFinished(crashingServer.stop);
  phone.serverUrl = crashingServer.url;
  const acknowledged = phone.saveMarker(buildMarker());
  await phone.syncNow();
  const interrupted = phone.saveMarker(buildMarker());

  // The table lock holds the push inside its transaction until the process is dead.
  await server.database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table records in exclusive mode`);
    const interruptedSync = phone.syncNow();
    const waitingLocks = sql`select from pg_locks where relation = 'records'::regclass and not granted`;
    await vi.waitUntil(async () => (await server.database.execute(waitingLocks)).rowCount, 60_000);
    await crashingServer.kill();
    await interruptedSync;
  });
  expect(phone.getStatus()).toMatchObject({ pendingCount: 1, failure: 'unreachable' });
  await crashingServer.restart();
  await phone.syncNow();

  expect(await listServerRecords(server.url, account.token)).toEqual(
    sortById([acknowledged, interrupted]),
  );
});

describe('a server restored from an older backup', () => {
  it('gets back the records, deletes and photos that it had acknowledged', async ({
    server,
    account,
    clock,
    phone,
  }) => {
    const oldMarker = phone.saveMarker(buildMarker());
    await phone.syncNow();
    const restoreBackup = await createBackup(server);
    const photoId = crypto.randomUUID();
    phone.storage.photos.set(photoId, buildJpegBytes());
    const newMarker = phone.saveMarker(buildMarker({ photoId }));
    const deletedMarker = phone.saveMarker({ ...oldMarker, deletedAt: oldMarker.updatedAt });
    await phone.syncNow();

    await restoreBackup();
    await rotateSyncEpoch(server.database);
    await phone.syncNow();
    const newDevice = createDevice(server.url, account.token, clock);
    await newDevice.syncNow();

    expect(newDevice.listRecords()).toEqual(sortById([newMarker, deletedMarker]));
    expect([...newDevice.storage.photos.keys()]).toEqual([photoId]);
  });

  it('delivers new writes that reuse the sequence numbers of lost ones', async ({
    server,
    phone,
    desktop,
  }) => {
    const restoreBackup = await createBackup(server);
    const lostMarker = phone.saveMarker(buildMarker());
    await phone.syncNow();
    await restoreBackup();
    await rotateSyncEpoch(server.database);

    const newMarker = desktop.saveMarker(buildMarker());
    await desktop.syncNow();
    await phone.syncNow();

    expect(phone.listRecords()).toEqual(sortById([lostMarker, newMarker]));
  });
});

describe('a captive portal', () => {
  it('does not acknowledge a push', async ({ phone }) => {
    phone.serverUrl = await startCaptivePortal();
    phone.saveMarker(buildMarker());

    await phone.syncNow();

    expect(phone.getStatus()).toMatchObject({ pendingCount: 1, failure: 'unreachable' });
  });

  it('does not get its page stored as a photo', async ({ phone, desktop }) => {
    const portalUrl = await startCaptivePortal();
    const photoId = crypto.randomUUID();
    desktop.storage.photos.set(photoId, buildJpegBytes());
    desktop.saveMarker(buildMarker({ photoId }));
    await desktop.syncNow();

    await phone.syncThrough((request, forwardRequest) => {
      if (request.path.startsWith('/photos')) phone.serverUrl = portalUrl;
      return forwardRequest();
    });

    expect(phone.storage.photos.size).toBe(0);
    expect(phone.getStatus().failure).toBe('unreachable');
  });
});

it.for([
  ['queue', '{"pending":[{"type":"mar'],
  ['queue', '{"pending":[{"type":"marker","id":7},null],"rejected":[]}'],
  ['queue', `{"pending":[{"type":"marker","id":"${crypto.randomUUID()}"}],"rejected":[]}`],
  ['cursor', '{"cursor":"garbage","lastSyncedAtMs":null}'],
  ['clock', '\0\0\0'],
] as const)(
  'delivers every change despite a corrupt %s value (%#)',
  async ([key, value], { phone, server, account }) => {
    const marker = phone.saveMarker(buildMarker());
    await phone.restart();
    phone.storage.stateValues.set(key, value);

    await phone.syncNow();

    expect(await listServerRecords(server.url, account.token)).toEqual([marker]);
    expect(phone.getStatus()).toMatchObject({ pendingCount: 0, failure: null });
  },
);

it('reports a full disk, and pulls the same page again when there is space', async ({
  phone,
  desktop,
}) => {
  const marker = desktop.saveMarker(buildMarker());
  await desktop.syncNow();
  phone.remainingWriteCount = 0;
  await phone.syncNow();
  expect(phone.getStatus().failure).toBe('storage');

  phone.remainingWriteCount = Infinity;
  await phone.syncNow();

  expect(phone.listRecords()).toEqual([marker]);
});
