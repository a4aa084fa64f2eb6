/** Schemas for query parameters, which arrive as strings. */
import { latitudeSchema, longitudeSchema } from '@sidehill/core/fields';
import { z } from 'zod';

// `z.coerce.number()` would read an empty parameter as 0.
const decimalSchema = z
  .string()
  .regex(/^-?(\d+(\.\d*)?|\.\d+)([eE][+-]?\d+)?$/, 'Expected a number')
  .transform(Number);

/** Returns the schema of a parameter that holds a decimal number accepted by `schema`. */
export function createNumberParameterSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return decimalSchema.pipe(schema);
}

export const latitudeParameterSchema = createNumberParameterSchema(latitudeSchema);
export const longitudeParameterSchema = createNumberParameterSchema(longitudeSchema);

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
