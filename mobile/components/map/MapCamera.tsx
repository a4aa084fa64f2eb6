import { Camera, type CameraRef, type ViewPadding } from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMapState } from '@/lib/map/hooks';
import { useIsPro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { getCameraPadding } from './cameraPadding';

/** The one camera. It performs the moves that the map service requests. */
export function MapCamera({ isMapReady }: { isMapReady: boolean }): ReactNode {
  const { map } = useAccount();
  const cameraRef = useRef<CameraRef>(null);
  const windowHeight = useWindowDimensions().height;
  const cameraStop = useMapState((state) => state.cameraStop);
  const isPro = useIsPro();
  const [initialViewState] = useState(() => {
    const { center, zoom, bearing, pitch } = map.store.getState().view;
    return { center, zoom, bearing, pitch };
  });

  const getPadding = useEffectEvent((): ViewPadding =>
    getCameraPadding(map.store.getState().mode, windowHeight),
  );

  useEffect(() => {
    if (isMapReady && cameraStop)
      void cameraRef.current?.setStop({ ...cameraStop, padding: getPadding() });
  }, [isMapReady, cameraStop]);

  useEffect(() => {
    const { bearing, pitch } = map.store.getState().view;
    if (!isPro && (bearing !== 0 || pitch !== 0)) map.resetOrientation();
  }, [isPro, map]);

  return <Camera ref={cameraRef} initialViewState={initialViewState} minZoom={1} maxZoom={19} />;
}
