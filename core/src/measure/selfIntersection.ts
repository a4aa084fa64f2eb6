/**
 * The Shamos-Hoey sweep: a line moves from west to east, and two edges can meet only after they
 * were neighbours along that line. It takes O(n log n) time for any ring.
 */
import SplayTree from 'splaytree';
import { type LonLat, unwrapPath } from '../geodesy';

/** `start` precedes `end` in sweep order. Consecutive edges share one vertex object. */
interface Edge {
  start: LonLat;
  end: LonLat;
}

/** The edges that the sweep line crosses, from south to north. */
type ActiveEdges = SplayTree<Edge>;

/** Returns whether two edges of `ring` that are not consecutive cross or touch. */
export function hasSelfIntersection(ring: readonly LonLat[]): boolean {
  const vertices = removeRepeatedVertices(unwrapPath(ring));
  if (vertices.length <= 3) return false;

  const edges = vertices.map((vertex, index) => createEdge(vertices.at(index - 1)!, vertex));
  const events = vertices
    .map((vertex, index) => ({ vertex, edges: [edges[index]!, edges[index + 1] ?? edges[0]!] }))
    .sort((left, right) => compareVertices(left.vertex, right.vertex));
  const activeEdges: ActiveEdges = new SplayTree(compareEdges);

  let previousVertex: LonLat | undefined;
  for (const { vertex, edges: incidentEdges } of events) {
    if (previousVertex && compareVertices(previousVertex, vertex) === 0) return true;
    previousVertex = vertex;

    for (const edge of incidentEdges.filter(({ end }) => end === vertex)) {
      const [below, above] = findNeighbors(activeEdges, edge);
      if (below && above && doEdgesMeet(below, above)) return true;
      activeEdges.remove(edge);
    }
    for (const edge of incidentEdges.filter(({ start }) => start === vertex)) {
      // An edge that compares equal to an active one overlaps it.
      if (activeEdges.find(edge)) return true;
      activeEdges.insert(edge);
      const neighbors = findNeighbors(activeEdges, edge);
      if (neighbors.some((neighbor) => neighbor && doEdgesMeet(edge, neighbor))) return true;
    }
  }
  return false;
}

function removeRepeatedVertices(ring: LonLat[]): LonLat[] {
  return ring.filter((vertex, index) => compareVertices(vertex, ring.at(index - 1)!) !== 0);
}

function createEdge(first: LonLat, second: LonLat): Edge {
  return compareVertices(first, second) < 0
    ? { start: first, end: second }
    : { start: second, end: first };
}

function findNeighbors(activeEdges: ActiveEdges, edge: Edge): (Edge | undefined)[] {
  const node = activeEdges.find(edge);
  return node ? [activeEdges.prev(node)?.key, activeEdges.next(node)?.key] : [];
}

function compareVertices(left: LonLat, right: LonLat): number {
  return left[0] - right[0] || left[1] - right[1];
}

/** Orders two edges at the start of the later one. */
function compareEdges(left: Edge, right: Edge): number {
  if (compareVertices(left.start, right.start) < 0) return -compareEdges(right, left);
  return getSide(right, left.start) || getSide(right, left.end);
}

/** Returns 1 if `vertex` is left of the line through `edge`, -1 if right of it and 0 if on it. */
function getSide({ start, end }: Edge, vertex: LonLat): number {
  return Math.sign(
    (end[0] - start[0]) * (vertex[1] - start[1]) - (end[1] - start[1]) * (vertex[0] - start[0]),
  );
}

function doEdgesMeet(left: Edge, right: Edge): boolean {
  const areConsecutive = left.start === right.start || left.end === right.end;
  return (
    !areConsecutive &&
    getSide(left, right.start) !== getSide(left, right.end) &&
    getSide(right, left.start) !== getSide(right, left.end)
  );
}
