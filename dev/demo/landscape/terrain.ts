import { getRiverY, OUTLETS, routeDrainage } from './drainage';
import {
  blurGrid,
  createGrid,
  getCellCenter,
  getCellIndex,
  getCellSizeM,
  type Grid,
  interpolateLinear,
  LANDSCAPE_WIDTH_M,
  measureDistanceM,
  type Point,
  sampleGrid,
  applySmoothstep,
} from './grid';
import { createFractalNoise } from './noise';

const COARSEST_SIZE = 96;
const COARSEST_PASS_COUNT = 32;
/** Below this catchment, a cell is hillside and not yet a channel. */
const CHANNEL_HEAD_KM2 = 0.16;

const sampleInitialRelief = createFractalNoise(1, 5000, 4);
const sampleRockHardness = createFractalNoise(2, 5000, 3);
const sampleWarpX = createFractalNoise(3, 1500, 3);
const sampleWarpY = createFractalNoise(4, 1500, 3);
const sampleCrags = createFractalNoise(5, 520, 4);

/** Returns elevations in metres. `size` must be 96 times a power of two. */
export function generateTerrain(size: number): Grid {
  return addSurfaceDetail(carveValleys(size));
}

/** Valleys form on a coarse grid, and each doubling of the resolution adds their tributaries. */
function carveValleys(size: number): Grid {
  let terrain =
    size === COARSEST_SIZE
      ? createGrid(size, calculateInitialElevationM)
      : refineTerrain(carveValleys(size / 2));
  const steepness = createGrid(size, calculateSteepness);
  for (let pass = 0; pass < (COARSEST_PASS_COUNT * COARSEST_SIZE) / size; pass++) {
    terrain = erodeTerrain(terrain, steepness);
  }
  return terrain;
}

/** A surface that slopes toward the river or the nearest outlet. */
function calculateInitialElevationM(point: Point): number {
  const riverM = OUTLETS[0]!.elevationM + 0.008 * (LANDSCAPE_WIDTH_M - point[0]);
  const slopesM = OUTLETS.map(
    (outlet) => outlet.elevationM + 0.2 * measureDistanceM(outlet.point, point),
  );
  const riverDistanceM = measureRiverDistanceM(point);
  const reliefM = 420 * sampleInitialRelief(point) * applySmoothstep(0, 2500, riverDistanceM);
  return Math.min(riverM + 0.2 * riverDistanceM, ...slopesM) + reliefM;
}

/** The slope of the hillsides: low on the valley floor, high in hard rock. */
function calculateSteepness(point: Point): number {
  const hardness = sampleRockHardness(point);
  const uplift = applySmoothstep(
    50,
    1300,
    measureRiverDistanceM(point) * (1 + 0.6 * sampleWarpX(point)),
  );
  return interpolateLinear(0.02, 0.5 + 0.22 * hardness, uplift);
}

function measureRiverDistanceM([x, y]: Point): number {
  return Math.abs(y - getRiverY(x));
}

/** Doubles the resolution, bends the valleys and adds the noise from which gullies start. */
function refineTerrain(coarse: Grid): Grid {
  const cellSizeM = getCellSizeM(coarse.size);
  const sampleRoughness = createFractalNoise(coarse.size, 3 * cellSizeM, 2);
  return createGrid(coarse.size * 2, (point) => {
    const x = point[0] + 0.6 * cellSizeM * sampleWarpX(point);
    const y = point[1] + 0.6 * cellSizeM * sampleWarpY(point);
    return (
      sampleGrid(coarse, x, y) +
      0.2 * calculateSteepness(point) * cellSizeM * sampleRoughness(point)
    );
  });
}

/** Moves the terrain toward the stream power law's equilibrium: more water, a gentler slope. */
function erodeTerrain(terrain: Grid, steepness: Grid): Grid {
  const { size } = terrain;
  const { receivers, upstreamOrder, catchmentKm2 } = routeDrainage(terrain);
  const values = terrain.values.slice();
  for (const { point, elevationM } of OUTLETS) values[getCellIndex(size, point)] = elevationM;
  for (const index of upstreamOrder) {
    const receiver = receivers[index]!;
    const flow = 1 + catchmentKm2.values[index]! / CHANNEL_HEAD_KM2;
    const slope = 0.006 + steepness.values[index]! / Math.sqrt(flow);
    const runM = measureDistanceM(getCellCenter(size, index), getCellCenter(size, receiver));
    const equilibriumM = values[receiver]! + slope * runM;
    values[index] = interpolateLinear(values[index]!, equilibriumM, 0.75);
  }
  const blurredM = blurGrid({ size, values }, 1).values;
  return {
    size,
    values: values.map((value, index) => interpolateLinear(value, blurredM[index]!, 0.3)),
  };
}

/** Bends the straight lines that erosion leaves, fills valley floors and roughens the heights. */
function addSurfaceDetail(carved: Grid): Grid {
  const { size } = carved;
  const bent = createGrid(size, (point) =>
    sampleGrid(carved, point[0] + 95 * sampleWarpY(point), point[1] + 95 * sampleWarpX(point)),
  );
  const rounded = blurGrid(blurGrid(bent, Math.round(80 / getCellSizeM(size))), 1);
  return createGrid(size, (point, index) => {
    const roundedM = rounded.values[index]!;
    const filledM = Math.max(bent.values[index]!, roundedM - 4);
    const ruggedness = applySmoothstep(2000, 3300, filledM);
    const benchM = 11 * ruggedness * Math.sin(filledM / 30 + 5 * sampleRockHardness(point));
    const cragM = 17 * ruggedness * sampleCrags(point);
    return interpolateLinear(roundedM, filledM, 0.5 + 0.5 * ruggedness) + benchM + cragM;
  });
}
