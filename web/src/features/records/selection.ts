/** Returns `keys` without `key` if it holds it, and with it otherwise. */
export function toggleKey(keys: ReadonlySet<string>, key: string): string[] {
  return keys.has(key) ? [...keys].filter((other) => other !== key) : [...keys, key];
}

/** Returns the keys of the rows between two indexes, inclusive, in either order. */
export function getKeysInRange(
  rows: readonly { key: string }[],
  fromIndex: number,
  toIndex: number,
): string[] {
  return rows
    .slice(Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex) + 1)
    .map(({ key }) => key);
}
