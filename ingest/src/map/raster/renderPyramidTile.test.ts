import type { BoundingBox, LonLat } from '@sidehill/core/geodesy';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestDirectory, encodeGeoTiff, type TestRaster } from '../__tests__/fixtures';
import { decodeElevationM, decodePixel, locateTile } from '../__tests__/readTilesets';
import { ELEVATION_FORMAT } from '../elevation/elevationFormat';
import type { Manifest } from '../manifest';

const { renderRasterTile, writeFile, writeRaster } = createTestDirectory();

const ZOOM = 13;
/** Both lie within one tile. */
const BOUNDS: BoundingBox = [-110.03, 45.004, -110.01, 45.02];
const INNER_BOUNDS: BoundingBox = [-110.024, 45.009, -110.016, 45.015];
const CENTER: LonLat = [-110.02, 45.012];
const OUTER_POSITION: LonLat = [-110.028, 45.012];

function createRaster(
  type: TestRaster['type'],
  samples: number[],
  overrides: Partial<TestRaster> = {},
): TestRaster {
  return { type, bounds: BOUNDS, pixelSizeDeg: 0.0002, getSamples: () => samples, ...overrides };
}

const writeElevation = (elevation: number, overrides?: Partial<TestRaster>) =>
  writeRaster(createRaster('elevation', [elevation], overrides));
const writeImagery = (color: number[], overrides?: Partial<TestRaster>) =>
  writeRaster(createRaster('imagery', color, overrides));

const renderTile = async (sources: Manifest['sources']) =>
  (await renderRasterTile(sources, locateTile(CENTER, ZOOM)))!;

async function renderPixel(sources: Manifest['sources'], position = CENTER) {
  return decodePixel(await renderTile(sources), position, ZOOM);
}

/** Allows for lossy compression. */
function matchColor(rgb: number[]) {
  return [...rgb.map((value) => expect.closeTo(value, -1)), 255];
}

describe('an elevation tile', () => {
  const fineSurvey = { bounds: INNER_BOUNDS, pixelSizeDeg: 0.0001 };

  it('takes the finer of two overlapping files, in whichever order they are listed', async () => {
    const pixel = await renderPixel([writeElevation(2000), writeElevation(2008, fineSurvey)]);

    expect(decodeElevationM(pixel)).toBe(2008);
  });

  it('takes the coarser file where the finer one has nodata', async () => {
    const emptySurvey = writeElevation(0, { ...fineSurvey, metadata: { GDAL_NODATA: '0' } });

    expect(decodeElevationM(await renderPixel([emptySurvey, writeElevation(2000)]))).toBe(2000);
  });

  it('has no step where two surveys that differ by 8 m meet', async () => {
    const tile = await renderTile([writeElevation(2000), writeElevation(2008, fineSurvey)]);

    const elevationsM = await ELEVATION_FORMAT.decodeTile(tile);
    const steps = elevationsM.filter(
      (elevationM, index) => Math.abs(elevationM - elevationsM[index + 1]!) > 0.5,
    );
    expect(steps).toHaveLength(0);
  });

  it('averages a file that is much finer than the tile', async () => {
    const pixelSizeDeg = 0.00001;
    const furrows = writeElevation(0, {
      bounds: [-110.021, 45.011, -110.019, 45.013],
      pixelSizeDeg,
      getSamples: ([, lat]) => [Math.floor(lat / pixelSizeDeg) % 2 === 0 ? 1990 : 2010],
    });

    expect(Math.abs(decodeElevationM(await renderPixel([furrows])) - 2000)).toBeLessThan(1);
  });

  it('converts the feet that the manifest declares', async () => {
    const source = { ...writeElevation(10_000), type: 'elevation', elevationUnit: 'feet' } as const;

    expect(decodeElevationM(await renderPixel([source]))).toBe(3048);
  });

  it('converts the feet that the file declares', async () => {
    const modelType = [1024, 0, 1, 2];
    const geographicType = [2048, 0, 1, 4326];
    const verticalUnitFoot = [4099, 0, 1, 9002];
    const GeoKeyDirectory = [1, 1, 0, 3, ...modelType, ...geographicType, ...verticalUnitFoot];

    const pixel = await renderPixel([writeElevation(10_000, { metadata: { GeoKeyDirectory } })]);

    expect(decodeElevationM(pixel)).toBe(3048);
  });

  it('rejects elevations that can only be undeclared feet', async () => {
    await expect(renderTile([writeElevation(10_000)])).rejects.toThrow(
      'set "elevationUnit": "feet"',
    );
  });

  it('rejects a file whose missing data is an undeclared 0', async () => {
    const source = writeElevation(0, { getSamples: ([lon]) => [lon < -110.025 ? 2000 : 0] });

    await expect(renderTile([source])).rejects.toThrow('elevation drops from 2000 m to 0');
  });

  it('keeps 0 as sea level below a coastal cliff', async () => {
    const source = writeElevation(0, { getSamples: ([lon]) => [lon < -110.025 ? 150 : 0] });

    expect(decodeElevationM(await renderPixel([source]))).toBe(0);
  });

  it.each([-9999, 32_767, 65_535, 3.4028235e38])(
    'reads an undeclared %d as nodata',
    async (marker) => {
      expect(await renderTile([writeElevation(marker)])).toBeUndefined();
    },
  );

  it('takes the tie point of a PixelIsPoint file as a pixel centre', async () => {
    const slope: Partial<TestRaster> = { getSamples: ([lon]) => [(lon - BOUNDS[0]) * 100_000] };
    const areaPixel = await renderPixel([writeElevation(0, slope)]);

    const pointPixel = await renderPixel([
      writeElevation(0, { ...slope, metadata: { GTRasterTypeGeoKey: 2 } }),
    ]);

    expect(decodeElevationM(pointPixel) - decodeElevationM(areaPixel)).toBeCloseTo(10, 0);
  });
});

