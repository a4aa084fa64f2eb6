import type { ApiClient } from '../api';
import type { Clock } from '../clock';
import type { SyncQueue } from './queue';
import type { ServerClock } from './serverClock';
import type { AttachmentStorage, RecordStorage, SyncStateStorage } from './storage';

export interface SyncDependencies {
  api: ApiClient;
  clock: Clock;
  records: RecordStorage;
  attachments: AttachmentStorage;
  state: SyncStateStorage;
}

/** The dependencies and state that every sync step receives. */
export interface SyncContext extends SyncDependencies {
  queue: SyncQueue;
  serverClock: ServerClock;
}
