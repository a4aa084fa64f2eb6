import { z } from 'zod';
import { bearingSchema } from '../fields';
import { MAX_INCLINATION_DEG } from '../remoteMarker';
import type { DecoderEvent, RangefinderReading } from './types';

const readingSchema = z.object({
  rangeM: z.number().positive(),
  inclinationDeg: z.number().min(-MAX_INCLINATION_DEG).max(MAX_INCLINATION_DEG),
  azimuthDeg: bearingSchema.nullable(),
});

/** Returns a miss if `rangeM` is 0, and no event if a value is physically impossible. */
export function createReadingEvents(reading: RangefinderReading): DecoderEvent[] {
  if (reading.rangeM === 0) return [{ type: 'miss' }];
  return readingSchema.safeParse(reading).success ? [{ type: 'reading', reading }] : [];
}
