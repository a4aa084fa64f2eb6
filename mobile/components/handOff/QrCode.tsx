import { THEME_COLORS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useColors } from '@/lib/theme/useTheme';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Dark on light in every theme, because many scanners cannot read an inverted code. */
export function QrCode({ text, size }: { text: string; size: number }): ReactNode {
  const colors = useColors();
  const { data: rows, size: moduleCount } = encode(text, {
    ecc: 'M',
    border: QUIET_ZONE_MODULE_COUNT,
  });
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <Svg
      accessible
      role="img"
      aria-label="Marker code"
      width={size}
      height={size}
      viewBox={`0 0 ${moduleCount} ${moduleCount}`}
    >
      <Rect width={moduleCount} height={moduleCount} fill={colors.onMapControl} />
      <Path d={path} fill={THEME_COLORS.night.screen} />
    </Svg>
  );
}
