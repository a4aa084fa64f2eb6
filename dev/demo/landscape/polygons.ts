import { contours } from 'd3-contour';
import { getCellSizeM, type Grid, type Point } from './grid';

/** An outer ring followed by its holes. */
export type Polygon = Point[][];

/** Returns the areas where `grid` is at least `threshold`. */
export function tracePolygons({ size, values }: Grid, threshold: number): Polygon[] {
  const cellSizeM = getCellSizeM(size);
  const { coordinates } = contours()
    .size([size, size])
    .contour([...values], threshold);
  return coordinates.map((rings) =>
    rings.map((ring) => ring.map(([x, y]): Point => [x! * cellSizeM, y! * cellSizeM])),
  );
}

export function createRectangle([x, y]: Point, widthM: number, heightM: number): Polygon {
  const [east, south] = [x + widthM, y + heightM];
  return [
    [
      [x, y],
      [x, south],
      [east, south],
      [east, y],
      [x, y],
    ],
  ];
}
