import type { Advertisement, CharacteristicAddress } from '@sidehill/core/rangefinder';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export interface ScanResult extends Advertisement {
  deviceId: string;
}

export interface Characteristic extends CharacteristicAddress {
  /** True for notifications and indications alike. */
  canNotify: boolean;
}

/** A Bluetooth LE device, which may be out of range. */
export interface Peripheral {
  /** Connects, requests `mtu` where the platform does not negotiate it, and discovers services. */
  connect(options: { mtu: number; timeoutMs: number }): Promise<Characteristic[]>;
  /** Ends the connection or the attempt, if there is one. */
  disconnect(): Promise<void>;
  watchDisconnection(listener: () => void): () => void;
  watchValue(
    characteristic: CharacteristicAddress,
    listener: (value: Uint8Array) => void,
    onError: () => void,
  ): () => void;
  readValue(characteristic: CharacteristicAddress): Promise<Uint8Array>;
  /** Writes with response. */
  writeValue(characteristic: CharacteristicAddress, value: Uint8Array): Promise<void>;
}

/** Each `watch` function and `startScan` return the function that stops them. */
export interface Bluetooth {
  /** Always true on iOS, which prompts in `watchState` and reports a refusal there. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  /** Calls `listener` with the current state and on each change. */
  watchState(listener: (state: BluetoothState) => void): () => void;
  startScan(listener: (result: ScanResult) => void, onError: () => void): () => void;
  getPeripheral(deviceId: string): Peripheral;
}
