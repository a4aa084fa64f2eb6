import type { ThemeName } from '../../theme';
import type { UnitSystem } from '../../units';
import type { MapOverlays } from '../options';
import type { MapPalette } from '../palettes';

/** The style options and palette that every layer builder receives. */
export interface StyleContext {
  palette: MapPalette;
  themeName: ThemeName;
  units: UnitSystem;
  overlays: MapOverlays;
}
