import { RADII, SPACING, TOUCH_TARGETS, TYPE_SCALE } from '@sidehill/core/theme';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook, useColors, useThemeName } from '@/lib/theme/useTheme';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown inside the field, after the value. */
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  unit,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
          placeholderTextColor={colors.tertiaryText}
          selectionColor={colors.accent}
          keyboardAppearance={themeName === 'light' ? 'light' : 'dark'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {!!unit && (
          <Text
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            style={styles.unit}
          >
            {unit}
          </Text>
        )}
      </View>
      {!!error && (
        <Text role="alert" variant="secondary" color="errorText">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentText, outlineColor: colors.accentText, outlineWidth: 1 },
  invalid: { borderColor: colors.errorText },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    minHeight: TOUCH_TARGETS.field,
    fontSize: TYPE_SCALE.body.fontSize,
    color: colors.text,
  },
  unit: { paddingRight: SPACING.sm },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
