/** `:AB,<fields>,<checksum>`, from KILO BDX units that need no unlock code. */
import { METERS_PER_YARD } from '../units';
import { createReadingEvents } from './reading';
import { calculateXorChecksum, createSentenceDecoder, parseDecimalField } from './sentences';
import type { DecoderEvent, RangefinderDriver } from './types';

const SERVICE_UUID = '49535343-fe7d-4ae5-8fa9-9fafd205e455';
const NOTIFY_UUID = '0000fff2-0000-1000-8000-00805f9b34fb';
const SENTENCE_PATTERN = /^(:AB,.*,)([\dA-F]{2})$/;
const CHECKSUM_MASK = 0x8a;
const RANGE_YARDS_INDEX = 5;
const INCLINATION_INDEX = 11;

export const sigBdxDriver: RangefinderDriver = {
  vendor: 'SIG Sauer',
  canSendAzimuth: false,
  // SIG's manufacturer id would also match the newer units, which send nothing until unlocked.
  matchesAdvertisement: ({ name }) => name.includes('BDX'),
  matchesCharacteristic: ({ serviceUuid, uuid }) =>
    serviceUuid === SERVICE_UUID && uuid === NOTIFY_UUID,
  createDecoder: () => createSentenceDecoder(':', decodeSentence),
};

function decodeSentence(sentence: string): DecoderEvent[] {
  const [, body, checksum] = SENTENCE_PATTERN.exec(sentence) ?? [];
  if (!body || !checksum) return [];
  if (parseInt(checksum, 16) !== (calculateXorChecksum(body) ^ CHECKSUM_MASK)) return [];

  const fields = body.split(',');
  return createReadingEvents({
    rangeM: parseDecimalField(fields[RANGE_YARDS_INDEX]) * METERS_PER_YARD,
    inclinationDeg: parseDecimalField(fields[INCLINATION_INDEX]),
    azimuthDeg: null,
  });
}
