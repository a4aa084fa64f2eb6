import { getLandLegend, getLineLegend, type LandLegendEntry } from '@sidehill/core/mapStyle';
import { SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, type RectProps } from 'react-native-svg';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/lib/theme/useIsTextLarge';
import { useColors, useThemeName } from '@/lib/theme/useTheme';

export function LandLegend(): ReactNode {
  const themeName = useThemeName();
  return (
    <Section title="Land">
      <View style={styles.grid}>
        {getLandLegend(themeName).map((entry) => (
          <LegendEntry key={entry.label} label={entry.label}>
            <Swatch {...entry} />
          </LegendEntry>
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        Public land is not always open to hunting, and lines can be off. Check signs and
        regulations.
      </Text>
    </Section>
  );
}

export function LineLegend(): ReactNode {
  const themeName = useThemeName();
  return (
    <Section title="Lines">
      <View style={styles.grid}>
        {getLineLegend(themeName).map(({ label, strokes }) => (
          <LegendEntry key={label} label={label}>
            <Svg width={44} height={16}>
              {strokes.map((stroke, index) => (
                <Line key={index} x1={0} x2={44} y1={8} y2={8} {...stroke} />
              ))}
            </Svg>
          </LegendEntry>
        ))}
      </View>
    </Section>
  );
}

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.entry, { width: isTextLarge ? '100%' : '50%' }]}>
      {children}
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
    </View>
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
