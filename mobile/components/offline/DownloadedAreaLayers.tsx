import type { ReactNode } from 'react';
import { SourceLayers } from '@/components/map/SourceLayers';
import { useMapState } from '@/lib/map/hooks';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { createRectangles } from '@/lib/offline/areaRectangle';
import { useOfflineAreas } from '@/lib/offline/hooks';
import { useColors } from '@/lib/theme/useTheme';

/** Outlines the downloaded areas while there is no signal, or while the user chooses another. */
export function DownloadedAreaLayers(): ReactNode {
  const colors = useColors();
  const readyAreas = useOfflineAreas().filter(({ state }) => state === 'ready');
  const isChoosingArea = useMapState(({ mode }) => mode?.name === 'offlineArea');
  const isOnline = useIsOnline();

  if (readyAreas.length === 0 || (isOnline && !isChoosingArea)) return null;
  return (
    <SourceLayers
      id="downloaded-areas"
      slot="analysis"
      data={createRectangles(readyAreas.map(({ bbox }) => bbox))}
      layers={[
        {
          id: 'downloaded-areas-line',
          type: 'line',
          paint: { 'line-color': colors.accent, 'line-width': 2, 'line-dasharray': [2, 2] },
        },
      ]}
    />
  );
}
