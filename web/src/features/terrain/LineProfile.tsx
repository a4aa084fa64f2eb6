import { type LonLat, toPosition } from '@sidehill/core/geodesy';
import { loadGroundProfile } from '@sidehill/core/terrain';
import { calculateTrackStatistics } from '@sidehill/core/track';
import { formatElevation } from '@sidehill/core/units';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useAppServices } from '../../services/context';
import { useUnits } from '../../services/hooks';
import { ElevationChart } from '../tracks/ElevationChart';
import { TerrainStatus } from './TerrainStatus';

const MAX_STEP_COUNT = 200;
/** A drag changes the line on every frame. */
const DEBOUNCE_MS = 150;

/** The profile of the ground along a line of at least two points. */
export function LineProfile({ coords }: { coords: LonLat[] }): ReactNode {
  const { elevation } = useAppServices();
  const units = useUnits();
  const [path] = useDebounce(coords, DEBOUNCE_MS);
  const query = useQuery({
    queryKey: ['lineProfile', path],
    queryFn: () => loadGroundProfile(elevation, path.map(toPosition), MAX_STEP_COUNT),
    placeholderData: keepPreviousData,
  });

  if (!query.isSuccess) return <TerrainStatus query={query} />;
  if (query.data.some(({ altM }) => Number.isNaN(altM))) {
    return <p className="text-secondary-text">Elevation is unknown along this line.</p>;
  }
  const { gainM, lossM } = calculateTrackStatistics(
    query.data.map((sample) => ({
      ...sample,
      segmentIndex: 0,
      t: null,
      accuracyM: null,
      speedMps: null,
    })),
  );
  return (
    <>
      <ElevationChart profile={query.data} />
      <p className="-mt-2 text-secondary-text">
        Gain {formatElevation(gainM, units)} · Loss {formatElevation(lossM, units)}
      </p>
    </>
  );
}
