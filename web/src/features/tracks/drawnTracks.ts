import type { DrawnTrack } from '@sidehill/core/recordLayers';
import type { Track } from '@sidehill/core/records';
import type { RecordCacheState } from '../../storage/recordCache';

/** Returns the tracks whose points have arrived, each with its outline. */
export function listDrawnTracks(
  tracks: Track[],
  trackGeometries: RecordCacheState['trackGeometries'],
): DrawnTrack[] {
  return tracks.flatMap(({ id, name, color }) => {
    const geometry = trackGeometries.get(id);
    return geometry ? { id, name, color, segments: geometry.outline } : [];
  });
}
