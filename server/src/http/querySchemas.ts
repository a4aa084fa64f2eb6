/** Schemas for query parameters, which arrive as strings. */
import { decimalTextSchema } from '@sidehill/core/decimalText';
import { latitudeSchema, longitudeSchema } from '@sidehill/core/fields';
import { z } from 'zod';

/** Returns the schema of a parameter that holds a decimal number accepted by `schema`. */
export function createNumberParameterSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return decimalTextSchema.pipe(schema);
}

const latitudeParameterSchema = createNumberParameterSchema(latitudeSchema);
const longitudeParameterSchema = createNumberParameterSchema(longitudeSchema);

export const positionQuerySchema = z.object({
  lat: latitudeParameterSchema,
  lon: longitudeParameterSchema,
});

/** Parses `west,south,east,north` into a `BoundingBox`. */
export const boundingBoxParameterSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(
    z.tuple([
      longitudeParameterSchema,
      latitudeParameterSchema,
      longitudeParameterSchema,
      latitudeParameterSchema,
    ]),
  )
  .refine(
    ([west, south, east, north]) => west < east && south < north,
    'Expected west,south,east,north with west < east and south < north',
  );
