import { toLonLat, unwrapPath } from '@sidehill/core/geodesy';
import type { ReactNode } from 'react';
import { SourceLayers } from '@/components/map/SourceLayers';
import { useGuidance } from '@/lib/navigation/useGuidance';
import { useColors } from '@/lib/theme/useTheme';

/** The target and the line to it, which is dashed until the heading is locked. */
export function NavigationLayers(): ReactNode {
  const { position, positionOutline } = useColors();
  const { target, lockedLine, guidance } = useGuidance();
  if (!target) return null;

  const line = lockedLine ?? guidance?.line;
  return (
    <>
      {line && (
        <SourceLayers
          id="navigation-line"
          slot="tracks"
          data={{
            type: 'LineString',
            coordinates: unwrapPath([line.origin, line.destination].map(toLonLat)),
          }}
          layers={[
            {
              id: 'navigation-casing',
              type: 'line',
              paint: { 'line-color': positionOutline, 'line-width': 6 },
            },
            {
              id: 'navigation-stroke',
              type: 'line',
              paint: {
                'line-color': position,
                'line-width': 3.5,
                'line-dasharray': [2, lockedLine ? 0 : 1.5],
              },
            },
          ]}
        />
      )}
      <SourceLayers
        id="navigation-target"
        slot="tools"
        data={{ type: 'Point', coordinates: toLonLat(target) }}
        layers={[
          {
            id: 'navigation-ring',
            type: 'circle',
            paint: {
              'circle-radius': 19,
              'circle-opacity': 0,
              'circle-stroke-color': position,
              'circle-stroke-width': 3.5,
            },
          },
        ]}
      />
    </>
  );
}
