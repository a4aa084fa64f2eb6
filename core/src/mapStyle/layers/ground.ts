import type {
  LayerSpecification,
  RasterLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { ThemeName } from '../../theme';
import type { MapStyleName } from '../../tiles';
import type { StyleContext } from './context';
import { selectVectorLayer } from './expressions';

type ImageryStyleName = Exclude<MapStyleName, 'topo'>;
type RasterPaint = RasterLayerSpecification['paint'];

const NIGHT_IMAGERY_PAINT: RasterPaint = { 'raster-saturation': -1, 'raster-contrast': 0.35 };

/** Hybrid lets the hillshade show through, and restores the contrast that this costs. */
const IMAGERY_PAINTS: Record<ImageryStyleName, Record<ThemeName, RasterPaint>> = {
  satellite: {
    light: {},
    dark: { 'raster-brightness-max': 0.8 },
    night: { ...NIGHT_IMAGERY_PAINT, 'raster-brightness-max': 0.45 },
  },
  hybrid: {
    light: { 'raster-opacity': 0.72, 'raster-contrast': 0.22, 'raster-saturation': 0.08 },
    dark: { 'raster-opacity': 0.7, 'raster-contrast': 0.25, 'raster-brightness-max': 0.8 },
    night: { ...NIGHT_IMAGERY_PAINT, 'raster-opacity': 0.45 },
  },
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

export function buildImageryLayers(
  styleName: ImageryStyleName,
  { themeName }: StyleContext,
): LayerSpecification[] {
  return [
    {
      id: 'imagery',
      type: 'raster',
      source: 'satellite',
      paint: IMAGERY_PAINTS[styleName][themeName],
    },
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
