/**
 * The `baseline` layer: straight lines beside boundaries, streams and trails, which carry their
 * labels. On the line itself a label bends at each corner, or finds no room where the line winds.
 */
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { joinNamedLines } from './joinNamedLines';
import type { TileFeature } from './mapFeature';
import { simplifyLine, TILE_EXTENT, type TilePoint, UNITS_PER_PIXEL } from './tileGeometry';

const MIN_LINE_ZOOM = 11;
const MIN_BOUNDARY_ZOOM = 13;
/** A bend that is deeper than its tolerance starts a new baseline. */
const LINE_TOLERANCE = 10 * UNITS_PER_PIXEL;
const BOUNDARY_TOLERANCE = 20 * UNITS_PER_PIXEL;
/** The distance from a boundary to its baseline, and from there to the far side of the label. */
const BOUNDARY_INSET = 12 * UNITS_PER_PIXEL;

type Segment = [start: TilePoint, end: TilePoint];

function getRightNormal([[startX, startY], [endX, endY]]: Segment): TilePoint {
  const length = Math.hypot(endX - startX, endY - startY);
  return [(startY - endY) / length, (endX - startX) / length];
}

function moveRight(segment: Segment, distance: number): Segment {
  const [normalX, normalY] = getRightNormal(segment);
  return segment.map(([x, y]) => [
    Math.round(x + normalX * distance),
    Math.round(y + normalY * distance),
  ]) as Segment;
}

/** Returns the chord of each roughly straight section, moved right until it clears the section. */
function fitChords(line: TilePoint[], tolerance: number): Segment[] {
  const corners = simplifyLine(line, tolerance);
  return corners
    .slice(1)
    .map((end, index): Segment => [corners[index]!, end])
    .filter(([start, end]) => start[0] !== end[0] || start[1] !== end[1])
    .map((chord) => {
      const [start, end] = chord;
      const [normalX, normalY] = getRightNormal(chord);
      const maxDepth = line
        .slice(line.indexOf(start), line.indexOf(end))
        .map(([x, y]) => (x - start[0]) * normalX + (y - start[1]) * normalY)
        .reduce((first, second) => Math.max(first, second));
      return moveRight(chord, maxDepth);
    });
}

/** True along the edges at which a polygon was clipped. */
function isOutsideTile([start, end]: Segment): boolean {
  return ([0, 1] as const).some(
    (axis) =>
      Math.max(start[axis], end[axis]) < 0 || Math.min(start[axis], end[axis]) > TILE_EXTENT,
  );
}

/** False in a narrow strip, where the label would lie on the neighbor's land. */
function hasRoomForLabel(baseline: Segment, rings: TilePoint[][]): boolean {
  const [[startX, startY], [endX, endY]] = moveRight(baseline, BOUNDARY_INSET);
  return [0.25, 0.5, 0.75].every((fraction) =>
    booleanPointInPolygon(
      [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction],
      { type: 'Polygon', coordinates: rings },
    ),
  );
}

/** In a vector tile, a polygon lies to the right of each of its rings. */
function fitBoundaryBaselines(rings: TilePoint[][]): Segment[] {
  return rings
    .flatMap((ring) => fitChords(ring, BOUNDARY_TOLERANCE))
    .map((chord) => moveRight(chord, BOUNDARY_INSET))
    .filter((baseline) => !isOutsideTile(baseline) && hasRoomForLabel(baseline, rings));
}

function fitLineBaselines(lines: TilePoint[][]): Segment[] {
  return lines.flatMap((line) => fitChords(line, LINE_TOLERANCE));
}

/** Returns the baselines for the `features` of a tile at `zoom`. */
export function createBaselines(features: TileFeature[], zoom: number): TileFeature[] {
  const lines = features.filter(({ layer }) => layer === 'stream' || layer === 'trail');
  const areas = features.filter(({ layer }) => layer === 'land' || layer === 'hunting_unit');
  return [
    ...(zoom >= MIN_LINE_ZOOM ? joinNamedLines(lines) : []),
    ...(zoom >= MIN_BOUNDARY_ZOOM ? areas : []),
  ].flatMap(({ layer, type, geometry, tags }): TileFeature[] => {
    const fitBaselines = type === 3 ? fitBoundaryBaselines : fitLineBaselines;
    const baselines = fitBaselines(geometry as TilePoint[][]);
    return baselines.length > 0
      ? [{ layer: 'baseline', type: 2, geometry: baselines, tags: { ...tags, layer } }]
      : [];
  });
}
