import { SPACING } from '@sidehill/core/theme';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompassPill } from '@/components/compass/CompassPill';
import { MapCredits } from '@/components/layers/MapCredits';
import { NavigationIndicator } from '@/components/navigation/NavigationIndicator';
import { SharingIndicator } from '@/components/share/SharingIndicator';
import { CurrentLandChip } from '@/components/terrain/CurrentLandChip';
import { RecordingIndicator } from '@/components/tracks/RecordingNotices';
import { Text } from '@/components/ui/Text';
import { WindChip } from '@/components/weather/WindChip';
import { useMapState } from '@/lib/map/hooks';
import { ActiveMode } from './ActiveMode';
import { MapButton } from './MapButton';
import { MapControls } from './MapControls';
import { LocationNotice, OfflineBanner, SignInNotice } from './MapNotices';
import { MapToolbar } from './MapToolbar';
import { ScaleBar } from './ScaleBar';

/** Everything over the map, in one flex layout so that no part covers another. */
export function MapOverlay(): ReactNode {
  const insets = useSafeAreaInsets();
  const isSheetOpen = useMapState(({ mode }) => mode !== null);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top }]}>
      <View style={styles.controls}>
        <View style={styles.topRow}>
          <CompassPill />
          <MapButton
            icon="search-outline"
            label="Search"
            style={styles.search}
            onPress={() => router.navigate('/search')}
          >
            <Text color="onMapControl" numberOfLines={1} style={styles.searchLabel}>
              Search
            </Text>
          </MapButton>
        </View>
        <View style={styles.columns}>
          <View style={styles.notices}>
            <SharingIndicator />
            {!isSheetOpen && <WindChip />}
            <OfflineBanner />
            <RecordingIndicator />
            <NavigationIndicator />
            {!isSheetOpen && <SignInNotice />}
            {!isSheetOpen && <LocationNotice />}
            <View style={styles.spacer} />
            {!isSheetOpen && <CurrentLandChip />}
            <ScaleBar />
            <MapCredits />
          </View>
          <MapControls />
        </View>
      </View>
      {isSheetOpen ? <ActiveMode part="sheet" /> : <MapToolbar />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  controls: {
    flex: 1,
    gap: SPACING.sm,
    overflow: 'hidden',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  topRow: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  search: { flex: 1, justifyContent: 'flex-start' },
  searchLabel: { flexShrink: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  notices: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs, pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
});
