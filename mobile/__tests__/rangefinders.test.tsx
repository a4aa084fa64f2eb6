import { calculateDistanceM, toPosition } from '@sidehill/core/geodesy';
import { createFakePeripheral } from '@sidehill/dev/mobile/fakes/peripheral';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getSourceData } from './support/map';
import { HOME, launchPhone } from './support/phone';
import {
  createSigBdx,
  createTruPulse,
  openDevices,
  pairRangefinder,
  parseHex,
  sendSentence,
} from './support/rangefinders';
import { setUpServer } from './support/server';
import { chooseOption, pressAlertButton, pressButton, typeText } from './support/user';

/** Over 20 bytes, so it arrives whole only after an MTU request. */
const TRUPULSE_READING = '$PLTIT,HV,6.30,M,156.50,D,-3.50,D,6.30,M*4B';
const SIG_READING = ':AB,2,0,0,0,500,0,0,0,0,0,10,B5';

const server = setUpServer();

async function launchProPhone() {
  const phone = await launchPhone(server, { plan: 'pro', units: 'metric' });
  await phone.moveTo(HOME);
  return phone;
}

async function openRemoteMarkerWith(peripheral) {
  const phone = await launchProPhone();
  await pairRangefinder(phone, peripheral);
  await pressButton('Back');
  return { phone, peripheral };
}

const getFieldValues = () =>
  ['Range', 'Bearing', 'Inclination'].map((label) => screen.getByLabelText(label).props.value);

