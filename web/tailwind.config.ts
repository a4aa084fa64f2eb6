import { RADII, THEME_COLORS } from '@sidehill/core/theme';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Defines each theme's colours as variables, which the `data-theme` attribute selects. */
const themeVariables = plugin((api) => {
  for (const [themeName, colors] of Object.entries(THEME_COLORS)) {
    api.addBase({
      [`:root[data-theme=${themeName}]`]: Object.fromEntries(
        Object.entries({ ...colors }).map(([name, color]) => [`--${toKebabCase(name)}`, color]),
      ),
    });
  }
});

/** Turns the shared design tokens into utilities: `secondaryText` becomes `text-secondary-text`. */
export default {
  plugins: [themeVariables],
  theme: {
    colors: Object.fromEntries(
      Object.keys(THEME_COLORS.light)
        .map(toKebabCase)
        .map((name) => [name, `var(--${name})`]),
    ),
    borderRadius: Object.fromEntries(
      Object.entries(RADII).map(([name, radiusPx]) => [name, `${radiusPx}px`]),
    ),
  },
} satisfies Config;
