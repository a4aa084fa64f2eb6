import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useNowMs } from '@/lib/device/useNowMs';
import { useIsOnline } from '@/lib/network/useIsOnline';

/**
 * Calls `refresh` when it changes and every minute, while the screen is visible and there is a
 * signal. The cache decides whether a call sends a request.
 */
export function useRefresh(refresh: () => Promise<void>): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const nowMs = useNowMs(millisecondsInMinute);
  useEffect(() => {
    if (isFocused && isOnline) void refresh();
  }, [refresh, isFocused, isOnline, nowMs]);
}
