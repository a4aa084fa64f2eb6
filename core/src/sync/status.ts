import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, UnreachableError } from '../api';
import type { QueueSummary } from './queue';

export type SyncFailure = 'unreachable' | 'unauthorized' | 'server' | 'storage';

export interface SyncStatus extends QueueSummary {
  /** Whether records are being pushed or pulled. */
  isSyncing: boolean;
  /** The device's time at the end of the last complete pull. */
  lastSyncedAtMs: number | null;
  /** Why the last attempt failed, or null if it succeeded. */
  failure: SyncFailure | null;
  /** Whether the server holds a record that only a newer version can read. */
  hasUnreadableChanges: boolean;
}

export function createSyncStatusStore(): StoreApi<SyncStatus> {
  return createStore<SyncStatus>(() => ({
    pendingCount: 0,
    rejectedChanges: [],
    isSyncing: false,
    lastSyncedAtMs: null,
    failure: null,
    hasUnreadableChanges: false,
  }));
}

/** Returns the number of changes that exist only on this device. */
export function countUnsyncedChanges(status: QueueSummary): number {
  return status.pendingCount + status.rejectedChanges.length;
}

export function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof UnreachableError) return 'unreachable';
  if (error instanceof ApiError) return error.status === 401 ? 'unauthorized' : 'server';
  return 'storage';
}
