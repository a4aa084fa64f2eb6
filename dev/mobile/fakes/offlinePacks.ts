import { deflateSync } from 'node:zlib';
import type { Clock } from '@sidehill/core/clock';
import axios from 'axios';
import type { Network } from '@/lib/network/network';
import type { OfflinePacks, PackDefinition, PackListeners } from '@/lib/offline/offlinePacks';
import { listResourceUrls, type PackStyle } from '../../testing/packResources';

const CONNECTION_COUNT = 8;
const RETRY_DELAY_MS = 1000;

export interface FakeOfflinePacks extends OfflinePacks {
  /** MapLibre's database: each stored body by URL. A tile that does not exist is stored empty. */
  resources: Map<string, Buffer>;
  requestedUrls: string[];
  /** Returns a status to answer `url` with, `stall` to never answer, or undefined to request it. */
  injectFault: (url: string) => number | 'stall' | undefined;
}

/**
 * Follows MapLibre Native: it downloads the style, all glyph ranges of each font stack, and each
 * source's tiles up to its `maxzoom`. Packs share resources, a 404 is skipped, and any other
 * failure is retried forever.
 */
export function createFakeOfflinePacks(network: Network, clock: Clock): FakeOfflinePacks {
  const http = axios.create({
    adapter: network.httpAdapter,
    responseType: 'arraybuffer',
    validateStatus: null,
  });
  const urlsByAreaId = new Map<string, Set<string>>();
  const controllersByAreaId = new Map<string, AbortController>();

  async function requestResource(url: string): Promise<Buffer> {
    fake.requestedUrls.push(url);
    const fault = fake.injectFault(url);
    if (fault === 'stall') return new Promise(() => undefined);
    const { status, data } = fault
      ? { status: fault, data: Buffer.alloc(0) }
      : await http.get<Buffer>(url);
    if (status === 404) return Buffer.alloc(0);
    if (status >= 300) throw new Error(`HTTP status code ${status}`);
    return data;
  }

  async function runDownload(
    definition: PackDefinition,
    { onProgress, onError }: PackListeners,
    signal: AbortSignal,
  ): Promise<void> {
    const status = { isComplete: false, resourceCount: 0, tileCount: 0, byteCount: 0 };

    async function storeResource(url: string): Promise<void> {
      while (!fake.resources.has(url) && !signal.aborted) {
        try {
          const body = await requestResource(url);
          if (!signal.aborted) fake.resources.set(url, body);
        } catch (error) {
          onError(error as Error);
          await new Promise<void>((resolve) => clock.startTimer(resolve, RETRY_DELAY_MS));
        }
      }
      if (signal.aborted) return;
      urlsByAreaId.get(definition.areaId)?.add(url);
      status.resourceCount += 1;
      status.tileCount += url.includes('/tiles/') ? 1 : 0;
      status.byteCount += measureStoredSize(fake.resources.get(url)!);
      // The native module throttles its events too.
      if (status.resourceCount % 64 === 0) onProgress({ ...status });
    }

    await storeResource(definition.styleUrl);
    const styleJson = fake.resources.get(definition.styleUrl)?.toString();
    const pendingUrls = styleJson
      ? listResourceUrls(JSON.parse(styleJson) as PackStyle, definition).values()
      : [];
    await Promise.all(
      Array.from({ length: CONNECTION_COUNT }, async () => {
        for (const url of pendingUrls) await storeResource(url);
      }),
    );
    if (!signal.aborted) onProgress({ ...status, isComplete: true });
  }

  const fake: FakeOfflinePacks = {
    resources: new Map(),
    requestedUrls: [],
    injectFault: () => undefined,
    startDownload(definition, listeners) {
      const controller = new AbortController();
      controllersByAreaId.get(definition.areaId)?.abort();
      controllersByAreaId.set(definition.areaId, controller);
      if (!urlsByAreaId.has(definition.areaId)) urlsByAreaId.set(definition.areaId, new Set());
      void runDownload(definition, listeners, controller.signal);
      return Promise.resolve();
    },
    stopDownload: (areaId) => Promise.resolve(controllersByAreaId.get(areaId)?.abort()),
    async deletePack(areaId) {
      urlsByAreaId.delete(areaId);
      await Promise.all([fake.clearCache(), fake.stopDownload(areaId)]);
    },
    clearCache() {
      for (const url of fake.resources.keys()) {
        if (![...urlsByAreaId.values()].some((urls) => urls.has(url))) fake.resources.delete(url);
      }
      return Promise.resolve();
    },
    listAreaIds: () => Promise.resolve([...urlsByAreaId.keys()]),
  };
  return fake;
}

/** MapLibre stores a body deflated if that is smaller. */
function measureStoredSize(body: Buffer): number {
  return Math.min(body.length, deflateSync(body).length);
}
