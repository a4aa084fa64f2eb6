import { buildMapStyle } from '@sidehill/core/mapStyle';
import type { StyleSpecification } from 'maplibre-gl';
import { useMemo } from 'react';
import { usePreferences, useUnits } from '../../services/hooks';
import { useThemeName } from '../../ui/useThemeName';

/** MapLibre advises against sharing one elevation source between hillshade and 3D terrain. */
export const TERRAIN_SOURCE_ID = 'terrain-3d';

const SKIES = {
  light: { 'sky-color': '#8DB8E2', 'horizon-color': '#E9F0F5', 'fog-color': '#E9F0F5' },
  dark: { 'sky-color': '#0B1420', 'horizon-color': '#2A3642', 'fog-color': '#2A3642' },
  night: { 'sky-color': '#000000', 'horizon-color': '#260202', 'fog-color': '#260202' },
};

/** Returns the shared style for the user's choices, with what 3D terrain needs added. */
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
      sky: SKIES[themeName],
    };
  }, [styleName, themeName, units, overlays]);
}
