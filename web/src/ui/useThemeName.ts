import type { ThemeName } from '@sidehill/core/theme';
import { create } from 'zustand';
import { usePreferences } from '../services/hooks';

// Chromium drops the change event if `matches` is read just before it, so no render may read it.
const useIsSystemDark = create<boolean>((setIsDark) => {
  const query = matchMedia('(prefers-color-scheme: dark)');
  query.addEventListener('change', ({ matches }) => setIsDark(matches));
  return query.matches;
});

/** Returns the theme that the user chose, or else the system's. */
export function useThemeName(): ThemeName {
  const { appearance } = usePreferences();
  const systemThemeName = useIsSystemDark() ? 'dark' : 'light';
  return appearance === 'system' ? systemThemeName : appearance;
}
