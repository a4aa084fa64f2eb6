/**
 * MapLibre Native draws nothing of a source's tile, not even its circles, until every glyph that
 * the tile needs has arrived. So names have a source of their own, and the source with the discs
 * has no text: offline with no stored glyph, only the names are missing.
 */
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONT } from '../mapStyle';
import { THEME_COLORS, type ThemeName } from '../theme';
import { RECORD_PALETTES } from './colors';
import {
  CLUSTER_COUNT_STEPS,
  getMapImageId,
  MAP_IMAGE_SIZE_PX,
  type MapImageTone,
} from './imageIds';
import type { RecordLayer, RecordSource } from './recordSource';

/** From this zoom on, no marker is clustered and names are drawn. */
export const UNCLUSTERED_MIN_ZOOM = 12;

const IMAGE_SIZE_PER_RADIUS = 1.45;
const DISC_OUTLINE_WIDTH_PX = 2;

interface Disc {
  id: string;
  radiusPx: number;
  color: string | ExpressionSpecification;
  image: string | ExpressionSpecification;
  filter?: ExpressionSpecification;
}

/** Returns the sources that each take the result of `buildMarkerFeatures`. */
export function buildMarkerSources(themeName: ThemeName): RecordSource[] {
  const { neutralFill, neutralTone } = RECORD_PALETTES[themeName];
  const isCluster: ExpressionSpecification = ['has', 'point_count'];
  const marker: Disc = { ...buildMarkerDisc('markers', 14, themeName), filter: ['!', isCluster] };
  const cluster: Disc = {
    id: 'clusters',
    radiusPx: 17,
    color: neutralFill,
    image: buildClusterImage(neutralTone),
    filter: isCluster,
  };
  return [
    buildNameSource('marker-names', themeName),
    {
      id: 'markers',
      // `clusterProperties` is avoided: it is reported to crash native maps, and no browser test
      // would show that.
      options: { cluster: true, clusterRadius: 40, clusterMaxZoom: UNCLUSTERED_MIN_ZOOM - 1 },
      layers: [...buildDiscLayers(marker, themeName), ...buildDiscLayers(cluster, themeName)],
    },
  ];
}

/** Returns the source that enlarges the selected marker, given by `buildMarkerFeatures`. */
export function buildSelectedMarkerSources(themeName: ThemeName): RecordSource[] {
  const id = 'selected-marker';
  const { accent } = THEME_COLORS[themeName];
  const haloLayer: RecordLayer = {
    id: `${id}-halo`,
    type: 'circle',
    paint: { 'circle-radius': 23, 'circle-color': accent },
  };
  const discLayers = buildDiscLayers(buildMarkerDisc(id, 17, themeName), themeName);
  return [{ id, options: {}, layers: [haloLayer, ...discLayers] }];
}

/** Returns the sources that each take the result of `buildFavoriteFeatures`. */
export function buildFavoriteSources(themeName: ThemeName): RecordSource[] {
  const { neutralFill, neutralTone } = RECORD_PALETTES[themeName];
  const id = 'favorites';
  const disc = {
    id,
    radiusPx: 11,
    color: neutralFill,
    image: getMapImageId('favorite', neutralTone),
  };
  return [
    buildNameSource('favorite-names', themeName),
    { id, options: {}, layers: buildDiscLayers(disc, themeName) },
  ];
}

function buildMarkerDisc(id: string, radiusPx: number, themeName: ThemeName): Disc {
  const { fill, tone } = RECORD_PALETTES[themeName];
  return { id, radiusPx, color: fill, image: ['concat', ['get', 'icon'], '-', tone] };
}

function buildClusterImage(tone: MapImageTone): ExpressionSpecification {
  const [lowestCount, ...higherCounts] = CLUSTER_COUNT_STEPS;
  return [
    'step',
    ['get', 'point_count'],
    getMapImageId(`count-${lowestCount}`, tone),
    ...higherCounts.flatMap((count) => [count, getMapImageId(`count-${count}`, tone)]),
  ];
}

function buildDiscLayers(
  { id, radiusPx, color, image, ...selection }: Disc,
  themeName: ThemeName,
): RecordLayer[] {
  const { casing, discOutline } = RECORD_PALETTES[themeName];
  return [
    {
      id: `${id}-casing`,
      type: 'circle',
      ...selection,
      paint: { 'circle-radius': radiusPx + DISC_OUTLINE_WIDTH_PX + 1, 'circle-color': casing },
    },
    {
      id: `${id}-disc`,
      type: 'circle',
      ...selection,
      paint: {
        'circle-radius': radiusPx,
        'circle-color': color,
        'circle-stroke-color': discOutline,
        'circle-stroke-width': DISC_OUTLINE_WIDTH_PX,
      },
    },
    {
      id: `${id}-icon`,
      type: 'symbol',
      ...selection,
      layout: {
        'icon-image': image,
        'icon-size': (radiusPx * IMAGE_SIZE_PER_RADIUS) / MAP_IMAGE_SIZE_PX,
        'icon-allow-overlap': true,
      },
    },
  ];
}

function buildNameSource(id: string, themeName: ThemeName): RecordSource {
  const { text, textHalo } = RECORD_PALETTES[themeName];
  const layer: RecordLayer = {
    id: `${id}-text`,
    type: 'symbol',
    minzoom: UNCLUSTERED_MIN_ZOOM,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT],
      'text-size': 13,
      'text-anchor': 'top',
      'text-offset': [0, 1.7],
    },
    paint: { 'text-color': text, 'text-halo-color': textHalo, 'text-halo-width': 2 },
  };
  return { id, options: {}, layers: [layer] };
}
