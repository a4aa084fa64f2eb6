import type { Marker } from '@sidehill/core/records';
import { buildMarker, buildShape } from '@sidehill/dev/testing/recordFixtures';
import { describe, expect, it } from 'vitest';
import type { SavedRecord } from '../../storage/recordCache';
import { filterRecords, type RecordFilter, sortRecords } from './recordFilter';

const MEADOW: SavedRecord = {
  key: 'meadow',
  type: 'shape',
  record: buildShape({ name: 'Meadow' }),
};

function buildSavedMarker(fields: Partial<Marker>): SavedRecord {
  const record = buildMarker(fields);
  return { key: record.id, type: 'marker', record };
}

function getNames(savedRecords: SavedRecord[]): string[] {
  return savedRecords.map(({ record }) => record.name);
}

function findNames(savedRecords: SavedRecord[], filter: Partial<RecordFilter>): string[] {
  return getNames(
    filterRecords(savedRecords, { text: '', type: 'all', bounds: null, ...filter }, new Map()),
  );
}

describe('filterRecords', () => {
  it('ignores case, accents and apostrophes', () => {
    const markers = [
      buildSavedMarker({ name: 'Peña’s Ridge' }),
      buildSavedMarker({ name: 'Camp' }),
    ];

    expect(findNames(markers, { text: "PENA'S" })).toEqual(['Peña’s Ridge']);
  });

  it('requires every word, in any of the notes, icon and colour', () => {
    const markers = [
      buildSavedMarker({ name: 'A', notes: 'Bugled at dawn', icon: 'elk', color: 'blue' }),
      buildSavedMarker({ name: 'B', notes: 'Bugled at dawn', icon: 'elk', color: 'pink' }),
    ];

    expect(findNames(markers, { text: 'blue elk dawn' })).toEqual(['A']);
  });

  it('keeps one record type', () => {
    expect(findNames([buildSavedMarker({}), MEADOW], { type: 'shape' })).toEqual(['Meadow']);
  });

  it('keeps only records that are at least partly within bounds', () => {
    const outsideMarker = buildSavedMarker({ lat: 45, lon: -110 });

    expect(
      findNames([outsideMarker, MEADOW], { bounds: [-109.995, 45.005, -109.9, 45.1] }),
    ).toEqual(['Meadow']);
  });
});

describe('sortRecords', () => {
  const markers = [
    buildSavedMarker({ name: 'Stand 9', updatedAt: '2025-10-02T00:00:00.000Z' }),
    buildSavedMarker({ name: 'Stand 10', updatedAt: '2025-10-03T00:00:00.000Z' }),
    buildSavedMarker({ name: 'Stand 1', updatedAt: '2025-10-01T00:00:00.000Z' }),
  ];

  it('sorts the numbers in names by value', () => {
    expect(getNames(sortRecords(markers, 'name'))).toEqual(['Stand 1', 'Stand 9', 'Stand 10']);
  });

  it('puts the latest change first', () => {
    expect(getNames(sortRecords(markers, 'recent'))).toEqual(['Stand 10', 'Stand 9', 'Stand 1']);
  });
});
