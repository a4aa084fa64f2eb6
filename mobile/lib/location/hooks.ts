import type { GpsFix } from '@sidehill/core/track';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { Alert } from 'react-native';
import { useToast } from 'react-native-toast-notifications';
import { useStore } from 'zustand';
import { openSettings } from '@/lib/device/openSettings';
import { useServices } from '@/lib/services/hooks';

/**
 * Runs the GPS while the screen is focused and returns the current fix, or null if there is none.
 * The caller re-renders on every fix, so keep it small.
 */
export function useCurrentFix(): GpsFix | null {
  const { location } = useServices();
  const isFocused = useIsFocused();
  useFocusEffect(location.acquireGps);
  return useStore(location.store, (state) => (isFocused ? state.currentFix : null));
}

/** Returns a function that calls `action` if location is allowed, and prompts for it otherwise. */
export function useRequireLocation(): (action?: () => void) => void {
  const { location } = useServices();

  return (action) => {
    if (location.store.getState().permission === 'granted') action?.();
    else
      void location
        .requestPermission()
        .then((isGranted) => (isGranted ? action?.() : showSettingsPrompt()));
  };
}

/** Returns a function that calls `action` with a current fix, or tells the user why there is none. */
export function useRequireFix(): (action: (fix: GpsFix) => void) => void {
  const { location } = useServices();
  const requireLocation = useRequireLocation();
  const toast = useToast();

  async function runWithFix(action: (fix: GpsFix) => void): Promise<void> {
    if (!location.store.getState().currentFix) toast.show('Finding your position…');
    const fix = await location.waitForFix();
    if (fix) action(fix);
    else toast.show('No GPS position yet. Move into the open and try again.', { type: 'danger' });
  }

  return (action) => requireLocation(() => void runWithFix(action));
}

function showSettingsPrompt(): void {
  Alert.alert(
    'Location is off',
    'Allow Sidehill to use your location in Settings to use the GPS tools.',
    [
      { text: 'Not now', style: 'cancel' },
      { text: 'Open Settings', onPress: openSettings },
    ],
  );
}
