import { getErrorMessage } from '@sidehill/core/api';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useAccount } from '@/lib/services/hooks';

/** Says why the grid cache has no forecast under `gridKey`. */
export function MissingForecast({ gridKey }: { gridKey: string }): ReactNode {
  const isOnline = useIsOnline();
  const error = useStore(useAccount().weather.grids.statusStore, ({ errors }) => errors[gridKey]);
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message="No saved forecast here. It loads as soon as you have a signal."
      />
    );
  }
  if (error !== undefined) return <Notice tone="warning" message={getErrorMessage(error)} />;
  return <Notice message="Getting the forecast…" />;
}
