import { expect, it } from 'vitest';
import { buildGpx, buildKml, buildWaypoint, encodeText } from './__tests__/documents';
import { parseImportFiles } from './parseImportFiles';

const RIDGE = buildWaypoint('<name>Ridge</name>');
const TRACK_GPX = buildGpx(
  '<trk><name>Pack out</name><trkseg><trkpt lat="1" lon="1"/><trkpt lat="2" lon="2"/></trkseg></trk>',
);
const LINE_KML = buildKml(
  '<Placemark><name>Pack out</name><LineString><coordinates>1,1 2,2</coordinates></LineString></Placemark>',
);

function parseTexts(...texts: string[]) {
  return parseImportFiles(
    texts.map((text, index) => ({ name: `day ${index + 1}`, bytes: encodeText(text) })),
  );
}

it('imports a waypoint that two files hold once', () => {
  const result = parseTexts(buildGpx(RIDGE), buildGpx(RIDGE + buildWaypoint('<name>Camp</name>')));

  expect(result).toMatchObject({
    markers: [{ name: 'Ridge' }, { name: 'Camp' }],
    warnings: [{ kind: 'skipped', subject: 'Ridge' }],
  });
});

it.each([
  ['before', [TRACK_GPX, LINE_KML]],
  ['after', [LINE_KML, TRACK_GPX]],
])('prefers a track that comes %s the same line', (_order, texts) => {
  expect(parseTexts(...texts)).toMatchObject({ tracks: [{ name: 'Pack out' }], shapes: [] });
});

it('names an unreadable file and imports the others', () => {
  expect(parseTexts('name,lat,lon', buildGpx(RIDGE))).toMatchObject({
    markers: [{ name: 'Ridge' }],
    warnings: [{ subject: 'day 1', reason: "This isn't a GPX, KML or KMZ file." }],
  });
});
