import sharp from 'sharp';
import { createElevationSource } from '..';
import { BUNDLE_LAYERS } from '../../offline';
import { encodeTerrarium, TILE_SIZE_PX, unprojectLatitude, unprojectLongitude } from '../../tiles';

export const ORIGIN = { lat: 45, lon: -110 };
const METERS_PER_DEGREE = { lat: 111_195.08, lon: 78_626.8 };

export function getOffsetPosition(eastM, northM) {
  return {
    lat: ORIGIN.lat + northM / METERS_PER_DEGREE.lat,
    lon: ORIGIN.lon + eastM / METERS_PER_DEGREE.lon,
  };
}

/** Returns a source of real PNG tiles whose elevation is `getElevationM(eastM, northM)` from ORIGIN. */
export function createSyntheticSource(getElevationM) {
  return createElevationSource(async (layer, { x, y }) => {
    const toWorld = (tileIndex, pixelIndex) =>
      (tileIndex + (pixelIndex + 0.5) / TILE_SIZE_PX) / 2 ** BUNDLE_LAYERS[layer].z;
    const pixelIndexes = [...Array(TILE_SIZE_PX).keys()];
    const eastsM = pixelIndexes.map(
      (column) => (unprojectLongitude(toWorld(x, column)) - ORIGIN.lon) * METERS_PER_DEGREE.lon,
    );
    const northsM = pixelIndexes.map(
      (row) => (unprojectLatitude(toWorld(y, row)) - ORIGIN.lat) * METERS_PER_DEGREE.lat,
    );
    const elevationsM = new Float32Array(TILE_SIZE_PX ** 2).map((_, index) =>
      getElevationM(eastsM[index % TILE_SIZE_PX], northsM[Math.floor(index / TILE_SIZE_PX)]),
    );
    const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 };
    return new Uint8Array(
      await sharp(encodeTerrarium(elevationsM), { raw }).png({ compressionLevel: 1 }).toBuffer(),
    );
  });
}
