import type { Bluetooth, BluetoothState } from '@/lib/rangefinder/bluetooth';
import type { FakePeripheral } from './peripheral';

export interface FakeBluetooth extends Bluetooth {
  addPeripheral(peripheral: FakePeripheral): void;
  setState(state: BluetoothState): void;
  /** With `undetermined`, the next request is granted. */
  setPermission(permission: 'undetermined' | 'granted' | 'denied'): void;
  isScanning(): boolean;
}

/** Each peripheral's name is also its device id. */
export function createFakeBluetooth(peripherals: FakePeripheral[] = []): FakeBluetooth {
  const peripheralsByName = new Map(peripherals.map((peripheral) => [peripheral.name, peripheral]));
  const stateListeners = new Set<(state: BluetoothState) => void>();
  let state: BluetoothState = 'on';
  let permission = 'undetermined';
  let isScanning = false;

  return {
    addPeripheral: (peripheral) => void peripheralsByName.set(peripheral.name, peripheral),
    setState(nextState) {
      state = nextState;
      if (state !== 'on') peripheralsByName.forEach((peripheral) => peripheral.dropConnection());
      for (const listener of stateListeners) listener(state);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    isScanning: () => isScanning,
    hasPermission: () => Promise.resolve(permission === 'granted'),
    requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve();
    },
    watchState(listener) {
      stateListeners.add(listener);
      listener(state);
      return () => stateListeners.delete(listener);
    },
    startScan(listener) {
      isScanning = true;
      for (const [name, peripheral] of peripheralsByName) {
        if (peripheral.isPoweredOn()) listener({ deviceId: name, name, manufacturerId: null });
      }
      return () => (isScanning = false);
    },
    getPeripheral(deviceId) {
      const peripheral = peripheralsByName.get(deviceId);
      if (!peripheral) throw new Error(`No fake peripheral has the deviceId ${deviceId}`);
      return peripheral;
    },
  };
}
