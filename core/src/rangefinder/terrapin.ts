/**
 * The device announces a measurement, and the phone requests its values. A reply does not name its
 * request, so only one request is outstanding at a time.
 */
import { normalizeBearingDeg } from '../geodesy';
import { createReadingEvents } from './reading';
import { encodeCommand, FRAME_DELIMITER, parseFrame, type TerrapinFrame } from './terrapinFrames';
import type { Decoder, DecoderEvent, RangefinderDriver } from './types';

const SERVICE_UUID = '81480000-b0b7-4074-8a24-ae554e5cdbc4';
const INDICATE_UUID = '81480100-b0b7-4074-8a24-ae554e5cdbc4';
const WRITE_UUID = '81480200-b0b7-4074-8a24-ae554e5cdbc4';
const MANUFACTURER_ID = 1164;
const NEW_MEASUREMENT_CODE = 0x1000;
const REQUEST_CODES = { range: 0x1002, inclination: 0x1003, direction: 0x1004 };
const NO_TARGET_RANGE = -(2 ** 31);
const MAX_FRAME_LENGTH = 256;

type OutstandingRequest =
  | { awaiting: 'range' }
  | { awaiting: 'inclination'; rangeM: number }
  | { awaiting: 'direction'; rangeM: number; inclinationDeg: number };

type ExchangeState =
  | OutstandingRequest
  | { awaiting: 'measurement' }
  /** A newer measurement was announced while a request was outstanding. */
  | { awaiting: 'obsoleteReply' };

interface Transition {
  state: ExchangeState;
  events: DecoderEvent[];
}

const IDLE_STATE: ExchangeState = { awaiting: 'measurement' };

export const terrapinDriver: RangefinderDriver = {
  vendor: 'Vectronix',
  canSendAzimuth: true,
  matchesAdvertisement: ({ name, manufacturerId }) =>
    name.startsWith('Terrapin') || name.startsWith('FastM') || manufacturerId === MANUFACTURER_ID,
  matchesCharacteristic: ({ serviceUuid, uuid }) =>
    serviceUuid === SERVICE_UUID && uuid === INDICATE_UUID,
  createDecoder,
};

function createDecoder(): Decoder {
  let buffer: number[] = [];
  let state = IDLE_STATE;

  function applyTransition(transition: Transition): DecoderEvent[] {
    state = transition.state;
    return transition.events;
  }

  function decodeByte(byte: number): DecoderEvent[] {
    if (byte !== FRAME_DELIMITER) {
      if (buffer.length < MAX_FRAME_LENGTH) buffer.push(byte);
      return [];
    }
    const frame = parseFrame(buffer.splice(0));
    return frame ? applyTransition(handleFrame(state, frame)) : [];
  }

  return {
    decodeChunk: (chunk) => [...chunk].flatMap(decodeByte),
    handleTimeout() {
      buffer = [];
      return applyTransition(handleMissingReply(state));
    },
  };
}

function handleFrame(state: ExchangeState, frame: TerrapinFrame): Transition {
  if (frame.type === 'data') return handleReply(state, frame.value);
  if (frame.type === 'nack') return handleMissingReply(state);
  if (frame.code !== NEW_MEASUREMENT_CODE) return { state, events: [] };
  return state.awaiting === 'measurement'
    ? startRequest({ awaiting: 'range' })
    : { state: { awaiting: 'obsoleteReply' }, events: [] };
}

/** `value` is a range in centimetres or an angle in 0.001°. */
function handleReply(state: ExchangeState, value: number): Transition {
  switch (state.awaiting) {
    case 'measurement':
      return { state, events: [] };
    case 'obsoleteReply':
      return startRequest({ awaiting: 'range' });
    case 'range':
      return value === NO_TARGET_RANGE
        ? endExchange([{ type: 'miss' }])
        : startRequest({ awaiting: 'inclination', rangeM: value / 100 });
    case 'inclination':
      return startRequest({ ...state, awaiting: 'direction', inclinationDeg: value / 1000 });
    case 'direction': {
      const { rangeM, inclinationDeg } = state;
      const azimuthDeg = Math.abs(value) <= 360_000 ? normalizeBearingDeg(value / 1000) : null;
      return endExchange(createReadingEvents({ rangeM, inclinationDeg, azimuthDeg }));
    }
  }
}

function handleMissingReply(state: ExchangeState): Transition {
  if (state.awaiting === 'obsoleteReply') return startRequest({ awaiting: 'range' });
  if (state.awaiting !== 'direction') return endExchange([]);
  const { rangeM, inclinationDeg } = state;
  return endExchange(createReadingEvents({ rangeM, inclinationDeg, azimuthDeg: null }));
}

function startRequest(state: OutstandingRequest): Transition {
  const characteristic = { serviceUuid: SERVICE_UUID, uuid: WRITE_UUID };
  const bytes = encodeCommand(REQUEST_CODES[state.awaiting]);
  return { state, events: [{ type: 'request', characteristic, bytes }] };
}

function endExchange(events: DecoderEvent[]): Transition {
  return { state: IDLE_STATE, events };
}
