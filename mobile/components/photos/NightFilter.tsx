import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useThemeName } from '@/lib/theme/useTheme';

/** In the night theme, dims and reddens its earlier siblings, such as a photo or a camera preview. */
export function NightFilter(): ReactNode {
  return useThemeName() === 'night' && <View testID="night-filter" style={styles.filter} />;
}

const styles = StyleSheet.create({
  filter: {
    ...StyleSheet.absoluteFill,
    backgroundColor: '#600000C8',
    // Android blends in an offscreen layer, which would cover the camera's surface.
    mixBlendMode: Platform.select({ ios: 'multiply' }),
    pointerEvents: 'none',
  },
});
