import { fetchBundleFile, fetchBundleManifest } from '@sidehill/core/offline';
import type { AccountContext } from '@/lib/services/context';
import { createBundleStorage } from './bundleStorage';
import { DownloadError } from './downloadError';
import type { DownloadOptions } from './downloadPack';
import type { OfflineArea } from './tables';

const CONNECTION_COUNT = 4;

/** Downloads, verifies and switches to the area's bundle, and resolves with its size in bytes. */
export async function downloadBundle(
  { adapters, files, publicApi }: Pick<AccountContext, 'adapters' | 'files' | 'publicApi'>,
  area: OfflineArea,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  const storage = createBundleStorage(files, area.id);
  const manifest = await fetchBundleManifest(publicApi, area.bbox, signal);
  const pendingFiles = Object.entries(manifest.files);
  let storedByteCount = 0;

  async function downloadFile(path: string, sha256: string): Promise<void> {
    const bytes = await fetchBundleFile(publicApi, path, { sha256, signal });
    if (!bytes || (await adapters.calculateSha256(bytes)) !== sha256) {
      throw new DownloadError('interrupted', `A bundle file does not match its sha256 (${sha256})`);
    }
    await storage.stageFile(sha256, bytes);
  }

  async function downloadPendingFiles(): Promise<void> {
    for (let file = pendingFiles.pop(); file; file = pendingFiles.pop()) {
      const [path, { sha256, byteCount }] = file;
      if (!storage.hasFile(sha256)) await downloadFile(path, sha256);
      storedByteCount += byteCount;
      onProgress(storedByteCount);
    }
  }

  const workers = Array.from({ length: CONNECTION_COUNT }, downloadPendingFiles);
  try {
    await Promise.all(workers);
  } finally {
    // After a failure, no other worker may still be writing when the area is retried or deleted.
    pendingFiles.length = 0;
    await Promise.allSettled(workers);
  }
  await storage.commitManifest(manifest);
  return storedByteCount;
}
