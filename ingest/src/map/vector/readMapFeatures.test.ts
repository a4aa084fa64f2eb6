import type { LonLat } from '@sidehill/core/geodesy';
import { zipSync } from 'fflate';
import type { LineString } from 'geojson';
import { describe, expect, it } from 'vitest';
import { encodeShapefile } from '../__tests__/encodeShapefile';
import { createFeature, createRectangle, createTestDirectory } from '../__tests__/fixtures';
import type { Manifest } from '../manifest';

const { readVectorSource, writeDirectory, writeFile, writeGeoJson } = createTestDirectory();

const LINE: LineString = {
  type: 'LineString',
  coordinates: [
    [-110, 45],
    [-110.01, 45.01],
  ],
};
const AREA = createRectangle([-110.01, 45, -110, 45.01]);
const GNIS_HEADER = 'feature_id|feature_name|feature_class|prim_lat_dec|prim_long_dec\n';

const writeLines = (...rows: object[]) => writeGeoJson(rows.map((row) => createFeature(LINE, row)));
const writeAreas = (...rows: object[]) => writeGeoJson(rows.map((row) => createFeature(AREA, row)));

async function readProperties(entry: Manifest['sources'][number]) {
  return (await readVectorSource(entry)).map(({ properties }) => properties);
}

describe('attributes', () => {
  it('gives land its class, name, access and source', async () => {
    const properties = await readProperties({
      type: 'land',
      path: writeAreas({ Manager: 'DOD', Unit: 'Fort Carson', Access: 'XA' }),
      nameField: 'Unit',
      classField: 'Manager',
      classMapping: { DOD: 'otherFederal' },
      accessField: 'Access',
      accessMapping: { XA: 'closed' },
      attribution: 'USGS PAD-US',
    });

    expect(properties).toEqual([
      { class: 'otherFederal', name: 'Fort Carson', access: 'closed', source: 'USGS PAD-US' },
    ]);
  });

  it("shows a parcel's owner under a constant class", async () => {
    const path = writeAreas({ OWNER: 'Peña Ranch' });

    const properties = await readProperties({
      type: 'land',
      path,
      class: 'private',
      nameField: 'OWNER',
    });

    expect(properties).toMatchObject([{ class: 'private', name: 'Peña Ranch' }]);
  });

  it('names a stream by GNIS_NAME when there is no nameField', async () => {
    const path = writeLines({ GNIS_NAME: 'Lime Creek' });

    expect(await readProperties({ type: 'streams', path })).toMatchObject([{ name: 'Lime Creek' }]);
  });

  it('removes padding and line breaks from text', async () => {
    const path = writeLines({ NAME: ' Cross\r\nCreek\0\0' });

    expect(await readProperties({ type: 'trails', path, nameField: 'NAME' })).toEqual([
      { name: 'Cross Creek' },
    ]);
  });

  it('names every value that classMapping does not cover', async () => {
    const path = writeAreas(
      { AGENCY: 'BLM' },
      { AGENCY: 'BOR' },
      { AGENCY: 'constructor' },
      { AGENCY: null },
    );

    const result = readVectorSource({
      type: 'land',
      path,
      classField: 'AGENCY',
      classMapping: { BLM: 'blm' },
    });

    await expect(result).rejects.toThrow(
      'does not cover AGENCY "BOR", AGENCY "constructor", AGENCY ""',
    );
  });

  it('names a value that accessMapping does not cover', async () => {
    const result = readVectorSource({
      type: 'land',
      path: writeAreas({ Access: 'UK' }),
      class: 'state',
      accessField: 'Access',
    });

    await expect(result).rejects.toThrow('does not cover Access "UK"');
  });

  it('leaves out a feature whose class maps to null', async () => {
    const path = writeAreas({ AGENCY: 'UND' });

    expect(
      await readVectorSource({
        type: 'land',
        path,
        classField: 'AGENCY',
        classMapping: { UND: null },
      }),
    ).toEqual([]);
  });

  it('keeps land whose access maps to null, with no access', async () => {
    const path = writeAreas({ Access: 'UK' });

    const properties = await readProperties({
      type: 'land',
      path,
      class: 'state',
      accessField: 'Access',
      accessMapping: { UK: null },
    });

    expect(properties).toMatchObject([{ class: 'state', access: undefined }]);
  });

  it('gives a road its number', async () => {
    const path = writeLines({ ID: 365 });

    expect(await readProperties({ type: 'roads', path, numberField: 'ID' })).toMatchObject([
      { number: '365' },
    ]);
  });

  it("removes the leading zero of a section's number", async () => {
    const path = writeAreas({ FRSTDIVNO: '06' }, { FRSTDIVNO: '30' });

    expect(await readProperties({ type: 'sections', path, nameField: 'FRSTDIVNO' })).toEqual([
      { name: '6' },
      { name: '30' },
    ]);
  });

  it('gives a season only to a road that closes', async () => {
    const path = writeLines({ open: '06/16-10/14' }, { open: '01/01-12/31' });

    const properties = await readProperties({ type: 'roads', path, seasonField: 'open' });

    expect(properties).toEqual([{ class: 'minor', season: '06/16-10/14' }, { class: 'minor' }]);
  });

  it('names a hunting unit by a numeric attribute', async () => {
    const properties = await readProperties({
      type: 'huntingUnits',
      path: writeAreas({ GMUID: 44 }),
      nameField: 'GMUID',
    });

    expect(properties).toMatchObject([{ name: '44' }]);
  });

  it('lists the attributes when a field is not among them', async () => {
    const result = readVectorSource({
      type: 'trails',
      path: writeLines({ TRAIL_NAME: 'Ridge', NO: 1 }),
      nameField: 'name',
    });

    await expect(result).rejects.toThrow(
      'nameField "name" is not among the attributes: TRAIL_NAME, NO',
    );
  });
});

