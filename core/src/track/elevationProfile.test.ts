import { describe, expect, it } from 'vitest';
import { createPoint } from './__tests__/trackPoints';
import { createElevationProfile } from './elevationProfile';

describe('createElevationProfile', () => {
  const longTrack = Array.from({ length: 5000 }, (_, index) =>
    createPoint({ northM: index * 5, altM: index === 1234 ? 3000 : 2000 + (index % 7) }),
  );

  it('counts the distance through a point without an altitude', () => {
    const points = [{ altM: 10 }, { northM: 300 }, { northM: 100, altM: 20 }].map(createPoint);

    expect(createElevationProfile(points)).toMatchObject([
      { distanceM: 0, altM: 10 },
      { distanceM: expect.closeTo(500), altM: 20 },
    ]);
  });

  it('counts no distance between segments', () => {
    const points = [{ altM: 10 }, { northM: 5000, altM: 20, segmentIndex: 1 }].map(createPoint);

    expect(createElevationProfile(points)[1]).toMatchObject({ distanceM: 0, altM: 20 });
  });

  it('has at most 200 samples', () => {
    expect(createElevationProfile(longTrack).length).toBeLessThanOrEqual(200);
  });

  it('keeps the summit of a long track', () => {
    expect(createElevationProfile(longTrack).map(({ altM }) => altM)).toContain(3000);
  });
});
