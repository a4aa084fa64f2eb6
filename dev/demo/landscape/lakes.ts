import { routeDrainage } from './drainage';
import {
  createGrid,
  getCellIndex,
  type Grid,
  interpolateLinear,
  measureDistanceM,
  applySmoothstep,
} from './grid';
import { LAKE_NAMES } from './names';
import { createFractalNoise } from './noise';
import { type Polygon, tracePolygons } from './polygons';
import { selectSites, type Site } from './sites';

const LARGEST_RADIUS_M = 470;
/** The basin that blends a lake into the terrain, as a multiple of the lake's radius. */
const BASIN_RADIUS_RATIO = 3.2;

const sampleShoreNoise = createFractalNoise(10, 520, 3);

export interface Lake extends Site {
  /** The exact value of the terrain's cells in the lake. */
  levelM: number;
  polygons: Polygon[];
}

/** Levels a basin at the head of each of the highest valleys, changing `terrain` in place. */
export function carveLakes(terrain: Grid): Lake[] {
  const { catchmentKm2 } = routeDrainage(terrain);
  const scores = createGrid(terrain.size, (_point, index) =>
    catchmentKm2.values[index]! > 2.5 ? terrain.values[index]! : 0,
  );
  return selectSites(scores, LAKE_NAMES, 3200).map((site, rank) =>
    carveLake(terrain, site, LARGEST_RADIUS_M * 0.85 ** rank),
  );
}

function carveLake(terrain: Grid, site: Site, radiusM: number): Lake {
  const levelM = terrain.values[getCellIndex(terrain.size, site.point)]!;
  // Positive in the lake and 0 at its shore. Rising ground narrows it, so it follows the valley.
  const wetness = createGrid(terrain.size, (point, index) => {
    const radiusRatio = measureDistanceM(point, site.point) / radiusM;
    if (radiusRatio > 2 * BASIN_RADIUS_RATIO) return -BASIN_RADIUS_RATIO;
    const riseM = Math.abs(terrain.values[index]! - levelM);
    return 1 - radiusRatio * (1 + 0.42 * sampleShoreNoise(point)) - riseM / 110;
  });
  wetness.values.forEach((value, index) => {
    const blend = applySmoothstep(0, 1 - BASIN_RADIUS_RATIO, value);
    terrain.values[index] = interpolateLinear(levelM, terrain.values[index]!, blend);
  });
  return { ...site, levelM, polygons: tracePolygons(wetness, 0) };
}
