import { describe, expect, it } from 'vitest';
import { createPoint } from './__tests__/trackPoints';
import { createTrackOutline } from './outline';

describe('createTrackOutline', () => {
  it.each([
    { eastM: 1, vertexCount: 2 },
    { eastM: 3, vertexCount: 3 },
  ])('draws a bend of $eastM m with $vertexCount vertices', ({ eastM, vertexCount }) => {
    const points = [{ northM: 0 }, { northM: 50, eastM }, { northM: 100 }].map(createPoint);

    expect(createTrackOutline(points)[0]).toHaveLength(vertexCount);
  });

  it('draws a line for each segment of two or more points', () => {
    const points = [0, 0, 1, 2, 2].map((segmentIndex, index) =>
      createPoint({ northM: index * 100, segmentIndex }),
    );

    expect(createTrackOutline(points).map((line) => line.length)).toEqual([2, 2]);
  });

  it('reduces a zigzag of 100,000 points to at most 2,000 vertices', () => {
    const points = Array.from({ length: 100_000 }, (_, index) => ({
      segmentIndex: 0,
      lat: 45 + index * 0.00005,
      lon: -110 + (index % 2) * 0.00005,
    }));

    expect(createTrackOutline(points).flat().length).toBeLessThanOrEqual(2000);
  });
});
