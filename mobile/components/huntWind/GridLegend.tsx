import { SPACING } from '@sidehill/core/theme';
import { WIND_SPEED_UNITS } from '@sidehill/core/weather';
import { HOUR_LEGEND, LIGHT_WIND_LABEL, LIGHT_WIND_SYMBOL } from '@sidehill/core/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/lib/profile/hooks';
import { createStylesHook, useColors } from '@/lib/theme/useTheme';

export function GridLegend(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const units = useUnits();
  return (
    <View style={styles.legend}>
      {HOUR_LEGEND.map(({ label, background }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[background] }]} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
      <Text variant="caption">
        {LIGHT_WIND_SYMBOL} {LIGHT_WIND_LABEL}
      </Text>
      <Text variant="caption" style={styles.note}>
        Arrows point downwind, speed in {WIND_SPEED_UNITS[units]}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  note: { width: '100%' },
  swatch: {
    width: 16,
    height: 16,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: 4,
  },
}));
