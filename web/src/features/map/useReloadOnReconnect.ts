import { useEffect } from 'react';
import { useAccount, useAppServices } from '../../services/context';
import { useOptionalMap } from './hooks';

/** Requests failed tiles and queries again once the server answers, since neither retries. */
export function useReloadOnReconnect(): void {
  const { queryClient } = useAppServices();
  const { sync } = useAccount();
  const map = useOptionalMap();

  useEffect(
    () =>
      sync.status.subscribe(({ failure }, previousStatus) => {
        if (previousStatus.failure !== 'unreachable' || failure === 'unreachable') return;
        void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
        for (const [sourceId, source] of Object.entries(map?.getStyle()?.sources ?? {})) {
          if ('tiles' in source) map?.refreshTiles(sourceId);
        }
      }),
    [queryClient, sync, map],
  );
}
