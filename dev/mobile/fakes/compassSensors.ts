import type { CompassSample } from '@sidehill/core/compass';
import type { CompassSensors } from '@/lib/heading/compassSensors';
import { createCompassSample } from '../../testing/compassSamples';

/** Enough samples for the smoothed heading to settle within 0.001°. */
const SETTLING_SAMPLE_COUNT = 40;

export interface FakeCompassSensors extends CompassSensors {
  hasMagnetometer: boolean;
  isRunning(): boolean;
  /** Holds the phone flat, pointing at `magneticHeadingDeg`. */
  setMagneticHeading(magneticHeadingDeg: number): void;
  /** Reports `sample` steadily, to current and later subscribers. */
  setSample(sample: CompassSample): void;
}

export function createFakeCompassSensors(): FakeCompassSensors {
  const listeners = new Set<(sample: CompassSample) => void>();
  let currentSample: CompassSample | undefined;

  const fake: FakeCompassSensors = {
    hasMagnetometer: true,
    isAvailable: () => Promise.resolve(fake.hasMagnetometer),
    watchSamples(listener) {
      listeners.add(listener);
      if (currentSample) listener(currentSample);
      return () => listeners.delete(listener);
    },
    isRunning: () => listeners.size > 0,
    setMagneticHeading: (magneticHeadingDeg) =>
      fake.setSample(createCompassSample({ magneticHeadingDeg })),
    setSample(sample) {
      currentSample = sample;
      for (let count = 0; count < SETTLING_SAMPLE_COUNT; count++) {
        for (const listener of listeners) listener(sample);
      }
    },
  };
  return fake;
}
