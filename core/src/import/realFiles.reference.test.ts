import { readFileSync } from 'node:fs';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { describe, expect, it } from 'vitest';
import { splitSegments } from '../track';
import { parseImportFile } from './parseImportFile';

interface ReferenceFile {
  file: string;
  expected: Record<`${string}_count`, number> & {
    first_point: { name: string | null; lat: number; lon: number } | null;
  };
}

function readReferenceFile(name: string): Buffer {
  return readFileSync(getReferencePath(`import-files/${name}`));
}

function hasRecords({ expected }: ReferenceFile): boolean {
  return (
    expected.point_count + expected.track_count + expected.line_count + expected.polygon_count > 0
  );
}

describe.skipIf(!hasReferenceData)('files from other apps', () => {
  const files: ReferenceFile[] = hasReferenceData
    ? JSON.parse(readReferenceFile('expected.json').toString()).files
    : [];

  it.each(files.filter(hasRecords))('gives the expected counts for $file', ({ file, expected }) => {
    const { markers, tracks, shapes } = parseImportFile(readReferenceFile(file));

    const points = tracks.flatMap((track) => track.points);
    const lines = shapes.filter(({ type }) => type === 'line');
    const routes = expected.area_route_count > 0 ? shapes : lines;
    expect({
      markerCount: markers.length,
      trackCount: tracks.length,
      segmentCount: tracks.flatMap((track) => splitSegments(track.points)).length,
      pointCount: points.length,
      timedPointCount: points.filter(({ t }) => t !== null).length,
      lineCount: lines.length,
      routeVertexCount: routes.flatMap(({ coords }) => coords).length,
      polygonCount: shapes.length - lines.length,
      holeCount: shapes.flatMap(({ holes }) => holes ?? []).length,
    }).toEqual({
      markerCount: expected.point_count - expected.label_point_count,
      trackCount: expected.track_count - expected.empty_track_count,
      segmentCount: expected.track_segment_count,
      pointCount: expected.track_point_count,
      timedPointCount: expected.timed_track_point_count,
      lineCount: expected.line_count - expected.area_route_count,
      // A polygon does not repeat the vertex that closes an area's route.
      routeVertexCount: expected.line_point_count - expected.area_route_count,
      polygonCount: expected.polygon_count + expected.area_route_count,
      holeCount: expected.hole_count,
    });
  });

  it.each(files.filter(({ expected }) => expected.first_point))(
    'gives the expected first marker for $file',
    ({ file, expected }) => {
      const { name, lat, lon } = expected.first_point!;

      const [marker] = parseImportFile(readReferenceFile(file)).markers;

      expect(marker).toMatchObject({
        name: name ?? 'Imported marker',
        lat: expect.closeTo(lat, 9),
        lon: expect.closeTo(lon, 9),
      });
    },
  );

  it.each([
    ['network-link-only.kml', 'only links to another file'],
    ['ground-overlay-only.kmz', 'image overlay'],
  ])('says why %s has nothing to import', (file, expectedMessage) => {
    expect(() => parseImportFile(readReferenceFile(file))).toThrow(expectedMessage);
  });

  it('finds the three photos of two markers in avenza-layout-photos.kmz', () => {
    const { markers, photos } = parseImportFile(readReferenceFile('avenza-layout-photos.kmz'));

    expect(photos.map(({ recordId }) => recordId)).toEqual([
      markers[0]!.id,
      markers[1]!.id,
      markers[1]!.id,
    ]);
  });

  it.each([
    [
      'onx-waypoints.gpx',
      1,
      { icon: 'camp', color: 'blue', notes: 'Cairn re-import probe. Safe to delete.' },
    ],
    ['onx-waypoints-notes.gpx', 0, { icon: 'food', color: 'brown' }],
    ['onx-mixed.kml', 0, { icon: 'trailhead', color: 'blue', notes: null }],
    ['garmin-basecamp-bom.gpx', 0, { icon: 'flag', color: 'blue' }],
    ['alpin-koordinaten-latin1.gpx', 5, { notes: 'Steinmänner', altM: 2111 }],
    ['osmand-favorites-utf16le.gpx', 0, { color: 'green' }],
    ['google-earth-web.kml', 0, { color: 'blue' }],
  ])('keeps the details of a marker in %s', (file, index, expected) => {
    expect(parseImportFile(readReferenceFile(file)).markers[index]).toMatchObject(expected);
  });
});
