import { z } from 'zod';
import type { ApiClient } from '../api';
import { type MapStyleName, STYLE_TILESETS, TILESET_NAMES } from '../tiles';

/** The metadata of the server's tilesets. The phone keeps a copy for use offline. */
export const mapInfoSchema = z.object({
  /** The extent of the map data as west, south, east, north, or null if there is none. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).nullable(),
  /** The credits of each built tileset, as plain text. */
  attributions: z.partialRecord(z.enum(TILESET_NAMES), z.string()),
});
export type MapInfo = z.infer<typeof mapInfoSchema>;

export function fetchMapInfo(api: ApiClient): Promise<MapInfo> {
  return api.sendRequest({ method: 'GET', path: '/map-info', responseSchema: mapInfoSchema });
}

/** Returns the credits of the data that `styleName` draws, each publisher once. */
export function formatMapCredits({ attributions }: MapInfo, styleName: MapStyleName): string {
  const credits = STYLE_TILESETS[styleName].flatMap(
    (name) => attributions[name]?.split(', ') ?? [],
  );
  return [...new Set(credits.filter(Boolean))].join(', ');
}
