import { buildMarker, buildShape } from '@sidehill/dev/testing/recordFixtures';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseImportFile } from '../import';
import { SAMPLE_RECORDS } from './__tests__/sampleRecords';
import { createGpx } from './gpx';
import { createKml } from './kml';
import type { ExportRecords } from './types';

const NO_RECORDS: ExportRecords = { markers: [], favorites: [], shapes: [], tracks: [] };

function importText(text: string) {
  return parseImportFile(new TextEncoder().encode(text));
}

describe.each([
  ['GPX', createGpx],
  ['KML', createKml],
])('%s', (_, createDocument) => {
  it.each(['markers', 'favorites', 'shapes', 'tracks'] as const)(
    'imports its own %s unchanged',
    (listName) => {
      const expected = SAMPLE_RECORDS[listName].map(
        ({ updatedAt, deletedAt, ...record }) => record,
      );

      const result = importText(createDocument(SAMPLE_RECORDS));

      expect(result[listName]).toEqual(expected);
      expect(result.warnings).toEqual([]);
    },
  );

  it('keeps any name, notes and position', () => {
    const fragment = fc.oneof(
      fc.constantFrom('<br>', '&lt;', ']]>', '"', '&', ' ', '\u00A0'),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    );
    const text = fc.string({ unit: fragment, maxLength: 8 }).map((value) => `a${value}z`);
    // Adding 0 turns -0, which no text format keeps, into 0.
    const degrees = fc.double({ min: -90, max: 90, noNaN: true }).map((value) => value + 0);

    fc.assert(
      fc.property(fc.record({ name: text, notes: text, lat: degrees, lon: degrees }), (fields) => {
        const marker = buildMarker(fields);

        const { markers } = importText(createDocument({ ...NO_RECORDS, markers: [marker] }));

        expect(markers).toMatchObject([{ ...fields, id: marker.id }]);
      }),
      { seed: 19, numRuns: 200 },
    );
  });

  it('keeps the id that a shape and a track share', () => {
    const track = SAMPLE_RECORDS.tracks[0]!;
    const records = { ...NO_RECORDS, shapes: [buildShape({ id: track.id })], tracks: [track] };

    expect(importText(createDocument(records))).toMatchObject({
      shapes: [{ id: track.id }],
      tracks: [{ id: track.id }],
    });
  });

  it('keeps a circle that crosses the antimeridian', () => {
    const circle = buildShape({ type: 'circle', coords: [[179.999, 52]], radiusM: 500 });

    const { shapes, warnings } = importText(createDocument({ ...NO_RECORDS, shapes: [circle] }));

    expect(shapes).toMatchObject([{ id: circle.id, type: 'circle', coords: circle.coords }]);
    expect(warnings).toEqual([]);
  });

  it('imports a marker that another app has moved as a new record', () => {
    const marker = buildMarker({ lat: 45.25 });
    const document = createDocument({ ...NO_RECORDS, markers: [marker] });

    const [moved] = importText(document.replace('45.25', '45.5')).markers;

    expect(moved!.lat).toBe(45.5);
    expect(moved!.id).not.toBe(marker.id);
  });
});

it('escapes notes for the HTML of a KML description', () => {
  const kml = createKml({ ...NO_RECORDS, markers: [buildMarker({ notes: '<img src=x>' })] });

  expect(kml).toContain('<description>&amp;lt;img src=x&amp;gt;</description>');
});
