/**
 * Eight bytes: `10 01`, flags, int16 BE range in half units, int16 BE inclination in 0.1°, and one
 * byte that is not a checksum in every published sample and is therefore ignored.
 */
import { METERS_PER_YARD } from '../units';
import { createReadingEvents } from './reading';
import type { Decoder, DecoderEvent, RangefinderDriver } from './types';

const SERVICE_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';
const NOTIFY_UUID = '0000ffe1-0000-1000-8000-00805f9b34fb';
const FRAME_LENGTH = 8;
const FAILURE_FLAG = 0x80;
const YARDS_FLAG = 0x01;

export const atnDriver: RangefinderDriver = {
  vendor: 'ATN',
  canSendAzimuth: false,
  matchesAdvertisement: ({ name }) => name === 'ATN-LD99',
  matchesCharacteristic: ({ serviceUuid, uuid }) =>
    serviceUuid === SERVICE_UUID && uuid === NOTIFY_UUID,
  createDecoder,
};

function createDecoder(): Decoder {
  let buffer: number[] = [];

  function decodeByte(byte: number): DecoderEvent[] {
    buffer.push(byte);
    if (buffer.length < FRAME_LENGTH) return [];
    if (startsWithHeader(buffer)) return decodeFrame(buffer.splice(0));
    buffer.shift();
    return [];
  }

  return {
    decodeChunk(chunk) {
      // No checksum would reveal a truncated frame that the next frame's bytes completed.
      const holdsWholeFrames = startsWithHeader(chunk) && chunk.length % FRAME_LENGTH === 0;
      if (holdsWholeFrames) buffer = [];
      return [...chunk].flatMap(decodeByte);
    },
    handleTimeout() {
      buffer = [];
      return [];
    },
  };
}

function startsWithHeader(bytes: ArrayLike<number>): boolean {
  return bytes[0] === 0x10 && bytes[1] === 0x01;
}

function decodeFrame(frame: number[]): DecoderEvent[] {
  const view = new DataView(Uint8Array.from(frame).buffer);
  const flags = view.getUint8(2);
  if (flags & FAILURE_FLAG) return [{ type: 'miss' }];
  return createReadingEvents({
    rangeM: (view.getInt16(3) / 2) * (flags & YARDS_FLAG ? METERS_PER_YARD : 1),
    inclinationDeg: view.getInt16(5) / 10,
    azimuthDeg: null,
  });
}
