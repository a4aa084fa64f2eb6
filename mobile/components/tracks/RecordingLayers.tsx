import { buildTrackSources } from '@sidehill/core/recordLayers';
import { createTrackOutline, type TrackOutline } from '@sidehill/core/track';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { SourceLayers } from '@/components/map/SourceLayers';
import { useAccount } from '@/lib/services/hooks';
import { useThemeName } from '@/lib/theme/useTheme';
import { serializeRecordingOutline } from '@/lib/tracks/trackGeoJson';

/** The track that is being recorded, in two sources so that a fix resends only the short one. */
export function RecordingLayers(): ReactNode {
  const { store } = useAccount().recorder;
  const summary = useStore(store, ({ recording }) => recording?.summary);
  const recentPoints = useStore(store, ({ recording }) => recording?.recentPoints);
  if (!summary || !recentPoints) return null;
  return (
    <>
      <OutlineSource id="recording-earlier" outline={summary.outline} />
      <OutlineSource id="recording-recent" outline={createTrackOutline(recentPoints)} />
    </>
  );
}

const OutlineSource = memo(function OutlineSource({
  id,
  outline,
}: {
  id: string;
  outline: TrackOutline;
}): ReactNode {
  const data = serializeRecordingOutline(outline);
  return buildTrackSources(useThemeName(), id).map((source) => (
    <SourceLayers key={source.id} {...source} slot="tracks" data={data} />
  ));
});
