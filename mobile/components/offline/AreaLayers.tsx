import type { BoundingBox } from '@sidehill/core/geodesy';
import type { MultiPolygon } from 'geojson';
import type { ReactNode } from 'react';
import { DragHandle } from '@/components/map/DragHandle';
import { SourceLayers } from '@/components/map/SourceLayers';
import { useMapState } from '@/lib/map/hooks';
import type { ModeProps } from '@/lib/map/mapMode';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { toBoundingBox } from '@/lib/offline/areaRectangle';
import { useOfflineAreas } from '@/lib/offline/hooks';
import { useAccount } from '@/lib/services/hooks';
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

export function AreaSelectionLayers({ mode }: ModeProps<'offlineArea'>): ReactNode {
  const { map } = useAccount();
  const colors = useColors();
  const [first, second] = mode.corners;
  return (
    <>
      <SourceLayers
        id="area-selection"
        slot="tools"
        data={createRectangles([toBoundingBox(mode.corners)])}
        layers={[
          {
            id: 'area-selection-fill',
            type: 'fill',
            paint: { 'fill-color': colors.accent, 'fill-opacity': 0.12 },
          },
          {
            id: 'area-selection-line',
            type: 'line',
            paint: { 'line-color': colors.accent, 'line-width': 3 },
          },
        ]}
      />
      <DragHandle
        label="First corner"
        lonLat={first}
        onDrag={(corner) => map.setMode({ ...mode, corners: [corner, second] })}
      />
      <DragHandle
        label="Second corner"
        lonLat={second}
        onDrag={(corner) => map.setMode({ ...mode, corners: [first, corner] })}
      />
    </>
  );
}

function createRectangles(boxes: BoundingBox[]): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: boxes.map(([west, south, east, north]) => [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ]),
  };
}
