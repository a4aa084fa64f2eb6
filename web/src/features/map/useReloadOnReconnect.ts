import type { StyleSpecification } from 'maplibre-gl';
import { useEffect } from 'react';
import { useAccount, useAppServices } from '../../services/context';
import { useOptionalMap } from './hooks';

/** Requests failed tiles and queries again once the server answers, since neither retries. */
export function useReloadOnReconnect(mapStyle: StyleSpecification): void {
  const { queryClient } = useAppServices();
  const { sync } = useAccount();
  const map = useOptionalMap();

  useEffect(
    () =>
      sync.status.subscribe(({ failure }, previousStatus) => {
        if (previousStatus.failure !== 'unreachable' || failure === 'unreachable') return;
        void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
        // `refreshTiles` leaves a failed vector tile loading forever, as of MapLibre 6.24.
        map?.setStyle(mapStyle, { diff: false });
      }),
    [queryClient, sync, map, mapStyle],
  );
}
