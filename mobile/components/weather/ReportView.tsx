import type { Position } from '@sidehill/core/geodesy';
import {
  formatAge,
  formatTemperature,
  formatWind,
  type WeatherReport,
} from '@sidehill/core/weather';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/lib/profile/hooks';
import { CurrentConditions } from './CurrentConditions';
import { HourlyStrip } from './HourlyStrip';
import { SunAndMoon } from './SunAndMoon';
import { WeekOutlook } from './WeekOutlook';

interface ReportViewProps {
  report: WeatherReport;
  position: Position;
  nowMs: number;
}

export function ReportView({ report, position, nowMs }: ReportViewProps): ReactNode {
  const units = useUnits();
  const { conditions, hours, supersededSnapshot } = report;
  const laterModel = hours.find(({ model }) => model !== conditions.model)?.model;
  return (
    <>
      <CurrentConditions report={report} nowMs={nowMs} />
      {supersededSnapshot && (
        <ListRow
          title={`Last conditions: ${formatWind(supersededSnapshot, units)}, ${formatTemperature(supersededSnapshot.tempC, units)}`}
          subtitle={`updated ${formatAge(supersededSnapshot.fetchedAt, nowMs)}`}
        />
      )}
      {hours.length > 0 && <HourlyStrip hours={hours} position={position} />}
      <SunAndMoon position={position} nowMs={nowMs} />
      {hours.length > 0 && <WeekOutlook hours={hours} nowMs={nowMs} />}
      <Text variant="caption" color="secondaryText">
        Model: {conditions.model}, issued {formatAge(conditions.issuedAt, nowMs)}
        {laterModel && `, then ${laterModel}`}. Times are in this phone's time zone.
      </Text>
    </>
  );
}
