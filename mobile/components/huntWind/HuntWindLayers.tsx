import { toPosition } from '@sidehill/core/geodesy';
import {
  calculateWindOverlayView,
  createWindOverlay,
  createWindOverlayLayers,
  WIND_OVERLAY_SOURCE_ID,
} from '@sidehill/core/wind';
import { type ReactNode, useCallback, useMemo } from 'react';
import { SourceLayers } from '@/components/map/SourceLayers';
import { useHuntWindSelection } from '@/lib/huntWind/hooks';
import { useMapState } from '@/lib/map/hooks';
import type { ModeProps } from '@/lib/map/mapMode';
import { useAccount } from '@/lib/services/hooks';
import { useColors } from '@/lib/theme/useTheme';
import { useRefresh } from '@/lib/weather/useRefresh';
import { useStoredWeather } from '@/lib/weather/useStoredWeather';

export function HuntWindLayers({ mode }: ModeProps<'huntWind'>): ReactNode {
  const { weather } = useAccount();
  const colors = useColors();
  const { bounds, center, zoom } = useMapState(({ settledView }) => settledView);
  const view = useMemo(
    () => calculateWindOverlayView(bounds, center, zoom),
    [bounds, center, zoom],
  );
  const { stored } = useStoredWeather([toPosition(center)]);
  const { hourStartMs, plan, standHour } = useHuntWindSelection(mode);
  useRefresh(useCallback(() => weather.refreshViewportGrid(view.viewport), [weather, view]));

  const data = useMemo(
    () =>
      JSON.stringify(
        createWindOverlay({ stored, ...view, hourStartMs, stand: plan?.stand, standHour }),
      ),
    [stored, view, hourStartMs, plan, standHour],
  );
  return (
    <SourceLayers
      id={WIND_OVERLAY_SOURCE_ID}
      slot="analysis"
      data={data}
      layers={createWindOverlayLayers(colors)}
    />
  );
}
