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

/** The working arrays of one calculation, indexed like the grid. */
interface Sweep {
  grid: ElevationGrid;
  eyeElevationM: number;
  cells: Uint8Array;
  /** The height, above the eye, of the lowest sight line that clears each cell. */
  sightHeightsM: Float32Array;
  unknownShares: Float32Array;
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
 * Returns what is visible from `eyeHeightM` above the grid's centre, or null if the centre has no
 * data. It uses XDraw (Franklin and Ray, 1994): each cell's horizon is interpolated from its two
 * neighbours toward the observer, so every cell is visited once.
 */
export function calculateViewshed(grid: ElevationGrid, eyeHeightM: number): Viewshed | null {
  const { elevationsM, ...geometry } = grid;
  const eyeElevationM = elevationsM[(elevationsM.length - 1) / 2]! + eyeHeightM;
  if (Number.isNaN(eyeElevationM)) return null;

  const sweep: Sweep = {
    grid,
    eyeElevationM,
    cells: new Uint8Array(elevationsM.length),
    sightHeightsM: new Float32Array(elevationsM.length),
    unknownShares: new Float32Array(elevationsM.length),
  };
  const sideCount = getSideCellCount(grid);
  for (let row = 0; row <= grid.radiusCellCount; row++) {
    for (const rowStride of [sideCount, -sideCount]) {
      sweepHalfRow(sweep, row, rowStride, 1);
      sweepHalfRow(sweep, row, rowStride, -1);
    }
  }
  return { ...geometry, cells: sweep.cells };
}

/** Classifies the cells of one row, outward from the observer's column. Strides point outward. */
function sweepHalfRow(sweep: Sweep, row: number, rowStride: number, columnStride: number): void {
  const { cells, eyeElevationM, sightHeightsM, unknownShares } = sweep;
  const { cellSizeM, elevationsM, radiusCellCount } = sweep.grid;
  const dropPerCell2M = CURVATURE_DROP_PER_M2 * cellSizeM * cellSizeM;
  const lastColumn = Math.floor(Math.sqrt(radiusCellCount ** 2 - row ** 2));
  let index = (elevationsM.length - 1) / 2 + row * rowStride;

  for (let column = 0; column <= lastColumn; column++, index += columnStride) {
    const ring = column > row ? column : row;
    let horizonM = NO_HORIZON_M;
    let unknownShare = 0;
    if (ring > 1) {
      const diagonal = index - rowStride - columnStride;
      const straight = index - (column > row ? columnStride : rowStride);
      const weight = (column + row - ring) / ring;
      horizonM =
        ((sightHeightsM[diagonal]! * weight + sightHeightsM[straight]! * (1 - weight)) * ring) /
        (ring - 1);
      unknownShare = unknownShares[diagonal]! * weight + unknownShares[straight]! * (1 - weight);
    }

    const heightM =
      elevationsM[index]! - eyeElevationM - (column * column + row * row) * dropPerCell2M;
    sightHeightsM[index] = heightM > horizonM ? heightM : horizonM;
    if (Number.isNaN(heightM)) {
      unknownShare = 1;
      cells[index] = VISIBILITY.unknown;
    } else if (heightM + TARGET_HEIGHT_M >= horizonM) {
      cells[index] = unknownShare < MIN_UNKNOWN_SHARE ? VISIBILITY.visible : VISIBILITY.unknown;
    }
    unknownShares[index] = unknownShare;
  }
}
