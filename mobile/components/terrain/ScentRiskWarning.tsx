import type { TimeRange } from '@sidehill/core/daylight';
import type { Marker } from '@sidehill/core/records';
import { describeScentRisk } from '@sidehill/core/thermals';
import { memo, type ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useThermalSite } from '@/lib/terrain/hooks';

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
