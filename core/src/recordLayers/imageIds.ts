import type { MarkerIcon } from '../records';

/** The width and height of a map image at a pixel ratio of 1. The layers scale it down. */
export const MAP_IMAGE_SIZE_PX = 72;

/** Each map image exists in both tones, for dark and for light discs. */
export const MAP_IMAGE_TONES = { light: '#FFFFFF', dark: '#111412' } as const;
export type MapImageTone = keyof typeof MAP_IMAGE_TONES;

/** A cluster shows the highest of these that its size reaches, as an image that needs no glyph. */
export const CLUSTER_COUNT_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 25, 50, 99] as const;

export type MapImageName =
  MarkerIcon | 'favorite' | `count-${(typeof CLUSTER_COUNT_STEPS)[number]}`;
export type MapImageId = `${MapImageName}-${MapImageTone}`;

export function getMapImageId(name: MapImageName, tone: MapImageTone): MapImageId {
  return `${name}-${tone}`;
}
