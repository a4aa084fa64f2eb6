import { randomLcg } from 'd3-random';
import FlatQueue from 'flatqueue';
import {
  getCellIndex,
  getCellSizeM,
  type Grid,
  LANDSCAPE_WIDTH_M,
  type Point,
  visitNeighbors,
} from './grid';

/** The catchment of the river where it enters the landscape. */
const RIVER_INFLOW_KM2 = 400;

/** Where water leaves the landscape: the river first, then the creeks beyond the two divides. */
export const OUTLETS: { point: Point; elevationM: number }[] = [
  { point: [LANDSCAPE_WIDTH_M, getRiverY(LANDSCAPE_WIDTH_M)], elevationM: 1950 },
  { point: [3500, 0], elevationM: 2550 },
  { point: [11_000, 0], elevationM: 2600 },
  { point: [7000, LANDSCAPE_WIDTH_M], elevationM: 2550 },
  { point: [LANDSCAPE_WIDTH_M, 14_500], elevationM: 2450 },
];

export interface Drainage {
  /** The cell that each cell drains to. An outlet drains to itself. */
  receivers: Int32Array;
  /** Every cell, each after its receiver. */
  upstreamOrder: Int32Array;
  catchmentKm2: Grid;
}

/** Returns the centre line of the main valley, which runs from west to east. */
export function getRiverY(x: number): number {
  return 10_200 - 0.17 * x + 750 * Math.sin(x / 1250);
}

/** Routes water by flooding the terrain from its outlets, so that no depression traps it. */
export function routeDrainage({ size, values }: Grid): Drainage {
  const random = randomLcg(size);
  const receivers = new Int32Array(values.length);
  const upstreamOrder = new Int32Array(values.length);
  const floodLevelsM = new Float64Array(values.length).fill(Infinity);
  const queue = new FlatQueue<number>();
  for (const { point, elevationM } of OUTLETS) {
    floodLevelsM[getCellIndex(size, point)] = elevationM;
    queue.push(getCellIndex(size, point), elevationM);
  }

  for (let rank = 0; rank < values.length; rank++) {
    const index = queue.pop()!;
    const levelM = floodLevelsM[index]!;
    let steepestSlope = 0;
    upstreamOrder[rank] = index;
    receivers[index] = index;
    visitNeighbors(size, index, 1, (neighbor, distance) => {
      if (floodLevelsM[neighbor] === Infinity) {
        floodLevelsM[neighbor] = Math.max(values[neighbor]!, levelM + 0.001 * distance);
        queue.push(neighbor, floodLevelsM[neighbor]);
      }
      // Without the random factor, streams run straight in the grid's eight directions.
      const slope = ((levelM - floodLevelsM[neighbor]!) / distance) * (0.4 + random());
      if (slope > steepestSlope) {
        steepestSlope = slope;
        receivers[index] = neighbor;
      }
    });
  }
  return { receivers, upstreamOrder, catchmentKm2: sumCatchments(size, receivers, upstreamOrder) };
}

function sumCatchments(size: number, receivers: Int32Array, upstreamOrder: Int32Array): Grid {
  const values = new Float32Array(size * size).fill((getCellSizeM(size) / 1000) ** 2);
  values[getCellIndex(size, [0, getRiverY(0)])] = RIVER_INFLOW_KM2;
  for (const index of upstreamOrder.toReversed()) {
    if (receivers[index] !== index) values[receivers[index]!]! += values[index]!;
  }
  return { size, values };
}
