import { Navigation2 } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { useIsPro, useRequirePro } from '../../services/hooks';
import { MapButton } from '../../ui/MapButton';
import { useShortcut } from '../shell/useShortcut';
import { useMapEvent, useMapInstance } from './hooks';

const TERRAIN_PITCH_DEG = 60;

/** The 3D and north buttons. Without Pro, the map stays flat and north-up. */
export function TerrainControls(): ReactNode {
  const map = useMapInstance();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const [isTilted, setIsTilted] = useState(() => map.getPitch() > 0);
  const [bearingDeg, setBearingDeg] = useState(() => map.getBearing());
  useMapEvent('move', () => {
    setIsTilted(map.getPitch() > 0);
    setBearingDeg(map.getBearing());
  });

  useEffect(() => {
    if (isPro) return;
    const rotatingHandlers = [map.keyboard, map.touchZoomRotate];
    rotatingHandlers.forEach((handler) => handler.disableRotation());
    map.setBearing(0);
    return () => rotatingHandlers.forEach((handler) => handler.enableRotation());
  }, [map, isPro]);

  function toggleTerrain(): void {
    requirePro('terrain3d', () => map.easeTo({ pitch: isTilted ? 0 : TERRAIN_PITCH_DEG }));
  }
  useShortcut('t', toggleTerrain);

  return (
    <>
      <MapButton
        label="3D terrain"
        shortcut="t"
        aria-pressed={isTilted}
        className="title text-lg"
        onClick={toggleTerrain}
      >
        3D
      </MapButton>
      <MapButton label="Face north" onClick={() => map.resetNorth()}>
        <Navigation2 className="fill-current" style={{ rotate: `${-bearingDeg}deg` }} />
      </MapButton>
    </>
  );
}
