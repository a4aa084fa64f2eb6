import { type Clock, startInterval } from '@sidehill/core/clock';
import { createFakePeripheral, type FakePeripheral } from './peripheral';

const MEASUREMENT_INTERVAL_MS = 15_000;
/** A reading with an azimuth, a reading without one, and a miss. */
const SENTENCES = [
  '$PLTIT,HV,421.40,Y,62.50,D,7.50,D,425.00,Y*54\r\n',
  '$PLTIT,HV,273.90,Y,,,-12.00,D,280.00,Y*26\r\n',
  '$PLTIT,HV,,,153.50,D,-8.10,D,,*41\r\n',
];

/** Returns a TruPulse that fires every 15 s. */
export function startSimulatedRangefinder(clock: Clock): FakePeripheral {
  const peripheral = createFakePeripheral({
    name: 'TP360 simulator',
    batteryPercent: 82,
    // Arbitrary UUIDs: the TruPulse driver listens to every notifying characteristic.
    notifyCharacteristic: {
      serviceUuid: '00000001-0000-4000-8000-000000000000',
      uuid: '00000002-0000-4000-8000-000000000000',
    },
  });
  let measurementCount = 0;

  function sendMeasurement(): void {
    const sentence = SENTENCES[measurementCount++ % SENTENCES.length];
    peripheral.sendNotification(new TextEncoder().encode(sentence));
  }

  startInterval(clock, sendMeasurement, MEASUREMENT_INTERVAL_MS);
  return peripheral;
}
