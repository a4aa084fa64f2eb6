import { buildStyleUrl } from '@sidehill/core/mapStyle';
import { startInterval } from '@sidehill/core/clock';
import type { AccountContext } from '@/lib/services/context';
import { isDiskFullError } from '@/lib/storage/saveFailure';
import { DownloadError } from './downloadError';
import { hasSpaceFor } from './limits';
import type { PackStatus } from './offlinePacks';
import type { OfflineArea } from './tables';

const CHECK_INTERVAL_MS = 2000;
/** Counted in checks, not by the clock, so that time spent suspended is not a stall. */
const STALL_CHECK_COUNT = 30;

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

/** Downloads the area's tiles and glyphs. Rejects on abort, low storage, or 60 s with no progress. */
export async function downloadPack(
  { adapters, apiUrl }: Pick<AccountContext, 'adapters' | 'apiUrl'>,
  { id: areaId, style, bbox, minZoom, maxZoom }: OfflineArea,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const { clock, files, offlinePacks } = adapters;
  let lastResourceCount = 0;
  let idleCheckCount = 0;
  let cancelChecks: (() => void) | undefined;
  let startResult: Promise<void> | undefined;

  try {
    await new Promise<void>((resolve, reject) => {
      function handleStatus({ isComplete, resourceCount, tileCount, byteCount }: PackStatus): void {
        if (resourceCount !== lastResourceCount) idleCheckCount = 0;
        lastResourceCount = resourceCount;
        onProgress(byteCount);
        // MapLibre skips a style that answers 404, and then reports an empty pack as complete.
        if (isComplete && tileCount > 0) resolve();
        else if (isComplete)
          reject(new DownloadError('interrupted', 'The pack completed with tileCount 0'));
      }

      function checkDownload(): void {
        idleCheckCount += 1;
        if (!hasSpaceFor(0, files.getFreeByteCount()))
          reject(new DownloadError('noSpace', 'Free storage fell below the reserve'));
        if (idleCheckCount >= STALL_CHECK_COUNT)
          reject(new DownloadError('interrupted', `resourceCount stalled at ${lastResourceCount}`));
      }

      const handleAbort = (): void => reject(new Error('The download was aborted'));
      if (signal.aborted) return handleAbort();
      signal.addEventListener('abort', handleAbort);
      cancelChecks = startInterval(clock, checkDownload, CHECK_INTERVAL_MS);
      startResult = offlinePacks
        .startDownload(
          { areaId, styleUrl: buildStyleUrl(apiUrl, style), bbox, minZoom, maxZoom },
          { onProgress: handleStatus, onError: (error) => isDiskFullError(error) && reject(error) },
        )
        .catch(reject);
    });
  } finally {
    cancelChecks?.();
    // A pack that is still being created cannot be stopped.
    await startResult;
    await offlinePacks.stopDownload(areaId);
  }
}
