import { fromByteArray, toByteArray } from 'base64-js';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, type Device, type State } from 'react-native-ble-plx';
import type { Bluetooth, BluetoothState, Peripheral, ScanResult } from './bluetooth';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

export function createBlePlxBluetooth(): Bluetooth {
  let manager: BleManager | undefined;

  /** Constructing the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    async hasPermission() {
      const checks = getRuntimePermissions().map((name) => PermissionsAndroid.check(name));
      return (await Promise.all(checks)).every(Boolean);
    },
    async requestPermission() {
      if (Platform.OS === 'android')
        await PermissionsAndroid.requestMultiple(getRuntimePermissions());
    },
    watchState(listener) {
      return getManager().onStateChange((state) => listener(BLUETOOTH_STATES[state]), true).remove;
    },
    startScan(listener, onError) {
      // Drivers match by name, so the scan has no service filter.
      getManager()
        .startDeviceScan(null, null, (_, device) => {
          if (device) listener(toScanResult(device));
          else onError();
        })
        .catch(onError);
      return () => void getManager().stopDeviceScan().catch(onError);
    },
    getPeripheral: (deviceId) => createPeripheral(getManager(), deviceId),
  };
}

function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  // Before Android 12 (API 31), scanning counts as access to the location.
  return Platform.Version >= 31
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

function toScanResult({ id, localName, name, manufacturerData }: Device): ScanResult {
  const bytes = toByteArray(manufacturerData ?? '');
  return {
    deviceId: id,
    name: localName ?? name ?? '',
    manufacturerId: bytes.length < 2 ? null : new DataView(bytes.buffer).getUint16(0, true),
  };
}

function createPeripheral(manager: BleManager, deviceId: string): Peripheral {
  return {
    async connect({ mtu, timeoutMs }) {
      const device = await manager.connectToDevice(deviceId, {
        requestMTU: mtu,
        timeout: timeoutMs,
      });
      await device.discoverAllServicesAndCharacteristics();
      const services = await device.services();
      const characteristics = await Promise.all(
        services.map((service) => service.characteristics()),
      );
      return characteristics.flat().map(({ serviceUUID, uuid, isNotifiable, isIndicatable }) => ({
        serviceUuid: serviceUUID.toLowerCase(),
        uuid: uuid.toLowerCase(),
        canNotify: isNotifiable || isIndicatable,
      }));
    },
    async disconnect() {
      // The library rejects when there is nothing to cancel, and cannot be asked about an attempt.
      await Promise.allSettled([manager.cancelDeviceConnection(deviceId)]);
    },
    watchDisconnection: (listener) => manager.onDeviceDisconnected(deviceId, listener).remove,
    watchValue({ serviceUuid, uuid }, listener, onError) {
      return manager.monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, (_, update) => {
        if (update) listener(toByteArray(update.value ?? ''));
        else onError();
      }).remove;
    },
    async readValue({ serviceUuid, uuid }) {
      const { value } = await manager.readCharacteristicForDevice(deviceId, serviceUuid, uuid);
      return toByteArray(value ?? '');
    },
    async writeValue({ serviceUuid, uuid }, value) {
      const base64 = fromByteArray(value);
      await manager.writeCharacteristicWithResponseForDevice(deviceId, serviceUuid, uuid, base64);
    },
  };
}
