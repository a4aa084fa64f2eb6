import { simulateRoute } from '@sidehill/dev/testing/gpsSimulation';
import { buildTrack } from '@sidehill/dev/testing/recordFixtures';
import { describe, expect, it } from 'vitest';
import { createGpx } from '../export';
import {
  changeRecordingState,
  createRecording,
  getFirstRecentPointIndex,
  getTrackFields,
  recordFixes,
} from './recording';

const ROUTE = simulateRoute(6000);
const START_MS = ROUTE[0]!.timeMs;
const END_MS = ROUTE.at(-1)!.timeMs;
const DAY_MS = 86_400_000;
const NEW_RECORDING = createRecording('track', START_MS);

describe('recording', () => {
  it('records nothing while paused', () => {
    const paused = changeRecordingState(NEW_RECORDING, 'paused', START_MS);

    expect(recordFixes(paused, ROUTE, END_MS).points).toEqual([]);
  });

  it('ignores fixes from a pause that are delivered after it', () => {
    const { recording } = recordFixes(NEW_RECORDING, ROUTE.slice(0, 81), END_MS);
    const paused = changeRecordingState(recording, 'paused', ROUTE[80]!.timeMs);
    const resumed = changeRecordingState(paused, 'recording', ROUTE[900]!.timeMs);

    expect(recordFixes(resumed, ROUTE.slice(81, 880), END_MS).points).toEqual([]);
  });

  it('continues after a fix that is stamped a day ahead', () => {
    const fixes = [...ROUTE.slice(0, 81), { ...ROUTE[81]!, timeMs: START_MS + DAY_MS }];
    const { recording } = recordFixes(NEW_RECORDING, fixes, ROUTE[81]!.timeMs);

    const { points } = recordFixes(recording, [ROUTE[82]!], ROUTE[82]!.timeMs);

    expect(points).toHaveLength(1);
  });

  it('records after the clock is set back to before the start', () => {
    const recording = createRecording('track', START_MS + DAY_MS);

    expect(recordFixes(recording, [ROUTE[0]!], START_MS).points).toHaveLength(1);
  });

  it('exports a pause as the gap between two GPX segments', () => {
    const before = recordFixes(NEW_RECORDING, ROUTE.slice(0, 81), END_MS);
    const paused = changeRecordingState(before.recording, 'paused', ROUTE[80]!.timeMs);
    const resumed = changeRecordingState(paused, 'recording', ROUTE[880]!.timeMs);
    const points = [...before.points, ...recordFixes(resumed, ROUTE.slice(880), END_MS).points];

    const gpx = createGpx({
      markers: [],
      favorites: [],
      shapes: [],
      tracks: [{ ...buildTrack(), points }],
    });

    expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
  });

  it('ends a paused track at the pause', () => {
    const paused = changeRecordingState(NEW_RECORDING, 'paused', START_MS + 60_000);

    expect(getTrackFields(paused, START_MS + 3_600_000).endedAt).toBe('2026-10-24T13:01:00.000Z');
  });

  it.each([0, 1, 250, 251, 252, 501])('locates the recent points among %d points', (pointCount) => {
    const fixes = simulateRoute(20_000, { speedMps: 5 }).slice(0, pointCount);

    const { recording, points } = recordFixes(NEW_RECORDING, fixes, END_MS);

    expect(points.slice(getFirstRecentPointIndex(pointCount))).toEqual(recording.recentPoints);
  });
});
