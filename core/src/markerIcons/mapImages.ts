import { mdiStar } from '@mdi/js';
import {
  CLUSTER_COUNT_STEPS,
  getMapImageId,
  MAP_IMAGE_SIZE_PX,
  MAP_IMAGE_TONES,
  type MapImageId,
  type MapImageName,
  type MapImageTone,
} from '../recordLayers';
import { MARKER_ICONS } from '../records';
import { MARKER_ICON_PATHS, MARKER_ICON_VIEW_BOX } from './paths';

export interface MapImage {
  id: MapImageId;
  /** An SVG document of `MAP_IMAGE_SIZE_PX` square. */
  svg: string;
}

/** Returns every image that the record layers refer to. */
export function listMapImages(): MapImage[] {
  return (['light', 'dark'] as const).flatMap((tone) => [
    ...MARKER_ICONS.map((icon) =>
      createImage(icon, tone, `<path d="${MARKER_ICON_PATHS[icon]}"/>`),
    ),
    createImage('favorite', tone, `<path d="${mdiStar}"/>`),
    ...CLUSTER_COUNT_STEPS.map((count) => createImage(`count-${count}`, tone, drawCount(count))),
  ]);
}

function createImage(name: MapImageName, tone: MapImageTone, content: string): MapImage {
  const sizeAttributes = `width="${MAP_IMAGE_SIZE_PX}" height="${MAP_IMAGE_SIZE_PX}"`;
  return {
    id: getMapImageId(name, tone),
    svg: `<svg xmlns="http://www.w3.org/2000/svg" ${sizeAttributes} viewBox="${MARKER_ICON_VIEW_BOX}" fill="${MAP_IMAGE_TONES[tone]}">${content}</svg>`,
  };
}

function drawCount(count: number): string {
  const [text, fontSize] = count < 10 ? [`${count}`, 16] : [`${count}+`, 12.5];
  const font = `font-family="Helvetica, Arial, sans-serif" font-weight="bold" font-size="${fontSize}"`;
  return `<text x="12" y="12" dy="0.35em" text-anchor="middle" ${font}>${text}</text>`;
}
