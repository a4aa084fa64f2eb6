import {
  buildFavorite,
  buildMarker,
  buildShape,
  buildTrack,
  buildTrackPoints,
} from '@sidehill/dev/testing/recordFixtures';
import type { ExportRecords } from '../types';

const MARKUP = `<b>A & B</b> "🦌" 'Peña' ]]> &amp;`;
const timedPoints = buildTrackPoints(6).map((point, index) => ({
  ...point,
  segmentIndex: Math.floor(index / 3),
}));
const partlyTimedPoints = timedPoints.map((point, index) =>
  index % 2 === 0 ? point : { ...point, t: null, altM: null, accuracyM: null, speedMps: null },
);

/** Fixed ids keep the exported bytes, and so the seeded fuzzing of them, the same in every run. */
function assignIds<Item extends { id: string }>(prefix: number, records: Item[]): Item[] {
  return records.map((record, index) => ({
    ...record,
    id: `00000000-0000-4000-8000-0000000000${prefix}${index}`,
  }));
}

/** Every kind of record, with the text and numbers that are hard to write as XML. */
export const SAMPLE_RECORDS: ExportRecords = {
  markers: assignIds(1, [
    buildMarker({
      name: MARKUP,
      notes: `${MARKUP}\n\n<script>alert(1)</script>`,
      icon: 'elk',
      color: 'brown',
    }),
    buildMarker({
      kind: 'rangefinder',
      sourceLat: 45.001,
      sourceLon: -110,
      rangeM: 111,
      bearingDeg: 180,
    }),
    buildMarker({
      lat: 1e-7,
      lon: -2.5e-9,
      altM: 0,
      recordedAt: '2024-10-12T06:30:00.000Z',
      approachBearingDeg: 90,
    }),
  ]),
  favorites: assignIds(2, [buildFavorite()]),
  shapes: assignIds(3, [
    buildShape({ type: 'line', color: 'pink', lengthM: 2684.3, notes: MARKUP }),
    buildShape({
      areaM2: 800_000,
      holes: [
        [
          [-109.998, 45.002],
          [-109.994, 45.002],
          [-109.994, 45.006],
        ],
      ],
    }),
    buildShape({ type: 'circle', coords: [[-110, 45]], radiusM: 250, color: 'lime' }),
  ]),
  tracks: assignIds(4, [
    { ...buildTrack({ notes: MARKUP, color: 'orange' }), points: timedPoints },
    { ...buildTrack({ name: 'Partly timed' }), points: partlyTimedPoints },
  ]),
};
