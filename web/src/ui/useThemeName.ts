import { useSyncExternalStore } from 'react';

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToScheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

/** Returns the system's theme, for colours that CSS does not set, such as those on the map. */
export function useThemeName(): 'light' | 'dark' {
  return useSyncExternalStore(subscribeToScheme, () =>
    darkSchemeQuery.matches ? 'dark' : 'light',
  );
}
