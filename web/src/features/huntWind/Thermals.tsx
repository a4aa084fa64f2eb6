import type { TimeRange } from '@sidehill/core/daylight';
import type { Position } from '@sidehill/core/geodesy';
import type { Marker } from '@sidehill/core/records';
import {
  describeScentRisk,
  describeSunOnSlope,
  describeThermal,
  loadThermalSite,
  type ThermalSite,
} from '@sidehill/core/thermals';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { memo, type ReactNode } from 'react';
import { useAppServices } from '../../services/context';
import { Section } from '../../ui/Section';
import { TerrainStatus } from '../terrain/TerrainStatus';

interface ThermalSummaryProps {
  stand: Marker;
  hourStartMs: number;
}

/** The sun and the likely thermal at `stand` in the hour that starts at `hourStartMs`. */
export function ThermalSummary({ stand, hourStartMs }: ThermalSummaryProps): ReactNode {
  const query = useThermalSite(stand);
  const site = query.data;
  const endMs = hourStartMs + millisecondsInHour;
  return (
    <Section title="Thermals (estimate)">
      {site === undefined && <TerrainStatus query={query} />}
      {site === null && (
        <p className="text-secondary-text">Unknown: there is no elevation data here.</p>
      )}
      {site && (
        <p className="text-secondary-text">
          <span className="block font-semibold text-text">
            {describeSunOnSlope(site, hourStartMs)}
          </span>
          {describeThermal(site, hourStartMs)}
          <ScentRiskWarning stand={stand} startMs={hourStartMs} endMs={endMs} />
        </p>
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
  return warning && <span className="block text-warning-text">{warning}</span>;
});

function useThermalSite({ lat, lon }: Position): UseQueryResult<ThermalSite | null> {
  const { elevation } = useAppServices();
  return useQuery({
    queryKey: ['thermalSite', lat, lon],
    queryFn: () => loadThermalSite(elevation, { lat, lon }),
    staleTime: Infinity,
  });
}
