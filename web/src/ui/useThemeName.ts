import type { ThemeName } from '@sidehill/core/theme';
import { useSyncExternalStore } from 'react';
import { usePreferences } from '../services/hooks';

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToScheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

/** Returns the theme that the user chose, or else the system's. */
export function useThemeName(): ThemeName {
  const { appearance } = usePreferences();
  const systemThemeName = useSyncExternalStore(subscribeToScheme, (): ThemeName =>
    darkSchemeQuery.matches ? 'dark' : 'light',
  );
  return appearance === 'system' ? systemThemeName : appearance;
}
