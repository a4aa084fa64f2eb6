import type { TimeRange } from '@sidehill/core/daylight';
import type { Marker } from '@sidehill/core/records';
import { describeScentRisk, describeSunOnSlope, describeThermal } from '@sidehill/core/thermals';
import { millisecondsInHour } from 'date-fns/constants';
import { memo, type ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useThermalSite } from '@/lib/terrain/hooks';
import { TerrainStatus } from './TerrainStatus';

/** The sun and the likely thermal at `stand` in the hour that starts at `hourStartMs`. */
export function ThermalSummary({
  stand,
  hourStartMs,
}: {
  stand: Marker;
  hourStartMs: number;
}): ReactNode {
  const query = useThermalSite(stand);
  const site = query.data;
  return (
    <Section title="Thermals (estimate)">
      {site === undefined && <TerrainStatus query={query} />}
      {site === null && (
        <Text color="secondaryText">Unknown: there is no elevation data here.</Text>
      )}
      {site && (
        <ListRow
          title={describeSunOnSlope(site, hourStartMs)}
          subtitle={describeThermal(site, hourStartMs)}
          leading={<IconTile name="swap-vertical" />}
        >
          <ScentRiskWarning
            stand={stand}
            startMs={hourStartMs}
            endMs={hourStartMs + millisecondsInHour}
          />
        </ListRow>
      )}
    </Section>
  );
}

/** Warns if the thermal carries scent toward the game between `startMs` and `endMs`. */
export const ScentRiskWarning = memo(function ScentRiskWarning({
  stand,
  ...range
}: TimeRange & { stand: Marker }): ReactNode {
  const site = useThermalSite(stand).data;
  const warning = site && describeScentRisk(site, range, stand.approachBearingDeg);
  return (
    !!warning && (
      <Text variant="secondary" color="warningText">
        {warning}
      </Text>
    )
  );
});
