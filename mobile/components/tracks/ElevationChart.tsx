import { RADII, TYPE_SCALE } from '@sidehill/core/theme';
import type { ElevationSample } from '@sidehill/core/track';
import { formatElevation, formatLength } from '@sidehill/core/units';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { G } from 'react-native-svg';
import { VictoryArea, VictoryAxis, VictoryChart } from 'victory-native';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/lib/profile/hooks';
import { TEXT_STYLES } from '@/lib/theme/typography';
import { createStylesHook, useColors } from '@/lib/theme/useTheme';

const HEIGHT = 112;
const PADDING = { top: 10, right: 24, bottom: 24, left: 54 };
/** A smaller range would draw GPS noise on flat ground as hills. */
const MIN_ALTITUDE_RANGE_M = 30;

interface ElevationChartProps {
  profile: ElevationSample[];
  /** Shown instead of a chart of fewer than two samples. */
  emptyMessage: string;
}

export const ElevationChart = memo(function ElevationChart({
  profile,
  emptyMessage,
}: ElevationChartProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(320);
  if (profile.length < 2) {
    return (
      <View style={styles.empty}>
        <Text variant="secondary" color="secondaryText">
          {emptyMessage}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ProfilePlot profile={profile} width={width} />
    </View>
  );
});

function ProfilePlot({ profile, width }: { profile: ElevationSample[]; width: number }): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const altitudesM = profile.map(({ altM }) => altM);
  const [lowestM, highestM] = [Math.min(...altitudesM), Math.max(...altitudesM)];
  const topM = Math.max(highestM, lowestM + MIN_ALTITUDE_RANGE_M);
  const lengthM = Math.max(1, profile.at(-1)!.distanceM);
  const tickLabels = {
    fill: colors.secondaryText,
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: TYPE_SCALE.secondary.fontSize,
    padding: 6,
  };
  const label = `Elevation profile from ${formatElevation(lowestM, units)} to ${formatElevation(highestM, units)}`;

  return (
    <View accessible role="img" aria-label={label}>
      <VictoryChart
        width={width}
        height={HEIGHT}
        padding={PADDING}
        domain={{ x: [0, lengthM], y: [lowestM, topM] }}
      >
        <VictoryAxis
          crossAxis={false}
          offsetY={PADDING.bottom}
          tickValues={[lengthM / 2, lengthM]}
          tickFormat={(distanceM: number) => formatLength(distanceM, units)}
          style={{ axis: { stroke: colors.strongBorder }, tickLabels }}
        />
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          tickValues={[lowestM, (lowestM + topM) / 2, topM]}
          tickFormat={(altM: number) => formatElevation(altM, units)}
          style={{ axis: { stroke: 'none' }, grid: { stroke: colors.border }, tickLabels }}
        />
        <VictoryArea
          // The default group clips the stroke at the highest point.
          groupComponent={<G />}
          data={profile}
          x="distanceM"
          y="altM"
          y0={() => lowestM}
          style={{
            data: {
              fill: colors.accent,
              fillOpacity: 0.2,
              stroke: colors.accentText,
              strokeWidth: 2,
            },
          }}
        />
      </VictoryChart>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Victory's container would otherwise capture the touches that scroll the sheet.
  chart: { pointerEvents: 'none' },
  empty: {
    minHeight: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: colors.subdued,
  },
}));
