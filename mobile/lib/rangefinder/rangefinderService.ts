import { DRIVER_IDS, DRIVERS } from '@sidehill/core/rangefinder';
import { type NorthReference, northReferenceSchema } from '@sidehill/core/remoteMarker';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountContext } from '@/lib/services/context';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';
import { readJsonItem, writeJsonItem } from '@/lib/storage/keyValueStorage';
import { type BluetoothAccess, createBluetoothAccess } from './bluetoothAccess';
import { type ConnectionStatus, maintainConnection } from './connection';
import type { Measurement } from './measurementStream';
import { createScanner, type FoundDevice, type Scanner } from './scanner';

const STORAGE_KEY = 'rangefinders';
const DISCONNECTED: ConnectionStatus = { state: 'disconnected', batteryPercent: null };

const storedDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  driverId: z.enum(DRIVER_IDS),
  lastSeenAt: z.string(),
  /** The reference of the device's azimuth, which only the user knows. */
  northReference: northReferenceSchema,
});
export type PairedDevice = z.infer<typeof storedDeviceSchema> & ConnectionStatus;

export type MeasurementListener = (measurement: Measurement, device: PairedDevice) => void;

/** Paired devices are connected for as long as a screen has acquired `access`. */
export interface RangefinderService {
  store: ReadonlyStore<{ devices: PairedDevice[] }>;
  access: BluetoothAccess;
  scanner: Scanner;
  pairDevice(device: FoundDevice): void;
  forgetDevice(deviceId: string): void;
  setNorthReference(deviceId: string, northReference: NorthReference): void;
  subscribeToMeasurements(listener: MeasurementListener): Unsubscribe;
}

export async function loadRangefinderService({
  adapters,
  keyValueStorage,
}: Pick<AccountContext, 'adapters' | 'keyValueStorage'>): Promise<RangefinderService> {
  const storedDevices =
    (await readJsonItem(keyValueStorage, STORAGE_KEY, z.array(storedDeviceSchema))) ?? [];
  const store = createStore(() => ({
    devices: storedDevices.map((device) => ({ ...device, ...DISCONNECTED })),
  }));
  const access = createBluetoothAccess(adapters);
  const scanner = createScanner(adapters);
  const connectionsByDeviceId = new Map<string, Unsubscribe>();
  const listeners = new Set<MeasurementListener>();

  const findDevice = (deviceId: string): PairedDevice | undefined =>
    store.getState().devices.find(({ id }) => id === deviceId);
  const getTimestamp = (): string => new Date(adapters.clock.getNowMs()).toISOString();

  function setDevices(devices: PairedDevice[]): void {
    store.setState({ devices });
    void writeJsonItem(keyValueStorage, STORAGE_KEY, devices);
  }

  function updateDevice(deviceId: string, changes: Partial<PairedDevice>): void {
    setDevices(
      store
        .getState()
        .devices.map((device) => (device.id === deviceId ? { ...device, ...changes } : device)),
    );
  }

  function connectDevice({ id, driverId }: PairedDevice): Unsubscribe {
    return maintainConnection({
      peripheral: adapters.bluetooth.getPeripheral(id),
      driver: DRIVERS[driverId],
      clock: adapters.clock,
      onStatus(status) {
        const wasInRange = status.state === 'connected' || findDevice(id)?.state === 'connected';
        updateDevice(id, wasInRange ? { ...status, lastSeenAt: getTimestamp() } : status);
      },
      onMeasurement: (measurement) =>
        listeners.forEach((listener) => listener(measurement, findDevice(id)!)),
    });
  }

  function updateConnections(): void {
    const devices = access.store.getState().state === 'on' ? store.getState().devices : [];
    for (const [deviceId, disconnect] of connectionsByDeviceId) {
      if (devices.some(({ id }) => id === deviceId)) continue;
      connectionsByDeviceId.delete(deviceId);
      disconnect();
    }
    for (const device of devices) {
      if (!connectionsByDeviceId.has(device.id))
        connectionsByDeviceId.set(device.id, connectDevice(device));
    }
  }

  access.store.subscribe(({ state }) => {
    if (state !== 'on') scanner.resetScan();
    updateConnections();
  });

  return {
    store,
    access,
    scanner,
    pairDevice(device) {
      // Many Android phones fail to connect while they scan.
      scanner.resetScan();
      if (findDevice(device.id)) return;
      setDevices([
        ...store.getState().devices,
        { ...device, ...DISCONNECTED, lastSeenAt: getTimestamp(), northReference: 'magnetic' },
      ]);
      updateConnections();
    },
    forgetDevice(deviceId) {
      setDevices(store.getState().devices.filter(({ id }) => id !== deviceId));
      updateConnections();
    },
    setNorthReference: (deviceId, northReference) => updateDevice(deviceId, { northReference }),
    subscribeToMeasurements(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
