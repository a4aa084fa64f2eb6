import { type Clock, startInterval } from '@sidehill/core/clock';
import type { RangefinderDriver } from '@sidehill/core/rangefinder';
import type { Characteristic, Peripheral } from './bluetooth';
import { type Measurement, startMeasurementStream } from './measurementStream';

/** At the default MTU of 23, Android truncates each notification to 20 bytes. */
const CONNECT_OPTIONS = { mtu: 185, timeoutMs: 15_000 };
const RECONNECT_DELAY_MS = 2000;
const BATTERY_LEVEL_UUID = '00002a19-0000-1000-8000-00805f9b34fb';
const BATTERY_INTERVAL_MS = 60_000;

export interface ConnectionStatus {
  state: 'disconnected' | 'connecting' | 'connected';
  /** Null unless the device is connected and has the standard battery service. */
  batteryPercent: number | null;
}

interface ConnectionOptions {
  peripheral: Peripheral;
  driver: RangefinderDriver;
  clock: Clock;
  onStatus: (status: ConnectionStatus) => void;
  onMeasurement: (measurement: Measurement) => void;
}

/**
 * Connects, and reconnects after each failure, until the result is called. Rangefinders turn
 * themselves off between uses, so a lost connection is routine.
 */
export function maintainConnection(options: ConnectionOptions): () => void {
  let cancelCurrentStep: () => void;

  function attemptConnection(): void {
    cancelCurrentStep = openConnection(options, scheduleReconnect);
  }

  function scheduleReconnect(): void {
    options.onStatus({ state: 'connecting', batteryPercent: null });
    cancelCurrentStep = options.clock.startTimer(attemptConnection, RECONNECT_DELAY_MS);
  }

  options.onStatus({ state: 'connecting', batteryPercent: null });
  attemptConnection();
  return () => {
    cancelCurrentStep();
    options.onStatus({ state: 'disconnected', batteryPercent: null });
  };
}

/** Makes one connection. Calls `onFailure` once if it ends before the result is called. */
function openConnection(options: ConnectionOptions, onFailure: () => void): () => void {
  const { peripheral, driver, clock, onStatus, onMeasurement } = options;
  const cleanups: (() => void)[] = [];
  let isClosed = false;

  function closeConnection(): void {
    isClosed = true;
    for (const cleanup of cleanups) cleanup();
    void peripheral.disconnect();
  }

  function handleFailure(): void {
    if (isClosed) return;
    closeConnection();
    onFailure();
  }

  async function readBatteryLevel(characteristic: Characteristic): Promise<void> {
    const [batteryPercent = null] = await peripheral.readValue(characteristic).catch(() => []);
    if (!isClosed) onStatus({ state: 'connected', batteryPercent });
  }

  function startStream(characteristic: Characteristic): () => void {
    return startMeasurementStream({
      peripheral,
      characteristic,
      decoder: driver.createDecoder(),
      clock,
      onMeasurement,
      onError: handleFailure,
    });
  }

  function handleConnected(characteristics: Characteristic[]): void {
    if (isClosed) return;
    const sources = characteristics
      .filter(({ canNotify }) => canNotify)
      .filter(driver.matchesCharacteristic);
    if (sources.length === 0) throw new Error('The device has no measurement characteristic');
    cleanups.push(peripheral.watchDisconnection(handleFailure), ...sources.map(startStream));
    onStatus({ state: 'connected', batteryPercent: null });

    const battery = characteristics.find(({ uuid }) => uuid === BATTERY_LEVEL_UUID);
    if (!battery) return;
    void readBatteryLevel(battery);
    cleanups.push(startInterval(clock, () => void readBatteryLevel(battery), BATTERY_INTERVAL_MS));
  }

  peripheral.connect(CONNECT_OPTIONS).then(handleConnected).catch(handleFailure);
  return closeConnection;
}
