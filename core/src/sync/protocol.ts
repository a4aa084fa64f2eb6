import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';
import {
  favoriteSchema,
  markerSchema,
  shapeSchema,
  trackPointSchema,
  trackSchema,
} from '../records';

export const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_PUSH_BYTES = 8_000_000;
export const MAX_PHOTO_BYTES = 10_000_000;
/** How far an `updatedAt` may be ahead of the server's clock. */
export const MAX_CLOCK_LEAD_MS = 5 * millisecondsInMinute;

const savedTrackSchema = trackSchema.refine((track) => track.state === 'saved', {
  path: ['state'],
  error: 'Only a saved track can sync',
});

export const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('marker'), record: markerSchema }),
  z.object({ type: z.literal('shape'), record: shapeSchema }),
  z.object({ type: z.literal('track'), record: savedTrackSchema }),
  z.object({ type: z.literal('favorite'), record: favoriteSchema }),
]);
export type Change = z.infer<typeof changeSchema>;

/** An attachment that a live record on the server refers to, and that no client has uploaded. */
export const missingAttachmentSchema = z.object({
  type: z.enum(['photo', 'trackPoints']),
  id: idSchema,
  recordName: z.string(),
});
export type MissingAttachment = z.infer<typeof missingAttachmentSchema>;

const appliedResultSchema = z.object({ status: z.literal('applied') });
const supersededResultSchema = z.object({ status: z.literal('superseded'), stored: changeSchema });
const rejectedResultSchema = z.object({
  status: z.literal('rejected'),
  code: z.enum(['invalid_record', 'future_timestamp']),
  reason: z.string(),
});
const pushResultSchema = z.discriminatedUnion('status', [
  appliedResultSchema,
  supersededResultSchema,
  rejectedResultSchema,
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  /** One result per change, in request order. */
  results: z.array(pushResultSchema),
  /** Covers only the pushed records. */
  missingAttachments: z.array(missingAttachmentSchema),
  serverTime: timestampSchema,
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** The error code of a pull whose cursor predates a restore of the server's database. */
export const STALE_CURSOR_CODE = 'stale_cursor';

export const pullResponseSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Covers the whole account on the last page, and is empty on the others. */
  missingAttachments: z.array(missingAttachmentSchema),
  serverTime: timestampSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** Null for a record that only a newer version can read, such as a marker with a new icon. */
const receivedChangeSchema = changeSchema.nullable().catch(null);

/** A push response as a client reads it. */
export const receivedPushResponseSchema = pushResponseSchema.extend({
  results: z.array(
    z.discriminatedUnion('status', [
      appliedResultSchema,
      supersededResultSchema.extend({ stored: receivedChangeSchema }),
      rejectedResultSchema.extend({ code: z.string() }),
    ]),
  ),
});
export type ReceivedPushResponse = z.infer<typeof receivedPushResponseSchema>;

/** A pull response as a client reads it. */
export const receivedPageSchema = pullResponseSchema
  .extend({ changes: z.array(receivedChangeSchema) })
  .transform(({ changes, ...page }) => ({
    ...page,
    changes: changes.filter((change) => change !== null),
    hasUnreadableChanges: changes.includes(null),
  }));
export type ReceivedPage = z.infer<typeof receivedPageSchema>;

export const trackPointsBodySchema = z.object({ points: z.array(trackPointSchema) });

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function isJpeg(bytes: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}
