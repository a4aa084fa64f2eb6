import { Minus, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { MapButton } from '../../ui/MapButton';
import { useShortcut } from '../shell/useShortcut';
import { useMapInstance } from './hooks';
import { LayersMenu } from './LayersMenu';
import { TerrainControls } from './TerrainControls';

export function MapControls(): ReactNode {
  const map = useMapInstance();
  useShortcut('g', () => map.getCanvas().focus());

  return (
    <div className="absolute top-3 right-3 flex flex-col gap-2 *:control-plate">
      <div>
        <LayersMenu />
      </div>
      <div>
        <MapButton label="Zoom in" onClick={() => map.zoomIn()}>
          <Plus />
        </MapButton>
        <MapButton label="Zoom out" onClick={() => map.zoomOut()}>
          <Minus />
        </MapButton>
      </div>
      <div>
        <TerrainControls />
      </div>
    </div>
  );
}
