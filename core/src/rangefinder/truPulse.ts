/** `$PLTIT,HV,<horizontal>,<unit>,<azimuth>,D,<inclination>,D,<slope>,<unit>*<checksum>` */
import { METERS_PER_FOOT, METERS_PER_YARD } from '../units';
import { createReadingEvents } from './reading';
import { calculateXorChecksum, createSentenceDecoder, parseDecimalField } from './sentences';
import type { DecoderEvent, RangefinderDriver } from './types';

const SENTENCE_PATTERN = /^\$(PLTIT,HV(?:,[^,]*){8})\*([\dA-F]{2})$/;
const METERS_PER_UNIT = new Map([
  ['M', 1],
  ['F', METERS_PER_FOOT],
  ['Y', METERS_PER_YARD],
]);

export const truPulseDriver: RangefinderDriver = {
  vendor: 'Laser Technology',
  canSendAzimuth: true,
  matchesAdvertisement: ({ name }) => name.startsWith('TP360') || name.startsWith('TP200'),
  // The UUIDs are unconfirmed. Other characteristics' data fails the pattern and the checksum.
  matchesCharacteristic: () => true,
  createDecoder: () => createSentenceDecoder('$', decodeSentence),
};

function decodeSentence(sentence: string): DecoderEvent[] {
  const [, body, checksum] = SENTENCE_PATTERN.exec(sentence) ?? [];
  if (!body || !checksum || parseInt(checksum, 16) !== calculateXorChecksum(body)) return [];

  const [azimuth, , inclination, , slopeDistance, unit = ''] = body.split(',').slice(4);
  if (slopeDistance === '') return [{ type: 'miss' }];
  const metersPerUnit = METERS_PER_UNIT.get(unit);
  if (metersPerUnit === undefined) return [];
  return createReadingEvents({
    rangeM: parseDecimalField(slopeDistance) * metersPerUnit,
    inclinationDeg: parseDecimalField(inclination),
    azimuthDeg: azimuth === '' ? null : parseDecimalField(azimuth),
  });
}
