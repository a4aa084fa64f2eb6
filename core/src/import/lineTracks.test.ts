import { expect, it } from 'vitest';
import { parseGpx, parseKml } from './__tests__/documents';
import { excludeExistingRecords } from './duplicates';
import { convertLinesToTracks } from './lineTracks';

function parseLineString(coordinates: string) {
  return parseKml(
    `<Placemark><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`,
  );
}

it('converts a LineString to a track with its elevations, and no warning', () => {
  expect(convertLinesToTracks(parseLineString('1,1,2140 2,2,2150'))).toMatchObject({
    tracks: [{ gainM: 10, points: [{ altM: 2140 }, { altM: 2150 }] }],
    shapes: [],
    warnings: [],
  });
});

it('converts a route to a track with its times', () => {
  const result = parseGpx(
    '<rte><rtept lat="45" lon="-110"><time>2025-10-03T12:00:00Z</time></rtept><rtept lat="46" lon="-110"/></rte>',
  );

  expect(convertLinesToTracks(result).tracks).toMatchObject([
    { points: [{ t: '2025-10-03T12:00:00.000Z' }, { t: null }] },
  ]);
});

it('keeps a line that lies on the ground as a line', () => {
  expect(convertLinesToTracks(parseLineString('1,1,0 2,2,0'))).toMatchObject({
    tracks: [],
    shapes: [{ type: 'line' }],
  });
});

it.each(['shape', 'track'])('does not import a line again that became a %s', (existingType) => {
  const result = excludeExistingRecords(
    parseLineString('1,1,2140 2,2,2150'),
    ({ type }) => type === existingType,
  );

  expect(result).toMatchObject({ shapes: [], lineTracks: [] });
});
