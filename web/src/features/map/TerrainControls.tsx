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
    return () => rotatingHandlers.forEach((handler) => handler.enableRotation());
  }, [map, isPro]);

  // A link can hold a 3D view, and a plan can expire in one.
  useEffect(() => {
    if (!isPro && (isTilted || bearingDeg !== 0)) map.jumpTo({ pitch: 0, bearing: 0 });
  }, [map, isPro, isTilted, bearingDeg]);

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
