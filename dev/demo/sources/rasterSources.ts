import path from 'node:path';
import type { Manifest } from '@sidehill/ingest/map/manifest';
import { renderImagery } from '../imagery/renderImagery';
import type { Landscape } from '../landscape/generateLandscape';
import { interpolateLinear } from '../landscape/grid';
import type { Georeference } from './georeference';
import { writeGeoTiff } from './geoTiff';

/** Each file is one TIFF strip, which every worker of the tile builder reads whole. */
const IMAGERY_ROWS_PER_FILE = 256;

/** Writes the elevation and imagery files and returns their manifest entries. */
export async function writeRasterSources(
  directory: string,
  landscape: Landscape,
  { bounds, scaleElevationM }: Georeference,
  imagerySizePx: number,
): Promise<Manifest['sources']> {
  const { size, values } = landscape.terrain;
  await writeGeoTiff(path.join(directory, 'elevation.tif'), {
    format: 'float32',
    width: size,
    height: size,
    bounds,
    data: Buffer.from(values.map(scaleElevationM).buffer).swap32(),
  });

  const pixels = await renderImagery(landscape, imagerySizePx);
  const [west, south, east, north] = bounds;
  const getLatitude = (row: number): number => interpolateLinear(north, south, row / imagerySizePx);
  for (let top = 0; top < imagerySizePx; top += IMAGERY_ROWS_PER_FILE) {
    const bottom = Math.min(top + IMAGERY_ROWS_PER_FILE, imagerySizePx);
    await writeGeoTiff(path.join(directory, `imagery-${top}.tif`), {
      format: 'rgb',
      width: imagerySizePx,
      height: bottom - top,
      bounds: [west, getLatitude(bottom), east, getLatitude(top)],
      data: pixels.subarray(3 * imagerySizePx * top, 3 * imagerySizePx * bottom),
    });
  }

  return [
    { type: 'elevation', path: 'elevation.tif' },
    { type: 'imagery', path: 'imagery-*.tif' },
  ];
}
