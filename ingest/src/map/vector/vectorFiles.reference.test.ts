import { readdirSync, readFileSync } from 'node:fs';
import type { LonLat } from '@sidehill/core/geodesy';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { coordAll } from '@turf/meta';
import { zipSync } from 'fflate';
import type { FeatureCollection, Polygon } from 'geojson';
import { beforeAll, describe, expect, it } from 'vitest';
import { createFeature, createTestDirectory } from '../__tests__/fixtures';
import { createPositionGrid, runForFeatures, runProgram } from '../__tests__/gdal';
import { queryPolygons, readFeatures } from '../__tests__/readTilesets';
import type { Manifest } from '../manifest';

const getDataPath = (name: string) => getReferencePath(`geodata/${name}`);

const SOURCES = {
  padUs: {
    type: 'land',
    path: getDataPath('land/padus_public_access_colorado.geojson'),
    nameField: 'Unit_Nm',
    classField: 'MngNm_Desc',
    classMapping: {
      'Bureau of Land Management': 'blm',
      'Department of Defense': 'otherFederal',
      'Non-Governmental Organization': 'private',
      'State Fish and Wildlife': 'state',
      'State Land Board': 'state',
    },
    accessField: 'Pub_Access',
    accessMapping: { OA: 'open', RA: 'restricted', XA: 'closed' },
  },
  units: {
    type: 'huntingUnits',
    path: getDataPath('land/cpw_gmu_38_59.geojson'),
    nameField: 'GMUID',
  },
  mvum: {
    type: 'roads',
    path: getDataPath('land/usfs_mvum_roads_missoula.geojson'),
    nameField: 'id',
    seasonField: 'passengervehicle_datesopen',
  },
  andorra: { type: 'osm', path: getDataPath('osm/andorra.osm.pbf') },
  weminuche: { type: 'osm', path: getDataPath('osm/weminuche_colorado.osm.pbf') },
} satisfies Record<string, Manifest['sources'][number]>;

function readGeoJsonFeatures(filePath: string) {
  return (JSON.parse(readFileSync(filePath, 'utf8')) as FeatureCollection<Polygon>).features;
}

describe.skipIf(!hasReferenceData)('land and OpenStreetMap files in one build', () => {
  const { buildSources } = createTestDirectory();
  let mapDirectory: string;

  beforeAll(async () => {
    mapDirectory = await buildSources(Object.values(SOURCES));
  });

  it('tells the PAD-US unit and access at each position', () => {
    const accessLevels: Record<string, string> = SOURCES.padUs.accessMapping;
    const polygons = readGeoJsonFeatures(SOURCES.padUs.path);
    const positions = createPositionGrid([-105, 38.58, -104.88, 38.68], 15);
    const expectedUnits = positions.map((position) =>
      polygons
        .filter((polygon) => booleanPointInPolygon(position, polygon))
        .map(({ properties }) => ({
          name: properties!.Unit_Nm,
          access: accessLevels[properties!.Pub_Access],
        })),
    );

    const units = positions.map((position) => queryPolygons(mapDirectory, 'land', position));

    expect(units).toMatchObject(expectedUnits);
  });

  it.each([
    ['open', 5],
    ['restricted', 3],
    ['closed', 7],
  ])('has the %s PAD-US units', (access, expectedCount) => {
    const features = readFeatures(mapDirectory, 'land', 11).filter(
      ({ properties }) => properties!.access === access,
    );

    expect(new Set(features.map(({ properties }) => properties!.name)).size).toBe(expectedCount);
  });

  it('has hunting units 38 and 59', () => {
    const names = readFeatures(mapDirectory, 'hunting_unit', 8).map(
      ({ properties }) => properties!.name,
    );

    expect(new Set(names)).toEqual(new Set(['38', '59']));
  });

  it.each(['seasonal', 'yearlong'])('has every %s MVUM road', (seasonal) => {
    const expectedIds = readGeoJsonFeatures(SOURCES.mvum.path)
      .filter(({ properties }) => properties!.seasonal === seasonal)
      .map(({ properties }) => properties!.id);

    const ids = readFeatures(mapDirectory, 'road')
      .filter((road) => coordAll(road)[0]![0]! < -113)
      .filter(({ properties }) => 'season' in properties! === (seasonal === 'seasonal'))
      .map(({ properties }) => properties!.name);

    expect(new Set(ids)).toEqual(new Set(expectedIds));
  });

  it('has the highest peak of Andorra from zoom 10', () => {
    const places = readFeatures(mapDirectory, 'place', 10).map(({ properties }) => ({
      ...properties,
    }));

    expect(places).toContainEqual({
      kind: 'peak',
      name: expect.stringMatching(/Coma ?pedrosa/i),
      elevationM: expect.closeTo(2942, -1),
    });
  });

  it('has Vallecito Reservoir from the Weminuche extract', () => {
    const position: LonLat = [-107.543, 37.4032];

    expect(queryPolygons(mapDirectory, 'water', position)).toEqual([
      { name: 'Vallecito Reservoir' },
    ]);
  });
});

