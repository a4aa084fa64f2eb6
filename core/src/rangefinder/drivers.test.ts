import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type DriverId, DRIVERS, findDriverId } from '.';
import { encodeText, parseHex } from './__tests__/bytes';

const FUZZ_OPTIONS = { seed: 20270108, numRuns: 300 };

/** Everything that each device sends for one measurement. */
const MEASUREMENTS: [DriverId, Uint8Array][] = [
  ['sigBdx', encodeText(':AB,2,0,0,0,500,0,0,0,0,0,10,B5\r')],
  ['truPulse', encodeText('$PLTIT,HV,6.30,M,156.50,D,-3.50,D,6.30,M*4B\r')],
  ['atn', parseHex('10 01 10 02 0C 00 79 68')],
  [
    'terrapin',
    parseHex(
      '7E 00 00 02 00 00 10 78 DE 7E 7E 03 00 04 00 50 C3 00 00 E7 29 7E ' +
        '7E 03 00 04 00 54 F2 FF FF C1 77 7E 7E 03 00 04 00 54 63 02 00 6C 67 7E',
    ),
  ],
];

function decodeReadings(driverId: DriverId, chunks: Uint8Array[]) {
  const decoder = DRIVERS[driverId].createDecoder();
  return chunks
    .flatMap((chunk) => decoder.decodeChunk(chunk))
    .flatMap((event) => (event.type === 'reading' ? [event.reading] : []));
}

describe('findDriverId', () => {
  it.each([
    ['K2400BDX-1234', null, 'sigBdx'],
    ['Terrapin X', null, 'terrapin'],
    ['FastM 0042', null, 'terrapin'],
    ['', 1164, 'terrapin'],
    ['ATN-LD99', null, 'atn'],
    ['TP360i-000123', null, 'truPulse'],
    ['TP200i-000123', null, 'truPulse'],
    ['K10K-1234', 1179, undefined],
    ['Headphones', 76, undefined],
  ])('for name "%s" and manufacturerId %s is %s', (name, manufacturerId, expected) => {
    expect(findDriverId({ name, manufacturerId })).toBe(expected);
  });
});

describe.each(MEASUREMENTS)('%s stream', (driverId, bytes) => {
  const [reading] = decodeReadings(driverId, [bytes]);

  it('yields one reading per measurement when two are concatenated and split at any index', () => {
    const stream = Uint8Array.of(...bytes, ...bytes);

    for (let index = 0; index <= stream.length; index++) {
      const chunks = [stream.slice(0, index), stream.slice(index)];
      expect(decodeReadings(driverId, chunks)).toEqual([reading, reading]);
    }
  });

  it('yields no reading for a measurement truncated at any index', () => {
    for (const index of bytes.keys()) {
      expect(decodeReadings(driverId, [bytes.slice(0, index)])).toEqual([]);
    }
  });

  it('yields no incorrect reading when a whole measurement follows a truncated one', () => {
    const readings = [...bytes.keys()].flatMap((index) =>
      decodeReadings(driverId, [bytes.slice(0, index), bytes]),
    );

    expect(new Set(readings.map((each) => JSON.stringify(each)))).toEqual(
      new Set([JSON.stringify(reading)]),
    );
  });

  it('decodes the next measurement after random bytes and a timeout', () => {
    const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...bytes));
    const chunksArbitrary = fc.array(fc.array(byteArbitrary, { maxLength: 40, size: 'max' }));

    fc.assert(
      fc.property(chunksArbitrary, (chunks) => {
        const decoder = DRIVERS[driverId].createDecoder();
        for (const chunk of chunks) decoder.decodeChunk(Uint8Array.from(chunk));
        decoder.handleTimeout();

        expect(decoder.decodeChunk(bytes)).toContainEqual({ type: 'reading', reading });
      }),
      FUZZ_OPTIONS,
    );
  });
});

describe.each(MEASUREMENTS.filter(([driverId]) => driverId !== 'atn'))(
  '%s checksum',
  (driverId, bytes) => {
    it('rejects a measurement with one corrupt byte', () => {
      fc.assert(
        fc.property(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (index, mask) => {
          const corruptBytes = bytes.with(index, bytes[index] ^ mask);

          expect(decodeReadings(driverId, [corruptBytes])).toEqual([]);
        }),
        FUZZ_OPTIONS,
      );
    });
  },
);
