import {
  Images,
  Map,
  type MapRef,
  type PressEvent,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { type Position, wrapLongitude } from '@sidehill/core/geodesy';
import { type ReactNode, useRef, useState } from 'react';
import { type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import { useMapStyleJson } from '@/lib/map/useMapStyle';
import { useTiltOrRotateDetector } from '@/lib/map/useTiltOrRotateDetector';
import { openUpgradeSheet, useIsPro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { MapCamera } from './MapCamera';
import { MARKER_IMAGES } from './markerImages';
import { StyleLoadCountContext } from './StyleLoadCountContext';
import { useRevealSelection } from './useRevealSelection';

/** The native map and its gestures. `children` are the layers, which update on their own. */
export function MapCanvas({ children }: { children: ReactNode }): ReactNode {
  const { adapters, map } = useAccount();
  const isPro = useIsPro();
  const styleJson = useMapStyleJson();
  const proGestureDetector = useTiltOrRotateDetector(() => openUpgradeSheet('terrain3d'));
  const [styleLoadCount, setStyleLoadCount] = useState(0);
  const mapRef = useRef<MapRef>(null);
  useRevealSelection(mapRef);

  function handlePress({ nativeEvent: { lngLat } }: NativeSyntheticEvent<PressEvent>): void {
    const position: Position = { lat: lngLat[1], lon: wrapLongitude(lngLat[0]) };
    const { pressHandler } = map.store.getState();
    if (pressHandler) pressHandler(position);
    else map.setMode({ name: 'point', position });
  }

  function handleLongPress(event: NativeSyntheticEvent<PressEvent>): void {
    // Android also reports the long press that starts the drag of a handle.
    const modeName = map.store.getState().mode?.name;
    if (modeName === 'measure' || modeName === 'offlineArea') return;
    adapters.haptics.signalSelection();
    handlePress(event);
  }

  function handleMove({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    if (nativeEvent.userInteraction) map.stopFollowing();
    map.updateView(nativeEvent);
  }

  return (
    <View style={StyleSheet.absoluteFill} {...(!isPro && proGestureDetector)}>
      <Map
        ref={mapRef}
        testID="map"
        mapStyle={styleJson}
        touchRotate={isPro}
        touchPitch={isPro}
        attribution={false}
        compass={false}
        logo={false}
        onPress={handlePress}
        onLongPress={handleLongPress}
        onRegionIsChanging={handleMove}
        onRegionDidChange={({ nativeEvent }) => map.saveView(nativeEvent)}
        onDidFinishLoadingStyle={() => setStyleLoadCount((count) => count + 1)}
      >
        <MapCamera isMapReady={styleLoadCount > 0} />
        <Images images={MARKER_IMAGES} />
        <StyleLoadCountContext value={styleLoadCount}>{children}</StyleLoadCountContext>
      </Map>
    </View>
  );
}
