import Ionicons from '@expo/vector-icons/Ionicons';
import type { ThemeColors } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { useColors } from '@/lib/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
