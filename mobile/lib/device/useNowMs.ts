import { startInterval } from '@sidehill/core/clock';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '@/lib/services/hooks';

/** Returns the current time, updated every `intervalMs` while the screen is visible. */
export function useNowMs(intervalMs: number): number {
  const { appActivity, clock } = useServices().adapters;
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => {
        if (appActivity.isInForeground()) setNowMs(clock.getNowMs());
      };
      updateTime();
      const cancelInterval = startInterval(clock, updateTime, intervalMs);
      const unsubscribe = appActivity.subscribe(updateTime);
      return () => {
        cancelInterval();
        unsubscribe();
      };
    }, [appActivity, clock, intervalMs]),
  );

  return nowMs;
}
