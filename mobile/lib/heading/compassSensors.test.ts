import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { nativeCompassSensors } from './compassSensors';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
  Magnetometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

test('up points out of the screen of a phone that lies face up', () => {
  const listener = jest.fn();
  nativeCompassSensors.watchSamples(listener);

  Accelerometer.addListener.mock.lastCall[0]({
    x: 0,
    y: 0,
    z: Platform.select({ ios: -1, android: 1 }),
  });
  Magnetometer.addListener.mock.lastCall[0]({ x: 0, y: 19, z: -50 });

  expect(listener.mock.lastCall[0].up.z).toBe(1);
});
