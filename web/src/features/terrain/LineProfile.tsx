import { type LonLat, toPosition } from '@sidehill/core/geodesy';
import { loadGroundProfile } from '@sidehill/core/terrain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useAppServices } from '../../services/context';
import { ElevationChart } from '../tracks/ElevationChart';
import { TerrainStatus } from './TerrainStatus';

const MAX_STEP_COUNT = 200;
/** A drag changes the line on every frame. */
const DEBOUNCE_MS = 150;

/** The profile of the ground along a line of at least two points. */
export function LineProfile({ coords }: { coords: LonLat[] }): ReactNode {
  const { elevation } = useAppServices();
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
  return <ElevationChart profile={query.data} />;
}
