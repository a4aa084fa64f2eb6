import type { ThemeColors } from '@sidehill/core/theme';
import { reverseBearingDeg } from '@sidehill/core/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/lib/theme/useTheme';

interface WindArrowProps {
  windDeg: number;
  /** The true bearing of the top of the screen. */
  upBearingDeg?: number;
  size?: number;
  color?: keyof ThemeColors;
}

/** An arrow that points downwind. */
export function WindArrow({
  windDeg,
  upBearingDeg = 0,
  size = 18,
  color = 'text',
}: WindArrowProps): ReactNode {
  const colors = useColors();
  const transform = [{ rotate: `${reverseBearingDeg(windDeg - upBearingDeg)}deg` }];
  return (
    <View testID="wind-arrow" style={{ width: size, height: size, transform }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d="M12 1 19 11.5 13.8 10V22H10.2V10L5 11.5Z" fill={colors[color]} />
      </Svg>
    </View>
  );
}
