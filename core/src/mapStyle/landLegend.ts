import type { ThemeName } from '../theme';
import { LAND_CLASSES, type LandAccess, type LandClass } from '../tiles';
import { TOPO_PALETTES } from './palettes';

interface LandStyle {
  label: string;
  color: string;
}

/** The hues of the BLM's surface management maps. Private land is grey, as no tint means no data. */
const LAND_CLASS_STYLES: Record<LandClass, LandStyle> = {
  blm: { label: 'Bureau of Land Management', color: '#F2C029' },
  usfs: { label: 'US Forest Service', color: '#5BAE55' },
  nps: { label: 'National Park Service', color: '#9673CC' },
  fws: { label: 'US Fish and Wildlife Service', color: '#1FA896' },
  otherFederal: { label: 'Other federal land', color: '#E878B0' },
  state: { label: 'State land', color: '#45A9E6' },
  local: { label: 'County or city land', color: '#5F7F9E' },
  tribal: { label: 'Tribal land', color: '#F08A3C' },
  private: { label: 'Private land', color: '#9A948C' },
};

// The night theme has one hue, which cannot tell agencies apart.
const NIGHT_PUBLIC_STYLE: LandStyle = { label: 'Public land', color: '#E0160A' };
const NIGHT_PRIVATE_STYLE: LandStyle = { label: 'Private or tribal land', color: '#5C0804' };

export const LAND_ACCESS_LABELS: Record<LandAccess, string> = {
  open: 'Open to the public',
  restricted: 'Restricted access',
  closed: 'Closed to the public',
};

export const UNKNOWN_OWNER_LABEL = 'Owner unknown';

/** One row of the legend. A swatch is `color` as a tint, as hatching, or as an empty outline. */
export interface LandLegendEntry extends LandStyle {
  swatch: 'tint' | 'hatch' | 'empty';
}

export function getLandClassLabel(landClass: LandClass): string {
  return LAND_CLASS_STYLES[landClass].label;
}

export function getLandColor(landClass: LandClass, themeName: ThemeName): string {
  return getLandStyle(landClass, themeName).color;
}

export function getLandLegend(themeName: ThemeName): LandLegendEntry[] {
  const { restricted, closed } = TOPO_PALETTES[themeName];
  const landStyles = new Set(LAND_CLASSES.map((landClass) => getLandStyle(landClass, themeName)));
  return [
    ...[...landStyles].map((style): LandLegendEntry => ({ ...style, swatch: 'tint' })),
    { label: UNKNOWN_OWNER_LABEL, color: 'transparent', swatch: 'empty' },
    { label: LAND_ACCESS_LABELS.restricted, color: restricted, swatch: 'hatch' },
    { label: LAND_ACCESS_LABELS.closed, color: closed, swatch: 'hatch' },
  ];
}

function getLandStyle(landClass: LandClass, themeName: ThemeName): LandStyle {
  if (themeName !== 'night') return LAND_CLASS_STYLES[landClass];
  const isPublic = landClass !== 'private' && landClass !== 'tribal';
  return isPublic ? NIGHT_PUBLIC_STYLE : NIGHT_PRIVATE_STYLE;
}
