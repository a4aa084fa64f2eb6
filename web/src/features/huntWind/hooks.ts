import { startInterval } from '@sidehill/core/clock';
import type { BoundingBox } from '@sidehill/core/geodesy';
import type { Marker } from '@sidehill/core/records';
import type { StoredWeather } from '@sidehill/core/weather';
import { calculateWindOverlayView, type WindOverlayView } from '@sidehill/core/wind';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useAppServices } from '../../services/context';
import { getViewBounds } from '../map/camera';
import { useMapEvent, useMapInstance } from '../map/hooks';

/** Returns the overlay's view after the map's last movement. */
export function useWindOverlayView(): WindOverlayView {
  const map = useMapInstance();
  const calculateView = (): WindOverlayView =>
    calculateWindOverlayView(getViewBounds(map), map.getCenter().toArray(), map.getZoom());
  const [view, setView] = useState(calculateView);
  useMapEvent('moveend', () => setView(calculateView()));
  return view;
}

/** Returns the current time, updated every minute. */
export function useNowMs(): number {
  const { clock } = useAppServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useEffect(
    () => startInterval(clock, () => setNowMs(clock.getNowMs()), millisecondsInMinute),
    [clock],
  );
  return nowMs;
}

/** Returns the cached grids, and refreshes the expired ones of `stands` and `viewport` as `nowMs` advances. */
export function useForecastGrids(
  stands: Marker[],
  viewport: BoundingBox,
  nowMs: number,
): StoredWeather {
  const { weather } = useAccount();
  const { entries } = useStore(weather.grids.store);

  useEffect(() => void weather.refreshStandGrids(stands), [weather, stands, nowMs]);
  useEffect(() => void weather.refreshViewportGrid(viewport), [weather, viewport, nowMs]);

  return useMemo(
    () => ({ snapshots: [], grids: entries.map(({ response }) => response) }),
    [entries],
  );
}
