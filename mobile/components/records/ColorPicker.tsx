import { RECORD_COLOR_STYLES, RECORD_COLORS, type RecordColor } from '@sidehill/core/records';
import { RADII } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceGrid } from '@/components/ui/ChoiceGrid';
import { createStylesHook, useThemeName } from '@/lib/theme/useTheme';

interface ColorPickerProps {
  value: RecordColor;
  onChange: (color: RecordColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const styles = useStyles();
  // The swatches would spoil night vision, and the labels are enough to choose by.
  const hasSwatches = useThemeName() !== 'night';
  const choices = RECORD_COLORS.map((color) => {
    const { label, fill } = RECORD_COLOR_STYLES[color];
    return {
      value: color,
      label,
      picture: hasSwatches && <View style={[styles.swatch, { backgroundColor: fill }]} />,
    };
  });
  return <ChoiceGrid label="Colour" choices={choices} value={value} onChange={onChange} />;
}

const useStyles = createStylesHook((colors) => ({
  swatch: {
    width: 28,
    height: 28,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.pill,
  },
}));
