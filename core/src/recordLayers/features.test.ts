import {
  buildFavorite,
  buildMarker,
  buildShape,
  buildTrack,
} from '@sidehill/dev/testing/recordFixtures';
import { describe, expect, it } from 'vitest';
import {
  buildFavoriteFeatures,
  buildMarkerFeatures,
  buildShapeFeatures,
  buildTrackFeatures,
} from '.';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Parses "lon lat, lon lat", as in well-known text. */
const parseLine = (text) => text.split(', ').map((vertex) => vertex.split(' ').map(Number));
const getShapeGeometry = (fields) => buildShapeFeatures([buildShape(fields)]).features[0].geometry;

it.each([
  ['marker', buildMarkerFeatures, buildMarker()],
  ['favorite', buildFavoriteFeatures, buildFavorite()],
  ['shape', buildShapeFeatures, buildShape()],
  ['track', buildTrackFeatures, { ...buildTrack(), segments: [parseLine('0 0, 1 1')] }],
])('identifies the record of a %s feature', (recordType, buildFeatures, record) => {
  expect(buildFeatures([record]).features).toMatchObject([
    { properties: { id: record.id, recordType } },
  ]);
});

describe('buildShapeFeatures', () => {
  it('closes a polygon and its holes', () => {
    const geometry = getShapeGeometry({
      coords: parseLine('0 0, 9 0, 9 9'),
      holes: [parseLine('5 1, 8 1, 8 4')],
    });

    expect(geometry.coordinates).toEqual([
      parseLine('0 0, 9 0, 9 9, 0 0'),
      parseLine('5 1, 8 1, 8 4, 5 1'),
    ]);
  });

  it('draws a circle as a ring at radiusM', () => {
    const geometry = getShapeGeometry({ type: 'circle', coords: [[-110, 45]], radiusM: 500 });

    const northLat = Math.max(...geometry.coordinates[0].map(([, lat]) => lat));
    expect((northLat - 45) * METERS_PER_LATITUDE_DEGREE).toBeCloseTo(500, 0);
  });

  it('takes the short way across the antimeridian', () => {
    const geometry = getShapeGeometry({ type: 'line', coords: parseLine('179 52, -179 52') });

    expect(geometry).toEqual({ type: 'LineString', coordinates: parseLine('179 52, 181 52') });
  });
});

describe('buildTrackFeatures', () => {
  it('draws no line between segments', () => {
    const segments = [parseLine('0 0, 1 1'), parseLine('5 5, 6 6')];

    const { features } = buildTrackFeatures([{ ...buildTrack(), segments }]);

    expect(features[0].geometry).toEqual({ type: 'MultiLineString', coordinates: segments });
  });

  it('omits a track with no segment of two points', () => {
    expect(
      buildTrackFeatures([{ ...buildTrack(), segments: [parseLine('0 0')] }]).features,
    ).toEqual([]);
  });
});
