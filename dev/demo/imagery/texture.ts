import { randomLcg } from 'd3-random';
import {
  createGrid,
  getCellSizeM,
  type Grid,
  interpolateLinear,
  sampleGrid,
  applySmoothstep,
} from '../landscape/grid';
import { createFractalNoise } from '../landscape/noise';
import { type Color, mixColors } from './ground';

const CONIFER: Color = [56, 78, 54];
const ASPEN: Color = [108, 128, 66];
const SHADOW: Color = [16, 26, 26];
const TREE_SPACING_PX = 3;

/** The pixels of one tree: a crown that is lit from the west, and the shadow east of it. */
const CROWN_PIXELS = [
  { column: 0, row: 0, brightness: 1.25 },
  { column: 1, row: 0, brightness: 0.9 },
  { column: 0, row: 1, brightness: 1.05 },
  { column: 1, row: 1, brightness: 0.7 },
];
const SHADOW_PIXELS = [
  { column: 2, row: 0, opacity: 0.35 },
  { column: 2, row: 1, opacity: 0.7 },
  { column: 3, row: 1, opacity: 0.4 },
  { column: 2, row: 2, opacity: 0.3 },
];

const sampleSpecies = createFractalNoise(80, 800, 4);

/** A square of RGB pixels over the whole landscape. */
export interface RgbImage {
  size: number;
  pixels: Uint8ClampedArray;
}

/** Varies the brightness of each pixel, as brush and stones do. */
export function addGrain({ pixels }: RgbImage): void {
  const random = randomLcg(81);
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const darkness = random();
    const brightness = 1.06 - 0.22 * darkness * darkness * darkness;
    pixels[offset]! *= brightness;
    pixels[offset + 1]! *= brightness;
    pixels[offset + 2]! *= brightness;
  }
}

/** Draws single trees, as densely as `canopy` says. */
export function drawTrees(image: RgbImage, canopy: Grid, sunlight: Grid): void {
  const random = randomLcg(82);
  const aspenShare = createGrid(canopy.size, (point) =>
    applySmoothstep(-0.2, 1.1, sampleSpecies(point)),
  );
  const pixelSizeM = getCellSizeM(image.size);
  const lastPx = image.size - 2 * TREE_SPACING_PX;
  for (let row = 0; row < lastPx; row += TREE_SPACING_PX) {
    for (let column = 0; column < lastPx; column += TREE_SPACING_PX) {
      const x = column * pixelSizeM;
      const y = row * pixelSizeM;
      if (random() > sampleGrid(canopy, x, y) + 0.004) continue;
      const color = mixColors(CONIFER, ASPEN, sampleGrid(aspenShare, x, y));
      const brightness = sampleGrid(sunlight, x, y) * (0.75 + 0.5 * random());
      const treeRow = row + Math.floor(TREE_SPACING_PX * random());
      const treeColumn = column + Math.floor(TREE_SPACING_PX * random());
      drawTree(image, treeRow * image.size + treeColumn, color, brightness);
    }
  }
}

function drawTree(
  { size, pixels }: RgbImage,
  index: number,
  color: Color,
  treeBrightness: number,
): void {
  for (const { column, row, opacity } of SHADOW_PIXELS) {
    const offset = 3 * (index + row * size + column);
    for (let channel = 0; channel < 3; channel++) {
      pixels[offset + channel] = interpolateLinear(
        pixels[offset + channel]!,
        SHADOW[channel]!,
        opacity,
      );
    }
  }
  for (const { column, row, brightness } of CROWN_PIXELS) {
    const offset = 3 * (index + row * size + column);
    for (let channel = 0; channel < 3; channel++) {
      pixels[offset + channel] = color[channel]! * brightness * treeBrightness;
    }
  }
}
