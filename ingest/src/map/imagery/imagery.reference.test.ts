import type { LonLat } from '@sidehill/core/geodesy';
import { projectLatitude, projectLongitude, TILE_SIZE_PX } from '@sidehill/core/tiles';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTestDirectory } from '../__tests__/fixtures';
import { hasGdalVersion, readGdalValues, runProgram, warpTileWithGdal } from '../__tests__/gdal';
import { locateTile, readColor, readTileAt, readTiles } from '../__tests__/readTilesets';

const ZONE_18_PATH = getReferencePath('geodata/imagery/m_3607717_sw_18_1_20160620_subset.tif');
const ZONE_17_PATH = getReferencePath('geodata/imagery/m_3607824_se_17_1_20160620_subset.tif');
const ZONE_18_POSITION: LonLat = [-78.0017, 36.622];
const ZONE_17_POSITION: LonLat = [-77.9985, 36.622];
const TOP_ZOOM = 16;
/** WebP alone gives a mean difference of about 4 levels, and a shift of one pixel about 8. */
const MAX_MEAN_DIFFERENCE = 5;

/** Compares the colors of the pixels that are opaque in `expectedPixels`, and all opacities. */
async function compareTile(data: Uint8Array, expectedPixels: Buffer) {
  const pixels = await sharp(data).ensureAlpha().raw().toBuffer();
  let differenceSum = 0;
  let sampleCount = 0;
  let opacityMismatchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels[offset + 3] !== expectedPixels[offset + 3]) opacityMismatchCount++;
    if (expectedPixels[offset + 3] === 0) continue;
    for (let index = offset; index < offset + 3; index++, sampleCount++) {
      differenceSum += Math.abs(pixels[index]! - expectedPixels[index]!);
    }
  }
  return { meanDifference: differenceSum / sampleCount, opacityMismatchCount };
}

describe.skipIf(!hasReferenceData)('four-band NAIP', () => {
  const { buildSources, getPath, renderRasterTile } = createTestDirectory();
  let mapDirectory: string;

  function convertFile(command: string, filePath: string) {
    const [program, ...options] = command.split(' ');
    const outputPath = getPath(`${crypto.randomUUID()}.tif`);
    runProgram(program!, [...options, filePath, outputPath]);
    return outputPath;
  }
  const removeInfrared = (filePath: string) =>
    convertFile('gdal_translate -b 1 -b 2 -b 3', filePath);

  beforeAll(async () => {
    mapDirectory = await buildSources([
      { type: 'imagery', path: getReferencePath('geodata/imagery/*.tif') },
    ]);
  });

  it.each([
    [ZONE_18_POSITION, [111, 134, 108]],
    [ZONE_17_POSITION, [80, 93, 83]],
  ])('has the reference color at %j', async (position, expectedColor) => {
    const color = await readColor(mapDirectory, position, TOP_ZOOM);

    const differences = expectedColor.map((value, band) => Math.abs(color[band]! - value));
    expect(Math.max(...differences)).toBeLessThan(15);
  });

  it('has the reference color when GDAL reads the MBTiles file', ({ skip }) => {
    skip(!hasGdalVersion('3.13'), 'needs GDAL 3.13 or later, for 512 px WebP tiles');

    const [color] = readGdalValues(`${mapDirectory}/satellite.mbtiles`, [ZONE_18_POSITION]);

    const differences = [111, 134, 108].map((value, band) => Math.abs(color![band]! - value));
    expect(Math.max(...differences)).toBeLessThan(15);
  });

  it.each([
    [18, ZONE_18_PATH, ZONE_18_POSITION],
    [17, ZONE_17_PATH, ZONE_17_POSITION],
  ])('places the file of UTM zone %d where gdalwarp does', async (_, filePath, position) => {
    const tile = readTileAt(mapDirectory, 'satellite', position, TOP_ZOOM)!;

    const { meanDifference } = await compareTile(
      tile.data,
      await warpTileWithGdal(removeInfrared(filePath), tile),
    );

    expect(meanDifference).toBeLessThan(MAX_MEAN_DIFFERENCE);
  });

  it.each([16, 15, 14, 12])(
    'joins the two UTM zones with no gap or dark line at zoom %d',
    async (zoom) => {
      const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
      const [left, right] = [-78.0008, -77.9992].map((lon) => projectLongitude(lon) * worldSizePx);
      const [top, bottom] = [36.623, 36.621].map((lat) => projectLatitude(lat) * worldSizePx);
      const joinPixels = [];

      for (const { x, y, data } of readTiles(mapDirectory, 'satellite', zoom)) {
        const pixels = await sharp(data).ensureAlpha().raw().toBuffer();
        for (let index = 0; index < TILE_SIZE_PX ** 2; index++) {
          const column = x * TILE_SIZE_PX + (index % TILE_SIZE_PX);
          const row = y * TILE_SIZE_PX + Math.floor(index / TILE_SIZE_PX);
          if (column < left! || column > right! || row < top! || row > bottom!) continue;
          joinPixels.push({ green: pixels[4 * index + 1]!, alpha: pixels[4 * index + 3]! });
        }
      }

      expect(joinPixels.length).toBeGreaterThan(100);
      expect(joinPixels.filter(({ green, alpha }) => alpha < 255 || green < 20)).toEqual([]);
    },
  );

  it.each([
    ['LZW with a predictor', 'gdal_translate -co COMPRESS=LZW -co PREDICTOR=2'],
    [
      'band-interleaved Deflate',
      'gdal_translate -co COMPRESS=DEFLATE -co INTERLEAVE=BAND -co TILED=YES',
    ],
    ['ZSTD BigTIFF', 'gdal_translate -co COMPRESS=ZSTD -co BIGTIFF=YES'],
    ['LERC', 'gdal_translate -co COMPRESS=LERC'],
    ['RGB JPEG', 'gdal_translate -co COMPRESS=JPEG -co JPEG_QUALITY=95'],
    ['a masked YCbCr JPEG COG', 'gdalwarp -t_srs EPSG:5070 -dstalpha -of COG -co COMPRESS=JPEG'],
    ['a WebP COG with alpha', 'gdalwarp -t_srs EPSG:3857 -dstalpha -of COG -co COMPRESS=WEBP'],
    ['State Plane feet with nodata', 'gdalwarp -t_srs EPSG:2284 -dstnodata 0'],
  ])('agrees with gdalwarp when it is stored as %s', async (_, command) => {
    const filePath = convertFile(command, removeInfrared(ZONE_18_PATH));
    const tile = locateTile(ZONE_18_POSITION, TOP_ZOOM);

    const data = await renderRasterTile([{ type: 'imagery', path: filePath }], tile);

    const { meanDifference, opacityMismatchCount } = await compareTile(
      data!,
      await warpTileWithGdal(filePath, tile),
    );
    expect(meanDifference).toBeLessThan(MAX_MEAN_DIFFERENCE);
    expect(opacityMismatchCount).toBeLessThan(20);
  });

  it('agrees with gdalwarp when all four bands are JPEG-compressed', async () => {
    const filePath = convertFile('gdal_translate -co COMPRESS=JPEG -co TILED=YES', ZONE_18_PATH);
    const tile = locateTile(ZONE_18_POSITION, TOP_ZOOM);

    const data = await renderRasterTile([{ type: 'imagery', path: filePath }], tile);

    const { meanDifference } = await compareTile(
      data!,
      await warpTileWithGdal(removeInfrared(filePath), tile),
    );
    expect(meanDifference).toBeLessThan(MAX_MEAN_DIFFERENCE);
  });
});
