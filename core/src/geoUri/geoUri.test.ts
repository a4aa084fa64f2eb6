import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createGeoUri, parseGeoUri } from '.';

it('writes the position in the path, for apps that ignore the label', () => {
  expect(createGeoUri({ lat: 45, lon: -110.25, name: 'Elk camp' })).toBe(
    'geo:45.000000,-110.250000?q=45.000000,-110.250000(Elk%20camp)',
  );
});

it('round-trips a name with reserved and non-ASCII characters', () => {
  const content = { lat: -41.123456, lon: 171.5, name: 'Peña (6+6) & 100% 🦌' };

  expect(parseGeoUri(createGeoUri(content))).toEqual(content);
});

it.each([
  ['geo:48.2010,16.3695,183', { lat: 48.201, lon: 16.3695 }],
  ['GEO:48.198634,16.371648;crs=wgs84;u=40', { lat: 48.198634, lon: 16.371648 }],
  ['geo:0,0?q=34.99,-106.61(Old+Treasure)', { lat: 34.99, lon: -106.61, name: 'Old Treasure' }],
])('reads %s', (uri, expected) => {
  expect(parseGeoUri(uri)).toEqual(expected);
});

it.each([
  'https://example.com/?q=45,-110',
  'geo:94,0',
  'geo:0,0?q=Cooke+City',
  'geo:45,-110;crs=moon',
  'geo:45,-110?q=45,-110(%E0)',
])('refuses %s', (text) => {
  expect(parseGeoUri(text)).toBeNull();
});

it('returns null or a valid position for any damaged URI', () => {
  const uri = createGeoUri({ lat: 45, lon: -110.25, name: 'Elk camp' });
  const insertions = fc.string({ unit: fc.constantFrom(...'0189-.,;?&=q()%+🦌') });

  fc.assert(
    fc.property(fc.nat(uri.length), fc.nat(5), insertions, (index, removedCount, insertion) => {
      const content = parseGeoUri(
        uri.slice(0, index) + insertion + uri.slice(index + removedCount),
      );

      return content === null || (Math.abs(content.lat) <= 90 && Math.abs(content.lon) <= 180);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
