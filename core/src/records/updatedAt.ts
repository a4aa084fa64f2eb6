/**
 * Returns the `updatedAt` of a local edit. It is later than `previousUpdatedAt` even if the clock
 * moved back, so the edit wins against the version that it replaces.
 */
export function calculateUpdatedAt(nowMs: number, previousUpdatedAt?: string): string {
  const earliestMs = previousUpdatedAt === undefined ? nowMs : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
