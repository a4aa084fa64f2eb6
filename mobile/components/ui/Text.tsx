import type { ThemeColors } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useTheme';

/** Body text can double. Larger type grows less in proportion, as it does in the system's apps. */
const MAX_GROWTH_POINTS = 16;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, 1 + MAX_GROWTH_POINTS / TEXT_STYLES[variant].fontSize)}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
