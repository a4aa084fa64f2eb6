import { getLandLegend, type LandLegendEntry } from '@sidehill/core/mapStyle';
import { SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, type RectProps } from 'react-native-svg';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/lib/theme/useIsTextLarge';
import { useColors, useThemeName } from '@/lib/theme/useTheme';

export function LandLegend(): ReactNode {
  const themeName = useThemeName();
  const isTextLarge = useIsTextLarge();
  return (
    <Section title="Legend">
      <View style={styles.grid}>
        {getLandLegend(themeName).map((entry) => (
          <View key={entry.label} style={[styles.entry, { width: isTextLarge ? '100%' : '50%' }]}>
            <Swatch {...entry} />
            <Text variant="secondary" style={styles.label}>
              {entry.label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        Public land is not always open to hunting, and lines can be off. Check signs and
        regulations.
      </Text>
    </Section>
  );
}

function Swatch({ color, swatch }: LandLegendEntry): ReactNode {
  const colors = useColors();
  const paints: Record<LandLegendEntry['swatch'], RectProps> = {
    tint: { fill: color, fillOpacity: 0.35, stroke: color, strokeWidth: 2 },
    hatch: { fill: 'none', stroke: color, strokeWidth: 5, strokeDasharray: [1.5, 2.5] },
    empty: { fill: 'none', stroke: colors.strongBorder },
  };
  return (
    <Svg width={26} height={22}>
      <Rect x={3} y={3} width={20} height={16} {...paints[swatch]} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  label: { flex: 1 },
});
