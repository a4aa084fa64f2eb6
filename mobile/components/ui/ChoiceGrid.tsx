import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Section } from './Section';
import { Text } from './Text';

const SIX_COLUMN_MIN_WIDTH = 375;

interface ChoiceGridProps<Value extends string> {
  label: string;
  choices: { value: Value; label: string; picture: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group of labelled pictures. */
export function ChoiceGrid<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGridProps<Value>): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= SIX_COLUMN_MIN_WIDTH ? '16.66%' : '25%';
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {choices.map((choice) => (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={choice.value === value}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [
              styles.cell,
              { width: cellWidth },
              pressed && styles.pressed,
              choice.value === value && styles.selected,
            ]}
          >
            {choice.picture}
            <Text
              variant="smallest"
              color={choice.value === value ? 'accentText' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
              style={styles.label}
            >
              {choice.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minHeight: TOUCH_TARGETS.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.sm,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  label: { fontWeight: '500' },
}));
