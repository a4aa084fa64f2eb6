import { type BundleManifest, bundleManifestSchema } from '@sidehill/core/offline';
import type { FileStorage } from '@/lib/storage/fileStorage';
import { decodeJson, encodeJson } from '@/lib/storage/jsonBytes';

const MANIFEST_FILE_NAME = 'manifest.json';

/**
 * One area's bundle on disk. Files are named by their checksum and stored only after they are
 * verified, so a new version is staged beside the old one, and writing the manifest switches to it.
 */
export interface BundleStorage {
  /** Resolves with null if the manifest is absent or corrupt. */
  readManifest(): Promise<BundleManifest | null>;
  /** Switches to `manifest`, and deletes the files that it does not list. */
  commitManifest(manifest: BundleManifest): Promise<void>;
  hasManifest(): boolean;
  hasFile(sha256: string): boolean;
  readFile(sha256: string): Promise<Uint8Array<ArrayBuffer>>;
  stageFile(sha256: string, bytes: Uint8Array): Promise<void>;
  deleteBundle(): void;
}

export function createBundleStorage(files: FileStorage, areaId: string): BundleStorage {
  const directory = `bundles/${areaId}`;
  const getPath = (fileName: string): string => `${directory}/${fileName}`;
  const manifestPath = getPath(MANIFEST_FILE_NAME);

  return {
    readManifest: () =>
      files
        .readBytes(manifestPath)
        .then((bytes) => decodeJson(bytes, bundleManifestSchema))
        .catch(() => null),
    async commitManifest(manifest) {
      await files.writeBytes(manifestPath, encodeJson(manifest));
      const keptNames = new Set(Object.values(manifest.files).map(({ sha256 }) => sha256)).add(
        MANIFEST_FILE_NAME,
      );
      for (const fileName of files.listDirectory(directory)) {
        if (!keptNames.has(fileName)) files.deletePath(getPath(fileName));
      }
    },
    hasManifest: () => files.hasFile(manifestPath),
    hasFile: (sha256) => files.hasFile(getPath(sha256)),
    readFile: (sha256) => files.readBytes(getPath(sha256)),
    stageFile: (sha256, bytes) => files.writeBytes(getPath(sha256), bytes),
    deleteBundle: () => files.deletePath(directory),
  };
}
