import type { CancelTimer, Clock } from '@sidehill/core/clock';
import type { CharacteristicAddress, Decoder, DecoderEvent } from '@sidehill/core/rangefinder';
import type { Peripheral } from './bluetooth';

const IDLE_TIMEOUT_MS = 1000;

/** The result of firing the laser once. */
export type Measurement = Extract<DecoderEvent, { type: 'reading' | 'miss' }>;

interface MeasurementStreamOptions {
  peripheral: Peripheral;
  characteristic: CharacteristicAddress;
  decoder: Decoder;
  clock: Clock;
  onMeasurement: (measurement: Measurement) => void;
  onError: () => void;
}

/** Feeds one characteristic to `decoder` and sends its requests, until the result is called. */
export function startMeasurementStream(options: MeasurementStreamOptions): () => void {
  const { peripheral, characteristic, decoder, clock, onMeasurement, onError } = options;
  let cancelTimeout: CancelTimer | undefined;

  function handleEvent(event: DecoderEvent): void {
    if (event.type === 'request') {
      peripheral.writeValue(event.characteristic, event.bytes).catch(onError);
    } else {
      onMeasurement(event);
    }
  }

  function handleChunk(chunk: Uint8Array): void {
    restartTimeout();
    decoder.decodeChunk(chunk).forEach(handleEvent);
  }

  function handleTimeout(): void {
    const events = decoder.handleTimeout();
    if (events.some(({ type }) => type === 'request')) restartTimeout();
    events.forEach(handleEvent);
  }

  function restartTimeout(): void {
    cancelTimeout?.();
    cancelTimeout = clock.startTimer(handleTimeout, IDLE_TIMEOUT_MS);
  }

  const stopWatching = peripheral.watchValue(characteristic, handleChunk, onError);
  return () => {
    cancelTimeout?.();
    stopWatching();
  };
}
