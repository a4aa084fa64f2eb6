import type { BoundingBox } from '@sidehill/core/geodesy';
import type { MapProps } from '@vis.gl/react-maplibre';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../services/context';
import { calculateCombinedBounds } from '../records/bounds';
import { FIT_OPTIONS } from './camera';
import { useMapInfo } from './useMapInfo';

export const VIEW_HASH_PARAMETER = 'map';
const CONTIGUOUS_US_BOUNDS: BoundingBox = [-125, 24, -66, 50];

type InitialView = NonNullable<MapProps['initialViewState']>;

/**
 * Returns the view that the map opens on, or null until it is known: the one in the URL fragment,
 * else the user's records, else the server's coverage.
 */
export function useInitialView(): InitialView | null {
  const { recordCache, sync } = useAccount();
  const { data: mapInfo, isFetched: isMapInfoFetched } = useMapInfo();
  const isFirstSyncPending = useStore(
    sync.status,
    ({ lastSyncedAtMs, failure }) => lastSyncedAtMs === null && failure === null,
  );
  const [initialView, setInitialView] = useState<InitialView | null>(null);

  function findInitialView(): InitialView | null {
    // MapLibre reads the fragment itself.
    if (new URLSearchParams(location.hash.slice(1)).has(VIEW_HASH_PARAMETER)) return {};
    if (isFirstSyncPending) return null;
    const { savedRecords, trackGeometries } = recordCache.store.getState();
    const recordBounds = calculateCombinedBounds([...savedRecords.values()], trackGeometries);
    if (recordBounds) return { bounds: recordBounds, fitBoundsOptions: FIT_OPTIONS };
    return isMapInfoFetched ? { bounds: mapInfo?.bounds ?? CONTIGUOUS_US_BOUNDS } : null;
  }

  const view = initialView ?? findInitialView();
  if (view !== initialView) setInitialView(view);
  return view;
}
