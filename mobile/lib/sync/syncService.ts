import { createSyncClient, type SyncClient } from '@sidehill/core/sync';
import type { RecordCache } from '@/lib/records/recordCache';
import type { AccountContext } from '@/lib/services/context';
import type { TrackSummaryService } from '@/lib/tracks/trackSummaryService';
import { createAttachmentStorage } from './attachmentStorage';
import { createRecordStorage } from './recordStorage';

/** Syncs the account at launch, on reconnect, on foreground and after a new sign-in. */
export function createSyncService(
  context: AccountContext,
  recordCache: RecordCache,
  trackSummaries: TrackSummaryService,
): SyncClient {
  const { adapters, addCleanup, api, connectivity, database, keyValueStorage, session } = context;
  const client = createSyncClient({
    api,
    clock: adapters.clock,
    records: createRecordStorage(database, recordCache),
    attachments: createAttachmentStorage(context, trackSummaries),
    state: {
      getItem: (key) => keyValueStorage.getItem(`sync/${key}`),
      setItem: (key, value) => keyValueStorage.setItem(`sync/${key}`, value),
    },
  });

  addCleanup(client.stop);
  addCleanup(adapters.appActivity.subscribe(client.setForeground));
  addCleanup(
    connectivity.store.subscribe(({ isOnline }) => {
      // A sync's own first response reports a reconnect too, which must not start another sync.
      if (isOnline && !client.status.getState().isSyncing) void client.syncNow();
    }),
  );
  addCleanup(
    session.store.subscribe(({ token }, previous) => {
      if (token !== null && token !== previous.token) void client.syncNow();
    }),
  );

  client.setForeground(adapters.appActivity.isInForeground());
  return client;
}
