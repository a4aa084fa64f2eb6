import { RADII, SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useMapState } from '@/lib/map/hooks';
import { calculateMetersPerPoint, chooseScaleDistance } from '@/lib/map/scale';
import { useUnits } from '@/lib/profile/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';

const MAX_BAR_WIDTH = 100;

export function ScaleBar(): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  // Rounded, so that panning does not re-render the bar on every frame.
  const metersPerPoint = useMapState(({ view }) =>
    Number(calculateMetersPerPoint(view.zoom, view.center[1]).toPrecision(3)),
  );
  const { lengthM, label } = chooseScaleDistance(MAX_BAR_WIDTH * metersPerPoint, units);
  return (
    <View accessible aria-label={`Map scale: ${label}`} style={styles.panel}>
      <Text variant="smallest" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}>
        {label}
      </Text>
      <View style={[styles.bar, { width: lengthM / metersPerPoint }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.xs,
    backgroundColor: colors.mapPanel,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
}));
