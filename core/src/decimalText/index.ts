import { z } from 'zod';

/** Parses text that holds a decimal number. `z.coerce.number()` would read empty text as 0. */
export const decimalTextSchema = z
  .string()
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)([eE][+-]?\d+)?$/, 'Expected a decimal number')
  .transform(Number);
