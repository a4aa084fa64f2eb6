import { SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapState } from '@/lib/map/hooks';
import { ActiveMode } from './ActiveMode';
import { MapControls } from './MapControls';
import { MapReadouts } from './MapReadouts';
import { MapToolbar } from './MapToolbar';

/** Fits the three buttons that stay above a sheet. */
const MIN_CONTROLS_HEIGHT = 3 * (TOUCH_TARGETS.field + SPACING.sm);

/**
 * Everything over the map, in one flex layout so that no part covers another. The controls are
 * hidden while an expanded sheet or the keyboard leaves too little height for them.
 */
export function MapOverlay(): ReactNode {
  const insets = useSafeAreaInsets();
  const isSheetOpen = useMapState(({ mode }) => mode !== null);
  const [canFitControls, setCanFitControls] = useState(true);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top }]}>
      <View
        testID="map-controls"
        style={styles.overlay}
        onLayout={({ nativeEvent }) =>
          setCanFitControls(nativeEvent.layout.height >= MIN_CONTROLS_HEIGHT)
        }
      >
        <View style={[styles.columns, isSheetOpen && !canFitControls && styles.hidden]}>
          <MapReadouts isSheetOpen={isSheetOpen} />
          <MapControls isSheetOpen={isSheetOpen} />
        </View>
      </View>
      {isSheetOpen ? <ActiveMode part="sheet" /> : <MapToolbar />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    overflow: 'hidden',
    padding: SPACING.sm,
    paddingTop: SPACING.xs,
    pointerEvents: 'box-none',
  },
  hidden: { display: 'none' },
});
