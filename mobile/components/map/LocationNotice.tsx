import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { openSettings } from '@/lib/device/openSettings';
import { useRequireLocation } from '@/lib/location/hooks';
import { useServices } from '@/lib/services/hooks';

/** Asks for location the first time that the Map opens, and says so while it is off or approximate. */
export function LocationNotice(): ReactNode {
  const { location } = useServices();
  const requireLocation = useRequireLocation();
  const isDenied = useStore(location.store, (state) => state.permission === 'denied');
  const isUnavailable = useStore(location.store, (state) => state.isUnavailable);
  const isApproximate = useStore(location.store, (state) => state.isApproximate);

  useEffect(() => void location.requestPermissionOnce(), [location]);

  if (isDenied)
    return (
      <Notice
        tone="warning"
        icon="location-outline"
        message="Turn on location to use the GPS tools"
        onPress={() => requireLocation()}
      />
    );
  if (isUnavailable)
    return (
      <Notice
        tone="warning"
        icon="location-outline"
        message="Location is switched off on this phone"
      />
    );
  return (
    isApproximate && (
      <Notice
        tone="warning"
        icon="location-outline"
        message="Turn on precise location to use the GPS tools"
        onPress={openSettings}
      />
    )
  );
}
