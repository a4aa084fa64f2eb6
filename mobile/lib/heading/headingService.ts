import type { Clock } from '@sidehill/core/clock';
import {
  calculateMagneticHeadingDeg,
  calculateMagneticModel,
  calculateMagnitude,
  type CompassSample,
  isFieldDisturbed,
  type MagneticModel,
  smoothHeadingDeg,
} from '@sidehill/core/compass';
import { calculateDistanceM, normalizeBearingDeg, type Position } from '@sidehill/core/geodesy';
import { createStore } from 'zustand/vanilla';
import type { AppActivity } from '@/lib/device/appActivity';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';
import type { CompassSensors } from './compassSensors';

/** Declination changes by less than 0.1° over this distance at mid-latitudes. */
const MODEL_REFRESH_DISTANCE_M = 10_000;
/** A disturbance ends after this many clean samples, so that its prompt does not flicker. */
const RECOVERY_SAMPLE_COUNT = 15;

export interface HeadingState {
  magneticDeg: number | null;
  /** Null, like `declinationDeg`, while no position is known. */
  trueDeg: number | null;
  declinationDeg: number | null;
  status: 'waiting' | 'ready' | 'disturbed' | 'unavailable';
}

export interface HeadingService {
  store: ReadonlyStore<HeadingState>;
  /** Runs the sensors until the result is called, except while the app is in the background. */
  acquireSensors(): Unsubscribe;
}

export interface HeadingAdapters {
  appActivity: AppActivity;
  clock: Clock;
  compassSensors: CompassSensors;
}

const NO_HEADING: HeadingState = {
  magneticDeg: null,
  trueDeg: null,
  declinationDeg: null,
  status: 'waiting',
};

export function createHeadingService(
  { appActivity, clock, compassSensors }: HeadingAdapters,
  getPosition: () => Position | null,
): HeadingService {
  const store = createStore(() => NO_HEADING);
  const consumers = new Set<symbol>();
  let stopSensors: Unsubscribe | null = null;
  let model: (MagneticModel & { position: Position }) | null = null;
  let cleanSampleCount = RECOVERY_SAMPLE_COUNT;

  function refreshModel(): void {
    const position = getPosition();
    if (!position) return;
    if (model && calculateDistanceM(model.position, position) < MODEL_REFRESH_DISTANCE_M) return;
    model = { ...calculateMagneticModel(position, clock.getNowMs()), position };
  }

  function handleSample(sample: CompassSample): void {
    refreshModel();
    const declinationDeg = model?.declinationDeg ?? null;
    const isDisturbed = isFieldDisturbed(
      calculateMagnitude(sample.fieldUt),
      model?.strengthUt ?? null,
    );
    cleanSampleCount = isDisturbed ? 0 : cleanSampleCount + 1;
    const status = cleanSampleCount < RECOVERY_SAMPLE_COUNT ? 'disturbed' : 'ready';

    const measuredDeg = calculateMagneticHeadingDeg(sample);
    if (measuredDeg === null) return store.setState({ ...NO_HEADING, declinationDeg, status });
    const magneticDeg = smoothHeadingDeg(store.getState().magneticDeg, measuredDeg);
    const trueDeg = model && normalizeBearingDeg(magneticDeg + model.declinationDeg);
    store.setState({ magneticDeg, trueDeg, declinationDeg, status });
  }

  function updateSensors(): void {
    const shouldRun = consumers.size > 0 && appActivity.isInForeground();
    if (shouldRun && !stopSensors) {
      stopSensors = compassSensors.watchSamples(handleSample);
      void compassSensors.isAvailable().then((isAvailable) => {
        if (!isAvailable) store.setState({ status: 'unavailable' });
      });
    } else if (!shouldRun && stopSensors) {
      stopSensors();
      stopSensors = null;
      store.setState(NO_HEADING);
    }
  }

  appActivity.subscribe(updateSensors);

  return {
    store,
    acquireSensors() {
      const consumer = Symbol();
      consumers.add(consumer);
      updateSensors();
      return () => {
        consumers.delete(consumer);
        updateSensors();
      };
    },
  };
}
