export const TILE_SIZE_PX = 512;

/** Each is stored as `<name>.mbtiles` and served at `/tiles/<name>/{z}/{x}/{y}`. */
export const TILESET_NAMES = ['satellite', 'topo', 'terrain'] as const;
export type TilesetName = (typeof TILESET_NAMES)[number];

/**
 * The highest zoom that clients request. The phone builds its style with no network, so these are
 * constants. A raster tileset from a coarse source ends lower, and the map falls back to the parent
 * of a missing tile.
 */
export const TILESET_MAX_ZOOMS: Record<TilesetName, number> = {
  satellite: 17,
  topo: 14,
  terrain: 13,
};

export const MAP_STYLE_NAMES = ['satellite', 'topo', 'hybrid'] as const;
export type MapStyleName = (typeof MAP_STYLE_NAMES)[number];

/** The tilesets that each style draws. `topo` also holds the land and hunting unit overlays. */
export const STYLE_TILESETS: Record<MapStyleName, readonly TilesetName[]> = {
  satellite: ['satellite', 'topo'],
  topo: ['topo', 'terrain'],
  hybrid: ['satellite', 'topo', 'terrain'],
};
