import type { ThemeName } from '../../theme';
import type { UnitSystem } from '../../units';
import type { MapOverlays } from '../options';
import type { MapPalette } from '../palettes';

/** What the layer builders need to know about the style that is being built. */
export interface StyleContext {
  palette: MapPalette;
  themeName: ThemeName;
  units: UnitSystem;
  overlays: MapOverlays;
}
