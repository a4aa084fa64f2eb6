import type { LonLat } from '@sidehill/core/geodesy';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { LineString, Polygon } from 'geojson';
import type { WayPath } from './geometryIndex';

const MIN_RING_LENGTH = 4;

function isSamePosition(first: LonLat | undefined, second: LonLat | undefined): boolean {
  return first?.[0] === second?.[0] && first?.[1] === second?.[1];
}

/** Splits the way at each missing node, so that no line is drawn across the gap. */
export function assembleLines(path: WayPath): LineString[] {
  const runs: LonLat[][] = [[]];
  for (const position of path) {
    if (position) runs.at(-1)!.push(position);
    else runs.push([]);
  }
  return runs
    .filter((run) => run.length > 1)
    .map((coordinates) => ({ type: 'LineString', coordinates }));
}

/** Joins ways end to end, in either direction. Drops a ring that the extract holds only part of. */
function assembleRings(paths: WayPath[]): LonLat[][] {
  const unusedPaths = paths.filter(
    (path): path is LonLat[] => path.length > 1 && !path.includes(null),
  );
  const rings: LonLat[][] = [];
  while (unusedPaths.length > 0) {
    const ring = [...unusedPaths.shift()!];
    while (!isSamePosition(ring[0], ring.at(-1))) {
      const end = ring.at(-1);
      const index = unusedPaths.findIndex(
        (path) => isSamePosition(path[0], end) || isSamePosition(path.at(-1), end),
      );
      if (index < 0) break;
      const path = unusedPaths.splice(index, 1)[0]!;
      ring.push(...(isSamePosition(path[0], end) ? path : path.toReversed()).slice(1));
    }
    if (ring.length >= MIN_RING_LENGTH && isSamePosition(ring[0], ring.at(-1))) rings.push(ring);
  }
  return rings;
}

/** Rings do not cross, but may touch at a node, so two nodes decide. */
function containsRing(outerRing: LonLat[], ring: LonLat[]): boolean {
  const polygon: Polygon = { type: 'Polygon', coordinates: [outerRing] };
  return ring.slice(0, 2).every((position) => booleanPointInPolygon(position, polygon));
}

/** Returns a polygon for each outer ring. A hole belongs to the innermost ring that contains it. */
export function assemblePolygons(outerPaths: WayPath[], innerPaths: WayPath[]): Polygon[] {
  const polygons = assembleRings(outerPaths).map((outerRing) => ({
    outerRing,
    holes: [] as LonLat[][],
  }));
  for (const hole of assembleRings(innerPaths)) {
    const [innermost] = polygons
      .filter(({ outerRing }) => containsRing(outerRing, hole))
      .toSorted((first, second) => (containsRing(first.outerRing, second.outerRing) ? 1 : -1));
    innermost?.holes.push(hole);
  }
  return polygons.map(({ outerRing, holes }) => ({
    type: 'Polygon',
    coordinates: [outerRing, ...holes],
  }));
}