describe('GeoJSON', () => {
  const projectedPoint = createFeature({ type: 'Point', coordinates: [500_000, 4_982_950.4] });

  it('skips a feature with no geometry', async () => {
    const path = writeGeoJson([createFeature(null), createFeature(LINE)]);

    expect(await readVectorSource({ type: 'trails', path })).toMatchObject([{ geometry: LINE }]);
  });

  it('skips a feature with an empty geometry', async () => {
    const path = writeGeoJson([
      createFeature({ type: 'Polygon', coordinates: [] }),
      createFeature(AREA),
    ]);

    expect(await readVectorSource({ type: 'water', path })).toMatchObject([{ geometry: AREA }]);
  });

  it('takes the polygons of a mixed collection', async () => {
    const path = writeGeoJson([
      createFeature({ type: 'GeometryCollection', geometries: [LINE, AREA] }),
    ]);

    expect(await readVectorSource({ type: 'water', path })).toMatchObject([{ geometry: AREA }]);
  });

  it('rejects geometry of the wrong type', async () => {
    await expect(readVectorSource({ type: 'water', path: writeLines({}) })).rejects.toThrow(
      'needs Polygon geometry, not LineString',
    );
  });

  it('reprojects from the coordinate system in a crs member', async () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::26912' } };

    const features = await readVectorSource({
      type: 'places',
      path: writeGeoJson([projectedPoint], { crs }),
    });

    expect(features).toMatchObject([
      { geometry: { coordinates: [expect.closeTo(-111, 6), expect.closeTo(45, 6)] } },
    ]);
  });

  it('keeps longitude first under an EPSG:4326 crs member', async () => {
    const path = writeGeoJson([createFeature({ type: 'Point', coordinates: [-110, 45] })], {
      crs: { type: 'name', properties: { name: 'EPSG:4326' } },
    });

    const features = await readVectorSource({ type: 'places', path });

    expect(features).toMatchObject([
      { geometry: { coordinates: [expect.closeTo(-110, 6), expect.closeTo(45, 6)] } },
    ]);
  });

  it('rejects projected coordinates with no crs member', async () => {
    const result = readVectorSource({ type: 'places', path: writeGeoJson([projectedPoint]) });

    await expect(result).rejects.toThrow(
      "(500000, 4982950.4) are outside the file's coordinate system",
    );
  });

  it('quotes the attributes of a feature with invalid geometry', async () => {
    const path = writeGeoJson([
      createFeature({ type: 'Point', coordinates: [NaN, 45] }, { ID: 7 }),
    ]);

    await expect(readVectorSource({ type: 'places', path })).rejects.toThrow(
      'the feature {"ID":7}',
    );
  });

  it('rejects an error page that was saved as GeoJSON', async () => {
    const path = writeFile('page.geojson', '<html>Access denied</html>');

    await expect(readVectorSource({ type: 'trails', path })).rejects.toThrow('not valid JSON');
  });

  it('rejects Esri JSON', async () => {
    const path = writeFile('query.json', '{"geometryType": "esriGeometryPolygon", "features": []}');

    await expect(readVectorSource({ type: 'water', path })).rejects.toThrow('f=geojson');
  });

  it('rejects a truncated file', async () => {
    const path = writeFile(
      'truncated.geojson',
      `{"features": [${JSON.stringify(createFeature(LINE))},`,
    );

    await expect(readVectorSource({ type: 'trails', path })).rejects.toThrow(
      'ends before its JSON is complete',
    );
  });

  it.each([{ exceededTransferLimit: true }, { properties: { exceededTransferLimit: true } }])(
    'rejects the first page of an ArcGIS query, marked %j',
    async (members) => {
      const path = writeGeoJson([createFeature(AREA)], members);

      await expect(readVectorSource({ type: 'water', path })).rejects.toThrow(
        'only some of the features',
      );
    },
  );
});

