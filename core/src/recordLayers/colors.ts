import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { buildLookup } from '../mapStyle/layers/expressions';
import {
  DEFAULT_RECORD_COLOR,
  RECORD_COLOR_STYLES,
  RECORD_COLORS,
  type RecordColor,
} from '../records';
import { THEME_COLORS, type ThemeName } from '../theme';
import { MAP_IMAGE_TONES, type MapImageTone } from './imageIds';

interface RecordPalette {
  /** The record's own colour. */
  fill: string | ExpressionSpecification;
  /** The tone of an image on `fill`. */
  tone: MapImageTone | ExpressionSpecification;
  /** For clusters and favourites, which have no colour of their own. */
  neutralFill: string;
  neutralTone: MapImageTone;
  discOutline: string;
  casing: string;
  text: string;
  textHalo: string;
}

const light: RecordPalette = {
  fill: buildColorLookup((color) => RECORD_COLOR_STYLES[color].fill),
  tone: buildColorLookup((color) =>
    RECORD_COLOR_STYLES[color].glyph === MAP_IMAGE_TONES.light ? 'light' : 'dark',
  ),
  neutralFill: '#111827',
  neutralTone: 'light',
  discOutline: '#FFFFFF',
  casing: 'rgba(17, 20, 18, 0.6)',
  text: THEME_COLORS.light.text,
  textHalo: THEME_COLORS.light.card,
};

export const RECORD_PALETTES: Record<ThemeName, RecordPalette> = {
  light,
  dark: { ...light, text: THEME_COLORS.dark.text, textHalo: THEME_COLORS.dark.screen },
  night: {
    fill: THEME_COLORS.night.accent,
    tone: 'dark',
    neutralFill: THEME_COLORS.night.accent,
    neutralTone: 'dark',
    discOutline: THEME_COLORS.night.screen,
    casing: THEME_COLORS.night.screen,
    text: THEME_COLORS.night.text,
    textHalo: THEME_COLORS.night.screen,
  },
};

function buildColorLookup(getValue: (color: RecordColor) => string): ExpressionSpecification {
  return buildLookup('color', RECORD_COLORS, getValue, getValue(DEFAULT_RECORD_COLOR));
}
