import { toLonLat } from '@sidehill/core/geodesy';
import { calculateTargetPosition } from '@sidehill/core/remoteMarker';
import type { ReactNode } from 'react';
import { SourceLayers } from '@/components/map/SourceLayers';
import type { ModeProps } from '@/lib/map/mapMode';
import { useRemoteTarget } from '@/lib/remoteMarker/useRemoteTarget';
import { useColors } from '@/lib/theme/useTheme';
import { SightingLayers } from './SightingLayers';

/** The preview of the marker that is being entered. */
export function RemoteMarkerLayers({ mode }: ModeProps<'remoteMarker'>): ReactNode {
  const { accent, positionOutline } = useColors();
  const { source, sighting } = useRemoteTarget(mode.draft);
  if (!source || !sighting) return null;

  return (
    <>
      <SightingLayers id="preview-sighting" source={source} sighting={sighting} />
      <SourceLayers
        id="preview-target"
        slot="tools"
        data={{ type: 'Point', coordinates: toLonLat(calculateTargetPosition(source, sighting)) }}
        layers={[
          {
            id: 'preview-target-dot',
            type: 'circle',
            paint: {
              'circle-radius': 5,
              'circle-color': accent,
              'circle-stroke-color': positionOutline,
              'circle-stroke-width': 2,
            },
          },
        ]}
      />
    </>
  );
}
