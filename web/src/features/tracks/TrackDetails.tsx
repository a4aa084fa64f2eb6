import type { Track } from '@sidehill/core/records';
import {
  calculateAverageSpeedMps,
  calculateTrackDurationSec,
  formatDuration,
} from '@sidehill/core/track';
import { formatElevation, formatLength, formatSpeed } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { useUnits } from '../../services/hooks';
import { Notice } from '../../ui/Notice';
import { StatGrid } from '../../ui/StatGrid';
import { useTrackGeometries } from '../records/hooks';
import { ElevationChart } from './ElevationChart';

export function TrackDetails({ track }: { track: Track }): ReactNode {
  const units = useUnits();
  const profile = useTrackGeometries().get(track.id)?.profile;
  const durationSec = calculateTrackDurationSec(track);
  const isTimed = durationSec > 0;
  const hasElevations = !profile || profile.length > 1;

  return (
    <>
      {!profile && <Notice tone="info">The route of this track hasn't synced yet.</Notice>}
      {profile && hasElevations && <ElevationChart profile={profile} />}
      <StatGrid
        stats={[
          { label: 'Distance', value: formatLength(track.distanceM, units) },
          isTimed && { label: 'Time', value: formatDuration(durationSec) },
          hasElevations && { label: 'Gain', value: formatElevation(track.gainM, units) },
          hasElevations && { label: 'Loss', value: formatElevation(track.lossM, units) },
          isTimed && { label: 'Moving time', value: formatDuration(track.movingSec) },
          isTimed && {
            label: 'Average speed',
            value: formatSpeed(calculateAverageSpeedMps(track), units),
          },
        ]}
      />
    </>
  );
}
