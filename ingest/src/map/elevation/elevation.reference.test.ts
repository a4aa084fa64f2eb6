import { type LonLat, toRadians } from '@sidehill/core/geodesy';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { coordAll, segmentReduce } from '@turf/meta';
import type { Feature, Position } from 'geojson';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTestDirectory } from '../__tests__/fixtures';
import { runForFeatures, runProgram } from '../__tests__/gdal';
import {
  decodeElevationM,
  decodePixel,
  locateTile,
  readElevationM,
  readFeatures,
  readTiles,
} from '../__tests__/readTilesets';
import { ELEVATION_FORMAT } from './elevationFormat';

const METERS_PER_DEGREE = 111_195;
const CONTOUR_INTERVAL_M = 12.192;

/** The values are those of gdallocationinfo and gdalinfo -mm. */
const FILES = [
  {
    name: '3dep_13_boulder_nad83.tif',
    cellSizeM: 10.3,
    position: [-105.2944, 39.9753],
    elevationM: 2213.883,
    rangeM: [1931.327, 2451.759],
  },
  {
    name: '3dep_13_boulder_nad83_nodata.tif',
    cellSizeM: 10.3,
    position: [-105.2944, 39.9753],
    elevationM: NaN,
    rangeM: [1931.327, 2451.759],
  },
  {
    name: '3dep_1m_utm13_predictor3.tif',
    cellSizeM: 1,
    position: [-105.3038, 39.9743],
    elevationM: 2218.25,
    rangeM: [2189.383, 2253.171],
  },
] as const;

/** These are 35° slopes, on which the nearest 7 m pixel can differ from the nearest cell by 5 m. */
function matchElevation(elevationM: number) {
  return Number.isNaN(elevationM) ? NaN : expect.closeTo(elevationM, -1);
}

function listSegments(lines: Feature[]): Position[][] {
  const collection = { type: 'FeatureCollection', features: lines } as const;
  return segmentReduce<Position[][]>(
    collection,
    (segments, segment) => [...segments!, segment!.geometry.coordinates],
    [],
  );
}

function measureDistanceToSegmentM([lon, lat]: LonLat, segment: Position[]) {
  const [[startX, startY], [endX, endY]] = segment.map((point) => [
    (point[0]! - lon) * Math.cos(toRadians(lat)) * METERS_PER_DEGREE,
    (point[1]! - lat) * METERS_PER_DEGREE,
  ]) as [LonLat, LonLat];
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2) || 0;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

/** Returns the distance from each vertex of `lines` to the nearest of `otherLines` at its elevation. */
function measureDistancesM(lines: Feature[], otherLines: Feature[]) {
  return lines.flatMap((line) => {
    const segments = listSegments(
      otherLines.filter(({ properties }) => properties!.elevation === line.properties!.elevation),
    );
    return (coordAll(line) as LonLat[]).map((vertex) =>
      Math.min(...segments.map((segment) => measureDistanceToSegmentM(vertex, segment))),
    );
  });
}

function traceContoursWithGdal(filePath: string, outputPath: string): Feature[] {
  runProgram('gdal_contour', ['-i', CONTOUR_INTERVAL_M, '-a', 'elevationM', filePath, outputPath]);
  const lines = runForFeatures('ogr2ogr', [
    '-f',
    'GeoJSON',
    '-t_srs',
    'EPSG:4326',
    '/vsistdout/',
    outputPath,
  ]);
  return lines.map((line) => ({
    ...line,
    properties: { elevation: Math.round(line.properties!.elevationM / 0.3048) },
  }));
}

describe.skipIf(!hasReferenceData).each(FILES)(
  '$name',
  ({ name, cellSizeM, position, elevationM, rangeM }) => {
    const { buildSources, getPath } = createTestDirectory();
    const filePath = getReferencePath(`geodata/elevation/${name}`);
    let mapDirectory: string;
    let gdalContours: Feature[];

    beforeAll(async () => {
      mapDirectory = await buildSources([{ type: 'elevation', path: filePath }]);
      gdalContours = traceContoursWithGdal(filePath, getPath('contours.geojson'));
    });

    it('has the reference elevation', async () => {
      expect(await readElevationM(mapDirectory, [...position])).toEqual(matchElevation(elevationM));
    });

    it('has the reference range', async () => {
      const images = await Promise.all(
        readTiles(mapDirectory, 'terrain', 13).map(({ data }) => ELEVATION_FORMAT.decodeTile(data)),
      );

      const elevationsM = images.flatMap((image) => [...image.filter(Number.isFinite)]);
      expect([Math.min(...elevationsM), Math.max(...elevationsM)]).toEqual(
        rangeM.map(matchElevation),
      );
    });

    it("has every contour within one source cell of gdal_contour's", () => {
      const distancesM = measureDistancesM(readFeatures(mapDirectory, 'contour_ft'), gdalContours);

      expect(Math.max(...distancesM)).toBeLessThan(cellSizeM);
    });

    // GDAL also extrapolates into the outer half of the cells at the edge of the data.
    it("covers 98% of gdal_contour's vertices", () => {
      const distancesM = measureDistancesM(gdalContours, readFeatures(mapDirectory, 'contour_ft'));

      const coveredCount = distancesM.filter((distanceM) => distanceM < cellSizeM).length;
      expect(coveredCount / distancesM.length).toBeGreaterThan(0.98);
    });
  },
);

describe.skipIf(!hasReferenceData)('a LERC file with NaN as nodata', () => {
  const { getPath, renderRasterTile } = createTestDirectory();

  it('has no elevation in its hole', async () => {
    const holePosition: LonLat = [-105.2944, 39.9753];
    const sourcePath = getReferencePath('geodata/elevation/3dep_13_boulder_nad83_nodata.tif');
    const path = getPath('lerc.tif');
    runProgram('gdalwarp', ['-dstnodata', 'nan', '-co', 'COMPRESS=LERC', sourcePath, path]);

    const tile = await renderRasterTile(
      [{ type: 'elevation', path }],
      locateTile(holePosition, 13),
    );

    expect(decodeElevationM(await decodePixel(tile!, holePosition, 13))).toBeNaN();
  });
});
