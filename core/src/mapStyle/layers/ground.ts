import type {
  LayerSpecification,
  RasterLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { ThemeName } from '../../theme';
import type { StyleContext } from './context';
import { selectVectorLayer } from './expressions';

const IMAGERY_PAINTS: Record<ThemeName, RasterLayerSpecification['paint']> = {
  light: {},
  dark: { 'raster-brightness-max': 0.8 },
  night: { 'raster-saturation': -1, 'raster-contrast': 0.35, 'raster-brightness-max': 0.45 },
};

/** A raster layer cannot be colourised, so at night a red wash covers dim grey imagery. */
const NIGHT_WASH_LAYER: LayerSpecification = {
  id: 'imagery-night-wash',
  type: 'background',
  paint: { 'background-color': '#C80000', 'background-opacity': 0.2 },
};

export function buildBackgroundLayer({ palette }: StyleContext): LayerSpecification {
  return {
    id: 'background',
    type: 'background',
    paint: { 'background-color': palette.background },
  };
}

export function buildImageryLayers({ themeName }: StyleContext): LayerSpecification[] {
  return [
    { id: 'imagery', type: 'raster', source: 'satellite', paint: IMAGERY_PAINTS[themeName] },
    ...(themeName === 'night' ? [NIGHT_WASH_LAYER] : []),
  ];
}

/** Forest, wetland and buildings, for the style that has no imagery to show them. */
export function buildLandcoverLayers({ palette }: StyleContext): LayerSpecification[] {
  return [
    {
      id: 'landcover',
      type: 'fill',
      ...selectVectorLayer('landcover'),
      paint: {
        'fill-color': ['match', ['get', 'class'], 'wetland', palette.wetland, palette.forest],
        'fill-antialias': false,
      },
    },
    {
      id: 'building',
      type: 'fill',
      ...selectVectorLayer('building'),
      minzoom: 13,
      paint: { 'fill-color': palette.building },
    },
  ];
}