describe.skipIf(!hasReferenceData).each(['andorra', 'weminuche'] as const)(
  'the %s extract',
  (name) => {
    const { getPath, readVectorSource } = createTestDirectory();
    let features: Awaited<ReturnType<typeof readVectorSource>>;

    beforeAll(async () => {
      features = await readVectorSource(SOURCES[name]);
    });

    it.each([
      ['track', 'linestring', ['w/highway=track']],
      ['peak', 'point', ['n/natural=peak']],
      ['stream', 'linestring', ['w/waterway=river,stream,canal,ditch,drain']],
      ['water', 'polygon', ['a/natural=water', 'a/landuse=reservoir', 'a/waterway=riverbank']],
      ['trail', 'linestring', ['w/highway=path']],
      ['powerLine', 'linestring', ['w/power=line,minor_line']],
      ['fence', 'linestring', ['w/barrier=fence']],
    ])('has every %s vertex that osmium exports', (kind, geometryType, filters) => {
      const filteredPath = getPath(`${kind}.osm.pbf`);
      runProgram('osmium', [
        'tags-filter',
        '--remove-tags',
        '-o',
        filteredPath,
        SOURCES[name].path,
        ...filters,
      ]);
      const expectedFeatures = runForFeatures('osmium', [
        'export',
        '-f',
        'geojson',
        `--geometry-types=${geometryType}`,
        filteredPath,
      ]).filter(({ properties }) => !(kind === 'stream' && properties!.tunnel === 'yes'));

      const vertices = new Set(
        features
          .filter(
            ({ layer, properties }) => layer === kind || Object.values(properties).includes(kind),
          )
          .flatMap(({ geometry }) => coordAll(geometry).map(String)),
      );

      const expectedVertices = expectedFeatures.flatMap((feature) => coordAll(feature).map(String));
      expect(expectedVertices.filter((vertex) => !vertices.has(vertex))).toEqual([]);
    });

    it('has the reference counts of tracks and peaks', () => {
      const countFeatures = (kind: string) =>
        features.filter(({ properties }) => Object.values(properties).includes(kind)).length;

      expect([countFeatures('track'), countFeatures('peak')]).toEqual(
        { andorra: [629, 225], weminuche: [109, 4] }[name],
      );
    });
  },
);

