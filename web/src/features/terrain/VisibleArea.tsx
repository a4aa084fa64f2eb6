import type { Position } from '@sidehill/core/geodesy';
import { THEME_COLORS } from '@sidehill/core/theme';
import {
  createViewshedFeatures,
  createViewshedLayers,
  describeViewshed,
  loadViewshed,
} from '@sidehill/core/viewshed';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { useAppServices } from '../../services/context';
import { useUnits } from '../../services/hooks';
import { useThemeName } from '../../ui/useThemeName';
import { SourceLayers } from '../map/SourceLayers';
import { ANALYSIS_SLOT_LAYER_ID } from '../map/useMapStyle';
import { TerrainStatus } from './TerrainStatus';

interface VisibleAreaProps {
  observer: Position;
  eyeHeightM: number;
}

/** Shades the ground that `observer` can see, and states its area. */
export function VisibleArea({ observer, eyeHeightM }: VisibleAreaProps): ReactNode {
  const { elevation } = useAppServices();
  const units = useUnits();
  const layers = createViewshedLayers(THEME_COLORS[useThemeName()]);
  const query = useQuery({
    queryKey: ['viewshed', observer, eyeHeightM],
    queryFn: () => loadViewshed(elevation, observer, eyeHeightM),
  });
  const viewshed = query.data ?? null;
  const features = useMemo(() => viewshed && createViewshedFeatures(viewshed), [viewshed]);
  const summary = useMemo(() => describeViewshed(viewshed, units), [viewshed, units]);

  if (!query.isSuccess) return <TerrainStatus query={query} />;
  return (
    <>
      <p className="font-semibold">{summary}</p>
      {features && (
        <SourceLayers
          // Simplification would drop the rectangles, which are one cell high.
          sources={[{ id: 'viewshed', options: { tolerance: 0 }, layers }]}
          data={features}
          beforeId={ANALYSIS_SLOT_LAYER_ID}
        />
      )}
    </>
  );
}
