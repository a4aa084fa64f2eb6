import { buildPlace, SEARCH_ORIGIN } from '@sidehill/dev/testing/placeFixtures';
import { describe, expect, it } from 'vitest';
import { createPlaceIndex, formatPlaceDetails, type Place } from '.';

function searchPlaces(places: Place[], query: string) {
  return createPlaceIndex(places)
    .search(query, SEARCH_ORIGIN)
    .map(({ item }) => item);
}

describe('matching', () => {
  it.each([
    ['BEAR CREEK', 'Bear Creek'],
    ['creek bear', 'Bear Creek'],
    ['bear cre', 'Bear Creek'],
    ['bear tooth', 'Beartooth Pass'],
    ['lake yellow stone', 'Yellowstone Lake'],
    ['b bear', 'Bear Butte'],
    ['pena', 'Peña Ridge'],
    ['cañon', 'Canon City'],
    ['tromso', 'Tromsø'],
    ["pike's peak", 'Pikes Peak'],
    ['mt. abundance', 'Mount Abundance'],
    ['sheep mt', 'Sheep Mountain'],
    ['saint mary', 'St. Mary Lake'],
    ['north st', 'North stand'],
    ['abundence', 'Mount Abundance'],
    ['abundnace', 'Mount Abundance'],
    ['bundance', 'Mount Abundance'],
    ['abbundance', 'Mount Abundance'],
  ])('"%s" finds %s', (query, name) => {
    expect(searchPlaces([buildPlace(name)], query)).toHaveLength(1);
  });

  it.each([
    ['bear lake', 'Bear Creek'],
    ['bear bear', 'Bear Creek'],
    ['elm', 'Elk Creek'],
    ['unit 3161', 'Unit 3162'],
    ['abondence', 'Mount Abundance'],
    ['?!', 'Bear Creek'],
  ])('"%s" does not find %s', (query, name) => {
    expect(searchPlaces([buildPlace(name)], query)).toEqual([]);
  });
});

describe('ranking', () => {
  it.each([
    ['the nearer of two equal names', buildPlace('Bear Creek', 20), buildPlace('Bear Creek', 21)],
    [
      'an exact name above a nearer typo',
      buildPlace('Bear Creek', 300),
      buildPlace('Pear Creek', 1),
    ],
    [
      'an exact name above a longer one',
      buildPlace('Bear Creek', 50),
      buildPlace('Bear Creek Pass', 1),
    ],
    [
      'a longer name nearby above a distant exact one',
      buildPlace('Little Bear Creek', 2),
      buildPlace('Bear Creek', 900),
    ],
    [
      'an exact name above a nearer joined one',
      buildPlace('Bear Creek', 40),
      buildPlace('Bearcreek', 10, { kind: 'Town' }),
    ],
    [
      'a town above a stream',
      buildPlace('Bear Creek', 30, { kind: 'Town' }),
      buildPlace('Bear Creek', 25),
    ],
  ])('ranks %s', (_name, expectedFirst, expectedSecond) => {
    expect(searchPlaces([expectedSecond, expectedFirst], 'bear creek')).toEqual([
      expectedFirst,
      expectedSecond,
    ]);
  });

  it('prefers the county that follows a comma', () => {
    const expectedFirst = buildPlace('Bear Creek', 300, { county: 'Fergus' });

    const [first] = searchPlaces(
      [buildPlace('Bear Creek', 1), expectedFirst],
      'bear creek, Fergus County, Montana',
    );

    expect(first).toEqual(expectedFirst);
  });

  it('lists a town from two gazetteers once, with its county', () => {
    const geoNamesTown = buildPlace('Bozeman', 99, { id: 'geonames:1', county: null });
    const gnisTown = buildPlace('Bozeman', 100);

    expect(searchPlaces([geoNamesTown, gnisTown], 'bozeman')).toEqual([gnisTown]);
  });

  it('returns at most 20 places', () => {
    const places = Array.from({ length: 48 }, (_, index) => buildPlace('Bear Creek', index));

    expect(searchPlaces(places, 'bear')).toEqual(places.slice(0, 20));
  });
});

it.each([
  [{}, 'Stream · Park County, Montana'],
  [{ county: 'Caddo', region: 'Louisiana' }, 'Stream · Caddo Parish, Louisiana'],
  [{ county: null, region: 'Canada' }, 'Stream · Canada'],
  [{ county: null, region: null }, 'Stream'],
])('formats the details of a place with %j', (fields, expected) => {
  expect(formatPlaceDetails(buildPlace('Bear Creek', 1, fields))).toBe(expected);
});
