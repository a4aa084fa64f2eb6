import { buildTrackSources } from '@sidehill/core/recordLayers';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { RecordSources } from '@/components/map/RecordSources';
import { useRecords } from '@/lib/records/hooks';
import { useAccount } from '@/lib/services/hooks';
import { serializeTracks } from '@/lib/tracks/trackGeoJson';

/** The saved tracks, drawn from their stored outlines. */
export function TrackLayers(): ReactNode {
  const tracks = useRecords('track');
  const { outlineJsonByTrackId } = useStore(useAccount().trackSummaries.store);
  const features = useMemo(
    () => serializeTracks(tracks, outlineJsonByTrackId),
    [tracks, outlineJsonByTrackId],
  );
  return <RecordSources slot="tracks" buildSources={buildTrackSources} features={features} />;
}
