import type { ReactNode } from 'react';
import { DragHandle } from '@/components/map/DragHandle';
import { SourceLayers } from '@/components/map/SourceLayers';
import type { ModeProps } from '@/lib/map/mapMode';
import { createRectangles, toBoundingBox } from '@/lib/offline/areaRectangle';
import { useAccount } from '@/lib/services/hooks';
import { useColors } from '@/lib/theme/useTheme';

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
