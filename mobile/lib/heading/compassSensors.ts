import type { CompassSample, Vector3 } from '@sidehill/core/compass';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Unsubscribe } from '@/lib/services/store';

const SAMPLE_INTERVAL_MS = 100;
/** At rest, Android's accelerometer points away from the ground and iOS's toward it. */
const UP_SIGN = Platform.OS === 'ios' ? -1 : 1;

export interface CompassSensors {
  isAvailable(): Promise<boolean>;
  watchSamples(listener: (sample: CompassSample) => void): Unsubscribe;
}

// expo-location's heading is not used: it is wrong by up to 180° on an upright Android phone.
export const nativeCompassSensors: CompassSensors = {
  isAvailable: () => Magnetometer.isAvailableAsync(),
  watchSamples(listener) {
    let up: Vector3 | undefined;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const accelerometer = Accelerometer.addListener(({ x, y, z }) => {
      up = { x: UP_SIGN * x, y: UP_SIGN * y, z: UP_SIGN * z };
    });
    const magnetometer = Magnetometer.addListener((fieldUt) => {
      if (up) listener({ up, fieldUt });
    });
    return () => {
      accelerometer.remove();
      magnetometer.remove();
    };
  },
};
