import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { calculateTurnDeg } from '@sidehill/core/geodesy';
import { fetchBundleFile, findLand, getBundleFilePath } from '@sidehill/core/offline';
import { createElevationSource, loadPointTerrain } from '@sidehill/core/terrain';
import { loadViewshed, VISIBILITY } from '@sidehill/core/viewshed';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { startTestServer } from '@sidehill/dev/testing/testServer';
import { buildMap } from '@sidehill/ingest/map/buildMap';
import { beforeAll, describe, expect, it } from 'vitest';

const LAND_CLASSES = { BLM: 'blm', USFS: 'usfs', ST: 'state', LG: 'local', PVT: 'private' };
const OUT_OF_RANGE = 2;
/** Spread evenly over the area. */
const POSITIONS = Array.from({ length: 16 }, (_, index) => ({
  lon: -106.84 + 0.3 * ((index * 0.618) % 1),
  lat: 39.28 + (0.19 * index) / 16,
}));

const getAreaPath = (fileName) => getReferencePath(`geodata/area-colorado-gmu44/${fileName}`);

describe.skipIf(!hasReferenceData)('the Colorado area, read through the API', () => {
  let directory;
  let readFile;
  let elevation;

  const runTool = (name, ...args) =>
    execFileSync(name, args.map(String), { cwd: directory, encoding: 'utf8' });
  const readValue = (file, { lon, lat }) =>
    Number(runTool('gdallocationinfo', '-valonly', '-wgs84', file, lon, lat));

  /** Writes dem.tif: 10 m cells around `position`, with true north up. */
  function warpSource({ lat, lon }, radiusM) {
    const edgeM = radiusM + 5;
    const options =
      `-q -overwrite -r bilinear -tr 10 10 -te ${-edgeM} ${-edgeM} ${edgeM} ${edgeM}`.split(' ');
    runTool(
      'gdalwarp',
      ...options,
      '-t_srs',
      `+proj=aeqd +lat_0=${lat} +lon_0=${lon} +datum=WGS84`,
      getAreaPath('elevation.tif'),
      'dem.tif',
    );
  }

  function readAttribute(fileName, field, { lon, lat }) {
    const options =
      `-f CSV /vsistdout/ -select ${field} -spat ${lon} ${lat} ${lon + 1e-7} ${lat + 1e-7} -spat_srs CRS:84`.split(
        ' ',
      );
    return runTool('ogr2ogr', ...options, getAreaPath(fileName))
      .split('\n')[1]
      .replaceAll(/[",]/g, '');
  }

  beforeAll(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'sidehill-colorado-'));
    await buildMap({ manifestPaths: [getAreaPath('sources.json')], outputDirectory: directory });
    const server = await startTestServer({ mapDataDirectory: directory });
    readFile = (layer, tile) =>
      fetchBundleFile(server.createApiClient(), getBundleFilePath(layer, tile));
    elevation = createElevationSource(readFile);
    return () => server.stop().then(() => rmSync(directory, { recursive: true }));
  }, 900_000);

  it.each(POSITIONS)('agrees with gdallocationinfo and gdaldem at $lat, $lon', async (position) => {
    warpSource(position, 30);
    runTool('gdaldem', 'slope', '-q', 'dem.tif', 'slope.tif');
    runTool('gdaldem', 'aspect', '-q', 'dem.tif', 'aspect.tif');

    const { elevationM, slopeDeg, aspectDeg } = await loadPointTerrain(elevation, position);

    expect(Math.abs(elevationM - readValue('dem.tif', position))).toBeLessThan(2);
    expect(Math.abs(slopeDeg - readValue('slope.tif', position))).toBeLessThan(2);
    expect(
      Math.abs(
        aspectDeg === null ? 0 : calculateTurnDeg(aspectDeg, readValue('aspect.tif', position)),
      ),
    ).toBeLessThan(10);
  });

  it.each(POSITIONS)('agrees with OGR on owner and unit at $lat, $lon', async (position) => {
    expect(await findLand(readFile, position)).toMatchObject({
      landClass:
        LAND_CLASSES[readAttribute('blm_surface_management_agency.shp', 'ADMIN_AGEN', position)],
      unitText: `Unit ${readAttribute('cpw_game_management_units.shp', 'GMUID', position)}`,
    });
  });

  it.each(POSITIONS.slice(0, 6))(
    'agrees with gdal_viewshed on 95% of cells at $lat, $lon',
    async (position) => {
      warpSource(position, 3000);
      runTool(
        'gdal_viewshed',
        ...`-q -f ENVI -ox 0 -oy 0 -oz 1.7 -tz 1 -cc 0.85714 -vv 1 -iv 0 dem.tif viewshed.bin`.split(
          ' ',
        ),
      );
      const expectedCells = readFileSync(path.join(directory, 'viewshed.bin')).map((cell, index) =>
        Math.hypot((index % 601) - 300, Math.floor(index / 601) - 300) <= 300 ? cell : OUT_OF_RANGE,
      );

      const { cells } = await loadViewshed(elevation, position, 1.7);

      const countCells = (isCounted) =>
        expectedCells.filter(
          (expected, index) => expected !== OUT_OF_RANGE && isCounted(expected, cells[index]),
        ).length;
      expect(
        countCells((expected, actual) => expected === actual) / countCells(() => true),
      ).toBeGreaterThan(0.95);
      // Most cells are hidden, so the visible ones are compared on their own too.
      const bothVisibleCount = countCells((...values) =>
        values.every((value) => value === VISIBILITY.visible),
      );
      expect(
        bothVisibleCount / countCells((...values) => values.includes(VISIBILITY.visible)),
      ).toBeGreaterThan(0.8);
    },
  );
});
