import type { OfflineArea } from './tables';

export const MAX_AREA_COUNT = 20;
export const MAX_TOTAL_BYTES = 4e9;
/** Stays free for markers, tracks and photos, which cannot be downloaded again. */
const MIN_FREE_BYTES = 32 * 2 ** 20;
const SPACE_MARGIN_FRACTION = 0.1;

/** Returns the size of `areas` once all of them are downloaded. */
export function calculateTotalBytes(areas: OfflineArea[]): number {
  return areas.reduce(
    (sum, { state, bytes, estimatedBytes }) =>
      sum + (state === 'ready' ? bytes : Math.max(bytes, estimatedBytes)),
    0,
  );
}

/** Returns the message for the limit that one more area of `addedBytes` would exceed, or null. */
export function findExceededLimit(areas: OfflineArea[], addedBytes: number): string | null {
  if (areas.length >= MAX_AREA_COUNT)
    return `You can keep up to ${MAX_AREA_COUNT} areas. Delete one first.`;
  if (calculateTotalBytes(areas) + addedBytes > MAX_TOTAL_BYTES) {
    return 'Your areas would total more than 4 GB. Choose a smaller area or less detail, or delete one.';
  }
  return null;
}

export function hasSpaceFor(remainingBytes: number, freeBytes: number): boolean {
  return (
    freeBytes >= remainingBytes + Math.max(MIN_FREE_BYTES, remainingBytes * SPACE_MARGIN_FRACTION)
  );
}
