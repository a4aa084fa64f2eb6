import type { Position } from '@sidehill/core/geodesy';
import {
  decodeTerrarium,
  projectLatitude,
  projectLongitude,
  TERRARIUM_CHANNEL_COUNT,
  TILE_SIZE_PX,
  TILESET_MAX_ZOOMS,
} from '@sidehill/core/tiles';

/** The tileset of a coarse source ends below the maximum zoom. Below this one it is too coarse. */
const MIN_ZOOM = 10;

/** Returns the ground elevation from the finest terrain tile, or null where there is no data. */
export async function fetchElevationM({ lat, lon }: Position): Promise<number | null> {
  for (let zoom = TILESET_MAX_ZOOMS.terrain; zoom >= MIN_ZOOM; zoom--) {
    const x = projectLongitude(lon) * 2 ** zoom;
    const y = projectLatitude(lat) * 2 ** zoom;
    const response = await fetch(`/tiles/terrain/${zoom}/${Math.floor(x)}/${Math.floor(y)}`);
    if (response.ok) return readElevationM(await response.blob(), x % 1, y % 1);
  }
  return null;
}

async function readElevationM(
  png: Blob,
  fractionX: number,
  fractionY: number,
): Promise<number | null> {
  const tile = await createImageBitmap(png, { colorSpaceConversion: 'none' });
  const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
  context.drawImage(
    tile,
    -Math.floor(fractionX * TILE_SIZE_PX),
    -Math.floor(fractionY * TILE_SIZE_PX),
  );
  const { buffer } = context.getImageData(0, 0, 1, 1).data;
  const elevationM = decodeTerrarium(new Uint8Array(buffer, 0, TERRARIUM_CHANNEL_COUNT))[0]!;
  return Number.isNaN(elevationM) ? null : elevationM;
}
