import { ELEVATION_FORMAT } from './elevationFormat';
import { sampleBilinear } from './resampleElevations';

const TILES_PER_SIDE = 3;
/** With a smaller radius, distant elevations would leak into the pixels beside the data. */
const NEIGHBOR_RADIUS_PX = 2;

/** Returns the mean of the pixels with data within `radiusPx` of `index`, or NaN if none has. */
function averageNeighbors(
  elevationsM: Float32Array,
  size: number,
  index: number,
  radiusPx: number,
): number {
  let sum = 0;
  let count = 0;
  for (let rowOffset = -radiusPx; rowOffset <= radiusPx; rowOffset++) {
    for (let columnOffset = -radiusPx; columnOffset <= radiusPx; columnOffset++) {
      const elevationM = elevationsM[index + rowOffset * size + columnOffset]!;
      if (Number.isNaN(elevationM)) continue;
      sum += elevationM;
      count++;
    }
  }
  return sum / count;
}

/**
 * Returns a copy of an image of 3 × 3 tiles in which the central tile has no NaN, provided that it
 * has any data. A gap beside the data takes its neighbors' mean, and any other is interpolated from
 * the image at half the size, which is filled likewise, down to one pixel a tile.
 *
 * No value depends on anything outside the 3 × 3 tiles, so the result is a part of one continuous
 * surface, and tiles that are filled separately meet without a step.
 */
export function fillGaps(elevationsM: Float32Array, size: number): Float32Array {
  if (size === TILES_PER_SIDE) return elevationsM;
  const half = size / 2;
  const coarse = fillGaps(ELEVATION_FORMAT.downsample(elevationsM, size), half);
  const sampleCoarse = (x: number, y: number): number => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    return sampleBilinear(coarse, half, row * half + column, x - column, y - row);
  };

  const filled = elevationsM.slice();
  const tileSize = size / TILES_PER_SIDE;
  const radiusPx = Math.min(NEIGHBOR_RADIUS_PX, tileSize - 1);
  // Includes one pixel around the central tile, which interpolation at the next size reads.
  for (let row = tileSize - 1; row <= 2 * tileSize; row++) {
    for (let column = tileSize - 1; column <= 2 * tileSize; column++) {
      const index = row * size + column;
      if (!Number.isNaN(elevationsM[index])) continue;
      const meanM = averageNeighbors(elevationsM, size, index, radiusPx);
      filled[index] = Number.isNaN(meanM)
        ? sampleCoarse((column - 0.5) / 2, (row - 0.5) / 2)
        : meanM;
    }
  }
  return filled;
}
