import { createHash } from 'node:crypto';
import type { TilesetName } from '@sidehill/core/tiles';

/** Increment a version when the same input gives different tiles, so that a build redoes them. */
export const FORMAT_VERSIONS: Record<TilesetName, number> = { satellite: 1, terrain: 1, topo: 1 };

/** Returns a hash of `values`, which must be serializable as JSON. */
export function hashInputs(values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, 24);
}

/** Returns a hash that identifies `inputs` and their order. */
export function combineHashes(inputs: { hash: string }[]): string {
  return hashInputs(inputs.map(({ hash }) => hash));
}

/** Returns a hash of everything in a tileset: its tiles and its credits. */
export function hashTileset(
  name: TilesetName,
  inputs: { hash: string; attribution?: string }[],
): string {
  const attributions = inputs.map(({ attribution }) => attribution);
  return hashInputs([FORMAT_VERSIONS[name], combineHashes(inputs), attributions]);
}
