import type { ViewPadding } from '@maplibre/maplibre-react-native';
import { SPACING } from '@sidehill/core/theme';
import { calculateSheetMaxHeight } from '@/components/ui/sheetSize';
import type { MapMode } from '@/lib/map/mapMode';

const CONTROLS_PADDING = { top: 110, right: 72, bottom: 110, left: 72 };

/** Returns the margins of the map that its controls and the sheet of `mode` may cover. */
export function getCameraPadding(
  mode: MapMode | null,
  windowHeight: number,
): Required<ViewPadding> {
  if (!mode) return CONTROLS_PADDING;
  return {
    ...CONTROLS_PADDING,
    bottom: calculateSheetMaxHeight('half', windowHeight) + SPACING.xl,
  };
}
