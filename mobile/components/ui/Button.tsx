import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { useIsTextLarge } from '@/lib/theme/useIsTextLarge';
import { createStylesHook, useColors } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LABEL_COLORS = {
  filled: 'onAccent',
  outlined: 'text',
  text: 'accentText',
  destructive: 'errorText',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  const pressedStyle = variant === 'filled' ? styles.filledPressed : styles.pressed;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isLoading && !isTextLarge && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        variant="strong"
        color={labelColor}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: TOUCH_TARGETS.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.md,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.strongBorder, backgroundColor: colors.card },
  text: { backgroundColor: 'transparent' },
  destructive: { borderWidth: 1, borderColor: colors.errorBorder, backgroundColor: colors.card },
  pressed: { backgroundColor: colors.pressed },
  filledPressed: { backgroundColor: colors.accentPressed },
  disabled: { opacity: 0.48 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
