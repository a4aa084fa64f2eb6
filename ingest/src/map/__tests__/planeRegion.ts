/** The sources of a small region whose tiles can be predicted exactly. */
import type { BoundingBox, LonLat } from '@sidehill/core/geodesy';
import type { Manifest } from '../manifest';
import { createFeature, createRectangle, type createTestDirectory } from './fixtures';

type TestDirectory = ReturnType<typeof createTestDirectory>;

/** Contains a corner at which four zoom 13 tiles meet, inside HOLE_BOUNDS. */
export const BOUNDS: BoundingBox = [-110.006, 44.988, -109.986, 45.004];
export const HOLE_BOUNDS: BoundingBox = [-109.997, 44.994, -109.993, 44.998];
export const FOREST_BOUNDS: BoundingBox = [-110.004, 44.99, -109.988, 45.002];
export const PEAK_POSITION: LonLat = [-110.002, 45.001];

/** A plane that rises 0.13 m a metre eastward and 0.09 m a metre northward. */
export function getElevationM([lon, lat]: LonLat) {
  return 2400 + (lon + 110) * 10_000 + (lat - 45) * 10_000;
}

function isInHole([lon, lat]: LonLat) {
  const [west, south, east, north] = HOLE_BOUNDS;
  return lon > west && lon < east && lat > south && lat < north;
}

export function writeRasters({ writeRaster }: TestDirectory, bounds: BoundingBox) {
  const grid = { bounds, pixelSizeDeg: 0.0001 };
  const getSample = (position: LonLat) => Math.round(getElevationM(position));
  return [
    writeRaster({
      ...grid,
      type: 'elevation',
      getSamples: (position) => [isInHole(position) ? -9999 : getSample(position)],
    }),
    writeRaster({
      ...grid,
      type: 'imagery',
      getSamples: (position) => [(getSample(position) - 2200) / 2, 120, 60],
    }),
  ].map((source) => ({ ...source, attribution: 'USGS' }));
}

export function writeVectorSources({ writeGeoJson }: TestDirectory): Manifest['sources'] {
  const rings = [FOREST_BOUNDS, HOLE_BOUNDS].flatMap(
    (bounds) => createRectangle(bounds).coordinates,
  );
  const writePeak = (coordinates: LonLat) =>
    writeGeoJson([createFeature({ type: 'Point', coordinates }, { name: 'Crown Butte' })]);
  return [
    {
      type: 'land',
      path: writeGeoJson([createFeature({ type: 'Polygon', coordinates: rings })]),
      class: 'usfs',
      attribution: 'BLM, USGS',
    },
    { type: 'places', path: writePeak(PEAK_POSITION), class: 'peak', nameField: 'name' },
    { type: 'places', path: writePeak([-110.0025, 45.001]), class: 'peak', nameField: 'name' },
  ];
}
