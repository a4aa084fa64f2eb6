import { MAP_STYLE_LABELS } from '@sidehill/core/mapStyle';
import { RADII, SPACING } from '@sidehill/core/theme';
import { MAP_STYLE_NAMES } from '@sidehill/core/tiles';
import type { ReactNode } from 'react';
import { Image, Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/preferences/usePreference';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook, useThemeName } from '@/lib/theme/useTheme';
import { STYLE_PREVIEWS } from './stylePreviews';

export function BaseMapPicker(): ReactNode {
  const styles = useStyles();
  const themeName = useThemeName();
  const [selectedName, setSelectedName] = usePreference('mapStyle');
  return (
    <View role="radiogroup" aria-label="Base map" style={styles.row}>
      {MAP_STYLE_NAMES.map((name) => (
        <Pressable
          key={name}
          role="radio"
          aria-checked={name === selectedName}
          onPress={() => setSelectedName(name)}
          style={({ pressed }) => [
            styles.card,
            pressed && styles.pressed,
            name === selectedName && styles.selected,
          ]}
        >
          <Image source={STYLE_PREVIEWS[`${name}-${themeName}`]} style={styles.preview} />
          <Text
            variant="label"
            color={name === selectedName ? 'accentText' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            style={styles.label}
          >
            {MAP_STYLE_LABELS[name]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.md,
  },
  pressed: { opacity: 0.7 },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  preview: { width: '100%', height: 64 },
  label: { paddingVertical: SPACING.sm, textAlign: 'center' },
}));
