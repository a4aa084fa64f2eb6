import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import type { RecordColor } from '../records';

extend([namesPlugin]);

/** `rrggbb` from Gaia GPS, or `#aarrggbb` from OsmAnd and Organic Maps. */
const HEX_PATTERN = /^#?(?:[\da-f]{2})?([\da-f]{6})$/i;
/** Garmin's `DarkYellow` is not a CSS name. */
const DARK_PREFIX_PATTERN = /^Dark(?=Yellow)/;

const MIN_CHROMATIC_SATURATION = 20;
const MIN_CHROMATIC_BRIGHTNESS = 20;
const MAX_DARK_BRIGHTNESS = 65;

/** Hue ranges match how people name colours; the nearest colour in RGB or Lab often does not. */
const HUE_RANGES: { endDeg: number; color: RecordColor; darkColor?: RecordColor }[] = [
  { endDeg: 10, color: 'red' },
  { endDeg: 44, color: 'orange', darkColor: 'brown' },
  { endDeg: 70, color: 'yellow' },
  { endDeg: 100, color: 'lime' },
  { endDeg: 168, color: 'green' },
  { endDeg: 196, color: 'cyan' },
  { endDeg: 252, color: 'blue' },
  { endDeg: 295, color: 'purple' },
  { endDeg: 340, color: 'pink', darkColor: 'purple' },
  { endDeg: Infinity, color: 'red' },
];

/** Returns the record colour that matches another app's colour, or null if `text` names none. */
export function mapColor(text: string): RecordColor | null {
  const color = colord(text.replace(HEX_PATTERN, '#$1').replace(DARK_PREFIX_PATTERN, ''));
  if (!color.isValid() || color.alpha() === 0) return null;

  const { h: hueDeg, s: saturation, v: brightness } = color.toHsv();
  const isDark = brightness <= MAX_DARK_BRIGHTNESS;
  if (saturation < MIN_CHROMATIC_SATURATION || brightness < MIN_CHROMATIC_BRIGHTNESS) {
    return isDark ? 'black' : 'white';
  }
  const range = HUE_RANGES.find(({ endDeg }) => hueDeg < endDeg)!;
  return (isDark && range.darkColor) || range.color;
}
