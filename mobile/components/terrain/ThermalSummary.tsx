import type { Marker } from '@sidehill/core/records';
import { describeSunOnSlope, describeThermal } from '@sidehill/core/thermals';
import { millisecondsInHour } from 'date-fns/constants';
import { type ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useThermalSite } from '@/lib/terrain/hooks';
import { ScentRiskWarning } from './ScentRiskWarning';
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
