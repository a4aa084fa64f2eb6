import type { ThemeName } from '../theme';
import { listInfrastructureSymbols } from './layers/infrastructure';
import type { Stroke } from './layers/lineSymbols';
import { listRoadSymbols } from './layers/roads';
import { createSectionSymbol } from './layers/sections';
import { listStreamSymbols } from './layers/water';
import { TOPO_PALETTES } from './palettes';

/** The props of an SVG line, in React DOM and in react-native-svg. */
interface SvgStroke {
  stroke: string;
  strokeOpacity: number;
  strokeWidth: number;
  strokeLinecap: Stroke['cap'];
  strokeDasharray: string | undefined;
}

/** One row of the legend. Its swatch is one horizontal line for each of `strokes`, in order. */
export interface LineLegendEntry {
  label: string;
  strokes: SvgStroke[];
}

/** Returns the lines of the Topo and Hybrid styles, in Topo's colours and as wide as at zoom 16. */
export function getLineLegend(themeName: ThemeName): LineLegendEntry[] {
  const palette = TOPO_PALETTES[themeName];
  return [
    createSectionSymbol(palette),
    ...listInfrastructureSymbols(palette),
    ...listStreamSymbols(palette),
    ...listRoadSymbols(palette),
  ]
    .reverse()
    .map(({ label, strokes }) => ({ label, strokes: strokes.map(toSvgStroke) }));
}

function toSvgStroke({ color, opacity = 1, widthsPx, dashes, cap }: Stroke): SvgStroke {
  const widthPx = widthsPx[2];
  return {
    stroke: color,
    strokeOpacity: opacity,
    strokeWidth: widthPx,
    strokeLinecap: cap,
    strokeDasharray: dashes?.map((length) => length * widthPx).join(' '),
  };
}
