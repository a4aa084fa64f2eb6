import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors, useThemeName } from '@/lib/theme/useTheme';

const SIZE = 124;

interface GuidanceArrowProps {
  /** Clockwise from straight ahead. Null while the heading is unknown. */
  turnDeg: number | null;
  isOffCourse: boolean;
}

export function GuidanceArrow({ turnDeg, isOffCourse }: GuidanceArrowProps): ReactNode {
  const colors = useColors();
  // The brighter of the theme's two warning colours.
  const amber = useThemeName() === 'light' ? colors.warningBorder : colors.warningText;
  // The arrow is neutral on course, because amber is hard to tell from the orange accent.
  // The night theme has no amber, so the rim also thickens off course.
  const { arrow, disc, rim } = isOffCourse
    ? { arrow: amber, disc: colors.warningBackground, rim: colors.warningText }
    : { arrow: colors.text, disc: colors.subdued, rim: colors.text };
  return (
    <View
      accessible
      role="img"
      aria-label={isOffCourse ? 'Direction arrow, off course' : 'Direction arrow'}
    >
      <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
        <Circle
          r={46}
          fill={disc}
          stroke={isOffCourse ? rim : colors.strongBorder}
          strokeWidth={isOffCourse ? 8 : 2}
        />
        <Path d="M0 -48v8" stroke={rim} strokeWidth={3} />
        {turnDeg === null ? (
          <Circle r={4} fill={colors.tertiaryText} />
        ) : (
          <Path
            d="M0 -35 22 27 0 15 -22 27Z"
            fill={arrow}
            stroke={rim}
            strokeWidth={2}
            strokeLinejoin="round"
            transform={`rotate(${turnDeg})`}
          />
        )}
      </Svg>
    </View>
  );
}
