import { createStore } from 'zustand/vanilla';
import type { Adapters } from '@/lib/services/adapters';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';
import type { BluetoothState } from './bluetooth';

export interface BluetoothAccess {
  /** `unknown` while nothing has acquired Bluetooth, and in the background. */
  store: ReadonlyStore<{ state: BluetoothState }>;
  acquireBluetooth(): Unsubscribe;
  requestPermission(): Promise<void>;
}

export function createBluetoothAccess({
  appActivity,
  bluetooth,
}: Pick<Adapters, 'appActivity' | 'bluetooth'>): BluetoothAccess {
  const store = createStore<{ state: BluetoothState }>(() => ({ state: 'unknown' }));
  let consumerCount = 0;
  let stopWatching: Unsubscribe | null = null;

  const isInUse = (): boolean => consumerCount > 0 && appActivity.isInForeground();

  async function updateWatch(): Promise<void> {
    const hasPermission = await bluetooth.hasPermission();
    if (hasPermission && isInUse()) {
      stopWatching ??= bluetooth.watchState((state) => store.setState({ state }));
    } else {
      stopWatching?.();
      stopWatching = null;
      store.setState({ state: isInUse() ? 'denied' : 'unknown' });
    }
  }

  return {
    store,
    acquireBluetooth() {
      const unsubscribe = appActivity.subscribe(() => void updateWatch());
      consumerCount += 1;
      void updateWatch();
      return () => {
        unsubscribe();
        consumerCount -= 1;
        void updateWatch();
      };
    },
    async requestPermission() {
      await bluetooth.requestPermission();
      await updateWatch();
    },
  };
}
