import { fetchMapInfo, type MapInfo, mapInfoSchema } from '@sidehill/core/mapStyle';
import { createStore } from 'zustand/vanilla';
import type { AccountContext } from '@/lib/services/context';
import type { ReadonlyStore } from '@/lib/services/store';
import { readJsonItem, writeJsonItem } from '@/lib/storage/keyValueStorage';

const STORAGE_KEY = 'map-info';

export interface MapInfoService {
  store: ReadonlyStore<MapInfo>;
}

/** Keeps a copy of the map's credits, which the style that the phone builds does not hold. */
export async function loadMapInfoService({
  publicApi,
  connectivity,
  keyValueStorage,
  addCleanup,
}: Pick<
  AccountContext,
  'publicApi' | 'connectivity' | 'keyValueStorage' | 'addCleanup'
>): Promise<MapInfoService> {
  const storedInfo = await readJsonItem(keyValueStorage, STORAGE_KEY, mapInfoSchema);
  const store = createStore<MapInfo>(() => storedInfo ?? { bounds: null, attributions: {} });
  let isClosed = false;

  async function storeMapInfo(info: MapInfo): Promise<void> {
    if (isClosed) return;
    store.setState(info);
    await writeJsonItem(keyValueStorage, STORAGE_KEY, info);
  }

  /** A failure leaves the stored copy in use. */
  function refreshMapInfo(): void {
    void Promise.allSettled([fetchMapInfo(publicApi).then(storeMapInfo)]);
  }

  addCleanup(connectivity.subscribeToResume(refreshMapInfo));
  addCleanup(() => (isClosed = true));
  refreshMapInfo();
  return { store };
}
