import { buildMarker, buildShape } from '@sidehill/dev/testing/recordFixtures';
import { createShiftableClock } from '@sidehill/dev/testing/shiftableClock';
import { describe, expect } from 'vitest';
import {
  createDevice,
  listServerRecords,
  LOSING_RESPONSES,
  OFFLINE,
  ONLINE,
  sortById,
} from './__tests__/device';
import { it } from './__tests__/fixtures';

const DAY_MS = 86_400_000;
const DELETED_AT = '2025-10-03T00:00:00.000Z';

describe('records', () => {
  it('delivers a delete to the other device', async ({ phone, desktop }) => {
    const marker = phone.saveMarker(buildMarker());
    await phone.syncNow();
    await desktop.syncNow();

    phone.saveMarker({ ...marker, deletedAt: DELETED_AT });
    await phone.syncNow();
    await desktop.syncNow();

    expect(desktop.listRecords()).toMatchObject([{ id: marker.id, deletedAt: DELETED_AT }]);
  });

  it('delivers a queue of more than 500 changes', async ({ phone, desktop }) => {
    const markers = Array.from({ length: 1200 }, () => phone.saveMarker(buildMarker()));

    await phone.syncNow();
    await desktop.syncNow();

    expect(desktop.listRecords()).toEqual(sortById(markers));
  });

  it('delivers a queue of more than 8 MB', async ({ phone }) => {
    const coords = new Array(90_000).fill([-110.123456, 45.123456]);
    for (let index = 0; index < 4; index++)
      phone.saveRecord({ type: 'shape', record: { ...buildShape(), coords } });

    await phone.syncNow();

    expect(phone.getStatus()).toMatchObject({
      pendingCount: 0,
      rejectedChanges: [],
      failure: null,
    });
  });

  it('keeps an edit that is made during a push queued', async ({ phone }) => {
    const marker = phone.saveMarker(buildMarker());

    await phone.syncThrough((_request, forwardRequest) => {
      phone.network = ONLINE;
      phone.saveMarker({ ...marker, name: 'Edited' });
      return forwardRequest();
    });

    expect(phone.listRecords()).toMatchObject([{ name: 'Edited' }]);
    expect(phone.getStatus().pendingCount).toBe(1);
  });

  it('does not undo a later delete when it retries a push', async ({ phone, desktop }) => {
    const marker = phone.saveMarker(buildMarker());
    await phone.syncThrough(LOSING_RESPONSES);
    await desktop.syncNow();
    desktop.saveMarker({ ...marker, deletedAt: DELETED_AT });
    await desktop.syncNow();

    await phone.syncNow();

    expect(phone.listRecords()).toMatchObject([{ deletedAt: DELETED_AT }]);
  });

  it('sends a row that a crash kept out of the queue', async ({ phone, desktop }) => {
    const { record } = phone.writeRecord({ type: 'marker', record: buildMarker() });

    await phone.restart();
    await phone.syncNow();
    await desktop.syncNow();

    expect(desktop.listRecords()).toEqual([record]);
  });

  it('keeps every stored value under 2 MB with 50,000 queued changes', async ({ phone }) => {
    const marker = buildMarker();
    for (let index = 0; index < 50_000; index++)
      phone.saveMarker({ ...marker, id: crypto.randomUUID() });
    await phone.syncThrough(OFFLINE);

    await phone.restart();
    await phone.syncThrough(OFFLINE);

    expect(phone.getStatus().pendingCount).toBe(50_000);
    expect([...phone.storage.stateValues.values()].join('').length).toBeLessThan(2_000_000);
  });
});

describe('a rejected change', () => {
  const invalidMarker = { ...buildMarker({ name: 'Off the map' }), lat: 91 };

  it('stays listed with its reason after a restart', async ({ phone }) => {
    phone.saveMarker(invalidMarker);
    await phone.syncNow();

    await phone.restart();
    await phone.syncThrough(OFFLINE);

    expect(phone.getStatus().rejectedChanges).toMatchObject([
      { recordName: 'Off the map', reason: expect.stringContaining('lat') },
    ]);
  });

  it('is sent again after an edit', async ({ phone, server, account }) => {
    phone.saveMarker(invalidMarker);
    await phone.syncNow();

    const corrected = phone.saveMarker({ ...invalidMarker, lat: 45 });
    await phone.syncNow();

    expect(await listServerRecords(server.url, account.token)).toEqual([corrected]);
    expect(phone.getStatus().rejectedChanges).toEqual([]);
  });
});

describe('a skewed clock', () => {
  it.for([DAY_MS, -DAY_MS])(
    'is corrected by %i ms, also offline after a restart',
    async (skewMs, { server, account, clock }) => {
      const deviceClock = createShiftableClock(clock);
      deviceClock.shiftTime(skewMs);
      const device = createDevice(server.url, account.token, deviceClock);
      await device.syncNow();

      await device.restart();
      await device.syncThrough(OFFLINE);
      await device.client.stop();

      expect(device.client.getNowMs()).toBe(clock.getNowMs());
    },
  );

  it('has its future edits restamped with their true time', async ({ server, account, clock }) => {
    const deviceClock = createShiftableClock(clock);
    deviceClock.shiftTime(DAY_MS);
    const device = createDevice(server.url, account.token, deviceClock);
    const editTime = new Date(clock.getNowMs()).toISOString();
    device.writeRecord({ type: 'marker', record: buildMarker() });
    clock.advanceTime(3_600_000);

    await device.syncNow();
    await device.client.stop();

    expect(await listServerRecords(server.url, account.token)).toMatchObject([
      { updatedAt: editTime },
    ]);
  });
});
