import { createCircleRing, toLonLat } from '@sidehill/core/geodesy';
import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/lib/services/hooks';
import { useColors } from '@/lib/theme/useTheme';
import { SourceLayers } from './SourceLayers';

/** The GPS dot and its accuracy ring. Both turn grey while the position is out of date. */
export function PositionLayers(): ReactNode {
  const { location } = useServices();
  const colors = useColors();
  const { lastFix, currentFix } = useStore(location.store);
  useFocusEffect(location.acquireGps);

  if (!lastFix) return null;
  const color = currentFix ? colors.position : colors.tertiaryText;
  return (
    <>
      <SourceLayers
        id="accuracy-ring"
        slot="analysis"
        data={{ type: 'Polygon', coordinates: [createCircleRing(lastFix, lastFix.accuracyM)] }}
        layers={[
          {
            id: 'accuracy-fill',
            type: 'fill',
            paint: { 'fill-color': color, 'fill-opacity': 0.15 },
          },
          {
            id: 'accuracy-line',
            type: 'line',
            paint: { 'line-color': color, 'line-opacity': 0.6 },
          },
        ]}
      />
      <SourceLayers
        id="position"
        slot="position"
        data={{ type: 'Point', coordinates: toLonLat(lastFix) }}
        layers={[
          {
            id: 'position-dot',
            type: 'circle',
            paint: {
              'circle-radius': 8,
              'circle-color': color,
              'circle-opacity': currentFix ? 1 : 0.5,
              'circle-stroke-color': colors.positionOutline,
              'circle-stroke-width': 3,
            },
          },
        ]}
      />
    </>
  );
}
