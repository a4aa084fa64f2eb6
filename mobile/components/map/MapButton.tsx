import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStylesHook } from '@/lib/theme/useTheme';

interface MapButtonProps {
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  isActive?: boolean;
  /** The button is one of a stack, which draws the corners and the border. */
  isGrouped?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Content after the icon, in the `onMapControl` colour. */
  children?: ReactNode;
}

/** A button that floats on the map. */
export function MapButton({
  label,
  onPress,
  icon,
  isActive = false,
  isGrouped = false,
  style,
  children,
}: MapButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isActive}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isGrouped && styles.grouped,
        isActive && styles.active,
        pressed && styles.pressed,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={24} color={isActive ? 'onAccent' : 'onMapControl'} />}
      {children}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minWidth: TOUCH_TARGETS.field,
    minHeight: TOUCH_TARGETS.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    borderRadius: RADII.md,
    backgroundColor: colors.mapControl,
  },
  grouped: { borderWidth: 0, borderRadius: 0 },
  active: { backgroundColor: colors.accent },
  pressed: { opacity: 0.75 },
}));
