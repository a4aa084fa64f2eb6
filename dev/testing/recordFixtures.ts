import { randomUUID } from 'node:crypto';
import {
  type Favorite,
  favoriteSchema,
  type Marker,
  markerSchema,
  type Shape,
  shapeSchema,
  type Track,
  type TrackPoint,
  trackSchema,
} from '@sidehill/core/records';

const FIXTURE_TIME = '2025-10-01T12:00:00.000Z';
const POINT_INTERVAL_MS = 5000;

export function buildMarker(overrides: Partial<Marker> = {}): Marker {
  const fields = { name: 'Ridge', lat: 45, lon: -110, icon: 'flag', color: 'red', kind: 'manual' };
  return markerSchema.parse({ id: randomUUID(), updatedAt: FIXTURE_TIME, ...fields, ...overrides });
}

export function buildFavorite(overrides: Partial<Favorite> = {}): Favorite {
  const fields = { name: 'North basin', lat: 45.02, lon: -110.03, zoom: 13 };
  return favoriteSchema.parse({
    id: randomUUID(),
    updatedAt: FIXTURE_TIME,
    ...fields,
    ...overrides,
  });
}

export function buildShape(overrides: Partial<Shape> = {}): Shape {
  const coords = [
    [-110, 45],
    [-109.99, 45],
    [-109.99, 45.01],
    [-110, 45.01],
  ];
  const fields = { name: 'Meadow', type: 'polygon', coords };
  return shapeSchema.parse({ id: randomUUID(), updatedAt: FIXTURE_TIME, ...fields, ...overrides });
}

export function buildTrack(overrides: Partial<Track> = {}): Track {
  return trackSchema.parse({
    id: randomUUID(),
    updatedAt: FIXTURE_TIME,
    name: 'Morning stalk',
    color: 'blue',
    state: 'saved',
    startedAt: '2025-10-01T11:00:00.000Z',
    endedAt: FIXTURE_TIME,
    distanceM: 1000,
    gainM: 50,
    lossM: 20,
    movingSec: 900,
    ...overrides,
  });
}

/** Returns a walk to the north from 45, -110, with a point every 5 seconds. */
export function buildTrackPoints(pointCount: number): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    segmentIndex: 0,
    t: new Date(Date.parse(FIXTURE_TIME) + index * POINT_INTERVAL_MS).toISOString(),
    lat: 45 + index / 20_000,
    lon: -110,
    altM: 2000 + index,
    accuracyM: 5,
    speedMps: 1.1,
  }));
}

/** Returns `byteCount` bytes that start with the JPEG signature. They are not a decodable image. */
export function buildJpegBytes(byteCount = 64, fillByte = 1): ArrayBuffer {
  const bytes = new Uint8Array(byteCount).fill(fillByte);
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes.buffer;
}
