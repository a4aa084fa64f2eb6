import { type EmbeddedRecord, embeddedRecordSchema } from '../exchange';
import { changeSchema } from '../sync';
import type { ImportedRecord } from './result';

/** `changeSchema` needs an `updatedAt`, which an imported record does not have yet. */
const PLACEHOLDER_UPDATED_AT = new Date(0).toISOString();

/**
 * Returns `imported` with the fields that a Sidehill export embedded. It is returned unchanged if
 * there are none, if they are invalid, or if another app has renamed or moved the feature.
 */
export function restoreSidehillFields(
  imported: ImportedRecord,
  contentId: string,
  embeddedRecordJson: string,
): ImportedRecord {
  const embedded = parseEmbeddedRecord(embeddedRecordJson);
  if (embedded?.contentId !== contentId) return imported;
  if ((embedded.type === 'track') !== (imported.type === 'track')) return imported;

  const { data: change } = changeSchema.safeParse({
    type: embedded.type,
    record: {
      ...imported.record,
      ...embedded.fields,
      updatedAt: PLACEHOLDER_UPDATED_AT,
      photoId: null,
      photoPath: null,
    },
  });
  if (change === undefined) return imported;

  const { updatedAt, deletedAt, ...fields } = change.record;
  const record = imported.type === 'track' ? { ...fields, points: imported.record.points } : fields;
  return { type: change.type, record } as ImportedRecord;
}

function parseEmbeddedRecord(json: string): EmbeddedRecord | null {
  if (json === '') return null;
  try {
    return embeddedRecordSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
