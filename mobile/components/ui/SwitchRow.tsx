import { SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { useColors } from '@/lib/theme/useTheme';
import { ControlLabel, type ControlLabelProps } from './ControlLabel';

interface SwitchRowProps extends ControlLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <ControlLabel label={label} description={description} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          thumbColor={value ? colors.onAccent : colors.onMapControl}
          ios_backgroundColor={colors.strongBorder}
          trackColor={{ false: colors.strongBorder, true: colors.accent }}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGETS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  pressed: { opacity: 0.7 },
  switch: { pointerEvents: 'none' },
});
