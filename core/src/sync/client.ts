import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api';
import { syncAttachments } from './attachmentSync';
import type { SyncContext, SyncDependencies } from './context';
import {
  BACKGROUND_SCHEDULE,
  calculateRetryDelayMs,
  CHANGE_DEBOUNCE_MS,
  FOREGROUND_SCHEDULE,
  MAX_ATTACHMENT_RETRY_DELAY_MS,
} from './delays';
import { createDownloads } from './downloads';
import { readCheckpoint, rewindToUnreadableChanges } from './pull';
import { createSyncQueue } from './queue';
import { enqueueUnsyncedRecords, syncRecords } from './recordSync';
import { createSerialTask } from './serialTask';
import { createServerClock } from './serverClock';
import {
  classifyFailure,
  createSyncStatusStore,
  type SyncFailure,
  type SyncStatus,
} from './status';
import type { RecordKey } from './storage';

/** Syncs one account. No method rejects: a failure appears in `status`. */
export interface SyncClient {
  readonly status: StoreApi<SyncStatus>;
  /** Returns the time for `calculateUpdatedAt`: the device's, corrected to the server's. */
  getNowMs(): number;
  /** Queues records that were just written, and syncs shortly. Their attachments follow. */
  enqueueRecords(keys: RecordKey[]): void;
  /**
   * Queues every unsynced row and syncs, then keeps polling. Call it at launch, on reconnect and
   * after a new sign-in, since a 401 response ends the polling.
   */
  syncNow(): Promise<void>;
  retryRejected(): Promise<void>;
  /**
   * Polls rarely in the background. It syncs at once either way, since the system may suspend a
   * background app before its next timer fires.
   */
  setForeground(isForeground: boolean): void;
  /**
   * Cancels all requests permanently, and resolves when storage is no longer in use. Call it before
   * `api` gets another account's token.
   */
  stop(): Promise<void>;
}

interface RetryState {
  failure: SyncFailure | null;
  failureCount: number;
}

export function createSyncClient(dependencies: SyncDependencies): SyncClient {
  const { clock, records, state } = dependencies;
  const abortController = new AbortController();
  const status = createSyncStatusStore();
  const queue = createSyncQueue(state, status.setState);
  const serverClock = createServerClock(clock, state);
  const api = bindAbortSignal(dependencies.api, abortController.signal);
  const context: SyncContext = { ...dependencies, api, queue, serverClock };
  const downloads = createDownloads(context);

  // Two tasks, so that a slow photo never delays a record.
  const recordTask = createSerialTask(clock, runRecordSync);
  const attachmentTask = createSerialTask(clock, runAttachmentSync);
  const recordRetryState: RetryState = { failure: null, failureCount: 0 };
  const attachmentRetryState: RetryState = { failure: null, failureCount: 0 };
  let schedule = FOREGROUND_SCHEDULE;
  let isLoaded = false;
  let shouldScanRows = true;
  let hasNewChanges = false;

  async function loadState(): Promise<void> {
    await serverClock.loadOffset();
    await queue.loadEntries();
    await rewindToUnreadableChanges(state);
    status.setState({ lastSyncedAtMs: (await readCheckpoint(state))?.lastSyncedAtMs ?? null });
    downloads.addKeys(await records.listReferencedAttachments());
    isLoaded = true;
  }

  async function runAttempt(retryState: RetryState, runSync: () => Promise<void>): Promise<void> {
    try {
      await runSync().finally(queue.saveEntries);
      retryState.failure = null;
      retryState.failureCount = 0;
    } catch (error) {
      if (abortController.signal.aborted) return;
      retryState.failure = classifyFailure(error);
      retryState.failureCount += 1;
    }
    status.setState({ failure: recordRetryState.failure ?? attachmentRetryState.failure });
  }

  async function runRecordSync(): Promise<void> {
    hasNewChanges = false;
    status.setState({ isSyncing: true });
    await runAttempt(recordRetryState, async () => {
      if (!isLoaded) await loadState();
      if (shouldScanRows) await enqueueUnsyncedRecords(context);
      shouldScanRows = false;
      await syncRecords(context, downloads);
      const hasUnreadableChanges = (await readCheckpoint(state))?.retryCursor !== undefined;
      status.setState({ lastSyncedAtMs: clock.getNowMs(), hasUnreadableChanges });
    });
    status.setState({ isSyncing: false });
    if (recordRetryState.failure !== 'unauthorized') recordTask.runAfter(getNextDelayMs());
    if (status.getState().failure === null) void attachmentTask.runNow();
  }

  function getNextDelayMs(): number {
    if (hasNewChanges) return CHANGE_DEBOUNCE_MS;
    if (recordRetryState.failureCount === 0) return schedule.pollIntervalMs;
    return calculateRetryDelayMs(recordRetryState.failureCount, schedule.maxRetryDelayMs);
  }

  async function runAttachmentSync(): Promise<void> {
    await runAttempt(attachmentRetryState, () => syncAttachments(context, downloads, canTransfer));
    const { failureCount } = attachmentRetryState;
    if (failureCount === 0) return;
    attachmentTask.runAfter(calculateRetryDelayMs(failureCount, MAX_ATTACHMENT_RETRY_DELAY_MS));
  }

  function canTransfer(): boolean {
    return !hasNewChanges && recordRetryState.failure === null && !abortController.signal.aborted;
  }

  async function syncNow(): Promise<void> {
    shouldScanRows = true;
    await recordTask.runNow();
    await attachmentTask.runNow();
  }

  return {
    status,
    syncNow,
    getNowMs: serverClock.getNowMs,
    enqueueRecords(keys) {
      hasNewChanges = true;
      queue.addEntries(keys);
      recordTask.runAfter(CHANGE_DEBOUNCE_MS);
    },
    retryRejected() {
      queue.addEntries(queue.listRejected().map(({ reason, ...entry }) => entry));
      return syncNow();
    },
    setForeground(isForeground) {
      schedule = isForeground ? FOREGROUND_SCHEDULE : BACKGROUND_SCHEDULE;
      void syncNow();
    },
    async stop() {
      abortController.abort();
      await Promise.all([recordTask.stop(), attachmentTask.stop()]);
    },
  };
}

function bindAbortSignal(api: ApiClient, signal: AbortSignal): ApiClient {
  return { ...api, sendRequest: (request) => api.sendRequest({ ...request, signal }) };
}
