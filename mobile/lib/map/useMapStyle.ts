import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { buildMapStyle } from '@sidehill/core/mapStyle';
import { useMemo } from 'react';
import { usePreference } from '@/lib/preferences/usePreference';
import { useIsPro, useUnits } from '@/lib/profile/hooks';
import { useServices } from '@/lib/services/hooks';
import { useThemeName } from '@/lib/theme/useTheme';
import { addLayerSlots } from './layerSlots';

/** Returns the base map's style. It is built on the phone, so the map opens with no signal. */
export function useMapStyle(): StyleSpecification {
  const { apiUrl } = useServices();
  const [styleName] = usePreference('mapStyle');
  const [overlays] = usePreference('mapOverlays');
  const themeName = useThemeName();
  const units = useUnits();
  const bypassOfflinePacks = !useIsPro();
  return useMemo(
    () =>
      addLayerSlots(
        buildMapStyle({ apiUrl, styleName, overlays, themeName, units, bypassOfflinePacks }),
      ),
    [apiUrl, styleName, overlays, themeName, units, bypassOfflinePacks],
  );
}
