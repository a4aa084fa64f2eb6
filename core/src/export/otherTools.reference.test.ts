import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { SAMPLE_RECORDS } from './__tests__/sampleRecords';
import { createGpx } from './gpx';
import { createKml } from './kml';

const { markers, favorites, shapes, tracks } = SAMPLE_RECORDS;
const EXPECTED_NAMES = [...markers, ...favorites, ...shapes, ...tracks].map(({ name }) => name);

function runTool(command: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, args, { encoding: 'utf8' });
  if (status !== 0) throw new Error(`${command} failed: ${error?.message ?? stderr}`);
  return stdout;
}

describe.skipIf(!hasReferenceData).each([
  {
    format: 'gpx',
    createDocument: createGpx,
    schemaName: 'gpx11.xsd',
    layerNames: ['waypoints', 'routes', 'tracks'],
  },
  {
    format: 'kml',
    createDocument: createKml,
    schemaName: 'kml22gx.xsd',
    layerNames: ['Markers', 'Favourites', 'Shapes', 'Tracks'],
  },
])('a $format export', ({ format, createDocument, schemaName, layerNames }) => {
  let filePath: string;

  beforeAll(() => {
    filePath = path.join(mkdtempSync(path.join(tmpdir(), 'sidehill-export-')), `export.${format}`);
    writeFileSync(filePath, createDocument(SAMPLE_RECORDS));
  });
  afterAll(() => rmSync(path.dirname(filePath), { recursive: true }));

  it('is valid against the official schema', () => {
    const schemaPath = getReferencePath(`schemas/${schemaName}`);

    expect(() =>
      runTool('xmllint', ['--nonet', '--noout', '--schema', schemaPath, filePath]),
    ).not.toThrow();
  });

  it('gives GDAL a named geometry for every record', () => {
    const features = layerNames.flatMap(
      (layerName) =>
        JSON.parse(runTool('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', filePath, layerName]))
          .features,
    );

    const names = features
      .filter(({ geometry }) => geometry)
      .map(({ properties }) => properties.name ?? properties.Name);
    expect(names).toEqual(EXPECTED_NAMES);
  });

  it('gives GPSBabel every waypoint', () => {
    const { features } = JSON.parse(
      runTool('gpsbabel', [
        '-i',
        format,
        '-f',
        filePath,
        '-x',
        'nuketypes,tracks,routes',
        '-o',
        'geojson',
        '-F',
        '-',
      ]),
    );

    expect(features.map(({ properties }) => properties.name)).toEqual(
      [...markers, ...favorites].map(({ name }) => name),
    );
  });

  it('gives GPSBabel the time of every point of a recorded track', () => {
    const gpx = runTool('gpsbabel', ['-i', format, '-f', filePath, '-o', 'gpx', '-F', '-']);

    for (const { t } of tracks[0]!.points)
      expect(gpx).toContain(`<time>${t!.replace('.000', '')}</time>`);
  });
});
