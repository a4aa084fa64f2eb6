import { type ReactNode, useEffect } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useRequireLocation } from '@/lib/location/hooks';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useServices } from '@/lib/services/hooks';

export function OfflineBanner(): ReactNode {
  return !useIsOnline() && <Notice icon="cloud-offline-outline" message="You're offline" />;
}

/** Shown after "Continue offline", once there is a signal to sign in with. */
export function SignInNotice(): ReactNode {
  const { session } = useServices();
  const hasToken = useStore(session.store, (state) => state.token !== null);
  const isOnline = useIsOnline();
  return (
    !hasToken &&
    isOnline && <Notice tone="warning" message="Sign in to sync" onPress={session.requireSignIn} />
  );
}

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
        onPress={() => void Linking.openSettings()}
      />
    )
  );
}
