import { formatCardinalPoint } from '@sidehill/core/units';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { TEXT_STYLES } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useTheme';

const SIZE = 288;
const VIEW_BOX = '-144 -144 288 288';
const TICK_ANGLES_DEG = Array.from({ length: 72 }, (_, index) => index * 5);
const LABEL_ANGLES_DEG = TICK_ANGLES_DEG.filter((angleDeg) => angleDeg % 30 === 0);

interface CompassDialProps {
  headingDeg: number | null;
  /** Shown upright in the centre. */
  children: ReactNode;
}

/** A compass card that turns under a fixed index mark. */
export function CompassDial({ headingDeg, children }: CompassDialProps): ReactNode {
  const colors = useColors();
  const cardStyle =
    headingDeg === null ? styles.unknown : { transform: [{ rotate: `${-headingDeg}deg` }] };
  return (
    <View style={styles.dial}>
      <View aria-hidden style={[StyleSheet.absoluteFill, cardStyle]}>
        <CompassCard />
      </View>
      <Svg
        aria-hidden
        width={SIZE}
        height={SIZE}
        viewBox={VIEW_BOX}
        style={StyleSheet.absoluteFill}
      >
        <Path d="M0 -122 -10 -144H10Z" fill={colors.accentText} />
      </Svg>
      {children}
    </View>
  );
}

const CompassCard = memo(function CompassCard(): ReactNode {
  const colors = useColors();
  return (
    <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
      <Circle r={134} fill={colors.card} stroke={colors.strongBorder} />
      {TICK_ANGLES_DEG.map((angleDeg) => {
        const isMajor = LABEL_ANGLES_DEG.includes(angleDeg);
        return (
          <Path
            key={angleDeg}
            d={isMajor ? 'M0 -130v14' : 'M0 -130v8'}
            stroke={isMajor ? colors.text : colors.tertiaryText}
            strokeWidth={isMajor ? 2.5 : 1}
            transform={`rotate(${angleDeg})`}
          />
        );
      })}
      {LABEL_ANGLES_DEG.map((angleDeg) => {
        const isCardinal = angleDeg % 90 === 0;
        return (
          <SvgText
            key={angleDeg}
            y={isCardinal ? -88 : -97}
            textAnchor="middle"
            fontFamily={TEXT_STYLES.heading.fontFamily}
            fontSize={isCardinal ? 30 : 17}
            fill={angleDeg === 0 ? colors.accentText : colors.text}
            transform={`rotate(${angleDeg})`}
          >
            {isCardinal ? formatCardinalPoint(angleDeg) : angleDeg}
          </SvgText>
        );
      })}
    </Svg>
  );
});

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  unknown: { opacity: 0.3 },
});
