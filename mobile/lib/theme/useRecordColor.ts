import { RECORD_COLOR_STYLES, type RecordColor } from '@sidehill/core/records';
import { THEME_COLORS } from '@sidehill/core/theme';
import { useThemeName } from './useTheme';

const NIGHT_COLOR = { fill: THEME_COLORS.night.accent, glyph: THEME_COLORS.night.onAccent };

/** Returns the colours to draw a record in. The night theme draws every record in red. */
export function useRecordColor(color: RecordColor): { fill: string; glyph: string } {
  return useThemeName() === 'night' ? NIGHT_COLOR : RECORD_COLOR_STYLES[color];
}