describe.skipIf(!hasReferenceData)('a shapefile', () => {
  const { getPath, readVectorSource, writeFile, writeGeoJson } = createTestDirectory();
  const readUnitFile = (extension: string) =>
    readFileSync(getDataPath(`area-colorado-gmu44/cpw_game_management_units.${extension}`));
  const unitFields = { type: 'huntingUnits', nameField: 'GMUID' } as const;

  it('gives the same features from a ZIP archive made on a Mac', async () => {
    const entries = ['shp', 'shx', 'dbf', 'prj'].map((extension) => [
      `Units/GMU.${extension.toUpperCase()}`,
      readUnitFile(extension),
    ]);
    const archive = zipSync({
      ...Object.fromEntries(entries),
      '__MACOSX/Units/._GMU.SHP': new Uint8Array(4),
    });

    const features = await readVectorSource({
      ...unitFields,
      path: writeFile('units.zip', archive),
    });

    const shapefilePath = getDataPath('area-colorado-gmu44/cpw_game_management_units.shp');
    const expectedFeatures = await readVectorSource({
      ...unitFields,
      path: shapefilePath,
      attribution: 'units.zip',
    });
    expect(features).toEqual(expectedFeatures);
  });

  it.each(['UTF-8', 'CP1252', 'LDID/87'])(
    'is read in State Plane feet with the encoding %s',
    async (encoding) => {
      const point = createFeature(
        { type: 'Point', coordinates: [-106.8, 39.4] },
        { name: 'Peña Ridge' },
      );
      const path = getPath(`${encoding.slice(0, 3)}.shp`);
      runProgram('ogr2ogr', [
        '-t_srs',
        'EPSG:2232',
        '-lco',
        `ENCODING=${encoding}`,
        path,
        writeGeoJson([point]),
      ]);

      expect(await readVectorSource({ type: 'places', path, nameField: 'name' })).toMatchObject([
        {
          properties: { name: 'Peña Ridge' },
          geometry: { coordinates: [expect.closeTo(-106.8, 5), expect.closeTo(39.4, 5)] },
        },
      ]);
    },
  );

  it.each(['65001', ''])('is read as UTF-8 with the code page "%s"', async (codePage) => {
    const point = createFeature({ type: 'Point', coordinates: [-106.8, 39.4] }, { name: 'Peña' });
    const path = getPath(`codePage${codePage}.shp`);
    runProgram('ogr2ogr', ['-lco', 'ENCODING=UTF-8', path, writeGeoJson([point])]);
    writeFile(`codePage${codePage}.cpg`, codePage);

    expect(await readVectorSource({ type: 'places', path, nameField: 'name' })).toMatchObject([
      { properties: { name: 'Peña' } },
    ]);
  });
});

describe.skipIf(!hasReferenceData)('a file with two layers', () => {
  const { getPath, readVectorSource, writeFile } = createTestDirectory();
  const unitsPath = getDataPath('area-colorado-gmu44/cpw_game_management_units.shp');
  const landPath = getDataPath('area-colorado-gmu44/blm_surface_management_agency.shp');
  const readUnits = (path: string, layer?: string) =>
    readVectorSource({ type: 'huntingUnits', path, layer, nameField: 'GMUID', attribution: 'CPW' });

  beforeAll(() => {
    for (const [driver, path] of [
      ['GPKG', getPath('state.gpkg')],
      ['OpenFileGDB', getPath('state.gdb')],
    ]) {
      const options = ['-f', driver, '-nlt', 'MULTIPOLYGON'];
      runProgram('ogr2ogr', [...options, '-nln', 'land', path, landPath]);
      runProgram('ogr2ogr', [...options, '-nln', 'units', '-update', path, unitsPath]);
    }
    const tables = readdirSync(getPath('state.gdb')).map((name) => [
      `Data/state.gdb/${name}`,
      readFileSync(getPath(`state.gdb/${name}`)),
    ]);
    writeFile('state.zip', zipSync(Object.fromEntries(tables)));
  });

  it.each(['state.gpkg', 'state.gdb', 'state.zip'])(
    'gives the units of the shapefile from %s',
    async (fileName) => {
      const expectedUnits = (await readUnits(unitsPath)).map(({ properties, geometry }) => [
        properties,
        bbox(geometry).map((degrees) => expect.closeTo(degrees, 6)),
      ]);

      const units = await readUnits(getPath(fileName), 'units');

      expect(units.map(({ properties, geometry }) => [properties, bbox(geometry)])).toEqual(
        expectedUnits,
      );
    },
  );

  it('lists the layers when the manifest names none', async () => {
    await expect(readUnits(getPath('state.zip'))).rejects.toThrow("the file's layers: land, units");
  });
});
