import { calculateDistanceM, type Position } from '@sidehill/core/geodesy';
import {
  canRequestViewportGrid,
  findStoredForecast,
  getHourOffset,
  VIEWPORT_GRID_KEY,
} from '@sidehill/core/weather';
import { calculateWindOverlayView, formatForecastAge, sortByDistance } from '@sidehill/core/wind';
import { type ReactNode, useEffect } from 'react';
import { ThermalSummary } from '@/components/terrain/ThermalSummary';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useHuntWindSelection } from '@/lib/huntWind/hooks';
import { useMapPress, useMapState } from '@/lib/map/hooks';
import type { ModeProps } from '@/lib/map/mapMode';
import { calculateMetersPerPoint } from '@/lib/map/scale';
import { useIsPro } from '@/lib/profile/hooks';
import { useRecords } from '@/lib/records/hooks';
import { useAccount } from '@/lib/services/hooks';
import { useMapCenterCell } from '@/lib/weather/hooks';
import { useStoredWeather } from '@/lib/weather/useStoredWeather';
import { HourPicker } from './HourPicker';
import { MissingForecast } from './MissingForecast';
import { StandDetails } from './StandDetails';
import { StandPicker } from './StandPicker';

const TAP_RADIUS_POINTS = 32;

export function HuntWindSheet({ mode }: ModeProps<'huntWind'>): ReactNode {
  const { map } = useAccount();
  const isPro = useIsPro();
  const markers = useRecords('marker');
  const canShowArrows = useMapState(({ settledView: { bounds, center, zoom } }) =>
    canRequestViewportGrid(calculateWindOverlayView(bounds, center, zoom).viewport),
  );
  const selection = useHuntWindSelection(mode);
  const { plan, nowMs } = selection;
  const centerCell = useMapCenterCell();
  const { stored } = useStoredWeather([centerCell]);
  const forecast = plan ?? findStoredForecast(stored, centerCell, nowMs, 1);

  const selectStand = (standId?: string): void => map.setMode({ ...mode, standId });
  const selectHourOffset = (hourOffset: number): void => map.setMode({ ...mode, hourOffset });

  function selectMarkerAt(position: Position): void {
    const [nearest] = sortByDistance(markers, position);
    const radiusM =
      TAP_RADIUS_POINTS * calculateMetersPerPoint(map.store.getState().view.zoom, position.lat);
    if (nearest && calculateDistanceM(nearest, position) <= radiusM) selectStand(nearest.id);
  }

  useMapPress(selectMarkerAt);
  useEffect(() => {
    if (!isPro) map.closeMode();
  }, [isPro, map]);

  return (
    <Sheet
      title="HuntWind"
      subtitle={forecast ? formatForecastAge([forecast], nowMs) : undefined}
      onClose={map.closeMode}
      footer={
        <HourPicker
          selection={selection}
          hourOffset={mode.hourOffset}
          onChange={selectHourOffset}
        />
      }
    >
      {!canShowArrows && <Notice message="Zoom in to see the wind arrows." />}
      {canShowArrows && !forecast && <MissingForecast gridKey={VIEWPORT_GRID_KEY} />}
      {plan ? (
        <StandDetails
          key={plan.stand.id}
          plan={plan}
          nowMs={nowMs}
          onChangeStand={() => selectStand(undefined)}
          onSelectHour={(timeMs) => selectHourOffset(getHourOffset(timeMs, nowMs))}
        />
      ) : (
        <StandPicker markers={markers} onSelect={selectStand} />
      )}
      {plan && <ThermalSummary stand={plan.stand} hourStartMs={selection.hourStartMs} />}
    </Sheet>
  );
}
