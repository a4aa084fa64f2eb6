import type { SyncStateStorage } from '@sidehill/core/sync';
import type { AccountDatabase } from './accountDatabase';

export function createSyncStateStorage({ syncState }: AccountDatabase): SyncStateStorage {
  return {
    getItem: async (key) => (await syncState.get(key))?.value ?? null,
    async setItem(key, value) {
      await syncState.put({ key, value });
    },
  };
}
