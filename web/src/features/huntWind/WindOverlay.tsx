import { THEME_COLORS } from '@sidehill/core/theme';
import {
  createWindOverlay,
  createWindOverlayLayers,
  WIND_OVERLAY_SOURCE_ID,
  type WindOverlayInput,
} from '@sidehill/core/wind';
import type { ReactNode } from 'react';
import { useThemeName } from '../../ui/useThemeName';
import { SourceLayers } from '../map/SourceLayers';
import { ANALYSIS_SLOT_LAYER_ID } from '../map/useMapStyle';

export function WindOverlay(input: WindOverlayInput): ReactNode {
  const layers = createWindOverlayLayers(THEME_COLORS[useThemeName()]);
  return (
    <SourceLayers
      sources={[{ id: WIND_OVERLAY_SOURCE_ID, options: {}, layers }]}
      data={createWindOverlay(input)}
      beforeId={ANALYSIS_SLOT_LAYER_ID}
    />
  );
}
