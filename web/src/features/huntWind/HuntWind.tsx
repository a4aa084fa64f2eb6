import { DEFAULT_SHOOTING_LIGHT_OFFSETS } from '@sidehill/core/daylight';
import type { Marker } from '@sidehill/core/records';
import { formatKey } from '@sidehill/core/sync';
import { getHourOffset, getHourStartMs } from '@sidehill/core/weather';
import {
  createStandPlan,
  findStandHour,
  findVisibleStand,
  formatForecastAge,
  isStand,
} from '@sidehill/core/wind';
import { millisecondsInHour } from 'date-fns/constants';
import { type ReactNode, useMemo, useState } from 'react';
import { getUncoveredCenter, getViewBounds, showPosition } from '../map/camera';
import { useMapClick, useMapInstance } from '../map/hooks';
import { findRecordAt } from '../records/hitTest';
import { useRecordsOfType } from '../records/hooks';
import type { MapToolProps } from '../shell/mapTool';
import { Panel } from '../shell/Panel';
import { ForecastNotices } from './ForecastNotices';
import { useForecastGrids, useNowMs, useWindOverlayView } from './hooks';
import { HourSlider } from './HourSlider';
import { StandComparison } from './StandComparison';
import { StandDetails } from './StandDetails';
import { StandSelect } from './StandSelect';
import { ThermalSummary } from './Thermals';
import { WindOverlay } from './WindOverlay';

export function HuntWind({ startPosition }: MapToolProps): ReactNode {
  const map = useMapInstance();
  const markers = useRecordsOfType('marker');
  const view = useWindOverlayView();
  const nowMs = useNowMs();
  const [hourOffset, setHourOffset] = useState(0);
  const [standId, setStandId] = useState(() =>
    startPosition
      ? markers.find(({ lat, lon }) => lat === startPosition.lat && lon === startPosition.lon)?.id
      : findVisibleStand(markers, getViewBounds(map), getUncoveredCenter(map))?.id,
  );

  const stands = useMemo(
    () => markers.filter((marker) => isStand(marker) || marker.id === standId),
    [markers, standId],
  );
  const stored = useForecastGrids(stands, view.viewport, nowMs);
  const plans = useMemo(() => {
    const context = { stored, offsets: DEFAULT_SHOOTING_LIGHT_OFFSETS, nowMs };
    return stands.map((stand) => createStandPlan(stand, context));
  }, [stands, stored, nowMs]);
  const plan = plans.find(({ stand }) => stand.id === standId);
  const hourStartMs = getHourStartMs(nowMs) + hourOffset * millisecondsInHour;
  const standHour = plan && findStandHour(plan, hourStartMs);

  function selectHour(timeMs: number): void {
    setHourOffset(getHourOffset(timeMs, nowMs));
  }

  function showStand(stand: Marker): void {
    setStandId(stand.id);
    showPosition(map, stand);
  }

  useMapClick(({ point }) => {
    const hit = findRecordAt(map, point);
    if (hit?.kind !== 'record') return;
    setStandId(
      markers.find(({ id }) => formatKey({ type: 'marker', id }) === hit.key)?.id ?? standId,
    );
  });

  return (
    <>
      <WindOverlay
        stored={stored}
        {...view}
        hourStartMs={hourStartMs}
        stand={plan?.stand}
        standHour={standHour}
      />
      <Panel
        title="HuntWind"
        subtitle={plan && formatForecastAge([plan], nowMs)}
        actions={
          plans.length > 0 && (
            <StandComparison
              plans={plans}
              nowMs={nowMs}
              onSelectStand={showStand}
              onSelectHour={selectHour}
            />
          )
        }
      >
        <ForecastNotices stand={plan?.stand} viewport={view.viewport} />
        <HourSlider
          hourStartMs={hourStartMs}
          nowMs={nowMs}
          standHour={standHour}
          onChange={setHourOffset}
        />
        <StandSelect markers={markers} selectedStand={plan?.stand} onSelect={showStand} />
        {plan && <StandDetails plan={plan} nowMs={nowMs} onSelectHour={selectHour} />}
        {plan && <ThermalSummary stand={plan.stand} hourStartMs={hourStartMs} />}
      </Panel>
    </>
  );
}