describe('Devices', () => {
  it.each([
    ['a free', { plan: 'free' }],
    ['an expired', { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' }],
  ])('offers %s account the upgrade and asks for no permission', async (_, planStatus) => {
    const phone = await launchPhone(server, planStatus);

    await act(async () => router.navigate('/devices'));

    expect(await screen.findByText('Rangefinders need Pro')).toBeOnTheScreen();
    expect(await phone.device.bluetooth.hasPermission()).toBe(false);
  });

  it.each([
    [
      'the Android permission is denied',
      (bluetooth) => bluetooth.setPermission('denied'),
      /open Settings and allow/,
    ],
    [
      'iOS reports a refusal',
      (bluetooth) => bluetooth.setState('denied'),
      /open Settings and allow/,
    ],
    ['Bluetooth is off', (bluetooth) => bluetooth.setState('off'), /^Turn on Bluetooth in/],
  ])('explains what to do when %s', async (_, arrangeBluetooth, expectedText) => {
    const phone = await launchProPhone();
    arrangeBluetooth(phone.device.bluetooth);

    await openDevices();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('ends a scan that finds only unsupported devices', async () => {
    const phone = await launchProPhone();
    phone.device.bluetooth.addPeripheral({ ...createTruPulse(), name: 'Headphones' });
    await openDevices();
    await pressButton('Scan for rangefinders');

    await phone.advanceTime(20_000);

    expect(screen.getByText(/^No rangefinder found/)).toBeOnTheScreen();
    expect(phone.device.bluetooth.isScanning()).toBe(false);
  });

  it('shows the state and battery level of a paired device', async () => {
    await pairRangefinder(await launchProPhone(), createTruPulse());

    expect(await screen.findByText('Connected · Battery 82%')).toBeOnTheScreen();
  });

  it('reconnects when the device is switched on again', async () => {
    const phone = await launchProPhone();
    const peripheral = await pairRangefinder(phone, createTruPulse());
    peripheral.setPoweredOn(false);
    await screen.findByText(/^Connecting/);
    await phone.advanceTime(2000);

    peripheral.setPoweredOn(true);
    await phone.advanceTime(2000);

    expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
  });

  it('reconnects when Bluetooth is switched on again', async () => {
    const phone = await launchProPhone();
    await pairRangefinder(phone, createTruPulse());
    phone.device.bluetooth.setState('off');
    await screen.findByText(/^Disconnected/);

    phone.device.bluetooth.setState('on');

    expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
  });

  it('remembers a device after a restart', async () => {
    const { phone } = await openRemoteMarkerWith(createTruPulse());

    await phone.restartApp();
    await pressButton('Remote Marker');

    expect(await screen.findByText('TP360i-0042 is ready')).toBeOnTheScreen();
  });

  it('disconnects a forgotten device', async () => {
    const peripheral = await pairRangefinder(await launchProPhone(), createTruPulse());

    await pressButton('Forget TP360i-0042');
    await pressAlertButton('Forget');

    expect(screen.getByText('No rangefinder yet')).toBeOnTheScreen();
    expect(peripheral.isConnected()).toBe(false);
  });

  it.each([
    ['Remote Marker closes', () => pressButton('Close')],
    ['the app enters the background', (phone) => phone.setInForeground(false)],
  ])('disconnects when %s', async (_, leaveTool) => {
    const { phone, peripheral } = await openRemoteMarkerWith(createTruPulse());

    await leaveTool(phone);

    await waitFor(() => expect(peripheral.isConnected()).toBe(false));
  });
});

describe('a reading in Remote Marker', () => {
  it('fills the range, the bearing and the inclination', async () => {
    const { peripheral } = await openRemoteMarkerWith(createTruPulse());

    await sendSentence(peripheral, TRUPULSE_READING);

    expect(getFieldValues()).toEqual(['6.3', '156.5', '-3.5']);
    expect(screen.getByRole('radio', { name: 'Magnetic' })).toBeChecked();
  });

  it('keeps the azimuth of a device that is set to true north', async () => {
    const phone = await launchProPhone();
    const peripheral = await pairRangefinder(phone, createTruPulse());
    await chooseOption('True north');
    await pressButton('Back');

    await sendSentence(peripheral, TRUPULSE_READING);
    await pressButton('Save');

    expect(phone.getRecords('marker')).toMatchObject([{ bearingDeg: 156.5 }]);
  });

  it("uses the phone's heading at that moment if the device sends no azimuth", async () => {
    const { phone, peripheral } = await openRemoteMarkerWith(createSigBdx());
    await chooseOption('Magnetic');
    phone.device.compassSensors.setMagneticHeading(40);

    await sendSentence(peripheral, SIG_READING);
    await act(async () => phone.device.compassSensors.setMagneticHeading(120));

    expect(getFieldValues()).toEqual(['457.2', '40', '10']);
  });

  it('clears an earlier bearing if there is neither an azimuth nor a heading', async () => {
    const { peripheral } = await openRemoteMarkerWith(createSigBdx());
    await typeText('Bearing', '90');

    await sendSentence(peripheral, SIG_READING);

    expect(getFieldValues()).toEqual(['457.2', '', '10']);
  });

  it.each(['Yards', 'True'])('keeps its target when the user chooses %s', async (option) => {
    const { peripheral } = await openRemoteMarkerWith(createTruPulse());
    await sendSentence(peripheral, '$PLTIT,HV,98.50,Y,10.00,D,10.00,D,100.00,Y*52');
    const getTarget = () => toPosition(getSourceData('preview-target').coordinates);
    const initialTarget = getTarget();

    await chooseOption(option);

    expect(calculateDistanceM(initialTarget, getTarget())).toBeLessThan(0.2);
  });

  it('keeps the position from which it was taken', async () => {
    const { phone, peripheral } = await openRemoteMarkerWith(createTruPulse());
    await sendSentence(peripheral, TRUPULSE_READING);

    await phone.moveTo({ lat: 45.001, lon: -110 });
    await pressButton('Save');

    expect(phone.getRecords('marker')).toMatchObject([{ sourceLat: 45 }]);
  });

  it.each([
    ['a miss', '$PLTIT,HV,,,153.50,D,-8.10,D,,*41'],
    ['a corrupt frame', TRUPULSE_READING.replace('156', '157')],
  ])('fills nothing in for %s', async (_, sentence) => {
    const { peripheral } = await openRemoteMarkerWith(createTruPulse());

    await sendSentence(peripheral, sentence);

    expect(getFieldValues()).toEqual(['', '', '']);
  });

  it('is requested from a Terrapin that never answers the direction request', async () => {
    const replies = [
      '7E 03 00 04 00 50 C3 00 00 E7 29 7E',
      '7E 03 00 04 00 54 F2 FF FF C1 77 7E',
    ].map(parseHex);
    const terrapin = createFakePeripheral({
      name: 'Terrapin X',
      notifyCharacteristic: {
        serviceUuid: '81480000-b0b7-4074-8a24-ae554e5cdbc4',
        uuid: '81480100-b0b7-4074-8a24-ae554e5cdbc4',
      },
      onWrite: () => replies.length > 0 && terrapin.sendNotification(replies.shift()),
    });
    const { phone } = await openRemoteMarkerWith(terrapin);

    await act(async () => terrapin.sendNotification(parseHex('7E 00 00 02 00 00 10 78 DE 7E')));
    await phone.advanceTime(1000);

    expect(getFieldValues()).toEqual(['500', '', '-3.5']);
  });
});
