import { randomLcg, randomNormal } from 'd3-random';
import type { Drainage } from './drainage';
import {
  calculateGradient,
  createGrid,
  getCellSizeM,
  type Grid,
  type Point,
  visitNeighbors,
} from './grid';
import { MEADOW_NAMES, PEAK_NAMES, RIDGE_NAMES, SPRING_NAMES, TOWN_NAME } from './names';
import { createFractalNoise } from './noise';
import { createRectangle, type Polygon } from './polygons';
import { selectSites, type Site } from './sites';

const SUMMIT_RADIUS_M = 250;
const BUILDING_COUNT = 60;

const sampleSitePreference = createFractalNoise(50, 900, 1);

export interface Town extends Site {
  buildings: Polygon[];
}

export function findPeaks({ size, values }: Grid): Site[] {
  function isHighestWithin(index: number, radius: number): boolean {
    let isHighest = true;
    visitNeighbors(size, index, radius, (neighbor) => {
      if (values[neighbor]! > values[index]!) isHighest = false;
    });
    return isHighest;
  }
  const radius = Math.round(SUMMIT_RADIUS_M / getCellSizeM(size));
  const scores = createGrid(size, (_point, index) =>
    isHighestWithin(index, 1) && isHighestWithin(index, radius) ? values[index]! : 0,
  );
  return selectSites(scores, PEAK_NAMES, 1300);
}

/** Names springs at the heads of draws, level openings and spur crests at middle elevations. */
export function findLandmarks(
  terrain: Grid,
  { catchmentKm2 }: Drainage,
  canopy: Grid,
): Record<'springs' | 'meadows' | 'ridges', Site[]> {
  function selectWhere(
    names: string[],
    isSuitable: (point: Point, index: number) => boolean,
  ): Site[] {
    const scores = createGrid(terrain.size, (point, index) =>
      Math.abs(terrain.values[index]! - 2580) < 320 && isSuitable(point, index)
        ? 1 + sampleSitePreference(point)
        : 0,
    );
    return selectSites(scores, names, 3000);
  }
  const catchments = catchmentKm2.values;
  const hasLowSlope = (point: Point): boolean =>
    Math.abs(Math.hypot(...calculateGradient(terrain, point)) - 0.14) < 0.06;
  const cellAreaKm2 = (getCellSizeM(terrain.size) / 1000) ** 2;
  return {
    springs: selectWhere(
      SPRING_NAMES,
      (_point, index) => Math.abs(catchments[index]! - 0.5) < 0.02,
    ),
    meadows: selectWhere(
      MEADOW_NAMES,
      (point, index) =>
        canopy.values[index]! < 0.15 && catchments[index]! > 0.01 && hasLowSlope(point),
    ),
    ridges: selectWhere(
      RIDGE_NAMES,
      (point, index) => catchments[index]! < 1.5 * cellAreaKm2 && hasLowSlope(point),
    ),
  };
}

/** Scatters buildings on both sides of the highway, east of the centre. */
export function buildTown(highway: Point[]): Town {
  const random = randomLcg(51);
  const drawOffset = randomNormal.source(random)();
  const locateAlong = (fraction: number): Point => highway[Math.floor(fraction * highway.length)]!;
  const buildings = Array.from({ length: BUILDING_COUNT }, () => {
    const [x, y] = locateAlong(0.6 + 0.012 * drawOffset());
    const offset = drawOffset();
    const corner: Point = [x + 40 * random(), y + 40 * (Math.sign(offset) + offset)];
    return createRectangle(corner, 9 + 12 * random(), 8 + 8 * random());
  });
  return { name: TOWN_NAME, point: locateAlong(0.6), buildings };
}
