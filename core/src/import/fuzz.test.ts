import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createGpx, createKml } from '../export';
import { SAMPLE_RECORDS } from '../export/__tests__/sampleRecords';
import {
  favoriteSchema,
  markerSchema,
  shapeSchema,
  trackPointSchema,
  trackSchema,
} from '../records';
import { encodeText } from './__tests__/documents';
import { ImportError } from './errors';
import { parseImportFile } from './parseImportFile';
import type { ImportResult } from './result';

const SAVED_AT = '2025-10-01T12:00:00.000Z';
const FRAGMENTS = [
  '',
  '<',
  '>',
  '"',
  '</',
  '&#0;',
  '&#xD800;',
  '\0',
  '-',
  ',',
  ' ',
  '9e99',
  '<![CDATA[',
  '<!--',
  '</trkseg>',
  '<Point>',
];

const mutation = fc.record({
  offset: fc.noBias(fc.nat(1_000_000)),
  deleteCount: fc.nat(40),
  insertedBytes: fc.oneof(
    fc.constantFrom(...FRAGMENTS).map(encodeText),
    fc.uint8Array({ maxLength: 4 }),
  ),
});

/** Throws if the server would reject a record of `result`. */
function validateRecords({ markers, shapes, tracks, favorites }: ImportResult): void {
  for (const marker of markers) markerSchema.parse({ ...marker, updatedAt: SAVED_AT });
  for (const shape of shapes) shapeSchema.parse({ ...shape, updatedAt: SAVED_AT });
  for (const favorite of favorites) favoriteSchema.parse({ ...favorite, updatedAt: SAVED_AT });
  for (const track of tracks) {
    trackSchema.parse({ ...track, updatedAt: SAVED_AT, startedAt: track.startedAt ?? SAVED_AT });
    trackPointSchema.array().parse(track.points);
  }
}

it.each([
  ['GPX', encodeText(createGpx(SAMPLE_RECORDS))],
  ['KML', encodeText(createKml(SAMPLE_RECORDS))],
  ['KMZ', zipSync({ 'doc.kml': encodeText(createKml(SAMPLE_RECORDS)) }, { mtime: SAVED_AT })],
])('gives valid records or an ImportError for mutated %s', (_, original) => {
  fc.assert(
    fc.property(fc.array(mutation, { minLength: 1, maxLength: 8 }), (mutations) => {
      const bytes = [...original];
      for (const { offset, deleteCount, insertedBytes } of mutations)
        bytes.splice(offset % bytes.length, deleteCount, ...insertedBytes);

      try {
        validateRecords(parseImportFile(Uint8Array.from(bytes)));
      } catch (error) {
        expect(error).toBeInstanceOf(ImportError);
      }
    }),
    { seed: 18, numRuns: 400 },
  );
});
