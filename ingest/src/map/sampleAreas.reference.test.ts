import path from 'node:path';
import type { BoundingBox, LonLat } from '@sidehill/core/geodesy';
import { TILE_SIZE_PX } from '@sidehill/core/tiles';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { coordAll } from '@turf/meta';
import type { Feature, Polygon } from 'geojson';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { BUILD_TIMEOUT_MS, createTestDirectory } from './__tests__/fixtures';
import {
  createPositionGrid,
  readGdalValues,
  runForFeatures,
  warpTileWithGdal,
} from './__tests__/gdal';
import { queryPolygons, readTileAt } from './__tests__/readTilesets';
import { buildMap } from './buildMap';

const COLORADO = getReferencePath('geodata/area-colorado-gmu44');
const MINNESOTA = getReferencePath('geodata/area-minnesota-spirit-mountain');
const COLORADO_BOUNDS: BoundingBox = [-106.87, 39.255, -106.505, 39.495];
const MINNESOTA_BOUNDS: BoundingBox = [-92.258, 46.682, -92.172, 46.738];

/** Returns the positions at which the elevation varies by under 2 m within about 20 m. */
function findLevelPositions(filePath: string, bounds: BoundingBox): LonLat[] {
  const positions = createPositionGrid(bounds, 60);
  const offsetsDeg = [
    [0.0002, 0],
    [-0.0002, 0],
    [0, 0.0002],
    [0, -0.0002],
  ] as const;
  const neighborValues = offsetsDeg.map(([east, north]) =>
    readGdalValues(
      filePath,
      positions.map(([lon, lat]) => [lon + east, lat + north]),
    ).flat(),
  );
  return positions.filter((_, index) => {
    const elevationsM = neighborValues.map((values) => values[index]!);
    return Math.max(...elevationsM) - Math.min(...elevationsM) < 2;
  });
}

/** Returns the shift, of up to two pixels, at which two RGBA tiles differ least. */
function findBestShift(first: Buffer, second: Buffer) {
  const offsets = [-2, -1, 0, 1, 2];
  const margin = 3 * TILE_SIZE_PX * 4;
  const shifts = offsets.flatMap((rows) =>
    offsets.map((columns) => {
      let difference = 0;
      for (let index = margin; index < first.length - margin; index++) {
        difference += Math.abs(
          first[index]! - second[index + (rows * TILE_SIZE_PX + columns) * 4]!,
        );
      }
      return { columns, rows, difference };
    }),
  );
  return shifts.toSorted((left, right) => left.difference - right.difference)[0];
}

describe.skipIf(!hasReferenceData)('both sample areas in one build', () => {
  const { getPath } = createTestDirectory();
  let outputDirectory: string;

  beforeAll(async () => {
    outputDirectory = getPath('map');
    await buildMap({
      manifestPaths: [`${COLORADO}/sources.json`, `${MINNESOTA}/sources.json`],
      outputDirectory,
    });
  }, BUILD_TIMEOUT_MS);

  it.each([
    ['Colorado', `${COLORADO}/elevation.tif`, COLORADO_BOUNDS],
    ['Minnesota', `${MINNESOTA}/3dep.tif`, MINNESOTA_BOUNDS],
  ])('GDAL reads the elevation of level ground in %s within 2 m', (_, sourcePath, bounds) => {
    const positions = findLevelPositions(sourcePath, bounds);
    const expectedElevationsM = readGdalValues(sourcePath, positions).flat();

    const pixels = readGdalValues(path.join(outputDirectory, 'terrain.mbtiles'), positions);

    const errorsM = pixels.map(([red, green, blue], index) =>
      Math.abs(red! * 256 + green! + blue! / 256 - 32_768 - expectedElevationsM[index]!),
    );
    expect(errorsM.length).toBeGreaterThan(30);
    expect(Math.max(...errorsM)).toBeLessThan(2);
  });

  it.each<LonLat>([
    [-92.2177, 46.7082],
    [-92.24, 46.692],
    [-92.19, 46.728],
  ])('aligns the imagery at %d, %d with gdalwarp to the pixel', async (...position) => {
    const tile = readTileAt(outputDirectory, 'satellite', position, 15)!;
    const expectedPixels = await warpTileWithGdal(`${MINNESOTA}/naip_rgb.tif`, tile);

    const pixels = await sharp(tile.data).ensureAlpha().raw().toBuffer();

    expect(findBestShift(pixels, expectedPixels)).toMatchObject({ columns: 0, rows: 0 });
  });

  it('GDAL finds Mount Jackson at its GNIS position', () => {
    const features = runForFeatures('ogr2ogr', [
      ...['-f', 'GeoJSON', '-t_srs', 'EPSG:4326', '-where', "name = 'Mount Jackson'"],
      ...['/vsistdout/', path.join(outputDirectory, 'topo.mbtiles'), 'place'],
    ]);

    expect(features.flatMap((feature) => coordAll(feature))).toEqual([
      [expect.closeTo(-106.5366449, 5), expect.closeTo(39.4852904, 5)],
    ]);
  });

  it.each([
    ['land', 'blm_surface_management_agency.shp', 'ADMIN_AGEN'],
    ['hunting_unit', 'cpw_game_management_units.shp', 'GMUID'],
  ] as const)(
    'answers %s queries as the shapefile that ogr2ogr reprojects does',
    (layer, fileName, field) => {
      const landClasses: Record<string, string> = {
        BLM: 'blm',
        USFS: 'usfs',
        ST: 'state',
        LG: 'local',
        PVT: 'private',
      };
      const polygons = runForFeatures('ogr2ogr', [
        '-f',
        'GeoJSON',
        '-t_srs',
        'EPSG:4326',
        '/vsistdout/',
        `${COLORADO}/${fileName}`,
      ]);
      const positions = createPositionGrid(COLORADO_BOUNDS, 25);
      const expectedValues = positions.map((position) =>
        polygons
          .filter((polygon) => booleanPointInPolygon(position, polygon as Feature<Polygon>))
          .map(({ properties }) => landClasses[properties![field]] ?? String(properties![field])),
      );

      const values = positions.map((position) =>
        queryPolygons(outputDirectory, layer, position).map(
          (properties) => properties.class ?? properties.name,
        ),
      );

      expect(values).toEqual(expectedValues);
    },
  );
});
