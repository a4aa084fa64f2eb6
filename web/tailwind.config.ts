import { RADII, THEME_COLORS, type ThemeColors } from '@sidehill/core/theme';
import type { Config } from 'tailwindcss';

const { light, dark } = THEME_COLORS;
const colorNames = Object.keys(light) as (keyof ThemeColors)[];

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Turns the shared design tokens into utilities: `secondaryText` becomes `text-secondary-text`. */
export default {
  theme: {
    colors: Object.fromEntries(
      colorNames.map((name) => [toKebabCase(name), `light-dark(${light[name]}, ${dark[name]})`]),
    ),
    borderRadius: Object.fromEntries(
      Object.entries(RADII).map(([name, radiusPx]) => [name, `${radiusPx}px`]),
    ),
  },
} satisfies Config;
