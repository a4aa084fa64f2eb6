import { METERS_PER_MILE } from '@sidehill/core/units';

/** The landscape is a square of ten survey sections a side. */
export const LANDSCAPE_WIDTH_M = 10 * METERS_PER_MILE;

/** Metres east and south of the landscape's northwest corner. */
export type Point = [x: number, y: number];

/** A square raster over the whole landscape, in rows from north to south. */
export interface Grid {
  size: number;
  values: Float32Array;
}

export function createGrid(size: number, getValue: (point: Point, index: number) => number): Grid {
  const values = new Float32Array(size * size);
  for (let index = 0; index < values.length; index++) {
    values[index] = getValue(getCellCenter(size, index), index);
  }
  return { size, values };
}

export function getCellSizeM(size: number): number {
  return LANDSCAPE_WIDTH_M / size;
}

export function getCellCenter(size: number, index: number): Point {
  const cellSizeM = getCellSizeM(size);
  return [((index % size) + 0.5) * cellSizeM, (Math.floor(index / size) + 0.5) * cellSizeM];
}

/** Returns the index of the cell nearest to `point`. */
export function getCellIndex(size: number, point: Point): number {
  const column = clampValue(Math.floor(point[0] / getCellSizeM(size)), 0, size - 1);
  const row = clampValue(Math.floor(point[1] / getCellSizeM(size)), 0, size - 1);
  return row * size + column;
}

/** Calls `visit` for each cell within `radius` rows and columns, with its distance in cells. */
export function visitNeighbors(
  size: number,
  index: number,
  radius: number,
  visit: (neighborIndex: number, distance: number) => void,
): void {
  const column = index % size;
  const row = (index - column) / size;
  for (let y = Math.max(0, row - radius); y <= Math.min(size - 1, row + radius); y++) {
    for (let x = Math.max(0, column - radius); x <= Math.min(size - 1, column + radius); x++) {
      const squaredDistance = (x - column) * (x - column) + (y - row) * (y - row);
      if (squaredDistance > 0) visit(y * size + x, Math.sqrt(squaredDistance));
    }
  }
}

/** Interpolates bilinearly. Outside the landscape, the edge values continue. */
export function sampleGrid({ size, values }: Grid, x: number, y: number): number {
  const column = clampValue(x / getCellSizeM(size) - 0.5, 0, size - 1);
  const row = clampValue(y / getCellSizeM(size) - 0.5, 0, size - 1);
  const left = Math.min(Math.floor(column), size - 2);
  const top = Math.min(Math.floor(row), size - 2);
  const index = top * size + left;
  return interpolateLinear(
    interpolateLinear(values[index]!, values[index + 1]!, column - left),
    interpolateLinear(values[index + size]!, values[index + size + 1]!, column - left),
    row - top,
  );
}

/** Returns the rise per metre eastward and southward. */
export function calculateGradient(grid: Grid, [x, y]: Point): [east: number, south: number] {
  const stepM = getCellSizeM(grid.size);
  return [
    (sampleGrid(grid, x + stepM, y) - sampleGrid(grid, x - stepM, y)) / (2 * stepM),
    (sampleGrid(grid, x, y + stepM) - sampleGrid(grid, x, y - stepM)) / (2 * stepM),
  ];
}

/** Replaces each cell with the mean of the cells within `radius` rows and columns. */
export function blurGrid({ size, values }: Grid, radius: number): Grid {
  return createGrid(size, (_point, index) => {
    let sum = values[index]!;
    let count = 1;
    visitNeighbors(size, index, radius, (neighborIndex) => {
      sum += values[neighborIndex]!;
      count++;
    });
    return sum / count;
  });
}

export function measureDistanceM(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function interpolateLinear(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Eases from 0 where `value` is at `start` to 1 where it is at `end`, which may be the lower. */
export function applySmoothstep(start: number, end: number, value: number): number {
  const fraction = clampValue((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
