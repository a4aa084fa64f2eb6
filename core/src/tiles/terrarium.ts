/**
 * The pixel format of the `terrain` tileset: opaque RGB in the Terrarium encoding,
 * `elevationM = red * 256 + green + blue / 256 - 32768`.
 *
 * A renderer draws every pixel as ground, so a pixel with no data holds an elevation that continues
 * the surrounding terrain, and sets the lowest bit of blue (4 mm). Alpha cannot carry that flag:
 * renderers premultiply it, which would turn a transparent pixel into -32768 m.
 */

export const TERRARIUM_CHANNEL_COUNT = 3;

const OFFSET_M = 32_768;
const UNITS_PER_METER = 256;
/** Coarser steps compress better, but show as terraces in the hillshade of level ground. */
const ELEVATION_STEP_M = 1 / 8;
const NO_DATA_BIT = 1;

/** Returns the elevation of each pixel of interleaved `rgb` bytes, and NaN where it has no data. */
export function decodeTerrarium(rgb: Uint8Array): Float32Array {
  const elevationsM = new Float32Array(rgb.length / TERRARIUM_CHANNEL_COUNT);
  for (let index = 0; index < elevationsM.length; index++) {
    const offset = index * TERRARIUM_CHANNEL_COUNT;
    const units = (rgb[offset]! << 16) | (rgb[offset + 1]! << 8) | rgb[offset + 2]!;
    elevationsM[index] = units & NO_DATA_BIT ? NaN : units / UNITS_PER_METER - OFFSET_M;
  }
  return elevationsM;
}

/**
 * Returns interleaved RGB bytes. Where `elevationsM` is NaN, the pixel is flagged as having no data
 * and is drawn at its value in `fillElevationsM`, or at sea level without one.
 */
export function encodeTerrarium(
  elevationsM: Float32Array,
  fillElevationsM?: Float32Array,
): Uint8Array {
  const rgb = new Uint8Array(elevationsM.length * TERRARIUM_CHANNEL_COUNT);
  for (let index = 0; index < elevationsM.length; index++) {
    const hasData = !Number.isNaN(elevationsM[index]);
    const elevationM = hasData ? elevationsM[index]! : (fillElevationsM?.[index] ?? 0);
    const roundedM = Math.round(elevationM / ELEVATION_STEP_M) * ELEVATION_STEP_M;
    const units = ((roundedM + OFFSET_M) * UNITS_PER_METER) | (hasData ? 0 : NO_DATA_BIT);
    const offset = index * TERRARIUM_CHANNEL_COUNT;
    rgb[offset] = units >> 16;
    rgb[offset + 1] = units >> 8;
    rgb[offset + 2] = units;
  }
  return rgb;
}
