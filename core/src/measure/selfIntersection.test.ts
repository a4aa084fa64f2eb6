import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { LonLat } from '../geodesy';
import { hasSelfIntersection } from './selfIntersection';

/** Reads "lon,lat lon,lat ...". */
function parseRing(text: string): LonLat[] {
  return text.split(' ').map((vertex) => vertex.split(',').map(Number) as LonLat);
}

function calculateTurn([ax, ay]: LonLat, [bx, by]: LonLat, [cx, cy]: LonLat): number {
  return (bx - ax) * (cy - ay) - (by - ay) * (cx - ax);
}

function isOnEdge(vertex: LonLat, start: LonLat, end: LonLat): boolean {
  const isBetween = (axis: 0 | 1) => (vertex[axis] - start[axis]) * (vertex[axis] - end[axis]) <= 0;
  return calculateTurn(start, end, vertex) === 0 && isBetween(0) && isBetween(1);
}

/** The quadratic definition: a vertex lies on another edge, or two edges cross. */
function hasIntersectingPair(ring: LonLat[]): boolean {
  const edges = ring.map((vertex, index) => [ring.at(index - 1)!, vertex] as const);
  return edges.some(([a, b]) =>
    edges.some(
      ([c, d]) =>
        (c !== a && c !== b && isOnEdge(c, a, b)) ||
        (calculateTurn(a, b, c) * calculateTurn(a, b, d) < 0 &&
          calculateTurn(c, d, a) * calculateTurn(c, d, b) < 0),
    ),
  );
}

describe('hasSelfIntersection', () => {
  it.each([
    ['a concave ring', '0,0 2,0 2,1 1,1 1,2 0,2', false],
    ['a ring that repeats its first vertex', '0,0 1,0 1,1 0,1 0,0', false],
    ['a ring with a doubled vertex', '0,0 1,0 1,0 1,1 0,1', false],
    ['a ring across the antimeridian', '179,0 -179,0 -178,2 -179,1 178,3', false],
    ['crossing edges', '0,0 1,1 1,0 0,1', true],
    ['edges that cross at a vertex', '0,0 1,1 2,2 2,0 1,1 0,2', true],
  ])('for %s (%s) is %s', (_description, ring, expected) => {
    expect(hasSelfIntersection(parseRing(ring))).toBe(expected);
  });

  it('agrees with a comparison of every pair of edges', () => {
    // A small grid makes vertical, collinear and touching edges common.
    const vertices = fc.tuple(fc.nat(5), fc.nat(5));
    const rings = fc.uniqueArray(vertices, { minLength: 4, maxLength: 7, selector: String });

    fc.assert(
      fc.property(rings, (ring) => hasSelfIntersection(ring) === hasIntersectingPair(ring)),
      { seed: 1, numRuns: 5000 },
    );
  });

  it('accepts a star of 100,000 vertices', () => {
    const star = Array.from({ length: 100_000 }, (_, index): LonLat => {
      const angleRad = (2 * Math.PI * index) / 100_000;
      const radiusDeg = index % 2 === 0 ? 1 : 0.01;
      return [radiusDeg * Math.cos(angleRad), radiusDeg * Math.sin(angleRad)];
    });

    expect(hasSelfIntersection(star)).toBe(false);
  });
});
