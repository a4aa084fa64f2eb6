import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../fields';

export const MAX_QUERY_LENGTH = 100;
export const MAX_SEARCH_RESULT_COUNT = 20;

export const placeSchema = z.object({
  /** The gazetteer and its id for the place, as in `gnis:781607`. */
  id: z.string(),
  name: z.string(),
  /** Shown to the user, as in `Summit` or `Town`. */
  kind: z.string(),
  county: z.string().nullable(),
  /** The state in the US, and the country elsewhere. */
  region: z.string().nullable(),
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Place = z.infer<typeof placeSchema>;

export const searchResponseSchema = z.object({ results: z.array(placeSchema) });
