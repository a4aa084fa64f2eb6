import type { Marker } from '@sidehill/core/records';
import { getHourOffset } from '@sidehill/core/weather';
import {
  formatForecastAge,
  getSitHourOffset,
  isStand,
  rankStandPlans,
  SIT_LABELS,
  type SitName,
} from '@sidehill/core/wind';
import { millisecondsInMinute } from 'date-fns/constants';
import { Redirect, router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useNowMs } from '@/lib/device/useNowMs';
import { useStandPlans } from '@/lib/huntWind/hooks';
import { navigateToMap } from '@/lib/map/hooks';
import { useIsPro } from '@/lib/profile/hooks';
import { useRecords } from '@/lib/records/hooks';
import { useAccount } from '@/lib/services/hooks';
import { GridLegend } from './GridLegend';
import { StandGrid } from './StandGrid';

export function StandComparisonScreen(): ReactNode {
  const isPro = useIsPro();
  const markers = useRecords('marker');
  const stands = useMemo(() => markers.filter(isStand), [markers]);

  if (!isPro) return <Redirect href={{ pathname: '/upgrade', params: { feature: 'huntWind' } }} />;
  return (
    <Screen title="Compare stands">
      {stands.length > 0 ? (
        <StandComparison stands={stands} />
      ) : (
        <EmptyState
          icon="grid-outline"
          title="No stands yet"
          message="Choose a marker in HuntWind and say where game comes from."
          action={{ label: 'Back to the map', onPress: router.back }}
        />
      )}
    </Screen>
  );
}

function StandComparison({ stands }: { stands: Marker[] }): ReactNode {
  const { map } = useAccount();
  const nowMs = useNowMs(millisecondsInMinute);
  const [sitName, setSitName] = useState<SitName>('morning');
  const plans = rankStandPlans(useStandPlans(stands, nowMs), sitName);
  const sitHourOffset = getSitHourOffset(plans, sitName, nowMs);

  function showStand(stand: Marker, hourOffset: number): void {
    map.setMode({ name: 'huntWind', standId: stand.id, hourOffset });
    map.showPosition(stand);
    navigateToMap();
  }

  return (
    <>
      <SegmentedControl
        label="Rank for"
        options={SIT_LABELS}
        value={sitName}
        onChange={setSitName}
      />
      <StandGrid
        plans={plans}
        sitName={sitName}
        nowMs={nowMs}
        firstHourOffset={sitHourOffset}
        onSelectStand={(stand) => showStand(stand, sitHourOffset)}
        onSelectHour={(stand, hourStartMs) => showStand(stand, getHourOffset(hourStartMs, nowMs))}
      />
      <GridLegend />
      <Text variant="caption" color="secondaryText">
        {formatForecastAge(plans, nowMs)}
      </Text>
    </>
  );
}
