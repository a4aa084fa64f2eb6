import { type Clock, startInterval } from '@sidehill/core/clock';
import type { SyncClient } from '@sidehill/core/sync';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ProfileService } from './profile';

/** Syncs now, on reconnect and when the tab is shown. Returns the function that stops this. */
export function startRefreshTriggers(
  clock: Clock,
  sync: SyncClient,
  profile: ProfileService,
): () => void {
  function refreshAll(): void {
    void sync.syncNow();
    void profile.refreshProfile();
  }

  function handleVisibilityChange(): void {
    sync.setForeground(!document.hidden);
    if (!document.hidden) void profile.refreshProfile();
  }

  refreshAll();
  window.addEventListener('online', refreshAll);
  document.addEventListener('visibilitychange', handleVisibilityChange);
  const cancelInterval = startInterval(
    clock,
    () => void profile.refreshProfile(),
    millisecondsInMinute,
  );

  return () => {
    window.removeEventListener('online', refreshAll);
    document.removeEventListener('visibilitychange', handleVisibilityChange);
    cancelInterval();
  };
}
