import { z } from 'zod';
import type { ApiClient } from '../api';
import type { BoundingBox } from '../geodesy';
import {
  countTiles,
  getTileRange,
  type MapStyleName,
  STYLE_TILESETS,
  type TileRange,
  TILESET_MAX_ZOOMS,
  type TilesetName,
} from '../tiles';

export const MAX_AREA_TILE_COUNT = 100_000;
/** A pack whose `minZoom` exceeds the last zoom of a tileset would hold none of that tileset. */
export const MAX_AREA_MIN_ZOOM = Math.min(...Object.values(TILESET_MAX_ZOOMS));

/** What an offline pack covers. */
export interface AreaDefinition {
  bbox: BoundingBox;
  style: MapStyleName;
  minZoom: number;
  maxZoom: number;
}

export const areaEstimateSchema = z.object({
  /** The stored size of the tiles and glyphs. */
  byteCount: z.int().nonnegative(),
  /** How many tiles MapLibre requests, including those that do not exist. */
  tileCount: z.int().nonnegative(),
});
export type AreaEstimate = z.infer<typeof areaEstimateSchema>;

/** Lists what MapLibre Native requests: each tileset of the style up to its own last zoom. */
export function listAreaTileRanges({
  bbox,
  style,
  minZoom,
  maxZoom,
}: AreaDefinition): { tilesetName: TilesetName; range: TileRange }[] {
  return STYLE_TILESETS[style].flatMap((tilesetName) => {
    const zoomCount = Math.min(maxZoom, TILESET_MAX_ZOOMS[tilesetName]) - minZoom + 1;
    return Array.from({ length: zoomCount }, (_, index) => ({
      tilesetName,
      range: getTileRange(bbox, minZoom + index),
    }));
  });
}

export function countAreaTiles(area: AreaDefinition): number {
  return listAreaTileRanges(area).reduce((sum, { range }) => sum + countTiles(range), 0);
}

/** @throws ApiError with the code `too_many_tiles` or `outside_coverage` if the area is refused. */
export function fetchAreaEstimate(
  api: ApiClient,
  { bbox, style, minZoom, maxZoom }: AreaDefinition,
  signal?: AbortSignal,
): Promise<AreaEstimate> {
  return api.sendRequest({
    method: 'GET',
    path: '/offline/estimate',
    query: { bbox: bbox.join(','), style, minZoom, maxZoom },
    responseSchema: areaEstimateSchema,
    signal,
  });
}
