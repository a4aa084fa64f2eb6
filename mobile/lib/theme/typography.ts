import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { TYPE_SCALE } from '@sidehill/core/theme';
import { Platform, StyleSheet } from 'react-native';

export const FONT_FILES = { BarlowCondensed_600SemiBold, BarlowCondensed_700Bold };

export const TEXT_STYLES = StyleSheet.create({
  display: { ...TYPE_SCALE.display, fontFamily: 'BarlowCondensed_700Bold' },
  title: { ...TYPE_SCALE.title, fontFamily: 'BarlowCondensed_700Bold' },
  heading: { ...TYPE_SCALE.heading, fontFamily: 'BarlowCondensed_600SemiBold' },
  body: TYPE_SCALE.body,
  strong: { ...TYPE_SCALE.body, fontWeight: '700' },
  secondary: TYPE_SCALE.secondary,
  label: { ...TYPE_SCALE.label, fontWeight: '700' },
  caption: { ...TYPE_SCALE.caption, fontWeight: '500' },
  smallest: { ...TYPE_SCALE.smallest, fontWeight: '700' },
  coordinates: {
    ...TYPE_SCALE.secondary,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
});
export type TextVariant = keyof typeof TEXT_STYLES;

/** How far the phone's text size setting may enlarge text that has little room to wrap. */
export const MAX_FONT_SCALES = { control: 1.5, fixedCell: 1.2 };
