import { STREAM_CLASSES, type StreamClass } from '@sidehill/core/tiles';
import type { Drainage } from './drainage';
import { getCellCenter, type Grid, type Point, sampleGrid, applySmoothstep } from './grid';
import { STREAM_NAMES } from './names';
import { createFractalNoise } from './noise';

const MIN_CATCHMENTS_KM2: Record<StreamClass, number> = {
  perennial: 1.5,
  intermittent: 0.5,
  ephemeral: 0.25,
};
const SMOOTHING_CELL_COUNT = 4;

const sampleMeanderX = createFractalNoise(20, 620, 2);
const sampleMeanderY = createFractalNoise(21, 620, 2);

export interface StreamReach {
  name?: string;
  class: StreamClass;
  catchmentKm2: number;
  /** From the lower end to the upper. */
  line: Point[];
}

/** Returns the reaches of every stream, the largest stream first. */
export function traceStreams(terrain: Grid, drainage: Drainage): StreamReach[] {
  const catchments = drainage.catchmentKm2.values;
  return traceMainStems(drainage).flatMap((stem, rank) => {
    let remainingCells = stem;
    return STREAM_CLASSES.flatMap((streamClass) => {
      const cells = remainingCells.filter(
        (cell) => catchments[cell]! >= MIN_CATCHMENTS_KM2[streamClass],
      );
      remainingCells = remainingCells.slice(cells.length);
      if (cells.length === 0) return [];
      return {
        name: streamClass === 'perennial' ? STREAM_NAMES[rank] : undefined,
        class: streamClass,
        catchmentKm2: catchments[cells[0]!]!,
        line: [drainage.receivers[cells[0]!]!, ...cells].map((cell) =>
          locateChannel(terrain, drainage, cell),
        ),
      };
    });
  });
}

/** Returns the cells of each stream from its mouth, following the larger branch at every fork. */
function traceMainStems({ receivers, upstreamOrder, catchmentKm2 }: Drainage): number[][] {
  const catchments = catchmentKm2.values;
  const channelCells = upstreamOrder
    .filter((cell) => catchments[cell]! >= MIN_CATCHMENTS_KM2.ephemeral)
    .sort((left, right) => catchments[right]! - catchments[left]!);

  const stems: number[][] = [];
  const stemsByUpperCell = new Map<number, number[]>();
  for (const cell of channelCells) {
    const stem = stemsByUpperCell.get(receivers[cell]!) ?? [];
    if (stem.length === 0) stems.push(stem);
    stem.push(cell);
    stemsByUpperCell.delete(receivers[cell]!);
    stemsByUpperCell.set(cell, stem);
  }
  return stems;
}

/** Smooths the channel and lets it meander on low ground, the same for each branch of a fork. */
function locateChannel(terrain: Grid, { receivers }: Drainage, cell: number): Point {
  const mean: Point = [0, 0];
  for (let step = 0, next = cell; step < SMOOTHING_CELL_COUNT; step++, next = receivers[next]!) {
    const [x, y] = getCellCenter(terrain.size, next);
    mean[0] += x / SMOOTHING_CELL_COUNT;
    mean[1] += y / SMOOTHING_CELL_COUNT;
  }
  const meanderM = 75 * applySmoothstep(2160, 2060, sampleGrid(terrain, ...mean));
  return [mean[0] + meanderM * sampleMeanderX(mean), mean[1] + meanderM * sampleMeanderY(mean)];
}
