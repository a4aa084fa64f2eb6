import { z } from 'zod';
import { emailSchema } from '../account';
import {
  bearingSchema,
  defaultToNull,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../fields';
import { MAX_CONTACT_COUNT } from './rules';

/**
 * An invitation as its sender sees it. Pending, declined and "no such account" are one state here,
 * so only the recipient's acceptance reveals that the address has an account.
 */
export const contactSchema = z.object({
  id: idSchema,
  email: z.string(),
  hasAccepted: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;

/** An invitation as its recipient sees it. Declined invitations are not listed. */
export const invitationSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerEmail: z.string(),
  isAccepted: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const contactListSchema = z.object({ contacts: z.array(contactSchema) });
export const invitationListSchema = z.object({ invitations: z.array(invitationSchema) });

export const inviteRequestSchema = z.object({ email: emailSchema });
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

const viewerIdsSchema = z
  .array(idSchema)
  .max(MAX_CONTACT_COUNT, `Choose at most ${MAX_CONTACT_COUNT} contacts`)
  .describe('Contact ids. A user id would reveal that an address has an account.');

export const startSessionRequestSchema = z.object({
  viewerIds: viewerIdsSchema.min(1, 'Choose at least one contact'),
});

export const viewersUpdateSchema = z.object({
  viewerIds: viewerIdsSchema,
  revision: z
    .int32()
    .positive()
    .describe('Increases with each update, so that a delayed request cannot undo a removal.'),
});
export type ViewersUpdate = z.infer<typeof viewersUpdateSchema>;

/** A session exists only while it is active: ending it deletes it. */
export const shareSessionSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  viewerIds: viewerIdsSchema,
  startedAt: timestampSchema,
});
export type ShareSession = z.infer<typeof shareSessionSchema>;

const positionFields = {
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The time of the GPS fix. */
  t: timestampSchema,
  headingDeg: defaultToNull(bearingSchema),
};

export const positionUpdateSchema = z.object({ sessionId: idSchema, ...positionFields });
export type PositionUpdate = z.infer<typeof positionUpdateSchema>;

/** The latest position of a user who is sharing with the viewer. */
const peerSchema = z.object({
  userId: idSchema,
  email: z.string(),
  ...positionFields,
  /** When the session times out, so that an offline viewer also drops the position. */
  expiresAt: timestampSchema,
});
export type Peer = z.infer<typeof peerSchema>;

/** The body of `GET /share/peers` and of every socket message. It replaces the previous list. */
export const peerListSchema = z.object({ peers: z.array(peerSchema) });
