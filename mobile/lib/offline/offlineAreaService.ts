import type { AreaDefinition } from '@sidehill/core/offline';
import type { ProfileService } from '@/lib/profile/profileService';
import type { AccountContext } from '@/lib/services/context';
import { type AreaStore, createAreaStore } from './areaStore';
import { createBundleStorage } from './bundleStorage';
import { deleteAreaData, downloadArea } from './downloadArea';
import { classifyDownloadError } from './downloadError';
import type { OfflineArea } from './tables';

export type NewArea = AreaDefinition & Pick<OfflineArea, 'name' | 'estimatedBytes'>;

/** Downloads areas one at a time, whenever there is a signal and the plan is Pro. */
export interface OfflineAreaService {
  /** Includes the areas that a lapsed plan hides. */
  store: AreaStore['store'];
  addArea(area: NewArea): void;
  retryArea(id: string): void;
  deleteArea(id: string): Promise<void>;
}

interface ActiveDownload {
  areaId: string;
  controller: AbortController;
  result: Promise<void>;
}

export function createOfflineAreaService(
  context: AccountContext,
  profile: ProfileService,
): OfflineAreaService {
  const { adapters, connectivity, addCleanup } = context;
  const areaStore = createAreaStore(context.database);
  const { store, setAreaState } = areaStore;
  let activeDownload: ActiveDownload | null = null;
  let isClosed = false;

  /** Starts the next queued area, or stops the active one if downloading is no longer possible. */
  function updateQueue(): void {
    const canDownload =
      !isClosed && connectivity.store.getState().isOnline && profile.store.getState().isPro;
    if (!canDownload) return activeDownload?.controller.abort();
    const area = store.getState().areas.find(({ state }) => state === 'queued');
    if (activeDownload || !area) return;

    const controller = new AbortController();
    const result = runDownload(area, controller.signal).finally(() => {
      activeDownload = null;
      updateQueue();
    });
    activeDownload = { areaId: area.id, controller, result };
  }

  async function runDownload(area: OfflineArea, signal: AbortSignal): Promise<void> {
    const onProgress = (bytes: number): void =>
      areaStore.setProgress(area.id, {
        bytes,
        progress: Math.min(0.99, bytes / area.estimatedBytes),
      });
    try {
      setAreaState(area.id, 'downloading');
      await downloadArea(context, area, { signal, onProgress });
      setAreaState(area.id, 'ready');
    } catch (error) {
      if (signal.aborted) setAreaState(area.id, 'queued');
      else setAreaState(area.id, 'failed', classifyDownloadError(error));
    }
  }

  function enqueueAreas(shouldEnqueue: (area: OfflineArea) => boolean): void {
    for (const { id } of store.getState().areas.filter(shouldEnqueue)) setAreaState(id, 'queued');
    updateQueue();
  }

  /** A restored phone backup lacks MapLibre's database, and an interrupted deletion the bundle. */
  async function enqueueIncompleteAreas(): Promise<void> {
    const readyAreas = store.getState().areas.filter(({ state }) => state === 'ready');
    const packAreaIds = await adapters.offlinePacks.listAreaIds();
    const isComplete = ({ id }: OfflineArea): boolean =>
      packAreaIds.includes(id) && createBundleStorage(context.files, id).hasManifest();
    enqueueAreas((area) => readyAreas.includes(area) && !isComplete(area));
  }

  async function stopActiveDownload(): Promise<void> {
    activeDownload?.controller.abort();
    await activeDownload?.result;
  }

  addCleanup(connectivity.store.subscribe(updateQueue));
  addCleanup(profile.store.subscribe(updateQueue));
  addCleanup(
    connectivity.subscribeToResume(() => enqueueAreas(({ failure }) => failure === 'interrupted')),
  );
  addCleanup(() => {
    isClosed = true;
    return stopActiveDownload();
  });
  enqueueAreas(({ state }) => state !== 'ready');
  void enqueueIncompleteAreas();

  return {
    store,
    addArea(area) {
      const createdAtMs = adapters.clock.getNowMs();
      areaStore.insertArea({
        ...area,
        id: adapters.createId(),
        createdAtMs,
        state: 'queued',
        failure: null,
        bytes: 0,
        progress: 0,
      });
      updateQueue();
    },
    retryArea: (id) => enqueueAreas((area) => area.id === id),
    async deleteArea(id) {
      areaStore.removeFromList(id);
      if (activeDownload?.areaId === id) await stopActiveDownload();
      await deleteAreaData(context, id);
      // Last, because deleting a row needs free space, and data without a row could never be deleted.
      areaStore.deleteRow(id);
    },
  };
}
