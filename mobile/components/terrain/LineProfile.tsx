import { type LonLat, toPosition } from '@sidehill/core/geodesy';
import { loadGroundProfile, MAX_PROFILE_LENGTH_M } from '@sidehill/core/terrain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ElevationChart } from '@/components/tracks/ElevationChart';
import { useAccount } from '@/lib/services/hooks';
import { TerrainStatus } from './TerrainStatus';

const MAX_STEP_COUNT = 150;

/** The ground profile along a measured line. */
export function LineProfile({ coords, lengthM }: { coords: LonLat[]; lengthM: number }): ReactNode {
  const { elevation } = useAccount().terrain;
  const hasProfile = lengthM > 0 && lengthM <= MAX_PROFILE_LENGTH_M;
  const query = useQuery({
    queryKey: ['lineProfile', coords],
    queryFn: () => loadGroundProfile(elevation, coords.map(toPosition), MAX_STEP_COUNT),
    enabled: hasProfile,
    placeholderData: keepPreviousData,
  });

  if (!hasProfile) return null;
  if (!query.isSuccess) return <TerrainStatus query={query} />;
  const isComplete = !query.data.some(({ altM }) => Number.isNaN(altM));
  return (
    <ElevationChart
      profile={isComplete ? query.data : []}
      emptyMessage="Elevation is unknown along this line"
    />
  );
}
