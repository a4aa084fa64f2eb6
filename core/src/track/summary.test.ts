import { describe, expect, it } from 'vitest';
import { createPoint } from './__tests__/trackPoints';
import { createTrackSummary, extendTrackSummary } from './summary';

describe('extendTrackSummary', () => {
  const points = [0, 0, 0, 0, 1, 1, 1].map((segmentIndex, index) =>
    createPoint({ northM: index * 100, eastM: (index % 2) * 50, altM: index, segmentIndex }),
  );

  it.each([0, 2, 3, 4, 6])('equals the summary of all points when split at index %d', (index) => {
    const expected = createTrackSummary(points);

    const summary = extendTrackSummary(
      createTrackSummary(points.slice(0, index + 1)),
      points.slice(index),
    );

    expect(summary).toEqual({ ...expected, distanceM: expect.closeTo(expected.distanceM) });
  });
});
