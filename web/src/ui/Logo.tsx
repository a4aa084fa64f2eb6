import { LOGO, THEME_COLORS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { toSvgUrl } from './svgUrl';

const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${LOGO.viewBox}"><path fill="${THEME_COLORS.light.accent}" d="${LOGO.paths.join('')}"/></svg>`;

export const LOGO_URL = toSvgUrl(MARK_SVG);

export function Logo(): ReactNode {
  return (
    <span className="title flex items-center gap-2 text-[26px] leading-8">
      <img src={LOGO_URL} alt="" className="size-8" />
      Sidehill
    </span>
  );
}
