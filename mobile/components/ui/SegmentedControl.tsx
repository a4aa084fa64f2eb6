import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { useIsTextLarge } from '@/lib/theme/useIsTextLarge';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  /** The visible label of each value, in display order. */
  options: Record<Value, string>;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isTextLarge && styles.wrapping]}
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={({ pressed }) => [
            styles.segment,
            pressed && styles.pressed,
            option === value && styles.selected,
          ]}
        >
          <Text
            variant="label"
            color={option === value ? 'accentText' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            style={styles.label}
          >
            {options[option]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', borderRadius: RADII.md, backgroundColor: colors.subdued },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGETS.minimum,
    minHeight: TOUCH_TARGETS.field,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.md,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  label: { textAlign: 'center' },
}));
