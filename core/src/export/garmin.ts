import type { Marker, MarkerIcon, RecordColor } from '../records';

/** The nearest of Garmin's waypoint symbols, which most GPX readers know. */
const SYMBOLS: Record<Exclude<MarkerIcon, 'flag' | 'pin'>, string> = {
  stand: 'Tree Stand',
  blind: 'Blind',
  glassing: 'Scenic Area',
  camera: 'Scenic Area',
  deer: 'Big Game',
  elk: 'Big Game',
  bear: 'Big Game',
  turkey: 'Upland Game',
  waterfowl: 'Waterfowl',
  harvest: 'Hunting Area',
  sign: 'Animal Tracks',
  rub: 'Animal Tracks',
  scrape: 'Animal Tracks',
  bedding: 'Cover',
  blood: 'Blood Trail',
  food: 'Food Source',
  water: 'Water Source',
  camp: 'Campground',
  truck: 'Truck',
  trailhead: 'Trail Head',
  gate: 'Crossing',
  danger: 'Skull and Crossbones',
};

/** The values of `gpxx:DisplayColor`. Garmin's software rejects a file with any other. */
export const GARMIN_DISPLAY_COLORS: Record<RecordColor, string> = {
  red: 'Red',
  orange: 'DarkYellow',
  yellow: 'Yellow',
  lime: 'Green',
  green: 'DarkGreen',
  cyan: 'Cyan',
  blue: 'Blue',
  purple: 'DarkMagenta',
  pink: 'Magenta',
  brown: 'DarkRed',
  black: 'Black',
  white: 'White',
};

/** Garmin's flags and pins come only in red, green and blue. */
const SYMBOL_COLORS: Partial<Record<RecordColor, string>> = {
  lime: 'Green',
  green: 'Green',
  cyan: 'Blue',
  blue: 'Blue',
  purple: 'Blue',
};

export function getGarminSymbol({ icon, color }: Marker): string {
  if (icon !== 'flag' && icon !== 'pin') return SYMBOLS[icon];
  return `${icon === 'flag' ? 'Flag' : 'Pin'}, ${SYMBOL_COLORS[color] ?? 'Red'}`;
}
