import { toLonLat } from '@sidehill/core/geodesy';
import { calculateTargetPosition } from '@sidehill/core/remoteMarker';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SourceLayers } from '@/components/map/SourceLayers';
import { useMapState } from '@/lib/map/hooks';
import type { ModeProps } from '@/lib/map/mapMode';
import { getMarkerSighting } from '@/lib/remoteMarker/markerFields';
import { useRemoteTarget } from '@/lib/remoteMarker/useRemoteTarget';
import { useAccount } from '@/lib/services/hooks';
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

/** Shows where to search while a ranged marker is selected or is being navigated to. */
export function SavedSightingLayers(): ReactNode {
  const { navigation, records } = useAccount();
  const selectedId = useMapState(({ mode }) => (mode?.name === 'marker' ? mode.id : undefined));
  const targetId = useStore(navigation.store, ({ target }) => target?.id);
  const markerId = selectedId ?? targetId;
  const marker = useStore(records.store, (state) =>
    markerId ? state.marker.get(markerId) : undefined,
  );
  const markerSighting = marker && getMarkerSighting(marker);
  return markerSighting && <SightingLayers id="saved-sighting" {...markerSighting} />;
}
