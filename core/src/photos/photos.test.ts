import { expect, it } from 'vitest';
import { readExifPosition } from '.';

const REFS = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

it.each([
  ["iOS's unsigned degrees", { ...REFS, GPSLatitude: 41.1, GPSLongitude: 71.3 }],
  ["Android's signed degrees", { ...REFS, GPSLatitude: -41.1, GPSLongitude: -71.3 }],
  ['signed degrees without Ref tags', { GPSLatitude: -41.1, GPSLongitude: -71.3 }],
])('reads %s', (_format, exif) => {
  expect(readExifPosition(exif)).toEqual({ lat: -41.1, lon: -71.3 });
});

it.each([
  ['no EXIF', undefined],
  ['no GPS tags', { Orientation: 6 }],
  ['a redacted location', { GPSLatitude: 0, GPSLongitude: 0 }],
  ['a latitude out of range', { GPSLatitude: 145, GPSLongitude: 10 }],
])('returns null for %s', (_description, exif) => {
  expect(readExifPosition(exif)).toBeNull();
});
