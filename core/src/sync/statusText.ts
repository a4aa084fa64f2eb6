import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatNumber } from '../units';
import type { RejectedChange } from './queue';
import type { SyncFailure, SyncStatus } from './status';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  unreachable: "Can't reach Sidehill. Your changes are safe here and will sync when you reconnect.",
  unauthorized: 'Sign in again to sync. Your changes are safe here.',
  server: "Sidehill can't sync right now. Your changes are safe here and will sync later.",
  storage: "Can't save synced changes on this device. Free up some space.",
};

const UPDATE_MESSAGE = 'Some items were saved by a newer version. Update Sidehill to see them.';

const REJECTED_TYPE_LABELS: Record<RejectedChange['type'], string> = {
  marker: 'Marker',
  shape: 'Shape',
  track: 'Track',
  favorite: 'Favourite',
  photo: 'Photo of',
  trackPoints: 'Route of',
};

export interface SyncStatusText {
  title: string;
  lastSynced: string;
  failure: string | null;
}

export function formatChangeCount(count: number): string {
  return count === 1 ? '1 change' : `${formatNumber(count)} changes`;
}

/** Returns what the Account screens show for `status`. `nowMs` is the device's time. */
export function describeSyncStatus(status: SyncStatus, nowMs: number): SyncStatusText {
  return {
    title: formatTitle(status),
    lastSynced: formatLastSynced(status.lastSyncedAtMs, nowMs),
    failure: formatFailure(status),
  };
}

/** Returns text such as `Photo of “Wallow”`. */
export function describeRejectedChange({ type, recordName }: RejectedChange): string {
  return `${REJECTED_TYPE_LABELS[type]} “${recordName}”`;
}

function formatFailure({ failure, hasUnreadableChanges }: SyncStatus): string | null {
  if (failure) return FAILURE_MESSAGES[failure];
  return hasUnreadableChanges ? UPDATE_MESSAGE : null;
}

function formatTitle(status: SyncStatus): string {
  const { pendingCount, rejectedChanges, lastSyncedAtMs } = status;
  if (pendingCount > 0) return `${formatChangeCount(pendingCount)} waiting to sync`;
  if (rejectedChanges.length > 0) return `${formatChangeCount(rejectedChanges.length)} didn't sync`;
  return formatFailure(status) || lastSyncedAtMs === null
    ? 'No changes waiting'
    : 'Everything is synced';
}

function formatLastSynced(lastSyncedAtMs: number | null, nowMs: number): string {
  if (lastSyncedAtMs === null) return 'Not synced yet';
  if (nowMs - lastSyncedAtMs < millisecondsInMinute) return 'Last synced just now';
  return `Last synced ${formatDistanceStrict(lastSyncedAtMs, nowMs, { addSuffix: true })}`;
}
