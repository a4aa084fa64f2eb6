import type { Marker } from '@sidehill/core/records';
import { describeSyncStatus } from '@sidehill/core/sync';
import { records } from '@sidehill/db/schema/sync';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import type { TestServer } from '@sidehill/dev/testing/testServer';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { it as itWithDevices } from './__tests__/fixtures';

function storeWithIcon(server: TestServer, marker: Marker, icon: string) {
  return server.database
    .update(records)
    .set({ data: { ...marker, icon } as Marker })
    .where(eq(records.id, marker.id));
}

/** `newerMarker` is on the server with an icon that only a newer version of the app knows. */
const it = itWithDevices.extend<{ newerMarker: Marker }>({
  async newerMarker({ server, desktop }, provide) {
    const marker = desktop.saveMarker(buildMarker());
    await desktop.syncNow();
    await storeWithIcon(server, marker, 'moose');
    await provide(marker);
  },
});

it('pulls the records after an unreadable one', async ({ phone, desktop, newerMarker }) => {
  const laterMarker = desktop.saveMarker({ ...newerMarker, id: crypto.randomUUID() });
  await desktop.syncNow();

  await phone.syncNow();

  expect(phone.listRecords()).toEqual([laterMarker]);
});

it('completes a push that an unreadable record supersedes', async ({ phone, newerMarker }) => {
  phone.saveMarker(newerMarker);
  phone.saveMarker(buildMarker());

  await phone.syncNow();

  expect(describeSyncStatus(phone.getStatus(), 0)).toMatchObject({
    title: 'No changes waiting',
    failure: expect.stringContaining('Update Sidehill'),
  });
});

it('gets the record at the first launch that can read it', async ({
  server,
  phone,
  newerMarker,
}) => {
  await phone.syncNow();
  await storeWithIcon(server, newerMarker, newerMarker.icon);

  await phone.restart();
  await phone.syncNow();

  expect(phone.listRecords()).toEqual([newerMarker]);
  expect(phone.getStatus().hasUnreadableChanges).toBe(false);
});
