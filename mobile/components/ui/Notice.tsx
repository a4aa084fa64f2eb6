import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { color: 'text', icon: 'information-circle-outline' },
  active: { color: 'accentText', icon: 'radio-button-on' },
  warning: { color: 'warningText', icon: 'warning-outline' },
  error: { color: 'errorText', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  /** `active` reports something that is running, such as a recording. */
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Makes the whole notice a button. */
  onPress?: () => void;
}

/** A short message in a screen or a sheet, or on the map. */
export function Notice({ message, tone = 'info', icon, onPress }: NoticeProps): ReactNode {
  const styles = useStyles();
  const { color } = TONES[tone];
  return (
    <Pressable
      role={onPress ? 'button' : 'alert'}
      onPress={onPress}
      style={({ pressed }) => [
        styles.notice,
        styles[tone],
        onPress && styles.button,
        onPress && pressed && styles.pressed,
      ]}
    >
      <Icon name={icon ?? TONES[tone].icon} size={18} color={color} />
      <Text
        variant="secondary"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        style={styles.message}
      >
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color={color} />}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.md,
  },
  button: { minHeight: TOUCH_TARGETS.field },
  pressed: { opacity: 0.8 },
  info: { borderColor: colors.border, backgroundColor: colors.subdued },
  active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  warning: { borderColor: colors.warningBorder, backgroundColor: colors.warningBackground },
  error: { borderColor: colors.errorBorder, backgroundColor: colors.errorBackground },
  message: { flexGrow: 1, flexShrink: 1, fontWeight: '500' },
}));