describe('an imagery tile', () => {
  it('takes the finer of two overlapping files', async () => {
    const fineFile = writeImagery([40, 160, 60], { bounds: INNER_BOUNDS, pixelSizeDeg: 0.0001 });

    expect(await renderPixel([writeImagery([200, 50, 50]), fineFile])).toEqual(
      matchColor([40, 160, 60]),
    );
  });

  it('takes the first listed of two equally fine files', async () => {
    const pixel = await renderPixel([writeImagery([200, 50, 50]), writeImagery([40, 160, 60])]);

    expect(pixel).toEqual(matchColor([200, 50, 50]));
  });

  it('stays opaque where an infrared fourth band is 0', async () => {
    expect(await renderPixel([writeImagery([30, 60, 90, 0])])).toEqual(matchColor([30, 60, 90]));
  });

  it('shows the next file through a nodata collar', async () => {
    const collar = writeImagery([0, 0, 0], { metadata: { GDAL_NODATA: '0' } });

    expect(await renderPixel([collar, writeImagery([40, 160, 60])])).toEqual(
      matchColor([40, 160, 60]),
    );
  });

  it.each([0.0002, 0.0004])(
    'shows a file of pixel size %d through an undeclared black collar',
    async (pixelSizeDeg) => {
      const sources = [writeImagery([0, 0, 0]), writeImagery([40, 160, 60], { pixelSizeDeg })];

      expect(await renderPixel(sources)).toEqual(matchColor([40, 160, 60]));
    },
  );

  it('keeps black that no other file covers', async () => {
    expect(await renderPixel([writeImagery([0, 0, 0])])).toEqual(matchColor([0, 0, 0]));
  });

  it('is transparent outside the files', async () => {
    const [, , , alpha] = await renderPixel(
      [writeImagery([90, 90, 90], { bounds: INNER_BOUNDS })],
      OUTER_POSITION,
    );

    expect(alpha).toBe(0);
  });

  it('shows a single band as gray', async () => {
    expect(await renderPixel([writeImagery([120])])).toEqual(matchColor([120, 120, 120]));
  });
});

describe('a bad raster file', () => {
  const encodeElevation = (overrides?: Partial<TestRaster>) =>
    encodeGeoTiff(createRaster('elevation', [2000], overrides));
  const encodeDirectoryCycle = () => {
    const bytes = Buffer.from(encodeElevation());
    const offset = bytes.readUInt32BE(4);
    bytes.writeUInt32BE(offset, offset + 2 + 12 * bytes.readUInt16BE(offset));
    return bytes;
  };
  const encodePhoto = () =>
    sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .tiff()
      .toBuffer();

  it.each([
    ['not a readable TIFF file', () => '<html>Access denied</html>'],
    ['the file is truncated', () => encodeElevation().subarray(0, 5000)],
    ['the file is not georeferenced', encodePhoto],
    [
      'coordinate system code 1234 is not supported',
      () => encodeElevation({ metadata: { GeographicTypeGeoKey: 1234 } }),
    ],
    [
      'the NAD27 datum is not supported',
      () => encodeElevation({ metadata: { GeographicTypeGeoKey: 4267 } }),
    ],
    [
      'the pixel size (0.00011 m) must be between',
      () => encodeElevation({ metadata: { ModelPixelScale: [0.0002, 1e-9, 0] } }),
    ],
    ['the file has over 64 images', encodeDirectoryCycle],
    ['elevation must have 1 band, not 3', () => encodeGeoTiff(createRaster('imagery', [1, 2, 3]))],
  ])('is named with the cause: %s', async (cause, createContents) => {
    const filePath = writeFile('bad.tif', await createContents());

    await expect(renderTile([{ type: 'elevation', path: filePath }])).rejects.toThrow(
      `${filePath}: ${cause}`,
    );
  });
});
