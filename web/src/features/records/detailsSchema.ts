import { nameSchema, notesSchema, recordColorSchema } from '@sidehill/core/records';
import { z } from 'zod';

/** The form fields that markers, shapes and tracks share. */
export const detailsSchema = z.object({
  name: nameSchema,
  color: recordColorSchema,
  notes: notesSchema,
});
