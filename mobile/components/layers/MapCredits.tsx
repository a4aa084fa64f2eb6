import { RADII, SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useMapCredits } from '@/lib/mapInfo/useMapCredits';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';

/** The attribution on the map itself, which data licences such as OpenStreetMap's ask for. */
export function MapCredits(): ReactNode {
  const styles = useStyles();
  const credits = useMapCredits();
  if (!credits) return null;
  return (
    <View style={styles.panel}>
      <Text
        variant="smallest"
        color="secondaryText"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
        style={styles.text}
      >
        {credits}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.xs,
    backgroundColor: colors.mapPanel,
    pointerEvents: 'none',
  },
  text: { fontWeight: '400' },
}));
