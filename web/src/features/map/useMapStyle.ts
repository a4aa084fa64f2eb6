import { buildMapStyle } from '@sidehill/core/mapStyle';
import type { StyleSpecification } from 'maplibre-gl';
import { useMemo } from 'react';
import { usePreferences, useUnits } from '../../services/hooks';
import { useThemeName } from '../../ui/useThemeName';

/** MapLibre advises against sharing one elevation source between hillshade and 3D terrain. */
export const TERRAIN_SOURCE_ID = 'terrain-3d';
/** An invisible layer above the base map. A layer that is added before it is below every record. */
export const ANALYSIS_SLOT_LAYER_ID = 'analysis-slot';

const SKIES = {
  light: { 'sky-color': '#8DB8E2', 'horizon-color': '#E9F0F5', 'fog-color': '#E9F0F5' },
  dark: { 'sky-color': '#0B1420', 'horizon-color': '#2A3642', 'fog-color': '#2A3642' },
  night: { 'sky-color': '#000000', 'horizon-color': '#260202', 'fog-color': '#260202' },
};

/** Returns the shared style for the user's choices, with what the desktop needs added. */
export function useMapStyle(): StyleSpecification {
  const { styleName, overlays } = usePreferences();
  const themeName = useThemeName();
  const units = useUnits();

  return useMemo(() => {
    const apiUrl = location.origin;
    const style = buildMapStyle({ styleName, apiUrl, themeName, units, overlays });
    const terrainSource = buildMapStyle({ styleName: 'topo', apiUrl }).sources.terrain!;
    return {
      ...style,
      sources: { ...style.sources, [TERRAIN_SOURCE_ID]: terrainSource },
      layers: [
        ...style.layers,
        { id: ANALYSIS_SLOT_LAYER_ID, type: 'background', layout: { visibility: 'none' } },
      ],
      sky: SKIES[themeName],
    };
  }, [styleName, themeName, units, overlays]);
}
