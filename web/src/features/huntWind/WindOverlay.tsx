import { THEME_COLORS } from '@sidehill/core/theme';
import {
  createWindOverlay,
  createWindOverlayLayers,
  WIND_OVERLAY_SOURCE_ID,
  type WindOverlayInput,
} from '@sidehill/core/wind';
import { Layer, Source } from '@vis.gl/react-maplibre';
import type { ReactNode } from 'react';
import { useThemeName } from '../../ui/useThemeName';
import { LOWEST_RECORD_LAYER_ID } from '../records/SelectionLayers';

const TARGET_ARROW_COUNT = 130;

export function WindOverlay(input: Omit<WindOverlayInput, 'targetArrowCount'>): ReactNode {
  const layers = createWindOverlayLayers(THEME_COLORS[useThemeName()]);
  return (
    <Source
      id={WIND_OVERLAY_SOURCE_ID}
      type="geojson"
      data={createWindOverlay({ ...input, targetArrowCount: TARGET_ARROW_COUNT })}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} beforeId={LOWEST_RECORD_LAYER_ID} {...layer} />
      ))}
    </Source>
  );
}
