import type { CharacteristicAddress } from '@sidehill/core/rangefinder';
import type { Characteristic, Peripheral } from '@/lib/rangefinder/bluetooth';

const ATT_HEADER_LENGTH = 3;
const BATTERY_LEVEL: Characteristic = {
  serviceUuid: '0000180f-0000-1000-8000-00805f9b34fb',
  uuid: '00002a19-0000-1000-8000-00805f9b34fb',
  canNotify: false,
};

export interface FakePeripheralOptions {
  name: string;
  notifyCharacteristic: CharacteristicAddress;
  /** Without it, the device has no battery service. */
  batteryPercent?: number;
  onWrite?: (value: Uint8Array) => void;
}

export interface FakePeripheral extends Peripheral {
  name: string;
  isConnected(): boolean;
  isPoweredOn(): boolean;
  setPoweredOn(isPoweredOn: boolean): void;
  /** Ends the connection from the device's side. */
  dropConnection(): void;
  /** Truncates `value` to fit the MTU, as Android does. */
  sendNotification(value: Uint8Array): void;
}

export function createFakePeripheral(options: FakePeripheralOptions): FakePeripheral {
  const { name, notifyCharacteristic, batteryPercent, onWrite } = options;
  const characteristics = [{ ...notifyCharacteristic, canNotify: true }];
  if (batteryPercent !== undefined) characteristics.push(BATTERY_LEVEL);
  const valueListeners = new Set<(value: Uint8Array) => void>();
  const disconnectionListeners = new Set<() => void>();
  let isPoweredOn = true;
  let connection: { mtu: number } | null = null;

  function dropConnection(): void {
    connection = null;
    for (const listener of disconnectionListeners) listener();
  }

  return {
    name,
    dropConnection,
    isConnected: () => connection !== null,
    isPoweredOn: () => isPoweredOn,
    setPoweredOn(value) {
      isPoweredOn = value;
      if (!isPoweredOn) dropConnection();
    },
    sendNotification(value) {
      if (!connection) return;
      const payload = value.slice(0, connection.mtu - ATT_HEADER_LENGTH);
      for (const listener of valueListeners) listener(payload);
    },
    connect({ mtu }) {
      if (!isPoweredOn) return Promise.reject(new Error(`The connection to ${name} timed out`));
      connection = { mtu };
      return Promise.resolve(characteristics);
    },
    disconnect: () => Promise.resolve(dropConnection()),
    watchDisconnection(listener) {
      disconnectionListeners.add(listener);
      return () => disconnectionListeners.delete(listener);
    },
    watchValue(_characteristic, listener) {
      valueListeners.add(listener);
      return () => valueListeners.delete(listener);
    },
    readValue: () => Promise.resolve(Uint8Array.of(batteryPercent ?? 0)),
    writeValue: (_characteristic, value) =>
      Promise.resolve(value).then((bytes) => onWrite?.(bytes)),
  };
}
