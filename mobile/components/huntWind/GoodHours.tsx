import { getErrorMessage } from '@sidehill/core/api';
import type { Marker } from '@sidehill/core/records';
import { getStandGridKey } from '@sidehill/core/weather';
import {
  formatPeriodTimes,
  formatPeriodWind,
  listGoodPeriods,
  MAX_HOUR_OFFSET,
  type StandPlan,
} from '@sidehill/core/wind';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useUnits } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';

interface GoodHoursProps {
  plan: StandPlan;
  nowMs: number;
  onSelectHour: (hourStartMs: number) => void;
}

export function GoodHours({ plan, nowMs, onSelectHour }: GoodHoursProps): ReactNode {
  const units = useUnits();
  const periods = listGoodPeriods(plan.hours);
  if (plan.hours.length === 0) return <MissingForecast stand={plan.stand} />;
  return (
    <Section title="Good hours">
      {periods.length === 0 && (
        <Text color="secondaryText">
          None in the next {Math.min(plan.hours.length, MAX_HOUR_OFFSET)} h. Try another stand.
        </Text>
      )}
      {periods.map((period) => (
        <ListRow
          key={period.startMs}
          title={formatPeriodTimes(period, nowMs)}
          subtitle={formatPeriodWind(period, units)}
          leading={<IconTile name={period.isDark ? 'moon-outline' : 'sunny-outline'} />}
          onPress={() => onSelectHour(period.startMs)}
        />
      ))}
    </Section>
  );
}

function MissingForecast({ stand }: { stand: Marker }): ReactNode {
  const isOnline = useIsOnline();
  const error = useStore(
    useAccount().weather.grids.statusStore,
    ({ errors }) => errors[getStandGridKey(stand)],
  );
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message="No saved forecast for this stand. It loads as soon as you have a signal."
      />
    );
  }
  if (error !== undefined) return <Notice tone="warning" message={getErrorMessage(error)} />;
  return <Notice message="Getting the forecast…" />;
}
