import { randomUUID } from 'node:crypto';
import { calculateDistanceM, type LonLat } from '@sidehill/core/geodesy';
import { measureShape } from '@sidehill/core/measure';
import {
  favoriteSchema,
  markerSchema,
  type NewRecordByType,
  shapeSchema,
  type TrackPoint,
  trackPointSchema,
  trackSchema,
} from '@sidehill/core/records';
import type { Change } from '@sidehill/core/sync';
import { calculateTrackStatistics } from '@sidehill/core/track';
import { millisecondsInDay } from 'date-fns/constants';

const MARKERS: Omit<NewRecordByType['marker'], 'kind'>[] = [
  { name: 'Truck', icon: 'truck', color: 'blue', lat: 45.0098, lon: -110.0227 },
  { name: 'Spike camp', icon: 'camp', color: 'green', lat: 45.0192, lon: -110.0047 },
  {
    name: 'Wallow',
    icon: 'water',
    color: 'blue',
    lat: 45.0079,
    lon: -109.9971,
    notes: 'Fresh mud on the uphill side.',
  },
  {
    name: 'Ridge stand',
    icon: 'stand',
    color: 'orange',
    lat: 45.015,
    lon: -109.9961,
    approachBearingDeg: 90,
  },
  {
    name: '6x6 and nine cows',
    icon: 'elk',
    color: 'red',
    lat: 45.014,
    lon: -109.986,
    notes: 'Fed into the timber at 7:40.',
  },
];

const BEDDING_AREA: LonLat[] = [
  [-109.992, 45.017],
  [-109.982, 45.02],
  [-109.976, 45.014],
  [-109.983, 45.009],
  [-109.991, 45.011],
];

const TRACK_WAYPOINTS: [lon: number, lat: number, altM: number][] = [
  [-110.0227, 45.0098, 2141],
  [-110.0206, 45.0087, 2114],
  [-110.0171, 45.0101, 2171],
  [-110.0146, 45.012, 2251],
  [-110.0111, 45.0124, 2321],
  [-110.0081, 45.014, 2456],
  [-110.0038, 45.0136, 2552],
  [-110, 45.0146, 2573],
  [-109.9961, 45.015, 2691],
];

const WALKING_SPEED_MPS = 0.9;

export interface SampleRecords {
  changes: Change[];
  trackId: string;
  trackPoints: TrackPoint[];
}

/** Returns the records of a scouting trip in the demo region, on the day before `nowMs`. */
export function createSampleRecords(nowMs: number): SampleRecords {
  const updatedAt = new Date(nowMs).toISOString();
  const addCommonFields = (fields: object): object => ({ id: randomUUID(), updatedAt, ...fields });

  const markers = MARKERS.map((marker) =>
    markerSchema.parse(addCommonFields({ ...marker, kind: 'manual' })),
  );
  const geometry = { type: 'polygon' as const, coords: BEDDING_AREA, holes: null, radiusM: null };
  const shape = shapeSchema.parse(
    addCommonFields({ name: 'Bedding timber', ...geometry, ...measureShape(geometry) }),
  );
  const favorite = favoriteSchema.parse(
    addCommonFields({ name: 'Opening morning', lat: 45.0101, lon: -110.0038, zoom: 13 }),
  );
  const trackPoints = createTrackPoints(nowMs - millisecondsInDay);
  const track = trackSchema.parse(
    addCommonFields({
      name: 'Walk in to the stand',
      color: 'orange',
      state: 'saved',
      startedAt: trackPoints[0]?.t,
      endedAt: trackPoints.at(-1)?.t,
      ...calculateTrackStatistics(trackPoints),
    }),
  );

  const changes: Change[] = [
    ...markers.map((record) => ({ type: 'marker' as const, record })),
    { type: 'shape', record: shape },
    { type: 'favorite', record: favorite },
    { type: 'track', record: track },
  ];
  return { changes, trackId: track.id, trackPoints };
}

function createTrackPoints(trackStartMs: number): TrackPoint[] {
  const points: TrackPoint[] = [];
  let timeMs = trackStartMs;
  for (const [lon, lat, altM] of TRACK_WAYPOINTS) {
    const distanceM = calculateDistanceM(points.at(-1) ?? { lat, lon }, { lat, lon });
    timeMs += (1000 * distanceM) / WALKING_SPEED_MPS;
    points.push(trackPointSchema.parse({ lat, lon, altM, t: new Date(timeMs).toISOString() }));
  }
  return points;
}
