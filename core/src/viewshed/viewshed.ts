import { runInTimeSlices } from '../clock';
import type { Position } from '../geodesy';
import {
  CURVATURE_DROP_PER_M2,
  type ElevationGrid,
  type ElevationSource,
  getSideCellCount,
  type GridGeometry,
} from '../terrain';

export const VIEWSHED_RADIUS_M = 3000;
const CELL_SIZE_M = 10;
/** A spot counts as visible if the body of a standing deer there would be. */
export const TARGET_HEIGHT_M = 1;
/** Lower than any ground, and finite so that it can be interpolated. */
const NO_HORIZON_M = -1e6;
/** A sight line is unknown if at least this share of it has passed over cells with no data. */
const MIN_UNKNOWN_SHARE = 0.1;

/** The values of `Viewshed.cells`. Cells beyond the radius are `hidden`. */
export const VISIBILITY = { hidden: 0, visible: 1, unknown: 2 } as const;

export interface Viewshed extends GridGeometry {
  cells: Uint8Array;
}

/** A quarter of the grid, which is swept row by row away from the observer. */
interface Quadrant {
  grid: ElevationGrid;
  eyeElevationM: number;
  /** The index steps that lead away from the observer. */
  rowStride: number;
  columnStride: number;
  /** By column, the height above the eye of the lowest sight line that clears the latest row. */
  sightHeightsM: Float64Array;
  /** By column, the share of that sight line that has passed over cells with no data. */
  unknownShares: Float64Array;
  /** `1 / index`, which saves two divisions a cell. */
  reciprocals: Float64Array;
}

/** Resolves with null if there is no elevation data at `observer`. */
export async function loadViewshed(
  source: ElevationSource,
  observer: Position,
  eyeHeightM: number,
): Promise<Viewshed | null> {
  const geometry = {
    center: observer,
    cellSizeM: CELL_SIZE_M,
    radiusCellCount: VIEWSHED_RADIUS_M / CELL_SIZE_M,
  };
  return calculateViewshed(await source.loadGrid('fineElevation', geometry), eyeHeightM);
}

/**
 * Resolves with what is visible from `eyeHeightM` above the grid's centre, or null if the centre has
 * no data. It uses XDraw (Franklin and Ray, 1994): each cell's horizon is interpolated from its two
 * neighbours toward the observer, so every cell is visited once.
 */
export async function calculateViewshed(
  grid: ElevationGrid,
  eyeHeightM: number,
): Promise<Viewshed | null> {
  const { elevationsM, ...geometry } = grid;
  const eyeElevationM = elevationsM[(elevationsM.length - 1) / 2]! + eyeHeightM;
  if (Number.isNaN(eyeElevationM)) return null;

  const cells = new Uint8Array(elevationsM.length);
  const sideCount = getSideCellCount(grid);
  const reciprocals = Float64Array.from({ length: sideCount }, (_, index) => 1 / index);
  for (const rowStride of [sideCount, -sideCount]) {
    for (const columnStride of [1, -1]) {
      const sightHeightsM = new Float64Array(grid.radiusCellCount + 1);
      const unknownShares = new Float64Array(grid.radiusCellCount + 1);
      const quadrant = {
        grid,
        eyeElevationM,
        rowStride,
        columnStride,
        sightHeightsM,
        unknownShares,
        reciprocals,
      };
      await runInTimeSlices(grid.radiusCellCount + 1, (row) => sweepRow(quadrant, row, cells));
    }
  }
  return { ...geometry, cells };
}

/** Classifies one row of `quadrant` into `cells`. `row` and `column` count from the observer. */
function sweepRow(quadrant: Quadrant, row: number, cells: Uint8Array): void {
  const { eyeElevationM, rowStride, columnStride, sightHeightsM, unknownShares, reciprocals } =
    quadrant;
  const { cellSizeM, elevationsM, radiusCellCount } = quadrant.grid;
  const dropPerCell2M = CURVATURE_DROP_PER_M2 * cellSizeM * cellSizeM;
  const lastColumn = Math.floor(Math.sqrt(radiusCellCount ** 2 - row ** 2));
  let index = (elevationsM.length - 1) / 2 + row * rowStride;
  // The previous row's values at the previous column, which this row has overwritten.
  let diagonalHeightM = 0;
  let diagonalShare = 0;

  for (let column = 0; column <= lastColumn; column++, index += columnStride) {
    const ring = column > row ? column : row;
    let horizonM = NO_HORIZON_M;
    let unknownShare = 0;
    if (ring > 1) {
      const neighbor = column > row ? column - 1 : column;
      const weight = (column + row - ring) * reciprocals[ring]!;
      horizonM =
        (diagonalHeightM * weight + sightHeightsM[neighbor]! * (1 - weight)) *
        (ring * reciprocals[ring - 1]!);
      unknownShare = diagonalShare * weight + unknownShares[neighbor]! * (1 - weight);
    }

    const heightM =
      elevationsM[index]! - eyeElevationM - (column * column + row * row) * dropPerCell2M;
    if (heightM + TARGET_HEIGHT_M >= horizonM) {
      cells[index] = unknownShare < MIN_UNKNOWN_SHARE ? VISIBILITY.visible : VISIBILITY.unknown;
    } else if (Number.isNaN(heightM)) {
      cells[index] = VISIBILITY.unknown;
      unknownShare = 1;
    }
    diagonalHeightM = sightHeightsM[column]!;
    diagonalShare = unknownShares[column]!;
    sightHeightsM[column] = heightM > horizonM ? heightM : horizonM;
    unknownShares[column] = unknownShare;
  }
}
