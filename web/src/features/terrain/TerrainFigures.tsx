import type { Position } from '@sidehill/core/geodesy';
import { formatTerrainFigures, loadPointTerrain } from '@sidehill/core/terrain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppServices } from '../../services/context';
import { useUnits } from '../../services/hooks';
import { FigureRow } from '../../ui/StatGrid';
import { TerrainStatus } from './TerrainStatus';

/** The elevation, slope and aspect of the ground at `position`. */
export function TerrainFigures({ position: { lat, lon } }: { position: Position }): ReactNode {
  const { elevation } = useAppServices();
  const units = useUnits();
  const query = useQuery({
    queryKey: ['pointTerrain', lat, lon],
    queryFn: () => loadPointTerrain(elevation, { lat, lon }),
  });

  if (query.isError) return <TerrainStatus query={query} />;
  return (
    <FigureRow
      figures={query.isSuccess ? formatTerrainFigures(query.data, units) : { Elevation: '…' }}
    />
  );
}
