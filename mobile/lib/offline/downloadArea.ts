import { buildGlyphUrlTemplate, buildTileUrlTemplate } from '@sidehill/core/mapStyle';
import { type MapStyleName, STYLE_TILESETS } from '@sidehill/core/tiles';
import { z } from 'zod';
import type { AccountContext } from '@/lib/services/context';
import { createBundleStorage } from './bundleStorage';
import { downloadBundle } from './downloadBundle';
import { DownloadError } from './downloadError';
import { type DownloadOptions, downloadPack } from './downloadPack';
import { hasSpaceFor } from './limits';
import type { OfflineArea } from './tables';

const publishedStyleSchema = z.object({
  glyphs: z.string(),
  sources: z.record(z.string(), z.object({ tiles: z.array(z.string()) })),
});

export type DownloadContext = Pick<AccountContext, 'adapters' | 'apiUrl' | 'files' | 'publicApi'>;

/** Downloads whatever the phone still lacks of `area`, and resolves when all of it is stored. */
export async function downloadArea(
  context: DownloadContext,
  area: OfflineArea,
  options: DownloadOptions,
): Promise<void> {
  const remainingBytes = Math.max(0, area.estimatedBytes - area.bytes);
  if (!hasSpaceFor(remainingBytes, context.files.getFreeByteCount())) {
    throw new DownloadError(
      'noSpace',
      `remainingBytes (${remainingBytes}) exceeds the free storage`,
    );
  }
  await assertMatchingUrlTemplates(context, area.style, options.signal);
  const bundleByteCount = await downloadBundle(context, area, options);
  await downloadPack(context, area, {
    ...options,
    onProgress: (packByteCount) => options.onProgress(bundleByteCount + packByteCount),
  });
}

/** Deletes everything that `downloadArea` stored. */
export async function deleteAreaData(
  { adapters, files }: DownloadContext,
  areaId: string,
): Promise<void> {
  createBundleStorage(files, areaId).deleteBundle();
  await adapters.offlinePacks.deletePack(areaId);
}

/**
 * A pack stores resources under the URLs in the server's style, and the map looks them up by the
 * URLs in the phone's own style. If the two differed, a finished area would be blank offline.
 */
async function assertMatchingUrlTemplates(
  { publicApi, apiUrl }: DownloadContext,
  styleName: MapStyleName,
  signal: AbortSignal,
): Promise<void> {
  const { glyphs, sources } = await publicApi.sendRequest({
    method: 'GET',
    path: `/styles/${styleName}.json`,
    responseSchema: publishedStyleSchema,
    signal,
  });
  const isMatch =
    glyphs === buildGlyphUrlTemplate(apiUrl) &&
    STYLE_TILESETS[styleName].every(
      (name) => sources[name]?.tiles[0] === buildTileUrlTemplate(apiUrl, name),
    );
  if (!isMatch)
    throw new DownloadError(
      'incompatibleServer',
      `The published URL templates differ from those of apiUrl (${apiUrl})`,
    );
}
