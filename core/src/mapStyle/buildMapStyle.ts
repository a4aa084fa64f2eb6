import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ThemeName } from '../theme';
import {
  type MapStyleName,
  STYLE_TILESETS,
  TILE_SIZE_PX,
  TILESET_MAX_ZOOMS,
  type TilesetName,
} from '../tiles';
import type { UnitSystem } from '../units';
import { buildLayerStack } from './layers/stack';
import { DEFAULT_MAP_OVERLAYS, MAP_STYLE_LABELS, type MapOverlays } from './options';
import { IMAGERY_PALETTES, TOPO_PALETTES } from './palettes';
import { buildGlyphUrlTemplate, buildTileUrlTemplate } from './resources';

export interface MapStyleOptions {
  styleName: MapStyleName;
  /** Absolute URL of the API. */
  apiUrl: string;
  themeName?: ThemeName;
  units?: UnitSystem;
  overlays?: MapOverlays;
  /**
   * Draws from tile URLs that no offline pack holds. A lapsed plan hides its areas this way and
   * keeps them on disk. No other option changes a URL.
   */
  bypassOfflinePacks?: boolean;
  /** The credits of each tileset, for MapLibre's attribution control. Only the server knows them. */
  attributions?: Partial<Record<TilesetName, string>>;
}

const SOURCE_FORMATS = {
  satellite: { type: 'raster', tileSize: TILE_SIZE_PX },
  topo: { type: 'vector' },
  terrain: { type: 'raster-dem', tileSize: TILE_SIZE_PX, encoding: 'terrarium' },
} as const;

/** Returns a complete MapLibre style. It refers to no TileJSON or sprite, so it loads offline. */
export function buildMapStyle(options: MapStyleOptions): StyleSpecification {
  const {
    styleName,
    apiUrl,
    themeName = 'light',
    units = 'imperial',
    overlays = DEFAULT_MAP_OVERLAYS,
  } = options;
  const palette = (styleName === 'topo' ? TOPO_PALETTES : IMAGERY_PALETTES)[themeName];
  return {
    version: 8,
    name: `Sidehill ${MAP_STYLE_LABELS[styleName]}`,
    glyphs: buildGlyphUrlTemplate(apiUrl),
    sources: Object.fromEntries(
      STYLE_TILESETS[styleName].map((name) => [name, buildSource(name, options)]),
    ),
    layers: buildLayerStack(styleName, { palette, themeName, units, overlays }),
  };
}

function buildSource(
  tilesetName: TilesetName,
  { apiUrl, bypassOfflinePacks, attributions }: MapStyleOptions,
): SourceSpecification {
  const urlTemplate = buildTileUrlTemplate(apiUrl, tilesetName);
  const attribution = attributions?.[tilesetName];
  return {
    ...SOURCE_FORMATS[tilesetName],
    tiles: [bypassOfflinePacks ? `${urlTemplate}?online=1` : urlTemplate],
    maxzoom: TILESET_MAX_ZOOMS[tilesetName],
    ...(attribution && { attribution }),
  };
}
