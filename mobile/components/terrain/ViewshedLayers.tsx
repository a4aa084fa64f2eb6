import {
  createSightLineFeatures,
  createSightLineLayers,
  createViewshedFeatures,
  createViewshedLayers,
} from '@sidehill/core/viewshed';
import { type ReactNode, useMemo } from 'react';
import { PointLayers } from '@/components/map/PointLayers';
import { SourceLayers } from '@/components/map/SourceLayers';
import type { ModeProps } from '@/lib/map/mapMode';
import { useLineOfSight, useViewshed } from '@/lib/terrain/hooks';
import { useColors } from '@/lib/theme/useTheme';

/** Each row of cells is thinner than MapLibre's default simplification, which would remove it. */
const SOURCE_OPTIONS = { tolerance: 0 };

export function ViewshedLayers({ mode }: ModeProps<'viewshed'>): ReactNode {
  const colors = useColors();
  const viewshed = useViewshed(mode).data;
  const line = useLineOfSight(mode).data;
  const viewshedJson = useMemo(
    () => (viewshed ? JSON.stringify(createViewshedFeatures(viewshed)) : null),
    [viewshed],
  );
  return (
    <>
      {viewshedJson !== null && (
        <SourceLayers
          id="viewshed"
          slot="analysis"
          data={viewshedJson}
          options={SOURCE_OPTIONS}
          layers={createViewshedLayers(colors)}
        />
      )}
      {mode.target && line && (
        <SourceLayers
          id="sight-line"
          slot="tracks"
          data={createSightLineFeatures(mode.position, mode.target, line)}
          layers={createSightLineLayers(colors)}
        />
      )}
      <PointLayers mode={mode} />
    </>
  );
}
