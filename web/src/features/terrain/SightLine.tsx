import type { Position } from '@sidehill/core/geodesy';
import { THEME_COLORS } from '@sidehill/core/theme';
import {
  createSightLineFeatures,
  createSightLineLayers,
  describeLineOfSight,
  loadLineOfSight,
} from '@sidehill/core/viewshed';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppServices } from '../../services/context';
import { useUnits } from '../../services/hooks';
import { Notice } from '../../ui/Notice';
import { useThemeName } from '../../ui/useThemeName';
import { SourceLayers } from '../map/SourceLayers';
import { TerrainStatus } from './TerrainStatus';

interface SightLineProps {
  observer: Position;
  target: Position;
  eyeHeightM: number;
}

/** Draws the line from `observer` to `target`, and states whether ground blocks it. */
export function SightLine({ observer, target, eyeHeightM }: SightLineProps): ReactNode {
  const { elevation } = useAppServices();
  const units = useUnits();
  const layers = createSightLineLayers(THEME_COLORS[useThemeName()]);
  const query = useQuery({
    queryKey: ['lineOfSight', observer, target, eyeHeightM],
    queryFn: () => loadLineOfSight(elevation, observer, target, eyeHeightM),
  });

  if (!query.isSuccess) return <TerrainStatus query={query} />;
  return (
    <>
      <Notice tone="info">{describeLineOfSight(query.data, units)}</Notice>
      <SourceLayers
        sources={[{ id: 'sight-line', options: {}, layers }]}
        data={createSightLineFeatures(observer, target, query.data)}
      />
    </>
  );
}
