import { buildMapStyle, type MapStyleOptions } from '@sidehill/core/mapStyle';
import { useMemo } from 'react';
import { usePreference } from '@/lib/preferences/usePreference';
import { useIsPro, useUnits } from '@/lib/profile/hooks';
import { useServices } from '@/lib/services/hooks';
import { useThemeName } from '@/lib/theme/useTheme';
import { addLayerSlots } from './layerSlots';

export function useMapStyleOptions(): Required<Omit<MapStyleOptions, 'attributions'>> {
  const { apiUrl } = useServices();
  const [styleName] = usePreference('mapStyle');
  const [overlays] = usePreference('mapOverlays');
  const themeName = useThemeName();
  const units = useUnits();
  const bypassOfflinePacks = !useIsPro();
  return useMemo(
    () => ({ apiUrl, styleName, overlays, themeName, units, bypassOfflinePacks }),
    [apiUrl, styleName, overlays, themeName, units, bypassOfflinePacks],
  );
}

/** Returns the base map's style as JSON. It is built on the phone, so the map opens with no signal. */
export function useMapStyleJson(): string {
  const options = useMapStyleOptions();
  return useMemo(() => JSON.stringify(addLayerSlots(buildMapStyle(options))), [options]);
}
