import { BLEND_WIDTH_PX } from '../raster/rasterFile';

/** Returns each pixel's Manhattan distance to the nearest one with no data, up to BLEND_WIDTH_PX. */
function measureEdgeDistances(elevationsM: Float32Array, size: number): Float32Array {
  const distances = elevationsM.map((value) => (Number.isNaN(value) ? 0 : BLEND_WIDTH_PX));
  const propagateDistance = (index: number, neighborIndex: number): void => {
    distances[index] = Math.min(distances[index]!, distances[neighborIndex]! + 1);
  };
  for (let index = 0; index < distances.length; index++) {
    if (index % size > 0) propagateDistance(index, index - 1);
    if (index >= size) propagateDistance(index, index - size);
  }
  for (let index = distances.length - 1; index >= 0; index--) {
    if (index % size < size - 1) propagateDistance(index, index + 1);
    if (index + size < distances.length) propagateDistance(index, index + size);
  }
  return distances;
}

/**
 * Merges square images of the same ground, of which the earlier wins. Two surveys differ by metres,
 * so each fades into the next over its outer BLEND_WIDTH_PX instead of ending in a step.
 */
export function blendSurveys(surveys: Float32Array[], size: number): Float32Array {
  const sums = new Float64Array(size * size);
  const weightSums = new Float64Array(size * size);
  for (const elevationsM of surveys) {
    const distances = measureEdgeDistances(elevationsM, size);
    for (let index = 0; index < sums.length; index++) {
      if (distances[index] === 0) continue;
      const weight = ((1 - weightSums[index]!) * distances[index]!) / BLEND_WIDTH_PX;
      sums[index]! += weight * elevationsM[index]!;
      weightSums[index]! += weight;
    }
  }
  return new Float32Array(sums.map((sum, index) => sum / weightSums[index]!));
}
