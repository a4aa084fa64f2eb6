import type { Marker } from '@sidehill/core/records';
import { getHourStartMs } from '@sidehill/core/weather';
import {
  createStandPlan,
  findStandHour,
  type StandHour,
  type StandPlan,
} from '@sidehill/core/wind';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useMemo } from 'react';
import { useNowMs } from '@/lib/device/useNowMs';
import type { ModeProps } from '@/lib/map/mapMode';
import { useRecord } from '@/lib/records/hooks';
import { useAccount } from '@/lib/services/hooks';
import { useShootingLightOffsets } from '@/lib/weather/hooks';
import { useRefresh } from '@/lib/weather/useRefresh';
import { useStoredWeather } from '@/lib/weather/useStoredWeather';

/** Plans `stands` from the stored forecasts, and refreshes those while there is a signal. */
export function useStandPlans(stands: Marker[], nowMs: number): StandPlan[] {
  const { weather } = useAccount();
  const { stored } = useStoredWeather(stands);
  const offsets = useShootingLightOffsets();
  useRefresh(useCallback(() => weather.refreshStandGrids(stands), [weather, stands]));
  return useMemo(
    () => stands.map((stand) => createStandPlan(stand, { stored, offsets, nowMs })),
    [stands, stored, offsets, nowMs],
  );
}

export interface HuntWindSelection {
  nowMs: number;
  hourStartMs: number;
  plan?: StandPlan;
  standHour?: StandHour;
}

/** Returns the hour and the stand that `mode` selects. */
export function useHuntWindSelection({
  standId = '',
  hourOffset,
}: ModeProps<'huntWind'>['mode']): HuntWindSelection {
  const nowMs = useNowMs(millisecondsInMinute);
  const stand = useRecord('marker', standId);
  const stands = useMemo(() => (stand ? [stand] : []), [stand]);
  const [plan] = useStandPlans(stands, nowMs);
  const hourStartMs = getHourStartMs(nowMs) + hourOffset * millisecondsInHour;
  return { nowMs, hourStartMs, plan, standHour: plan && findStandHour(plan, hourStartMs) };
}
