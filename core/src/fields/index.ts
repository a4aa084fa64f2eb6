/** Zod schemas for the field types that several topics share. */
import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const bearingSchema = z.number().min(0).max(360);

const NORMALIZED_TIMESTAMP_PATTERN = /^\d{4}-.{14}\.\d{3}Z$/;

/** An ISO 8601 instant, normalized to UTC with milliseconds so that strings sort by time. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) =>
    NORMALIZED_TIMESTAMP_PATTERN.test(text) ? text : new Date(text).toISOString(),
  )
  .refine((text) => NORMALIZED_TIMESTAMP_PATTERN.test(text), 'Expected a four-digit year in UTC');

/** Text that PostgreSQL and UTF-8 store unchanged: no NUL and no unpaired surrogate. */
export const textSchema = z
  .string()
  .refine(
    (text) => !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text),
    'Contains a character that cannot be saved',
  );

/** Returns a schema that accepts `schema`, null or a missing value, which becomes null. */
export function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
