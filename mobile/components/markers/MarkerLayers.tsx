import {
  buildMarkerFeatures,
  buildMarkerSources,
  buildSelectedMarkerSources,
} from '@sidehill/core/recordLayers';
import { type ReactNode, useMemo } from 'react';
import { RecordSources } from '@/components/map/RecordSources';
import type { ModeProps } from '@/lib/map/mapMode';
import { useRecord, useRecords } from '@/lib/records/hooks';

export function MarkerLayers(): ReactNode {
  const markers = useRecords('marker');
  const features = useMemo(() => buildMarkerFeatures(markers), [markers]);
  return <RecordSources slot="markers" buildSources={buildMarkerSources} features={features} />;
}

export function SelectedMarkerLayers({ mode }: ModeProps<'marker'>): ReactNode {
  const marker = useRecord('marker', mode.id);
  return (
    marker && (
      <RecordSources
        slot="tools"
        buildSources={buildSelectedMarkerSources}
        features={buildMarkerFeatures([marker])}
      />
    )
  );
}
