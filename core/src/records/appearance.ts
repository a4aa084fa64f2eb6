/** The label of each marker icon, in picker order. */
export const MARKER_ICON_LABELS = {
  flag: 'Flag',
  pin: 'Pin',
  stand: 'Stand',
  blind: 'Blind',
  glassing: 'Glassing',
  camera: 'Camera',
  deer: 'Deer',
  elk: 'Elk',
  bear: 'Bear',
  turkey: 'Turkey',
  waterfowl: 'Waterfowl',
  harvest: 'Harvest',
  sign: 'Sign',
  rub: 'Rub',
  scrape: 'Scrape',
  bedding: 'Bedding',
  blood: 'Blood',
  food: 'Food',
  water: 'Water',
  camp: 'Camp',
  truck: 'Truck',
  trailhead: 'Trailhead',
  gate: 'Gate',
  danger: 'Danger',
} as const;
export type MarkerIcon = keyof typeof MARKER_ICON_LABELS;
export const MARKER_ICONS = Object.keys(MARKER_ICON_LABELS) as MarkerIcon[];

/** Each record colour, in picker order. `glyph` is the colour of an icon drawn on `fill`. */
export const RECORD_COLOR_STYLES = {
  red: { label: 'Red', fill: '#D92D20', glyph: '#FFFFFF' },
  orange: { label: 'Orange', fill: '#FF7A1A', glyph: '#111412' },
  yellow: { label: 'Yellow', fill: '#FFD60A', glyph: '#111412' },
  lime: { label: 'Lime', fill: '#9BD92B', glyph: '#111412' },
  green: { label: 'Green', fill: '#1F7A3D', glyph: '#FFFFFF' },
  cyan: { label: 'Cyan', fill: '#2FD0E6', glyph: '#111412' },
  blue: { label: 'Blue', fill: '#1565D8', glyph: '#FFFFFF' },
  purple: { label: 'Purple', fill: '#7A3FD1', glyph: '#FFFFFF' },
  pink: { label: 'Pink', fill: '#FF7AC2', glyph: '#111412' },
  brown: { label: 'Brown', fill: '#7A4A24', glyph: '#FFFFFF' },
  black: { label: 'Black', fill: '#111412', glyph: '#FFFFFF' },
  white: { label: 'White', fill: '#FFFFFF', glyph: '#111412' },
} as const;
export type RecordColor = keyof typeof RECORD_COLOR_STYLES;
export const RECORD_COLORS = Object.keys(RECORD_COLOR_STYLES) as RecordColor[];

export const DEFAULT_MARKER_ICON: MarkerIcon = 'pin';
export const DEFAULT_RECORD_COLOR: RecordColor = 'orange';
