import { router } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import type { ProFeature } from '@sidehill/core/account';
import { usePreference } from '@/lib/preferences/usePreference';
import { useUnits } from '@/lib/profile/hooks';
import { createRemoteMarkerDraft } from '@/lib/remoteMarker/draft';
import { useAccount } from '@/lib/services/hooks';

export interface MapTool {
  label: string;
  /** The visible label, where `label` does not fit. */
  shortLabel?: string;
  icon: IconName;
  /** The tool prompts for location permission instead of opening without it. */
  needsGps?: boolean;
  proFeature?: ProFeature;
  openTool: () => void;
}

/** Returns the toolbar's tools, in display order. */
export function useMapTools(): MapTool[] {
  const { map, measure } = useAccount();
  const units = useUnits();
  const [northReference] = usePreference('northReference');
  return [
    {
      label: 'Marker',
      icon: 'location-outline',
      openTool: () =>
        map.setMode({
          name: 'placeMarker',
          position: map.getCenter(),
        }),
    },
    { label: 'Photo', icon: 'camera-outline', openTool: () => router.navigate('/photo/new') },
    { label: 'Measure', icon: 'resize-outline', openTool: measure.openDrawing },
    {
      label: 'Track',
      icon: 'footsteps-outline',
      needsGps: true,
      openTool: () => map.setMode({ name: 'recorder' }),
    },
    {
      label: 'Navigate',
      icon: 'navigate-outline',
      needsGps: true,
      openTool: () => map.setMode({ name: 'navigate' }),
    },
    {
      label: 'Remote Marker',
      shortLabel: 'Remote',
      icon: 'scan-outline',
      needsGps: true,
      proFeature: 'remoteMarker',
      openTool: () =>
        map.setMode({
          name: 'remoteMarker',
          draft: createRemoteMarkerDraft(units, northReference),
        }),
    },
    {
      label: 'Share',
      icon: 'people-outline',
      proFeature: 'liveSharing',
      openTool: () => map.setMode({ name: 'share' }),
    },
  ];
}
