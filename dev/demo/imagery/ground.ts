import type { Landscape } from '../landscape/generateLandscape';
import {
  calculateGradient,
  createGrid,
  getCellCenter,
  type Grid,
  interpolateLinear,
  applySmoothstep,
} from '../landscape/grid';
import { createFractalNoise } from '../landscape/noise';

export type Color = [red: number, green: number, blue: number];

const SAGE: Color = [146, 139, 108];
const CURED_GRASS: Color = [172, 159, 118];
const MEADOW: Color = [127, 132, 88];
const BRUSH: Color = [98, 101, 76];
const WILLOW: Color = [88, 108, 68];
const TUNDRA: Color = [142, 135, 102];
const DARK_ROCK: Color = [122, 116, 110];
const PALE_ROCK: Color = [186, 178, 166];
const SNOW: Color = [250, 251, 255];
const FOREST_FLOOR: Color = [62, 72, 52];

const samplePatches = createFractalNoise(70, 600, 5);
const sampleMottling = createFractalNoise(71, 70, 2);

/** Returns the brightness of each cell, 1 on level ground, under a high sun in the west. */
export function calculateSunlight(terrain: Grid): Grid {
  return createGrid(terrain.size, (point) => {
    const [eastRise, southRise] = calculateGradient(terrain, point);
    const incidence = (1 + 0.7 * eastRise + 0.3 * southRise) / Math.hypot(1, eastRise, southRise);
    return 0.25 + 0.75 * Math.max(0, incidence);
  });
}

/** Returns RGB pixels of the ground without trees, one for each cell. */
export function paintGround(landscape: Landscape, sunlight: Grid): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(3 * sunlight.values.length);
  sunlight.values.forEach((brightness, index) => {
    pixels.set(
      getGroundColor(landscape, index).map((channel) => channel * brightness),
      3 * index,
    );
  });
  return pixels;
}

export function mixColors(from: Color, to: Color, fraction: number): Color {
  return [
    interpolateLinear(from[0], to[0], fraction),
    interpolateLinear(from[1], to[1], fraction),
    interpolateLinear(from[2], to[2], fraction),
  ];
}

function getGroundColor({ terrain, moisture, canopy }: Landscape, index: number): Color {
  const point = getCellCenter(terrain.size, index);
  const [eastRise, southRise] = calculateGradient(terrain, point);
  const mottling = sampleMottling(point);
  const patch = samplePatches(point) + 0.45 * mottling;
  const wetness = moisture.values[index]!;
  const elevationM = terrain.values[index]! + 90 * patch;
  const alpine = applySmoothstep(2750, 3400, elevationM);
  const rock = mixColors(DARK_ROCK, PALE_ROCK, 0.5 + 0.25 * Math.sin(elevationM / 22) + wetness);
  const covers: [Color, number][] = [
    [CURED_GRASS, applySmoothstep(-0.3, 0.7, patch - southRise / 2)],
    [MEADOW, 0.75 * applySmoothstep(2150, 2750, elevationM + 500 * southRise)],
    [TUNDRA, applySmoothstep(2850, 3150, elevationM)],
    [rock, applySmoothstep(0.65, 1, Math.hypot(eastRise, southRise) + 0.6 * alpine + 0.15 * patch)],
    [BRUSH, 0.55 * applySmoothstep(-0.3, 1, mottling - 0.9 * patch) * (1 - alpine)],
    [WILLOW, 0.85 * applySmoothstep(0, 0.7, wetness + 0.15 * patch)],
    [SNOW, applySmoothstep(1.22, 1.3, alpine + southRise + wetness)],
    [FOREST_FLOOR, 0.85 * canopy.values[index]! ** 2],
  ];
  return covers.reduce((color, [cover, share]) => mixColors(color, cover, share), SAGE);
}
