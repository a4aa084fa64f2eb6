import type { Drainage } from './drainage';
import { blurGrid, calculateGradient, createGrid, type Grid, applySmoothstep } from './grid';
import { createFractalNoise } from './noise';

const TREELINE_M = 2960;
const LOWEST_FOREST_M = 2090;

const sampleStands = createFractalNoise(30, 1300, 6);

export interface Vegetation {
  /** 0 on dry ground and 1 beside a stream. */
  moisture: Grid;
  /** The share of the ground under trees, from 0 to 1. */
  canopy: Grid;
}

/** Timber fills north faces and draws below the treeline. South faces and the valley are open. */
export function generateVegetation(terrain: Grid, { catchmentKm2 }: Drainage): Vegetation {
  const { size } = terrain;
  const flow = createGrid(size, (_point, index) => 1.6 * catchmentKm2.values[index]! ** 0.42);
  const seepage = blurGrid(blurGrid(flow, 1), 2);
  const moisture = createGrid(size, (_point, index) =>
    applySmoothstep(0.1, 0.9, seepage.values[index]!),
  );
  const canopy = createGrid(size, (point, index) => {
    const [eastRise, southRise] = calculateGradient(terrain, point);
    const stands = sampleStands(point);
    const wetness = moisture.values[index]!;
    const elevationM = terrain.values[index]!;
    const suitability =
      0.3 +
      0.7 * southRise -
      0.3 * eastRise +
      0.7 * stands +
      0.55 * wetness -
      1.8 * applySmoothstep(TREELINE_M - 250, TREELINE_M + 250, elevationM) -
      0.9 * applySmoothstep(LOWEST_FOREST_M + 150, LOWEST_FOREST_M - 50, elevationM);
    return applySmoothstep(-0.25, 0.35, suitability) ** 1.5;
  });
  return { moisture, canopy };
}
