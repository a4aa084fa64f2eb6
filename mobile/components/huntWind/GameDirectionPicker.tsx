import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import { GAME_DIRECTIONS } from '@sidehill/core/wind';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/lib/theme/useTheme';

interface GameDirectionPickerProps {
  selectedLabel: string | null;
  onSelect: (approachBearingDeg: number) => void;
}

export function GameDirectionPicker({
  selectedLabel,
  onSelect,
}: GameDirectionPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Game comes from" style={styles.grid}>
      {GAME_DIRECTIONS.map(({ label, approachBearingDeg }) => (
        <Pressable
          key={label}
          role="radio"
          aria-checked={label === selectedLabel}
          onPress={() => onSelect(approachBearingDeg)}
          style={({ pressed }) => [
            styles.option,
            pressed && styles.pressed,
            label === selectedLabel && styles.selected,
          ]}
        >
          <Text variant="strong" color={label === selectedLabel ? 'accentText' : 'text'}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: TOUCH_TARGETS.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.md,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
}));
