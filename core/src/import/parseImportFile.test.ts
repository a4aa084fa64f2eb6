import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import {
  buildGpx,
  buildKml,
  buildPointPlacemark,
  buildWaypoint,
  encodeText,
  parseGpx,
  parseKml,
} from './__tests__/documents';
import { excludeExistingRecords } from './duplicates';
import { parseImportFile } from './parseImportFile';

describe('formats', () => {
  const gpx = buildGpx(buildWaypoint('<name>Peña</name>'));
  const kml = buildKml(buildPointPlacemark('<name>Peña</name>'));
  const linkKml = buildKml('<NetworkLink><Link><href>layers/a.kml</href></Link></NetworkLink>');

  it.each([
    ['GPX with a byte order mark', encodeText(`\uFEFF${gpx}`)],
    ['UTF-16 GPX', Buffer.from(`\uFEFF${gpx}`, 'utf16le')],
    ['Latin-1 GPX', Buffer.from(gpx.replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1')],
    ['GPX with decomposed accents', encodeText(gpx.normalize('NFD'))],
    ['KML', encodeText(kml)],
    [
      'KML with an undeclared prefix',
      encodeText(kml.replace('<Document', '<Document xsi:schemaLocation="a"')),
    ],
    [
      'KMZ zipped by macOS',
      zipSync({ 'doc.kml': encodeText(kml), '__MACOSX/._doc.kml': new Uint8Array(9) }),
    ],
    [
      'KMZ that links to its own member',
      zipSync({ 'doc.kml': encodeText(linkKml), 'layers/a.kml': encodeText(kml) }),
    ],
  ])('gives the same result for %s as for plain GPX', (_, bytes) => {
    expect(parseImportFile(bytes)).toEqual(parseImportFile(encodeText(gpx)));
  });
});

describe('a file with nothing to import', () => {
  it.each([
    ['', 'This file is empty.'],
    ['name,lat,lon', "This isn't a GPX, KML or KMZ file."],
    ['<!DOCTYPE html><html>Sign in</html>', "This isn't a GPX, KML or KMZ file."],
    ['PK\x03\x04 cut off', 'This archive is damaged'],
    [buildGpx(''), 'This file has no markers, tracks or shapes to import.'],
    [buildKml('<NetworkLink/>'), 'It only links to another file.'],
    [buildKml('<GroundOverlay/>'), 'It is an image overlay'],
  ])('says why (%#)', (text, expectedMessage) => {
    expect(() => parseImportFile(encodeText(text))).toThrow(expectedMessage);
  });
});

describe('a truncated file', () => {
  it('gives the complete records and a warning', () => {
    const gpx = buildGpx(buildWaypoint() + buildWaypoint());

    const { markers, warnings } = parseImportFile(
      encodeText(gpx.slice(0, gpx.lastIndexOf('lon='))),
    );

    expect(markers).toHaveLength(1);
    expect(warnings).toMatchObject([{ subject: 'The end of the file' }]);
  });

  it('gives no marker at a coordinate that was cut short', () => {
    const kml = buildKml(buildPointPlacemark() + buildPointPlacemark());

    const { markers } = parseImportFile(encodeText(kml.slice(0, kml.lastIndexOf('5.1'))));

    expect(markers).toMatchObject([{ lat: 45.1 }]);
  });
});

describe('limits', () => {
  it('refuses a file over 100 MB', () => {
    expect(() => parseImportFile(new Uint8Array(100_000_001))).toThrow('100 MB');
  });

  it('refuses an archive that declares more than 250 MB', () => {
    const archive = Buffer.from(zipSync({ 'doc.kml': new Uint8Array(10) }, { level: 0 }));
    const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(250_000_001, uncompressedSizeOffset);

    expect(() => parseImportFile(archive)).toThrow('250 MB');
  });

  it('refuses nesting deeper than 100 levels', () => {
    expect(() => parseKml('<Folder>'.repeat(99))).toThrow('100 levels');
  });

  it('refuses a track of more than 500,000 points', () => {
    expect(() => parseGpx(`<trk>${'<trkpt lat="1" lon="1"/>'.repeat(500_001)}</trk>`)).toThrow(
      '500,000',
    );
  });

  it('refuses a shape of more than 100,000 vertices', () => {
    expect(() => parseGpx(`<rte>${'<rtept lat="1" lon="1"/>'.repeat(100_001)}</rte>`)).toThrow(
      '100,000',
    );
  });

  it('shortens a name over 60 characters and keeps all of it in the notes', () => {
    const name = '🦌'.repeat(31);

    const { markers, warnings } = parseGpx(buildWaypoint(`<name>${name}</name>`));

    expect(markers).toMatchObject([{ name: `${'🦌'.repeat(29)}…`, notes: name }]);
    expect(warnings).toMatchObject([{ kind: 'shortened', reason: expect.stringContaining('60') }]);
  });

  it('shortens notes over 1,000 characters', () => {
    const { markers, warnings } = parseGpx(buildWaypoint(`<desc>${'a'.repeat(1001)}</desc>`));

    expect(markers[0]!.notes).toHaveLength(1000);
    expect(warnings).toMatchObject([
      { kind: 'shortened', reason: expect.stringContaining('1,000') },
    ]);
  });

  it('does not expand the entities of a DTD', () => {
    const gpx = `<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx>${buildWaypoint('<name>&a;</name>')}</gpx>`;

    expect(parseImportFile(encodeText(gpx)).markers[0]!.name).toBe('&a;');
  });
});

describe('duplicates', () => {
  it('skips the records of an earlier import, and keeps new ones', () => {
    const [existing] = parseGpx(buildWaypoint()).markers;
    const laterExport = parseGpx(buildWaypoint('<name>Saddle</name>') + buildWaypoint());

    const { markers, warnings } = excludeExistingRecords(
      laterExport,
      ({ id }) => id === existing!.id,
    );

    expect(markers).toMatchObject([{ name: 'Saddle' }]);
    expect(warnings).toEqual([
      { kind: 'skipped', subject: 'Ridge', reason: 'You already have it.' },
    ]);
  });

  it('gives identical waypoints of one file different ids', () => {
    const { markers } = parseGpx(buildWaypoint().repeat(3));

    expect(new Set(markers.map(({ id }) => id)).size).toBe(3);
  });
});

it('reports rising progress that ends at 1', () => {
  const fractions: number[] = [];

  parseImportFile(encodeText(buildGpx(buildWaypoint() + ' '.repeat(1_000_000))), (fraction) =>
    fractions.push(fraction),
  );

  expect(fractions[0]).toBeLessThan(0.5);
  expect(fractions.at(-1)).toBe(1);
});
