import { UnreachableError } from '@sidehill/core/api';
import {
  type BundleFileReader,
  type BundleLayer,
  type BundleManifest,
  type TileIndex,
  fetchBundleFile,
  getBundleFilePath,
  getBundleTileRange,
  BUNDLE_LAYERS,
} from '@sidehill/core/offline';
import { createPlaceIndex, type NameIndex, type Place, placeSchema } from '@sidehill/core/search';
import { createElevationSource, type ElevationSource } from '@sidehill/core/terrain';
import { type BundleStorage, createBundleStorage } from '@/lib/offline/bundleStorage';
import type { OfflineAreaService } from '@/lib/offline/offlineAreaService';
import type { OfflineArea } from '@/lib/offline/tables';
import type { ProfileService } from '@/lib/profile/profileService';
import type { AccountContext } from '@/lib/services/context';
import { decodeJson } from '@/lib/storage/jsonBytes';

/** Elevation, land and place names: from a downloaded area if one covers them, or else the server. */
export interface TerrainService {
  /** Rejects at once with UnreachableError outside the downloaded areas if there is no signal. */
  readFile: BundleFileReader;
  elevation: ElevationSource;
  loadStoredPlaceIndex(): Promise<NameIndex<Place>>;
}

interface Bundle {
  manifest: BundleManifest;
  storage: BundleStorage;
}

export function createTerrainService(
  { connectivity, files, publicApi }: Pick<AccountContext, 'connectivity' | 'files' | 'publicApi'>,
  offlineAreas: OfflineAreaService,
  profile: ProfileService,
): TerrainService {
  // An area object is replaced when it is downloaded again, which drops its entry.
  const bundlesByArea = new WeakMap<OfflineArea, Promise<Bundle | null>>();
  let lastLandFile: { path: string; bytes: Uint8Array<ArrayBuffer> | null } | undefined;

  function openBundle(area: OfflineArea): Promise<Bundle | null> {
    const storage = createBundleStorage(files, area.id);
    const bundle =
      bundlesByArea.get(area) ??
      storage.readManifest().then((manifest) => manifest && { manifest, storage });
    bundlesByArea.set(area, bundle);
    return bundle;
  }

  async function openBundles(): Promise<Bundle[]> {
    if (!profile.store.getState().isPro) return [];
    const bundles = await Promise.all(offlineAreas.store.getState().areas.map(openBundle));
    return bundles.filter((bundle) => bundle !== null);
  }

  async function readFile(layer: BundleLayer, { x, y }: TileIndex): ReturnType<BundleFileReader> {
    const path = getBundleFilePath(layer, { x, y });
    const bundle = (await openBundles()).find(({ manifest }) => {
      const { minX, minY, maxX, maxY } = getBundleTileRange(manifest.bbox, layer);
      return x >= minX && x <= maxX && y >= minY && y <= maxY;
    });
    if (!bundle) return layer === 'land' ? fetchLandFile(path) : fetchFile(path);
    const file = bundle.manifest.files[path];
    return file ? bundle.storage.readFile(file.sha256) : null;
  }

  async function fetchFile(path: string): ReturnType<BundleFileReader> {
    if (!connectivity.store.getState().isOnline) throw new UnreachableError('isOnline is false');
    return fetchBundleFile(publicApi, path);
  }

  /** Keeps the latest file, which a walking user needs again every few metres. */
  async function fetchLandFile(path: string): ReturnType<BundleFileReader> {
    if (lastLandFile?.path !== path) lastLandFile = { path, bytes: await fetchFile(path) };
    return lastLandFile.bytes;
  }

  return {
    readFile,
    elevation: createElevationSource(readFile),
    loadStoredPlaceIndex: async () =>
      createPlaceIndex((await Promise.all((await openBundles()).map(readPlaces))).flat()),
  };
}

async function readPlaces({ manifest, storage }: Bundle): Promise<Place[]> {
  const placeFiles = Object.entries(manifest.files).filter(([path]) =>
    path.startsWith(BUNDLE_LAYERS.places.route),
  );
  const contents = await Promise.all(placeFiles.map(([, { sha256 }]) => storage.readFile(sha256)));
  return contents.flatMap((bytes) => decodeJson(bytes, placeSchema.array()));
}
