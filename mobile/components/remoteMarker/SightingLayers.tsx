import {
  createErrorRing,
  createSightLine,
  type Sighting,
  type SightingSource,
} from '@sidehill/core/remoteMarker';
import type { ReactNode } from 'react';
import { SourceLayers } from '@/components/map/SourceLayers';
import { useColors } from '@/lib/theme/useTheme';

interface SightingLayersProps {
  /** The prefix of the source and layer ids. */
  id: string;
  source: SightingSource;
  sighting: Sighting;
}

/** The sight line and the region in which the target is likely to be. */
export function SightingLayers({ id, source, sighting }: SightingLayersProps): ReactNode {
  const { accent, positionOutline } = useColors();
  return (
    <>
      <SourceLayers
        id={`${id}-region`}
        slot="shapes"
        data={{ type: 'Polygon', coordinates: [createErrorRing(source, sighting)] }}
        layers={[
          {
            id: `${id}-region-fill`,
            type: 'fill',
            paint: { 'fill-color': accent, 'fill-opacity': 0.3 },
          },
          {
            id: `${id}-region-casing`,
            type: 'line',
            paint: { 'line-color': positionOutline, 'line-width': 4 },
          },
          {
            id: `${id}-region-stroke`,
            type: 'line',
            paint: { 'line-color': accent, 'line-width': 2 },
          },
        ]}
      />
      <SourceLayers
        id={`${id}-line`}
        slot="tracks"
        data={{ type: 'LineString', coordinates: createSightLine(source, sighting) }}
        layers={[
          {
            id: `${id}-line-casing`,
            type: 'line',
            paint: { 'line-color': positionOutline, 'line-width': 5 },
          },
          {
            id: `${id}-line-stroke`,
            type: 'line',
            paint: { 'line-color': accent, 'line-width': 2.5, 'line-dasharray': [3, 1.5] },
          },
        ]}
      />
    </>
  );
}
