import { SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CompassPill } from '@/components/compass/CompassPill';
import { MapCredits } from '@/components/layers/MapCredits';
import { NavigationIndicator } from '@/components/navigation/NavigationIndicator';
import { SharingIndicator } from '@/components/share/SharingIndicator';
import { CurrentLandChip } from '@/components/terrain/CurrentLandChip';
import { RecordingIndicator } from '@/components/tracks/RecordingIndicator';
import { WindChip } from '@/components/weather/WindChip';
import { useMapState } from '@/lib/map/hooks';
import { isGpsMode } from '@/lib/map/mapMode';
import { LocationNotice } from './LocationNotice';
import { OfflineBanner } from './OfflineBanner';
import { ScaleBar } from './ScaleBar';
import { SignInNotice } from './SignInNotice';

/** The chips and notices along the left edge. The notices scroll if they do not all fit. */
export function MapReadouts({ isSheetOpen }: { isSheetOpen: boolean }): ReactNode {
  const isGpsToolOpen = useMapState(({ mode }) => mode !== null && isGpsMode(mode));
  return (
    <View style={styles.column}>
      <View style={styles.chips}>
        <CompassPill />
        {!isSheetOpen && <WindChip />}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.noticeList}
        contentContainerStyle={styles.notices}
      >
        <SharingIndicator />
        <RecordingIndicator />
        <NavigationIndicator />
        <OfflineBanner />
        {!isSheetOpen && <SignInNotice />}
        {(!isSheetOpen || isGpsToolOpen) && <LocationNotice />}
      </ScrollView>
      <View style={styles.footer}>
        {!isSheetOpen && <CurrentLandChip />}
        <ScaleBar />
        <MapCredits />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.xs, pointerEvents: 'box-none' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, pointerEvents: 'box-none' },
  // No larger than its notices, because it takes the touches that would pan the map.
  noticeList: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  notices: { alignItems: 'flex-start', gap: SPACING.xs },
  footer: {
    marginTop: 'auto',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
