/** Leaves a usable body between the header and the footer on a small phone. */
const MIN_HEIGHT_LIMIT = 350;
const MAX_HEIGHT_FRACTIONS = { collapsed: 0.52, half: 0.52, full: 0.92 };

export type SheetSize = keyof typeof MAX_HEIGHT_FRACTIONS;

export function calculateSheetMaxHeight(size: SheetSize, windowHeight: number): number {
  return Math.max(MIN_HEIGHT_LIMIT, Math.round(windowHeight * MAX_HEIGHT_FRACTIONS[size]));
}