describe('shapefiles', () => {
  const createRing = (radiusDeg: number) =>
    createRectangle([-radiusDeg, -radiusDeg, radiusDeg, radiusDeg]).coordinates[0] as LonLat[];
  const encodeLake = () => encodeShapefile([createRing(1).toReversed()]);
  const readLake = (files: Record<string, Uint8Array>) =>
    readVectorSource({
      type: 'water',
      path: `${writeDirectory(files)}/lake.shp`,
      nameField: 'NAME',
    });

  it('gives a hole to the innermost outer ring that contains it', async () => {
    const rings = [
      createRing(8).toReversed(),
      createRing(4),
      createRing(2).toReversed(),
      createRing(1),
    ];

    expect(await readLake(encodeShapefile(rings))).toMatchObject([
      { geometry: { coordinates: rings.slice(0, 2) } },
      { geometry: { coordinates: rings.slice(2) } },
    ]);
  });

  it.each([
    ['ANSI 1252', 'Elk Laké'],
    ['UTF-8', 'Elk Lak\uFFFD'],
  ])('decodes a final byte 0xE9 with the code page %s', async (codePage, name) => {
    const files = { ...encodeLake(), 'lake.cpg': Buffer.from(codePage) };
    files['lake.dbf'].writeUInt8(0xe9, files['lake.dbf'].length - 1);

    expect(await readLake(files)).toMatchObject([{ properties: { name } }]);
  });

  it('skips a record that is marked as deleted', async () => {
    const files = encodeLake();
    files['lake.dbf'].write('*', files['lake.dbf'].indexOf(' Elk Lake'));

    expect(await readLake(files)).toEqual([]);
  });

  it.each([
    ['lake.prj', '.prj file is missing'],
    ['lake.shx', 'lake.shx'],
  ])('rejects one without %s', async (fileName, expectedMessage) => {
    const files = Object.entries(encodeLake()).filter(([name]) => name !== fileName);

    await expect(readLake(Object.fromEntries(files))).rejects.toThrow(expectedMessage);
  });

  it.each(['lake.shp', 'lake.shx', 'lake.dbf'] as const)(
    'rejects a truncated %s',
    async (fileName) => {
      const files = encodeLake();

      const result = readLake({ ...files, [fileName]: files[fileName].subarray(0, -4) });

      await expect(result).rejects.toThrow('the file is incomplete');
    },
  );

  it('rejects one in NAD27', async () => {
    const prj = Buffer.from(
      'GEOGCS["GCS_North_American_1927",DATUM["D_North_American_1927",SPHEROID["Clarke_1866",6378206.4,294.9786982]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]',
    );

    await expect(readLake({ ...encodeLake(), 'lake.prj': prj })).rejects.toThrow(
      'the NAD27 datum is not supported',
    );
  });

  it('lists the layers of an archive that holds several', async () => {
    const archive = zipSync({
      'Shape/Flowline.shp': new Uint8Array(),
      'Shape/Waterbody.shp': new Uint8Array(),
    });

    const result = readVectorSource({ type: 'water', path: writeFile('nhd.zip', archive) });

    await expect(result).rejects.toThrow(/"layer" must name .* Flowline, Waterbody/);
  });
});

describe('GNIS', () => {
  it('reads a zipped file', async () => {
    const archive = zipSync({
      'Text/DomesticNames_MT.txt': Buffer.from(`${GNIS_HEADER}1|Crown Butte|Summit|45|-110`),
    });

    const properties = await readProperties({
      type: 'places',
      path: writeFile('names.zip', archive),
    });

    expect(properties).toEqual([{ kind: 'peak', name: 'Crown Butte' }]);
  });

  it.each(['1|Aldridge (historical)|Populated Place|45|-110', '1|Park County|Civil|45|-110'])(
    'leaves out %s',
    async (row) => {
      expect(
        await readVectorSource({ type: 'places', path: writeFile('names.txt', GNIS_HEADER + row) }),
      ).toEqual([]);
    },
  );
});
