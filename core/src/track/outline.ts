import simplify from 'simplify-js';
import { EARTH_RADIUS_M, type LonLat, toDegrees, toRadians, unwrapPath } from '../geodesy';
import type { TrackPoint } from '../records';

/** Tried in order until the outline has at most TARGET_VERTEX_COUNT vertices. */
const TOLERANCES_M = [2, 5, 10, 20];
const TARGET_VERTEX_COUNT = 2000;
/** Douglas-Peucker is recursive and quadratic at worst, so it runs on slices of this size. */
const SLICE_VERTEX_COUNT = 500;
/** Six decimals resolve about 0.1 m. */
const COORDINATE_SCALE = 1e6;

/** The coordinates of a GeoJSON MultiLineString, with one line for each segment. */
export type TrackOutline = LonLat[][];

export type OutlinePoint = Pick<TrackPoint, 'segmentIndex' | 'lat' | 'lon'>;

/** Groups consecutive points that have the same `segmentIndex`. */
export function splitSegments<Point extends OutlinePoint>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  points.forEach((point, index) => {
    if (point.segmentIndex === points[index - 1]?.segmentIndex) segments.at(-1)!.push(point);
    else segments.push([point]);
  });
  return segments;
}

/** Returns the simplified lines that draw a track. A segment of one point has no line. */
export function createTrackOutline(points: readonly OutlinePoint[]): TrackOutline {
  return extendTrackOutline([], points);
}

/** Appends `points`. They continue the last line of `outline` if they start at its end. */
export function extendTrackOutline(
  outline: TrackOutline,
  points: readonly OutlinePoint[],
): TrackOutline {
  const newLines = splitSegments(points)
    .filter((segment) => segment.length > 1)
    .map((segment) => unwrapPath(segment.map(roundPosition)));
  let lines = joinLines(outline, newLines);
  for (const toleranceM of TOLERANCES_M) {
    lines = lines.map((line) => simplifyLine(line, toleranceM));
    if (lines.flat().length <= TARGET_VERTEX_COUNT) break;
  }
  return lines;
}

function joinLines(earlierLines: LonLat[][], laterLines: LonLat[][]): LonLat[][] {
  const [lastLine, nextLine] = [earlierLines.at(-1), laterLines[0]];
  if (!lastLine || !nextLine || !areVerticesEqual(lastLine.at(-1)!, nextLine[0]!)) {
    return [...earlierLines, ...laterLines];
  }
  return [
    ...earlierLines.slice(0, -1),
    [...lastLine, ...nextLine.slice(1)],
    ...laterLines.slice(1),
  ];
}

function areVerticesEqual(left: LonLat, right: LonLat): boolean {
  return left[0] === right[0] && left[1] === right[1];
}

function roundPosition({ lon, lat }: OutlinePoint): LonLat {
  return [
    Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
    Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
  ];
}

function simplifyLine(line: LonLat[], toleranceM: number): LonLat[] {
  const lonScale = Math.cos(toRadians(line[0]![1]));
  const toleranceDeg = toDegrees(toleranceM / EARTH_RADIUS_M);
  const planarLine = line.map((vertex) => ({ x: vertex[0] * lonScale, y: vertex[1], vertex }));

  const simplifiedLine = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += SLICE_VERTEX_COUNT) {
    const slice = planarLine.slice(start, start + SLICE_VERTEX_COUNT + 1);
    // simplify returns a subset of the objects that it was given.
    const keptPoints = simplify(slice, toleranceDeg, true) as typeof slice;
    simplifiedLine.push(...keptPoints.slice(1).map(({ vertex }) => vertex));
  }
  return simplifiedLine;
}
