import { useStore } from 'zustand';
import { useServices } from '@/lib/services/hooks';
import type { Preferences } from './preferencesService';

/** Like useState, for a preference that is stored on the phone. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useServices();
  const value = useStore(preferences.store, (state) => state[name]);
  return [value, (newValue) => preferences.updatePreferences({ [name]: newValue })];
}
