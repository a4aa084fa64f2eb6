/** Validation of the fields that the GNIS and GeoNames layouts share. */
import { decimalTextSchema } from '@sidehill/core/decimalText';
import { latitudeSchema, longitudeSchema, textSchema } from '@sidehill/core/fields';
import { z } from 'zod';
import type { Row } from './delimitedFile';

export const featureIdFieldSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected an integer')
  .transform(Number);
export const textFieldSchema = textSchema
  .max(200)
  .refine((text) => !text.includes('\uFFFD'), 'Expected UTF-8. Save the file as UTF-8')
  .normalize('NFC');
export const latitudeFieldSchema = decimalTextSchema.pipe(latitudeSchema);
export const longitudeFieldSchema = decimalTextSchema.pipe(longitudeSchema);

/**
 * Validates `row` as an object keyed by `columnNames`, in which an empty field is absent.
 * @throws Error that names the line, the column and the value.
 */
export function parseRow<Result>(
  { fields, lineNumber }: Row,
  columnNames: readonly string[],
  schema: z.ZodType<Result>,
): Result {
  if (fields.length < columnNames.length || fields.slice(columnNames.length).some(Boolean)) {
    throw new Error(
      `line ${lineNumber} has ${fields.length} fields, expected ${columnNames.length}`,
    );
  }
  const values: Record<string, string | undefined> = {};
  for (const [index, columnName] of columnNames.entries()) {
    values[columnName] = fields[index] || undefined;
  }
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const columnName = String(path[0]);
    const value = values[columnName];
    return value ? `${columnName} "${value}" is invalid. ${message}` : `${columnName} is empty`;
  });
  throw new Error(`line ${lineNumber}: ${problems.join('; ')}`);
}
