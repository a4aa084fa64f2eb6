/**
 * The URLs of map resources. Offline packs key what they store by these strings, so a change to
 * one makes every downloaded area unusable.
 */
import type { MapStyleName, TilesetName } from '../tiles';

/** The only font stack: an offline pack requests 256 glyph ranges for each one in use. */
export const MAP_FONT = 'Noto Sans Regular';

export function buildTileUrlTemplate(apiUrl: string, tilesetName: TilesetName): string {
  return `${trimTrailingSlash(apiUrl)}/tiles/${tilesetName}/{z}/{x}/{y}`;
}

export function buildGlyphUrlTemplate(apiUrl: string): string {
  return `${trimTrailingSlash(apiUrl)}/glyphs/{fontstack}/{range}.pbf`;
}

/** Returns the URL of the published style, from which an offline pack lists its resources. */
export function buildStyleUrl(apiUrl: string, styleName: MapStyleName): string {
  return `${trimTrailingSlash(apiUrl)}/styles/${styleName}.json`;
}

function trimTrailingSlash(url: string): string {
  return url.replace(/\/$/, '');
}
