import { z } from 'zod';
import { RECORD_TYPES } from '../records';

export const SIDEHILL_XML_NAMESPACE = 'urn:sidehill:export:1';

/** The JSON text of an export's `sidehill:record` element: what GPX and KML cannot express. */
export const embeddedRecordSchema = z.object({
  type: z.enum(RECORD_TYPES),
  /** Stops matching when another app renames or moves the feature; `fields` is then ignored. */
  contentId: z.string(),
  fields: z.record(z.string(), z.unknown()),
});
export type EmbeddedRecord = z.infer<typeof embeddedRecordSchema>;
