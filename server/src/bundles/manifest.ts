import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { BoundingBox } from '@sidehill/core/geodesy';
import {
  BUNDLE_FORMAT_VERSION,
  BUNDLE_LAYER_NAMES,
  type BundleFileReader,
  type BundleManifest,
  getBundleFilePath,
  getBundleTileRange,
} from '@sidehill/core/offline';
import { iterateTiles } from '@sidehill/core/tiles';
import { createAbortedRequestError } from '../http/errors';

/** Reads and hashes every file, which can take minutes, so it stops when `signal` is aborted. */
export async function createBundleManifest(
  readFile: BundleFileReader,
  bbox: BoundingBox,
  signal: AbortSignal,
): Promise<BundleManifest> {
  const files: BundleManifest['files'] = {};
  for (const layer of BUNDLE_LAYER_NAMES) {
    for (const tile of iterateTiles(getBundleTileRange(bbox, layer))) {
      if (signal.aborted) throw createAbortedRequestError();
      const bytes = await readFile(layer, tile);
      if (bytes) {
        files[getBundleFilePath(layer, tile)] = {
          byteCount: bytes.length,
          sha256: hash('sha256', bytes),
        };
      }
      // SQLite reads are synchronous, so other requests run between files.
      await setImmediate();
    }
  }
  return { formatVersion: BUNDLE_FORMAT_VERSION, bbox, files };
}
