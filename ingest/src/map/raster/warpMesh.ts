import { unprojectLatitude, unprojectLongitude } from '@sidehill/core/tiles';
import { createProjection } from '../crs';
import type { PixelWindow } from './blocks';
import { getWorldSizePx, type PixelGrid } from './pixelGrid';
import { KERNEL_RADIUS_PX, type RasterFile } from './rasterFile';

/** Over this distance a map projection is linear to within a small fraction of a pixel. */
const NODE_SPACING_PX = 64;
/** Rounding removes the floating-point noise that depends on which file anchors a mosaic. */
const NODE_STEPS_PER_PX = 256;

/**
 * Maps the pixels of a grid to a source image, by projecting a sparse mesh of nodes. Node
 * coordinates are relative to `window`, with source pixel centres at whole numbers.
 */
export interface WarpMesh {
  /** The source pixels that interpolation needs. */
  window: PixelWindow;
  nodesPerSide: number;
  nodeXs: Float64Array;
  nodeYs: Float64Array;
}

export function createWarpMesh(file: RasterFile, grid: PixelGrid): WarpMesh {
  const projection = createProjection(file.crs);
  const worldSizePx = getWorldSizePx(grid.zoom);
  const nodesPerSide = Math.ceil(grid.size / NODE_SPACING_PX) + 1;
  const xs: number[] = [];
  const ys: number[] = [];
  for (let row = 0; row < nodesPerSide; row++) {
    const lat = unprojectLatitude((grid.top + row * NODE_SPACING_PX + 0.5) / worldSizePx);
    for (let column = 0; column < nodesPerSide; column++) {
      const lon = unprojectLongitude((grid.left + column * NODE_SPACING_PX + 0.5) / worldSizePx);
      const [x, y] = projection.fromLonLat(lon, lat);
      xs.push(roundCoordinate((x - file.originX) / file.pixelWidth - 0.5));
      ys.push(roundCoordinate((y - file.originY) / file.pixelHeight - 0.5));
    }
  }

  const left = Math.floor(Math.min(...xs)) - KERNEL_RADIUS_PX;
  const top = Math.floor(Math.min(...ys)) - KERNEL_RADIUS_PX;
  const width = Math.floor(Math.max(...xs)) + KERNEL_RADIUS_PX + 1 - left;
  const height = Math.floor(Math.max(...ys)) + KERNEL_RADIUS_PX + 1 - top;
  return {
    window: { left, top, width, height },
    nodesPerSide,
    nodeXs: Float64Array.from(xs, (x) => x - left),
    nodeYs: Float64Array.from(ys, (y) => y - top),
  };
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * NODE_STEPS_PER_PX) / NODE_STEPS_PER_PX;
}

function interpolateNodes(
  nodes: Float64Array,
  nodesPerSide: number,
  row: number,
  output: Float64Array,
): void {
  const fraction = (row % NODE_SPACING_PX) / NODE_SPACING_PX;
  let node = Math.floor(row / NODE_SPACING_PX) * nodesPerSide;
  for (let start = 0; start < output.length; start += NODE_SPACING_PX, node++) {
    const first = nodes[node]! * (1 - fraction) + nodes[node + nodesPerSide]! * fraction;
    const last = nodes[node + 1]! * (1 - fraction) + nodes[node + nodesPerSide + 1]! * fraction;
    const step = (last - first) / NODE_SPACING_PX;
    const count = Math.min(NODE_SPACING_PX, output.length - start);
    for (let offset = 0; offset < count; offset++) output[start + offset] = first + step * offset;
  }
}

/** Fills `xs` and `ys` with the window coordinates of each pixel in `row` of the grid. */
export function locateRow(mesh: WarpMesh, row: number, xs: Float64Array, ys: Float64Array): void {
  interpolateNodes(mesh.nodeXs, mesh.nodesPerSide, row, xs);
  interpolateNodes(mesh.nodeYs, mesh.nodesPerSide, row, ys);
}
