import { RADII, SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Text } from './Text';

export function MetricTile({ label, value }: { label: string; value: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {value}
      </Text>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.subdued,
  },
}));
