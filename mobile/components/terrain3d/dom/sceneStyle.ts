import {
  buildMarkerSources,
  buildShapeSources,
  buildTrackSources,
} from '@sidehill/core/recordLayers';
import { THEME_COLORS } from '@sidehill/core/theme';
import type { StyleSpecification } from 'maplibre-gl';
import type { TerrainScene } from '@/lib/terrain3d/terrainScene';

export const MESH_PROTOCOL = 'mesh';
export const MESH_TILE_SIZE_PX = 256;
export const POSITION_SOURCE_ID = 'position';

/** The style has no `glyphs` URL, so MapLibre draws marker names with a system font. */
export function buildSceneStyle({
  mesh,
  mapImageUrl,
  records,
  themeName,
}: TerrainScene): StyleSpecification {
  const colors = THEME_COLORS[themeName];
  const [west, south, east, north] = mesh.bounds;
  const recordSources = [
    ...buildShapeSources(themeName).map((source) => ({ ...source, data: records.shapes })),
    ...buildTrackSources(themeName).map((source) => ({ ...source, data: records.tracks })),
    ...buildMarkerSources(themeName).map((source) => ({ ...source, data: records.markers })),
  ];

  return {
    version: 8,
    terrain: { source: 'mesh' },
    sources: {
      mesh: {
        type: 'raster-dem',
        encoding: 'terrarium',
        tiles: [`${MESH_PROTOCOL}://{z}/{x}/{y}`],
        tileSize: MESH_TILE_SIZE_PX,
        maxzoom: 14,
      },
      map: {
        type: 'image',
        url: mapImageUrl,
        coordinates: [
          [west, north],
          [east, north],
          [east, south],
          [west, south],
        ],
      },
      [POSITION_SOURCE_ID]: { type: 'geojson', data: { type: 'MultiPoint', coordinates: [] } },
      ...Object.fromEntries(
        recordSources.map(({ id, data, options }) => [id, { type: 'geojson', data, ...options }]),
      ),
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': colors.placeholder } },
      { id: 'map', type: 'raster', source: 'map', paint: { 'raster-fade-duration': 0 } },
      ...recordSources.flatMap(({ id, layers }) =>
        layers.map((layer) => ({ ...layer, source: id })),
      ),
      {
        id: 'position',
        type: 'circle',
        source: POSITION_SOURCE_ID,
        paint: {
          'circle-radius': 8,
          'circle-color': colors.position,
          'circle-stroke-color': colors.positionOutline,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
