import { describe, expect, it } from 'vitest';
import { parseHex } from './__tests__/bytes';
import { terrapinDriver } from './terrapin';

// The CRCs were calculated with Python's binascii.
const NEW_MEASUREMENT = '7E 00 00 02 00 00 10 78 DE 7E';
const RANGE_REQUEST = '7E 00 00 02 00 02 10 C8 ED 7E';
const INCLINATION_REQUEST = '7E 00 00 02 00 03 10 10 F4 7E';
const DIRECTION_REQUEST = '7E 00 00 02 00 04 10 18 B9 7E';
const RANGE_REPLY = '7E 03 00 04 00 50 C3 00 00 E7 29 7E';
const ESCAPED_RANGE_REPLY = '7E 03 00 04 00 7D 5E 7D 5D 00 00 AF 92 7E';
const INCLINATION_REPLY = '7E 03 00 04 00 54 F2 FF FF C1 77 7E';
const DIRECTION_REPLY = '7E 03 00 04 00 54 63 02 00 6C 67 7E';
const NO_TARGET_REPLY = '7E 03 00 04 00 00 00 00 80 07 9D 7E';
const ACK = '7E 04 00 00 00 32 8E 7E';
const NACK = '7E 05 00 00 00 89 92 7E';

/** Decodes `frames` in order, and returns the decoder and the events of the last frame. */
function decodeFrames(...frames: string[]) {
  const decoder = terrapinDriver.createDecoder();
  return { decoder, events: frames.map((frame) => decoder.decodeChunk(parseHex(frame))).at(-1) };
}

describe('Terrapin decoder', () => {
  it.each([
    ['range', [NEW_MEASUREMENT], RANGE_REQUEST],
    ['inclination', [NEW_MEASUREMENT, RANGE_REPLY], INCLINATION_REQUEST],
    ['direction', [NEW_MEASUREMENT, RANGE_REPLY, INCLINATION_REPLY], DIRECTION_REQUEST],
  ])('requests the %s only after the preceding frame', (_, frames, expectedRequest) => {
    const { events } = decodeFrames(...frames);

    expect(events).toMatchObject([{ type: 'request', bytes: parseHex(expectedRequest) }]);
  });

  it('combines the three replies into one reading', () => {
    const { events } = decodeFrames(
      NEW_MEASUREMENT,
      RANGE_REPLY,
      INCLINATION_REPLY,
      DIRECTION_REPLY,
    );

    expect(events).toEqual([
      { type: 'reading', reading: { rangeM: 500, inclinationDeg: -3.5, azimuthDeg: 156.5 } },
    ]);
  });

  it('unescapes delimiter and escape bytes in a reply', () => {
    const { events } = decodeFrames(
      NEW_MEASUREMENT,
      ESCAPED_RANGE_REPLY,
      INCLINATION_REPLY,
      DIRECTION_REPLY,
    );

    expect(events).toMatchObject([{ reading: { rangeM: 321.26 } }]);
  });

  it('reports the no-target range as a miss', () => {
    expect(decodeFrames(NEW_MEASUREMENT, NO_TARGET_REPLY).events).toEqual([{ type: 'miss' }]);
  });

  it('keeps waiting for the reply after an acknowledgement', () => {
    const { events } = decodeFrames(NEW_MEASUREMENT, ACK, RANGE_REPLY);

    expect(events).toMatchObject([{ bytes: parseHex(INCLINATION_REQUEST) }]);
  });

  it('ignores a reply that was not requested', () => {
    expect(decodeFrames(RANGE_REPLY).events).toEqual([]);
  });

  it('omits the azimuth when the device refuses the direction request', () => {
    const { events } = decodeFrames(NEW_MEASUREMENT, RANGE_REPLY, INCLINATION_REPLY, NACK);

    expect(events).toMatchObject([{ reading: { rangeM: 500, azimuthDeg: null } }]);
  });

  it('omits the azimuth when the direction request times out', () => {
    const { decoder } = decodeFrames(NEW_MEASUREMENT, RANGE_REPLY, INCLINATION_REPLY);

    expect(decoder.handleTimeout()).toMatchObject([{ reading: { rangeM: 500, azimuthDeg: null } }]);
  });

  it('produces no reading when the inclination request times out', () => {
    const { decoder } = decodeFrames(NEW_MEASUREMENT, RANGE_REPLY);

    expect(decoder.handleTimeout()).toEqual([]);
  });

  it('sends no second request while one is outstanding', () => {
    expect(decodeFrames(NEW_MEASUREMENT, NEW_MEASUREMENT).events).toEqual([]);
  });

  it('starts again from the range when a second measurement interrupts the first', () => {
    const { events } = decodeFrames(
      NEW_MEASUREMENT,
      RANGE_REPLY,
      NEW_MEASUREMENT,
      INCLINATION_REPLY,
    );

    expect(events).toMatchObject([{ bytes: parseHex(RANGE_REQUEST) }]);
  });
});
