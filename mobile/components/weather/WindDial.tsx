import { normalizeBearingDeg, toRadians } from '@sidehill/core/geodesy';
import { SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useHeading } from '@/lib/heading/useHeading';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useTheme';
import { WindArrow } from './WindArrow';

const SIZE = 144;
const RADIUS = SIZE / 2;
const LABEL_RADIUS = RADIUS - 20;
const CARDINAL_LABELS = ['N', 'E', 'S', 'W'];
const TICK_BEARINGS_DEG = Array.from({ length: 24 }, (_, index) => index * 15);
/** By quadrant, clockwise from straight ahead. */
const RELATIVE_WIND_LABELS = ['In your face', 'From your right', 'At your back', 'From your left'];

/** A compass dial with a downwind arrow. It turns with the phone, or shows north up. */
export function WindDial({ windDeg }: { windDeg: number }): ReactNode {
  const colors = useColors();
  const { trueDeg } = useHeading();
  const upBearingDeg = trueDeg ?? 0;
  const quadrant = Math.round(normalizeBearingDeg(windDeg - upBearingDeg) / 90) % 4;
  const caption = trueDeg === null ? 'North is up' : RELATIVE_WIND_LABELS[quadrant];

  function getOffset(bearingDeg: number, radius: number): { x: number; y: number } {
    const angleRad = toRadians(bearingDeg - upBearingDeg);
    return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
  }

  return (
    <View accessible aria-label={`Wind dial: ${caption}`} style={styles.container}>
      <View style={styles.dial}>
        <Svg
          width={SIZE}
          height={SIZE}
          viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}
          style={styles.overlaid}
        >
          <Circle r={RADIUS} fill={colors.subdued} />
          {TICK_BEARINGS_DEG.map((bearingDeg) => {
            const inner = getOffset(bearingDeg, RADIUS - (bearingDeg % 45 === 0 ? 10 : 6));
            const outer = getOffset(bearingDeg, RADIUS - 2);
            return (
              <Line
                key={bearingDeg}
                x1={inner.x}
                y1={inner.y}
                x2={outer.x}
                y2={outer.y}
                stroke={colors.tertiaryText}
              />
            );
          })}
        </Svg>
        {CARDINAL_LABELS.map((label, index) => {
          const { x, y } = getOffset(index * 90, LABEL_RADIUS);
          const transform = [{ translateX: x }, { translateY: y }];
          return (
            <Text
              key={label}
              variant="label"
              allowFontScaling={false}
              style={[styles.overlaid, { transform }]}
            >
              {label}
            </Text>
          );
        })}
        <WindArrow windDeg={windDeg} upBearingDeg={upBearingDeg} size={80} color="accentText" />
      </View>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, alignItems: 'center', gap: SPACING.xs },
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  overlaid: { position: 'absolute' },
});
