/** Runs the adapter on react-native-ble-plx's own JavaScript, with only its native module faked. */
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const DEVICE = { id: 'AA:BB' };
const CHARACTERISTIC = { serviceUuid: 'ffe0', uuid: 'ffe1' };

const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  startDeviceScan: jest.fn(async () => undefined),
  isDeviceConnected: jest.fn(async () => false),
  connectToDevice: jest.fn(async () => DEVICE),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => DEVICE),
  servicesForDevice: jest.fn(async () => [{ id: 1, uuid: 'FFE0' }]),
  characteristicsForService: jest.fn(async () => [
    { serviceUUID: 'FFE0', uuid: 'FFE1', isNotifiable: false, isIndicatable: true },
  ]),
  monitorCharacteristicForDevice: jest.fn(() => new Promise(() => undefined)),
  writeCharacteristicForDevice: jest.fn(async () => ({})),
};
// The library reads its native module when it is loaded.
NativeModules.BlePlx = nativeModule;
const { createBlePlxBluetooth } = require('@/lib/rangefinder/blePlxBluetooth');

const getPeripheral = () => createBlePlxBluetooth().getPeripheral(DEVICE.id);

it('reads the name and the little-endian manufacturer id of an advertisement', () => {
  const listener = jest.fn();
  createBlePlxBluetooth().startScan(listener, jest.fn());

  DeviceEventEmitter.emit('ScanEvent', [
    null,
    { ...DEVICE, name: 'Terrapin', manufacturerData: 'jAQB' },
  ]);

  expect(listener).toHaveBeenCalledWith({
    deviceId: 'AA:BB',
    name: 'Terrapin',
    manufacturerId: 1164,
  });
});

it('requests the MTU when it connects', async () => {
  await getPeripheral().connect({ mtu: 185, timeoutMs: 1000 });

  expect(nativeModule.connectToDevice).toHaveBeenCalledWith('AA:BB', {
    requestMTU: 185,
    timeout: 1000,
  });
});

it('lists an indicating characteristic as notifying, in lower case', async () => {
  const characteristics = await getPeripheral().connect({ mtu: 185, timeoutMs: 1000 });

  expect(characteristics).toEqual([{ ...CHARACTERISTIC, canNotify: true }]);
});

it('delivers a notification as bytes', () => {
  const listener = jest.fn();
  getPeripheral().watchValue(CHARACTERISTIC, listener, jest.fn());
  const [, , , transactionId] = nativeModule.monitorCharacteristicForDevice.mock.lastCall;

  DeviceEventEmitter.emit('ReadEvent', [null, { value: 'EAH/' }, transactionId]);

  expect(listener).toHaveBeenCalledWith(Uint8Array.of(0x10, 0x01, 0xff));
});

it('writes base64 with response', async () => {
  await getPeripheral().writeValue(CHARACTERISTIC, Uint8Array.of(0x10, 0x01, 0xff));

  expect(nativeModule.writeCharacteristicForDevice).toHaveBeenCalledWith(
    'AA:BB',
    'ffe0',
    'ffe1',
    'EAH/',
    true,
    expect.any(String),
  );
});

describe('on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('API level %d requests %j', async (apiLevel, expectedPermissions) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

    await createBlePlxBluetooth().requestPermission();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });
});
