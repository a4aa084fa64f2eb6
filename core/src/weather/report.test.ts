import { expect, it } from 'vitest';
import {
  createGrid,
  createSnapshot,
  getTimeMs,
  getTimestamp,
  POSITION,
  repeatWind,
} from './__tests__/fixtures';
import { createWeatherReport, findNearestSnapshot } from './report';
import type { StoredWeather } from './storedForecast';

const snapshot = createSnapshot();

function createReport(stored: Partial<StoredWeather>, hourOffset: number, position = POSITION) {
  return createWeatherReport(
    { snapshots: [], grids: [], ...stored },
    position,
    getTimeMs(hourOffset),
  );
}

it('reports a snapshot until it is an hour old', () => {
  const report = createReport({ snapshots: [snapshot] }, 1);

  expect(report).toMatchObject({ kind: 'snapshot', conditions: { tempC: 5 } });
});

it("reports the present hour of an older snapshot's forecast beside the snapshot", () => {
  const report = createReport({ snapshots: [snapshot] }, 9.5);

  expect(report).toMatchObject({
    kind: 'forecast',
    conditions: { tempC: 9 },
    supersededSnapshot: snapshot,
  });
});

it('reports the snapshot without hours once its forecast has run out', () => {
  expect(createReport({ snapshots: [snapshot] }, 24)).toMatchObject({
    kind: 'snapshot',
    hours: [],
  });
});

it('reports the remaining hours of a grid that is five days old', () => {
  const report = createReport({ grids: [createGrid(repeatWind(90))] }, 120);

  expect(report).toMatchObject({ fetchedAt: getTimestamp(0), conditions: { windDeg: 90 } });
  expect(report?.hours).toHaveLength(48);
});

it('reports nothing from a grid that has run out', () => {
  expect(createReport({ grids: [createGrid(repeatWind(90))] }, 168)).toBeNull();
});

it('reports nothing outside the stored cells and grids', () => {
  const stored = { snapshots: [snapshot], grids: [createGrid(repeatWind(90))] };

  expect(createReport(stored, 0, { lat: 45.06, lon: -110 })).toBeNull();
});

it('prefers the finer of two grids fetched within an hour', () => {
  const coarseGrid = createGrid(repeatWind(180), { spacingDeg: 0.2, fetchedAt: getTimestamp(0.5) });

  const report = createReport({ grids: [coarseGrid, createGrid(repeatWind(90))] }, 3);

  expect(report?.conditions.windDeg).toBe(90);
});

it('prefers a coarser grid that is over an hour newer', () => {
  const coarseGrid = createGrid(repeatWind(180), { spacingDeg: 0.2, fetchedAt: getTimestamp(2) });

  const report = createReport({ grids: [createGrid(repeatWind(90)), coarseGrid] }, 3);

  expect(report?.conditions.windDeg).toBe(180);
});

it('finds the snapshot nearest to a position', () => {
  const snapshots = [createSnapshot({ lat: 47 }), createSnapshot({ lat: 45.1 })];

  expect(findNearestSnapshot(snapshots, POSITION)?.lat).toBe(45.1);
});
