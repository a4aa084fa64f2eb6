import { createFakePeripheral } from '@sidehill/dev/mobile/fakes/peripheral';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from './user';

export const parseHex = (hex) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

export const createTruPulse = () =>
  createFakePeripheral({
    name: 'TP360i-0042',
    batteryPercent: 82,
    notifyCharacteristic: { serviceUuid: 'any-service', uuid: 'any-characteristic' },
  });

export const createSigBdx = () =>
  createFakePeripheral({
    name: 'K2400BDX',
    notifyCharacteristic: {
      serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
      uuid: '0000fff2-0000-1000-8000-00805f9b34fb',
    },
  });

export const sendSentence = (peripheral, sentence) =>
  act(async () => peripheral.sendNotification(new TextEncoder().encode(`${sentence}\r`)));

export async function openDevices() {
  await pressButton('Remote Marker');
  await pressButton('Connect a rangefinder');
}

/** Pairs `peripheral` from the Map, and leaves the Devices screen open. */
export async function pairRangefinder(phone, peripheral) {
  phone.device.bluetooth.addPeripheral(peripheral);
  await openDevices();
  await pressButton('Scan for rangefinders');
  await pressButton(peripheral.name);
  await screen.findByText(/^Connected/);
  return peripheral;
}
