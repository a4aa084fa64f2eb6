import FlatQueue from 'flatqueue';
import {
  getCellCenter,
  getCellIndex,
  getCellSizeM,
  type Grid,
  type Point,
  visitNeighbors,
} from './grid';

const SMOOTHING_PASS_COUNT = 4;

export interface RouteNetwork {
  /**
   * Adds the cheapest route from the network to `destination` and returns it. Slopes above
   * `preferredGrade` cost steeply more, so a route follows valleys and climbs in switchbacks.
   */
  connectPoint(destination: Point, preferredGrade: number): Point[];
}

/** `resistance` is the relative cost of crossing each cell on level ground. */
export function createRouteNetwork(terrain: Grid, resistance: Grid, origin: Point): RouteNetwork {
  const { size, values: elevationsM } = terrain;
  const networkCells = new Set([getCellIndex(size, origin)]);

  /** Dijkstra's algorithm. Returns the cells from the network to `startCell`. */
  function findCheapestPath(startCell: number, preferredGrade: number): number[] {
    const costs = new Float64Array(elevationsM.length).fill(Infinity);
    const previousCells = new Int32Array(elevationsM.length);
    const queue = new FlatQueue<number>();
    costs[startCell] = 0;

    let cell = startCell;
    for (; !networkCells.has(cell); cell = queue.pop()!) {
      visitNeighbors(size, cell, 2, (neighbor, distance) => {
        const grade =
          (elevationsM[neighbor]! - elevationsM[cell]!) / (distance * getCellSizeM(size));
        const steepness = grade / preferredGrade;
        const cost =
          costs[cell]! + distance * (resistance.values[neighbor]! + steepness * steepness);
        if (cost >= costs[neighbor]!) return;
        costs[neighbor] = cost;
        previousCells[neighbor] = cell;
        queue.push(neighbor, cost);
      });
    }

    const path = [cell];
    while (path.at(-1) !== startCell) path.push(previousCells[path.at(-1)!]!);
    return path;
  }

  return {
    connectPoint(destination, preferredGrade) {
      const path = findCheapestPath(getCellIndex(size, destination), preferredGrade);
      for (const cell of path) networkCells.add(cell);
      let line = path.map((cell) => getCellCenter(size, cell));
      for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) line = smoothLine(line);
      return line;
    },
  };
}

function smoothLine(line: Point[]): Point[] {
  return line.map((point, index) => {
    const [previous, next] = [line[index - 1], line[index + 1]];
    if (!previous || !next) return point;
    return [(previous[0] + 6 * point[0] + next[0]) / 8, (previous[1] + 6 * point[1] + next[1]) / 8];
  });
}
