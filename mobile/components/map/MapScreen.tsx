import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FavoriteLayers } from '@/components/favorites/FavoriteLayers';
import { MarkerLayers } from '@/components/markers/MarkerLayers';
import { ShapeLayers } from '@/components/measure/ShapeLayers';
import { NavigationLayers } from '@/components/navigation/NavigationLayers';
import { DownloadedAreaLayers } from '@/components/offline/DownloadedAreaLayers';
import { SavedSightingLayers } from '@/components/remoteMarker/SavedSightingLayers';
import { PeerLayers } from '@/components/share/PeerLayers';
import { RecordingLayers } from '@/components/tracks/RecordingLayers';
import { TrackLayers } from '@/components/tracks/TrackLayers';
import { createStylesHook } from '@/lib/theme/useTheme';
import { ActiveMode } from './ActiveMode';
import { HeadingLayers } from './HeadingLayers';
import { MapCanvas } from './MapCanvas';
import { MapOverlay } from './MapOverlay';
import { PositionLayers } from './PositionLayers';

/** Subscribes to no store: each child selects its own state, so a GPS fix redraws only the dot. */
export function MapScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <MapCanvas>
        <DownloadedAreaLayers />
        <ShapeLayers />
        <TrackLayers />
        <RecordingLayers />
        <NavigationLayers />
        <FavoriteLayers />
        <MarkerLayers />
        <ActiveMode part="layers" />
        <SavedSightingLayers />
        <PeerLayers />
        <HeadingLayers />
        <PositionLayers />
      </MapCanvas>
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <MapOverlay />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  // Keeps the clock and the battery level readable over imagery.
  statusBarBackdrop: {
    position: 'absolute',
    width: '100%',
    opacity: 0.7,
    backgroundColor: colors.mapPanel,
  },
}));
