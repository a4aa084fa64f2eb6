import { createGridLocator, type ModelGrid } from '@sidehill/db/forecasts/modelGrid';

const NORTH_POLE = { lat: 90, lon: 0 };

/**
 * Converts wind along the x and y axes of a northern Lambert conformal grid to east and north. On
 * such a grid each meridian is a straight line to the pole, so that line is true north at a node.
 */
export function rotateWindToTrueNorth(
  grid: ModelGrid,
  windXKph: Float32Array,
  windYKph: Float32Array,
): { windEastKph: Float32Array; windNorthKph: Float32Array } {
  const pole = createGridLocator(grid)(NORTH_POLE);
  const windEastKph = new Float32Array(windXKph.length);
  const windNorthKph = new Float32Array(windXKph.length);
  for (let row = 0; row < grid.rowCount; row++) {
    for (let column = 0; column < grid.columnCount; column++) {
      const toPoleX = (pole.column - column) * grid.spacingX;
      const toPoleY = (pole.row - row) * grid.spacingY;
      const poleDistance = Math.sqrt(toPoleX ** 2 + toPoleY ** 2);
      const nodeIndex = row * grid.columnCount + column;
      const windX = windXKph[nodeIndex]!;
      const windY = windYKph[nodeIndex]!;
      windEastKph[nodeIndex] = (windX * toPoleY - windY * toPoleX) / poleDistance;
      windNorthKph[nodeIndex] = (windX * toPoleX + windY * toPoleY) / poleDistance;
    }
  }
  return { windEastKph, windNorthKph };
}
