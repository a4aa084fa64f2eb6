import { formatBearing, formatCardinalPoint } from '@sidehill/core/units';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { MapButton } from '@/components/map/MapButton';
import { Text } from '@/components/ui/Text';
import { useDisplayedHeading } from '@/lib/heading/useDisplayedHeading';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useTheme';

/** The heading in the Map's top row. It opens the Compass. */
export function CompassPill(): ReactNode {
  const { headingDeg, northReference, status } = useDisplayedHeading();
  const openCompass = (): void => router.navigate('/compass');
  if (headingDeg === null)
    return <MapButton icon="compass-outline" label="Compass" onPress={openCompass} />;

  const isDisturbed = status === 'disturbed';
  return (
    <MapButton
      icon={isDisturbed ? 'warning-outline' : undefined}
      label="Compass"
      style={styles.pill}
      onPress={openCompass}
    >
      {!isDisturbed && <Needle headingDeg={headingDeg} />}
      <View>
        <Text
          variant="heading"
          color="onMapControl"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
        >
          {formatBearing(headingDeg)} {formatCardinalPoint(headingDeg)}
        </Text>
        <Text
          variant="smallest"
          color="onMapControl"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
        >
          {isDisturbed ? 'calibrate' : northReference}
        </Text>
      </View>
    </MapButton>
  );
}

/** The filled half points north. */
function Needle({ headingDeg }: { headingDeg: number }): ReactNode {
  const { onMapControl } = useColors();
  return (
    <Svg width={28} height={28} viewBox="-14 -14 28 28">
      <G
        fill="none"
        stroke={onMapControl}
        strokeLinejoin="round"
        transform={`rotate(${-headingDeg})`}
      >
        <Circle r={13} strokeWidth={1.5} />
        <Path d="M0 -10 4 0H-4Z" fill={onMapControl} />
        <Path d="M0 10 4 0H-4Z" />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  // Wide enough for every heading, so that the wind chip beside it does not move.
  pill: { minWidth: 122, justifyContent: 'flex-start' },
});
