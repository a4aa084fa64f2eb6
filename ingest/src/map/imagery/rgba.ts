/** A pixel is RGBA packed into 32 bits, with red in the lowest byte. It is opaque or NO_DATA. */

export const NO_DATA = 0;
/** The weight that selects only the second pixel in `mixPixels`. */
export const FULL_WEIGHT = 256;

const OPAQUE = 0xff << 24;
const RED_AND_BLUE = 0x00ff00ff;
const GREEN = 0x0000ff00;

export const BLACK = OPAQUE;

export function packPixel(red: number, green: number, blue: number): number {
  return OPAQUE | (blue << 16) | (green << 8) | red;
}

/** True for NO_DATA and for pure black, which many files have as an undeclared collar. */
export function isBlank(pixel: number): boolean {
  return (pixel & ~OPAQUE) === 0;
}

/**
 * Interpolates from `first` to `second` by the integer `weight`, ignoring one that is blank.
 * Red and blue are 16 bits apart, so one multiplication scales both.
 */
export function mixPixels(first: number, second: number, weight: number): number {
  if (isBlank(first)) return second;
  if (isBlank(second)) return first;
  const firstWeight = FULL_WEIGHT - weight;
  const redAndBlue =
    Math.imul(first & RED_AND_BLUE, firstWeight) + Math.imul(second & RED_AND_BLUE, weight);
  const green = Math.imul(first & GREEN, firstWeight) + Math.imul(second & GREEN, weight);
  return (
    OPAQUE | (((redAndBlue + 0x800080) >> 8) & RED_AND_BLUE) | (((green + 0x8000) >> 8) & GREEN)
  );
}
