import type { LonLat } from '@sidehill/core/geodesy';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { describe, expect, it } from 'vitest';
import { createTestDirectory } from './__tests__/fixtures';
import { runProgram } from './__tests__/gdal';
import { decodeElevationM, decodePixel, locateTile } from './__tests__/readTilesets';

const POSITION: LonLat = [-105.2944, 39.9753];
/** From gdallocationinfo, on the source file. */
const ELEVATION_M = 2213.883;
const ZOOM = 13;

describe.skipIf(!hasReferenceData)('an elevation file that gdalwarp wrote', () => {
  const { getPath, renderRasterTile } = createTestDirectory();

  async function readWarpedElevationM(name: string, options: string, elevationUnit?: 'meters') {
    const path = getPath(`${name}.tif`);
    const sourcePath = getReferencePath('geodata/elevation/3dep_13_boulder_nad83.tif');
    runProgram('gdalwarp', ['-r', 'bilinear', ...options.split(' '), sourcePath, path]);
    const data = await renderRasterTile(
      [{ type: 'elevation', path, elevationUnit }],
      locateTile(POSITION, ZOOM),
    );
    return data && decodeElevationM(await decodePixel(data, POSITION, ZOOM));
  }

  it.each([
    ['State Plane feet', '-t_srs EPSG:2231'],
    ['State Plane feet with no EPSG code', '-t_srs ESRI:102653'],
    ['State Plane feet as Esri WKT', '-t_srs ESRI:102653 -co GEOTIFF_KEYS_FLAVOR=ESRI_PE'],
    ['Albers', '-t_srs EPSG:5070'],
    ['Albers with no EPSG code', '-t_srs ESRI:102039'],
    ['Web Mercator', '-t_srs EPSG:3857'],
    ['Web Mercator as Esri WKT', '-t_srs ESRI:102100'],
    ['16-bit BigTIFF', '-ot Int16 -co BIGTIFF=YES -co COMPRESS=LZW -co PREDICTOR=2'],
    ['big-endian byte order', '-co ENDIANNESS=BIG'],
  ])('has the reference elevation in %s', async (name, options) => {
    expect(await readWarpedElevationM(name, options, 'meters')).toBeCloseTo(ELEVATION_M, -1);
  });

  it.each([
    ['elevationUnit', '-t_srs EPSG:2231'],
    ['NAD27', '-t_srs EPSG:26713'],
    ['oblique Mercator', '-t_srs EPSG:3078'],
    ['a world file', '-co PROFILE=BASELINE -co TFW=YES'],
    ['a big-endian file with a predictor', '-co ENDIANNESS=BIG -co COMPRESS=LZW -co PREDICTOR=2'],
  ])('is refused with a message that names %s', async (cause, options) => {
    await expect(readWarpedElevationM('refused', `-overwrite ${options}`)).rejects.toThrow(cause);
  });
});
