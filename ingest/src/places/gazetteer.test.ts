import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import { readGazetteer } from './gazetteer';

const HEADER =
  'feature_id|feature_name|feature_class|state_name|county_name|prim_lat_dec|prim_long_dec';
const ROW = '7|Peña Pass|Gap|Montana|Park|45.05|-109.95';
const GNIS_TEXT = `${HEADER}\n${ROW}\n`;
const PLACE = {
  id: 'gnis:7',
  name: 'Peña Pass',
  kind: 'Pass',
  county: 'Park',
  region: 'Montana',
  lat: 45.05,
  lon: -109.95,
};
const GEONAMES_TEXT =
  '9\t"Élan" Peak\tElan Peak\t\t51.2\t-116.3\tT\tPK\tCA\t\t01\t\t\t\t0\t\t3100\tAmerica/Edmonton\t2020-01-01\n';
const ARCHIVE = zipSync(
  { 'readme.txt': Buffer.from('About'), 'Text/names.txt': Buffer.from(GNIS_TEXT) },
  { mtime: '2020-01-02' },
);
let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'sidehill-places-'));
  return () => rm(directory, { recursive: true });
});

async function readPlaces(content: string | Uint8Array, fileName = 'names.txt') {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return Readable.from(readGazetteer(filePath)).toArray();
}

describe('GNIS', () => {
  it.each([
    ['LF line ends', GNIS_TEXT],
    ['commas, as a spreadsheet saves it', GNIS_TEXT.replaceAll('|', ',')],
    ['tabs', GNIS_TEXT.replaceAll('|', '\t')],
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['UTF-16 text', Buffer.from(`\uFEFF${HEADER}\r\n${ROW}\r\n`, 'utf16le')],
    ['blank lines and padded fields', `\n${HEADER}\n\n${ROW.replaceAll('|', ' | ')}\n||||||`],
    ['a row at the unknown position 0, 0', `${GNIS_TEXT}8|Lost Mine|Mine|Montana|Park|0.0|0.0`],
  ])('reads the current layout with %s', async (_name, content) => {
    expect(await readPlaces(content)).toEqual([PLACE]);
  });

  it('reads the layout used until 2021', async () => {
    const header =
      'FEATURE_ID|FEATURE_NAME|FEATURE_CLASS|STATE_ALPHA|COUNTY_NAME|PRIM_LAT_DEC|PRIM_LONG_DEC|ELEV_IN_M';

    const places = await readPlaces(`${header}\n7|Peña Pass|Gap|MT|Park|45.05|-109.95|2960`);

    expect(places).toEqual([{ ...PLACE, region: 'MT' }]);
  });

  it('reads the data file of a ZIP archive', async () => {
    expect(await readPlaces(ARCHIVE, 'names.zip')).toEqual([PLACE]);
  });

  it('keeps quotation marks in a name', async () => {
    const places = await readPlaces(GNIS_TEXT.replace('Peña Pass', '"A" Mountain'));

    expect(places).toEqual([{ ...PLACE, name: '"A" Mountain' }]);
  });
});

it('reads GeoNames', async () => {
  expect(await readPlaces(GEONAMES_TEXT)).toEqual([
    {
      id: 'geonames:9',
      name: '"Élan" Peak',
      kind: 'Summit',
      county: null,
      region: 'Canada',
      lat: 51.2,
      lon: -116.3,
    },
  ]);
});

it.each([
  ['an empty file', '', 'the file is empty'],
  ['another format', 'name,lat,lon', 'line 1 is not a GNIS header'],
  ['a truncated row', `${GNIS_TEXT}8|Elk`, 'line 3 has 2 fields, expected 7'],
  [
    'a decimal comma',
    GNIS_TEXT.replace('45.05', '45,05'),
    'line 2: prim_lat_dec "45,05" is invalid',
  ],
  [
    'a latitude above 90',
    GEONAMES_TEXT.replace('51.2', '151.2'),
    'line 1: latitude "151.2" is invalid',
  ],
  [
    'Latin-1 text',
    Buffer.from(GNIS_TEXT, 'latin1'),
    'line 2: feature_name "Pe\uFFFDa Pass" is invalid. Expected UTF-8',
  ],
  ['a row over 100 kB', 'x'.repeat(200_000), 'Max Record Size'],
])('names the file and the cause for %s', async (_name, content, expectedMessage) => {
  await expect(readPlaces(content)).rejects.toThrow(`names.txt: ${expectedMessage}`);
});

it.each([
  ['names.txt', Buffer.from(GNIS_TEXT)],
  ['cities.txt', Buffer.from(GEONAMES_TEXT)],
  ['names.zip', ARCHIVE],
])('either reads a corrupted %s or names it in an error', async (fileName, bytes) => {
  const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { maxLength: 5 });
  const property = fc.asyncProperty(edits, async (byteEdits) => {
    const corruptBytes = Uint8Array.from(bytes);
    for (const [index, value] of byteEdits) corruptBytes[index] = value;

    await readPlaces(corruptBytes, fileName).catch((error) =>
      expect(error.message).toContain(fileName),
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
