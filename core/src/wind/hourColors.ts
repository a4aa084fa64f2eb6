import type { ThemeColors } from '../theme';
import type { StandHour } from './goodHours';

export interface HourColors {
  background: keyof ThemeColors;
  text: keyof ThemeColors;
}

const GOOD: HourColors = { background: 'accent', text: 'onAccent' };
const GOOD_AND_DARK: HourColors = { background: 'accentTint', text: 'accentText' };
const DARK: HourColors = { background: 'placeholder', text: 'secondaryText' };
const OTHER: HourColors = { background: 'card', text: 'text' };

export const HOUR_LEGEND = [
  { label: 'Good wind', ...GOOD },
  { label: 'Good, but dark', ...GOOD_AND_DARK },
  { label: 'Dark', ...DARK },
];

/** Returns the theme colours of an hour in the timeline and in the stand-by-hour grid. */
export function getHourColors({ rating, isDark }: StandHour): HourColors {
  if (rating === 'good') return isDark ? GOOD_AND_DARK : GOOD;
  return isDark ? DARK : OTHER;
}
