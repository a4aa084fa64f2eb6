import { expect, it } from 'vitest';
import type { SyncStatus } from './status';
import { describeSyncStatus } from './statusText';

const SYNCED: SyncStatus = {
  pendingCount: 0,
  rejectedChanges: [],
  isSyncing: false,
  lastSyncedAtMs: 0,
  failure: null,
  hasUnreadableChanges: false,
};

it.each<[Partial<SyncStatus>, string]>([
  [{}, 'Everything is synced'],
  [{ pendingCount: 1200 }, '1,200 changes waiting to sync'],
  [
    { rejectedChanges: [{ type: 'photo', id: '', recordName: '', reason: '' }] },
    "1 change didn't sync",
  ],
  [{ failure: 'unreachable' }, 'No changes waiting'],
])('titles %o as "%s"', (status, expected) => {
  expect(describeSyncStatus({ ...SYNCED, ...status }, 0).title).toBe(expected);
});

it('gives the age of the last sync', () => {
  expect(describeSyncStatus(SYNCED, 6 * 86_400_000).lastSynced).toBe('Last synced 6 days ago');
});
