import { createApiClient } from '@sidehill/core/api';
import { pullChanges } from '@sidehill/core/sync';
import { createFakeNetwork } from '@sidehill/dev/mobile/fakes/network';
import { waitFor } from '@testing-library/react-native';

/** Returns a client that reaches the server as another of the user's devices would. */
export function createOtherDeviceClient(server, token) {
  return createApiClient({
    baseUrl: server.url,
    getToken: () => token,
    httpAdapter: createFakeNetwork().httpAdapter,
  });
}

export async function listServerRecords(server, token) {
  const { changes } = await pullChanges(createOtherDeviceClient(server, token), null);
  return changes.map(({ record }) => record);
}

export function waitUntilSynced(phone) {
  const syncedStatus = {
    pendingCount: 0,
    isSyncing: false,
    failure: null,
    lastSyncedAtMs: expect.any(Number),
  };
  return waitFor(() => expect(phone.account.sync.status.getState()).toMatchObject(syncedStatus));
}
