import { locateRow, type WarpMesh } from '../raster/warpMesh';

/** Evaluates the Catmull-Rom spline through four values, at `t` between `start` and `end`. */
function interpolateCubic(
  before: number,
  start: number,
  end: number,
  after: number,
  t: number,
): number {
  const cubic = 3 * (start - end) + after - before;
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  return start + 0.5 * t * (end - before + t * (quadratic + t * cubic));
}

function interpolateRow(source: Float32Array, index: number, t: number): number {
  return interpolateCubic(
    source[index - 1]!,
    source[index]!,
    source[index + 1]!,
    source[index + 2]!,
    t,
  );
}

/** Returns NaN if any of the 16 pixels around the cell at `index` has no data. */
function sampleBicubic(
  source: Float32Array,
  width: number,
  index: number,
  tx: number,
  ty: number,
): number {
  const value = interpolateCubic(
    interpolateRow(source, index - width, tx),
    interpolateRow(source, index, tx),
    interpolateRow(source, index + width, tx),
    interpolateRow(source, index + 2 * width, tx),
    ty,
  );
  // Unclamped, the spline would overshoot beside a cliff and put contours on a level lake.
  const northWest = source[index]!;
  const northEast = source[index + 1]!;
  const southWest = source[index + width]!;
  const southEast = source[index + width + 1]!;
  const min = Math.min(northWest, northEast, southWest, southEast);
  const max = Math.max(northWest, northEast, southWest, southEast);
  return Math.min(max, Math.max(min, value));
}

/** Ignores the corners of the cell at `index` that have no data. */
export function sampleBilinear(
  source: Float32Array,
  width: number,
  index: number,
  tx: number,
  ty: number,
): number {
  let sum = 0;
  let weightSum = 0;
  for (let row = 0; row < 2; row++) {
    for (let column = 0; column < 2; column++) {
      const value = source[index + row * width + column]!;
      if (Number.isNaN(value)) continue;
      const weight = (column ? tx : 1 - tx) * (row ? ty : 1 - ty);
      sum += value * weight;
      weightSum += weight;
    }
  }
  return sum / weightSum;
}

/**
 * Resamples bicubically, because the slope of a bilinear surface jumps at each source pixel, which
 * shows as a grid in the hillshade. An output pixel has data if the nearest source pixel has.
 */
export function resampleElevations(
  source: Float32Array,
  mesh: WarpMesh,
  size: number,
): Float32Array {
  const { width } = mesh.window;
  const output = new Float32Array(size * size).fill(NaN);
  const xs = new Float64Array(size);
  const ys = new Float64Array(size);
  for (let row = 0; row < size; row++) {
    locateRow(mesh, row, xs, ys);
    for (let column = 0; column < size; column++) {
      const x = xs[column]!;
      const y = ys[column]!;
      if (Number.isNaN(source[Math.floor(y + 0.5) * width + Math.floor(x + 0.5)])) continue;
      const index = Math.floor(y) * width + Math.floor(x);
      const tx = x - Math.floor(x);
      const ty = y - Math.floor(y);
      const value = sampleBicubic(source, width, index, tx, ty);
      output[row * size + column] = Number.isNaN(value)
        ? sampleBilinear(source, width, index, tx, ty)
        : value;
    }
  }
  return output;
}
