import { THEME_COLORS, type ThemeColors, type ThemeName } from '@sidehill/core/theme';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

/** Returns a hook that gives the style sheet of the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};

  function getStyles(themeName: ThemeName): Styles {
    return (stylesByTheme[themeName] ??= StyleSheet.create(buildStyles(THEME_COLORS[themeName])));
  }

  return function useStyles() {
    return getStyles(useThemeName());
  };
}
