import { RADII, TOUCH_TARGETS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={(TOUCH_TARGETS.field - TOUCH_TARGETS.minimum) / 2}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color="secondaryText" />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: TOUCH_TARGETS.minimum,
    height: TOUCH_TARGETS.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.32 },
}));
