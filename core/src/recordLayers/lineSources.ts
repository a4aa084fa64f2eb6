import type { ThemeName } from '../theme';
import { RECORD_PALETTES } from './colors';
import type { RecordLayer, RecordSource } from './recordSource';

/** Returns the source for the result of `buildShapeFeatures`. */
export function buildShapeSources(themeName: ThemeName): RecordSource[] {
  const fillLayer: RecordLayer = {
    id: 'shapes-fill',
    type: 'fill',
    filter: ['==', ['geometry-type'], 'Polygon'],
    paint: { 'fill-color': RECORD_PALETTES[themeName].fill, 'fill-opacity': 0.18 },
  };
  return [
    {
      id: 'shapes',
      options: {},
      layers: [fillLayer, ...buildLineLayers('shapes', 2.5, themeName)],
    },
  ];
}

/** Returns the source for the result of `buildTrackFeatures`. `id` must be unique on the map. */
export function buildTrackSources(themeName: ThemeName, id = 'tracks'): RecordSource[] {
  return [{ id, options: {}, layers: buildLineLayers(id, 3.5, themeName) }];
}

function buildLineLayers(sourceId: string, widthPx: number, themeName: ThemeName): RecordLayer[] {
  const { casing, fill } = RECORD_PALETTES[themeName];
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    {
      id: `${sourceId}-casing`,
      type: 'line',
      layout,
      paint: { 'line-color': casing, 'line-width': widthPx + 2.5 },
    },
    {
      id: `${sourceId}-line`,
      type: 'line',
      layout,
      paint: { 'line-color': fill, 'line-width': widthPx },
    },
  ];
}
