import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeName } from '@/lib/theme/useTheme';

/** In the night theme, dims and reddens its earlier siblings, such as a photo or a camera preview. */
export function NightFilter(): ReactNode {
  return useThemeName() === 'night' && <View testID="night-filter" style={styles.filter} />;
}

const styles = StyleSheet.create({
  filter: {
    ...StyleSheet.absoluteFill,
    // Translucent, because Android cannot blend with a camera preview, or at all before version 10.
    backgroundColor: '#780000CC',
    mixBlendMode: 'multiply',
    pointerEvents: 'none',
  },
});
