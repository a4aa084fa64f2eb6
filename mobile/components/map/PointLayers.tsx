import { type Position, toLonLat } from '@sidehill/core/geodesy';
import type { ReactNode } from 'react';
import { useColors } from '@/lib/theme/useTheme';
import { SourceLayers } from './SourceLayers';

/** A bullseye on the point that the open sheet is about. */
export function PointLayers({ mode }: { mode: { position: Position } }): ReactNode {
  const colors = useColors();
  return (
    <SourceLayers
      id="chosen-point"
      slot="tools"
      data={{ type: 'Point', coordinates: toLonLat(mode.position) }}
      layers={[
        {
          id: 'chosen-point-ring',
          type: 'circle',
          paint: {
            'circle-radius': 15,
            'circle-color': colors.positionOutline,
            'circle-opacity': 0.45,
            'circle-stroke-color': colors.accent,
            'circle-stroke-width': 3,
          },
        },
        {
          id: 'chosen-point-dot',
          type: 'circle',
          paint: { 'circle-radius': 4, 'circle-color': colors.accent },
        },
      ]}
    />
  );
}
