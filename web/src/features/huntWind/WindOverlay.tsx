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
import { LOWEST_RECORD_LAYER_ID } from '../records/SelectionLayers';

export function WindOverlay(input: WindOverlayInput): ReactNode {
  const layers = createWindOverlayLayers(THEME_COLORS[useThemeName()]);
  return (
    <SourceLayers
      sources={[{ id: WIND_OVERLAY_SOURCE_ID, options: {}, layers }]}
      data={createWindOverlay(input)}
      beforeId={LOWEST_RECORD_LAYER_ID}
    />
  );
}
