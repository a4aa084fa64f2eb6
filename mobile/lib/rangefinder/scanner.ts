import { type DriverId, DRIVERS, findDriverId } from '@sidehill/core/rangefinder';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '@/lib/services/adapters';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';
import type { ScanResult } from './bluetooth';

const SCAN_DURATION_MS = 20_000;

export interface FoundDevice {
  id: string;
  name: string;
  driverId: DriverId;
}

export interface ScanState {
  status: 'idle' | 'scanning' | 'finished' | 'failed';
  /** The supported rangefinders that the scan has found. */
  foundDevices: FoundDevice[];
}

export interface Scanner {
  store: ReadonlyStore<ScanState>;
  startScan(): void;
  /** Stops any scan and discards its results. */
  resetScan(): void;
}

const IDLE_STATE: ScanState = { status: 'idle', foundDevices: [] };

export function createScanner({
  bluetooth,
  clock,
}: Pick<Adapters, 'bluetooth' | 'clock'>): Scanner {
  const store = createStore(() => IDLE_STATE);
  const cleanups: Unsubscribe[] = [];

  function stopScan(changes: Partial<ScanState>): void {
    for (const cleanup of cleanups.splice(0)) cleanup();
    store.setState(changes);
  }

  function handleResult(result: ScanResult): void {
    const driverId = findDriverId(result);
    const { foundDevices } = store.getState();
    if (!driverId || foundDevices.some(({ id }) => id === result.deviceId)) return;
    const name = result.name || `${DRIVERS[driverId].vendor} rangefinder`;
    store.setState({ foundDevices: [...foundDevices, { id: result.deviceId, name, driverId }] });
  }

  return {
    store,
    startScan() {
      stopScan({ status: 'scanning', foundDevices: [] });
      cleanups.push(
        clock.startTimer(() => stopScan({ status: 'finished' }), SCAN_DURATION_MS),
        bluetooth.startScan(handleResult, () => stopScan({ status: 'failed' })),
      );
    },
    resetScan: () => stopScan(IDLE_STATE),
  };
}
