import { getStandGridKey } from '@sidehill/core/weather';
import {
  formatPeriodTimes,
  formatPeriodWind,
  listGoodPeriods,
  MAX_HOUR_OFFSET,
  type StandPlan,
} from '@sidehill/core/wind';
import type { ReactNode } from 'react';
import { ScentRiskWarning } from '@/components/terrain/ScentRiskWarning';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/lib/profile/hooks';
import { CompareStandsHeader } from './CompareStandsHeader';
import { MissingForecast } from './MissingForecast';

interface GoodHoursProps {
  plan: StandPlan;
  nowMs: number;
  onSelectHour: (hourStartMs: number) => void;
}

export function GoodHours({ plan, nowMs, onSelectHour }: GoodHoursProps): ReactNode {
  const units = useUnits();
  const periods = listGoodPeriods(plan.hours);
  if (plan.hours.length === 0) return <MissingForecast gridKey={getStandGridKey(plan.stand)} />;
  return (
    <>
      <CompareStandsHeader title="Good hours" />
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
        >
          <ScentRiskWarning stand={plan.stand} startMs={period.startMs} endMs={period.endMs} />
        </ListRow>
      ))}
    </>
  );
}
