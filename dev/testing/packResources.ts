import type { AreaDefinition } from '@sidehill/core/offline';
import { getTileRange, iterateTiles } from '@sidehill/core/tiles';

const GLYPH_RANGE_COUNT = 256;
const GLYPH_RANGE_SIZE = 256;

/** The parts of a style that determine what an offline pack holds. */
export interface PackStyle {
  glyphs: string;
  sources: Record<string, { tiles: [string]; maxzoom: number }>;
  layers: { layout?: { 'text-font'?: string[] } }[];
}

export type PackExtent = Omit<AreaDefinition, 'style'>;

/** Lists what MapLibre Native requests: all ranges of each font stack, and each source's tiles. */
export function listResourceUrls(style: PackStyle, extent: PackExtent): string[] {
  const fontStacks = new Set(
    style.layers.flatMap(({ layout }) => layout?.['text-font']?.join(',') ?? []),
  );
  return [
    ...[...fontStacks].flatMap((fontStack) => listGlyphUrls(style.glyphs, fontStack)),
    ...Object.values(style.sources).flatMap(({ tiles, maxzoom }) =>
      listTileUrls(tiles[0], { ...extent, maxZoom: Math.min(extent.maxZoom, maxzoom) }),
    ),
  ];
}

export function listTileUrls(template: string, { bbox, minZoom, maxZoom }: PackExtent): string[] {
  const urls: string[] = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    for (const tile of iterateTiles(getTileRange(bbox, zoom))) {
      urls.push(fillTemplate(template, { ...tile }));
    }
  }
  return urls;
}

function listGlyphUrls(template: string, fontStack: string): string[] {
  return Array.from({ length: GLYPH_RANGE_COUNT }, (_, index) =>
    fillTemplate(template, {
      fontstack: encodeURIComponent(fontStack),
      range: `${index * GLYPH_RANGE_SIZE}-${(index + 1) * GLYPH_RANGE_SIZE - 1}`,
    }),
  );
}

function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => String(values[name]));
}
