/** One `shareContacts` row is a contact to its owner and an invitation to its recipient. */
import type { User } from '@sidehill/core/account';
import { type Contact, type Invitation, MAX_CONTACT_COUNT } from '@sidehill/core/share';
import type { Queryable } from '@sidehill/db/connection';
import { users } from '@sidehill/db/schema/accounts';
import { shareContacts } from '@sidehill/db/schema/share';
import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { lockAccount } from '../account/accountLock';
import { HttpError } from '../http/errors';

const isAccepted = isNotNull(shareContacts.acceptedByUserId).mapWith(Boolean);
const contactColumns = {
  id: shareContacts.id,
  email: shareContacts.email,
  hasAccepted: isAccepted,
};

export function listContacts(database: Queryable, ownerId: string): Promise<Contact[]> {
  return database
    .select(contactColumns)
    .from(shareContacts)
    .where(eq(shareContacts.ownerId, ownerId))
    .orderBy(shareContacts.email);
}

/**
 * Creates the invitation, or renews a declined one. It never looks up `email` in `users`, so
 * neither its result nor its duration depends on whether that address has an account.
 */
export async function saveContact(
  database: Queryable,
  owner: User,
  email: string,
): Promise<Contact> {
  if (email === owner.email) throw new HttpError(400, 'own_address', "That's your own address.");
  return database.transaction(async (transaction) => {
    // The lock keeps concurrent invitations from passing the limit together.
    await lockAccount(transaction, owner.id);
    const isOtherContact = and(eq(shareContacts.ownerId, owner.id), ne(shareContacts.email, email));
    if ((await transaction.$count(shareContacts, isOtherContact)) >= MAX_CONTACT_COUNT) {
      const message = `You can have at most ${MAX_CONTACT_COUNT} contacts. Remove one first.`;
      throw new HttpError(409, 'too_many_contacts', message);
    }
    const [contact] = await transaction
      .insert(shareContacts)
      .values({ ownerId: owner.id, email })
      .onConflictDoUpdate({
        target: [shareContacts.ownerId, shareContacts.email],
        set: { declinedAt: null },
      })
      .returning(contactColumns);
    return contact!;
  });
}

/** Returns the id of the user who had accepted the invitation, if any. */
export async function deleteContact(
  database: Queryable,
  ownerId: string,
  contactId: string,
): Promise<string | null> {
  const [contact] = await database
    .delete(shareContacts)
    .where(and(eq(shareContacts.id, contactId), eq(shareContacts.ownerId, ownerId)))
    .returning();
  return contact?.acceptedByUserId ?? null;
}

export function listInvitations(database: Queryable, recipient: User): Promise<Invitation[]> {
  return database
    .select({ id: shareContacts.id, ownerId: users.id, ownerEmail: users.email, isAccepted })
    .from(shareContacts)
    .innerJoin(users, eq(users.id, shareContacts.ownerId))
    .where(and(eq(shareContacts.email, recipient.email), isNull(shareContacts.declinedAt)))
    .orderBy(users.email);
}

/** Returns false if `recipient` has no such invitation. */
export async function saveInvitationResponse(
  database: Queryable,
  recipient: User,
  invitationId: string,
  response: Pick<typeof shareContacts.$inferSelect, 'acceptedByUserId' | 'declinedAt'>,
): Promise<boolean> {
  const { rowCount } = await database
    .update(shareContacts)
    .set(response)
    .where(and(eq(shareContacts.id, invitationId), eq(shareContacts.email, recipient.email)));
  return rowCount === 1;
}
