/** The offline bundle: the data of an area that JavaScript reads, beside MapLibre's pack. */
import { z } from 'zod';
import { type ApiClient, ApiError } from '../api';
import { type BoundingBox, calculateDestination } from '../geodesy';
import { getTileRange, type TileCoordinates, type TileRange } from '../tiles';

export const BUNDLE_FORMAT_VERSION = 1;
/** The server hashes every file of the largest area within this time. */
const MANIFEST_TIMEOUT_MS = 300_000;
const FILE_TIMEOUT_MS = 60_000;

/**
 * Each layer has one file per tile at zoom `z`, up to `marginM` beyond the area. The margins let a
 * viewshed and a horizon be calculated anywhere inside it.
 */
export const BUNDLE_LAYERS = {
  /** About 7 m a pixel. */
  fineElevation: { route: '/tiles/terrain/13', z: 13, marginM: 3000 },
  /** About 27 m a pixel. */
  coarseElevation: { route: '/tiles/terrain/11', z: 11, marginM: 8000 },
  land: { route: '/offline/land', z: 11, marginM: 0 },
  places: { route: '/offline/places', z: 9, marginM: 0 },
} as const;
export type BundleLayer = keyof typeof BUNDLE_LAYERS;
export const BUNDLE_LAYER_NAMES = Object.keys(BUNDLE_LAYERS) as BundleLayer[];

export type TileIndex = Pick<TileCoordinates, 'x' | 'y'>;

/** Resolves with a file of `layer`, or with null where there is no data. */
export type BundleFileReader = (
  layer: BundleLayer,
  tile: TileIndex,
) => Promise<Uint8Array<ArrayBuffer> | null>;

export const bundleManifestSchema = z.object({
  formatVersion: z.literal(BUNDLE_FORMAT_VERSION),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** By API path. A tile with no data has no entry. */
  files: z.record(
    z.string().regex(/^\/\w/),
    z.object({ byteCount: z.int(), sha256: z.hash('sha256') }),
  ),
});
export type BundleManifest = z.infer<typeof bundleManifestSchema>;

export function getBundleFilePath(layer: BundleLayer, { x, y }: TileIndex): string {
  return `${BUNDLE_LAYERS[layer].route}/${x}/${y}`;
}

export function getBundleTileRange(
  [west, south, east, north]: BoundingBox,
  layer: BundleLayer,
): TileRange {
  const { z: zoom, marginM } = BUNDLE_LAYERS[layer];
  const origin = { lat: Math.max(north, -south), lon: 0 };
  const lonMargin = calculateDestination(origin, marginM, 90).lon;
  const latMargin = origin.lat - calculateDestination(origin, marginM, 180).lat;
  return getTileRange(
    [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin],
    zoom,
  );
}

export function fetchBundleManifest(
  api: ApiClient,
  bbox: BoundingBox,
  signal?: AbortSignal,
): Promise<BundleManifest> {
  return api.sendRequest({
    method: 'GET',
    path: '/offline/bundle',
    query: { bbox: bbox.join(',') },
    responseSchema: bundleManifestSchema,
    timeoutMs: MANIFEST_TIMEOUT_MS,
    signal,
  });
}

/** No bundle file starts with `<`, as a captive portal's page does. */
const fileBytesSchema = z
  .custom<ArrayBuffer>()
  .transform((buffer) => new Uint8Array(buffer))
  .refine((bytes) => bytes[0] !== '<'.charCodeAt(0));

/**
 * Resolves with null where the server has no data.
 * @param options.sha256 makes the URL unique, so that no cache answers with an older version.
 */
export async function fetchBundleFile(
  api: ApiClient,
  path: string,
  { sha256, signal }: { sha256?: string; signal?: AbortSignal } = {},
): Promise<Uint8Array<ArrayBuffer> | null> {
  try {
    return await api.sendRequest({
      method: 'GET',
      path,
      query: { sha256 },
      responseType: 'arraybuffer',
      responseSchema: fileBytesSchema,
      timeoutMs: FILE_TIMEOUT_MS,
      signal,
    });
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}
