import fc from 'fast-check';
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

it('returns null or a valid position for any tag values', () => {
  const degrees = fc.oneof(fc.double(), fc.double({ min: -200, max: 200 }), fc.anything());
  const reference = fc.oneof(fc.constantFrom('N', 'S', 'E', 'W'), fc.anything());
  const tags = fc.record({
    GPSLatitude: degrees,
    GPSLongitude: degrees,
    GPSLatitudeRef: reference,
    GPSLongitudeRef: reference,
  });

  fc.assert(
    fc.property(tags, (exif) => {
      const position = readExifPosition(exif);

      return position === null || (Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180);
    }),
    { seed: 1, numRuns: 500 },
  );
});
