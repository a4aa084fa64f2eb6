import { buildTrackFeatures } from '@sidehill/core/recordLayers';
import type { Track } from '@sidehill/core/records';
import type { RecordCacheState } from '../../storage/recordCache';

/** Returns the features of the tracks whose points have arrived. */
export function buildStoredTrackFeatures(
  tracks: Track[],
  trackGeometries: RecordCacheState['trackGeometries'],
): ReturnType<typeof buildTrackFeatures> {
  return buildTrackFeatures(
    tracks.map((track) => ({ ...track, segments: trackGeometries.get(track.id)?.outline ?? [] })),
  );
}
