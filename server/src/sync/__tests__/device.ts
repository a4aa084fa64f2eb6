import {
  type ApiClient,
  type ApiRequest,
  createApiClient,
  UnreachableError,
} from '@sidehill/core/api';
import type { Clock } from '@sidehill/core/clock';
import { calculateUpdatedAt, type Marker } from '@sidehill/core/records';
import {
  type Change,
  createSyncClient,
  formatRecordKey,
  getRecordKey,
  pullChanges,
} from '@sidehill/core/sync';
import { createMemorySyncStorage } from '@sidehill/dev/testing/memorySyncStorage';

/** Intercepts a device's requests. `forwardRequest` sends `request` and returns the response. */
export type Network = (
  request: ApiRequest<unknown>,
  forwardRequest: () => Promise<unknown>,
) => Promise<unknown>;

export const ONLINE: Network = (_request, forwardRequest) => forwardRequest();
export const OFFLINE: Network = () => Promise.reject(new UnreachableError('No network'));
export const LOSING_RESPONSES: Network = (request, forwardRequest) =>
  forwardRequest().then(() => OFFLINE(request, forwardRequest));

export type Device = ReturnType<typeof createDevice>;

/** Returns a sync client on in-memory storage, with the faults of its device under test control. */
export function createDevice(serverUrl: string, token: string, clock: Clock) {
  const storage = createMemorySyncStorage(() => {
    if (device.remainingWriteCount === 0) throw new Error('The device cannot write');
    device.remainingWriteCount -= 1;
  });

  const api: ApiClient = {
    baseUrl: serverUrl,
    sendRequest<Result>(request: ApiRequest<Result>) {
      device.requests.push(`${request.method} ${request.path}`);
      const forwardRequest = () =>
        createApiClient({ baseUrl: device.serverUrl, getToken: () => device.token }).sendRequest(
          request,
        );
      return device.network(request, forwardRequest) as Promise<Result>;
    },
  };

  /** Writes a row as the apps do, without queueing it. */
  function writeRecord<Item extends Change>(change: Item): Item {
    const key = formatRecordKey(change);
    const previous = storage.rows.get(key);
    const updatedAt = calculateUpdatedAt(device.client.getNowMs(), previous?.record.updatedAt);
    const stamped = { ...change, record: { ...change.record, updatedAt } };
    storage.rows.set(key, { ...stamped, syncedUpdatedAt: previous?.syncedUpdatedAt ?? null });
    return stamped;
  }

  function saveRecord<Item extends Change>(change: Item): Item {
    const stamped = writeRecord(change);
    device.client.enqueueRecords([getRecordKey(change)]);
    return stamped;
  }

  const device = {
    serverUrl,
    token,
    storage,
    network: ONLINE,
    remainingWriteCount: Infinity,
    requests: [] as string[],
    client: createSyncClient({ ...storage, api, clock }),
    writeRecord,
    saveRecord,
    saveMarker: (record: Marker) => saveRecord({ type: 'marker', record }).record,
    syncNow: () => device.client.syncNow(),
    getStatus: () => device.client.status.getState(),
    listRecords: () => sortById([...storage.rows.values()].map(({ record }) => record)),
    async syncThrough(network: Network) {
      device.network = network;
      await device.syncNow();
      device.network = ONLINE;
    },
    /** Discards everything that is not in storage. */
    async restart() {
      await device.client.stop();
      device.remainingWriteCount = Infinity;
      device.client = createSyncClient({ ...storage, api, clock });
    },
  };
  return device;
}

export async function listServerRecords(serverUrl: string, token: string) {
  const api = createApiClient({ baseUrl: serverUrl, getToken: () => token });
  let page = await pullChanges(api, null);
  const changes = [...page.changes];
  while (page.hasMore) {
    page = await pullChanges(api, page.cursor);
    changes.push(...page.changes);
  }
  return sortById(changes.map(({ record }) => record));
}

export function sortById<Item extends { id: string }>(records: Item[]): Item[] {
  return records.toSorted((left, right) => left.id.localeCompare(right.id));
}
