/**
 * The `elevation_mask` layer: the ground that has no elevation data. The styles paint it over the
 * hillshade, which would otherwise show the invented terrain that keeps 3D free of cliffs.
 */
import { TILE_SIZE_PX } from '@sidehill/core/tiles';
import { contours } from 'd3-contour';
import type { PixelGrid } from '../raster/pixelGrid';
import { getUnitsPerSample, GRID_PADDING_PX } from './contours';
import type { TileFeature } from './mapFeature';
import { simplifyLine, TILE_EXTENT, type TilePoint } from './tileGeometry';

/** A tile of this zoom is about 30 km wide. That far from the data, the invented terrain is level. */
const MARGIN_ZOOM = 10;
const MIN_MARGIN_TILE_COUNT = 2;
const MIN_RING_LENGTH = 4;

/** The mask of a tile that has no elevation data at all. */
export const FULL_ELEVATION_MASK = createMask([
  [
    [0, 0],
    [TILE_EXTENT, 0],
    [TILE_EXTENT, TILE_EXTENT],
    [0, TILE_EXTENT],
    [0, 0],
  ],
]);

/**
 * Returns how far the mask extends beyond the elevation files. It must pass the last terrain tile,
 * because MapLibre draws an ancestor in place of a missing one.
 */
export function getMaskMarginPx(zoom: number): number {
  return TILE_SIZE_PX * Math.max(MIN_MARGIN_TILE_COUNT, 2 ** (zoom - MARGIN_ZOOM));
}

/** Outlines the NaN samples of a tile's contour grid, to within one sample. */
export function traceElevationMask(elevationsM: Float32Array, grid: PixelGrid): TileFeature[] {
  if (!elevationsM.includes(NaN)) return [];
  const unitsPerSample = getUnitsPerSample(grid);
  const toTilePoint = (position: number[]): TilePoint =>
    position.map((value) => Math.round((value - GRID_PADDING_PX) * unitsPerSample)) as TilePoint;

  const noDataFlags = Array.from(elevationsM, (elevationM) => Number(Number.isNaN(elevationM)));
  const { coordinates } = contours().size([grid.size, grid.size]).contour(noDataFlags, 0.5);
  return coordinates.flatMap((polygon) => {
    // d3-contour winds rings the opposite way to vector tiles.
    const rings = polygon.map((ring) =>
      simplifyLine(ring.map(toTilePoint).reverse(), unitsPerSample),
    );
    return hasArea(rings[0]!) ? createMask(rings.filter(hasArea)) : [];
  });
}

function hasArea(ring: TilePoint[]): boolean {
  return ring.length >= MIN_RING_LENGTH;
}

function createMask(rings: TilePoint[][]): TileFeature {
  return { layer: 'elevation_mask', type: 3, geometry: rings, tags: {} };
}
