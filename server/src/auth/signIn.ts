import type { Session, SignInRequest, VerifyCodeRequest } from '@sidehill/core/account';
import { users } from '@sidehill/db/schema/accounts';
import { eq } from 'drizzle-orm';
import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { notifyContacts } from '../share/notifications';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, deleteUserSessions } from './sessions';
import { consumeSignInCode, deleteSignInCodes } from './signInCodes';

export async function signInWithPassword(
  { database, clock }: AppDependencies,
  { email, password }: SignInRequest,
): Promise<Session> {
  const hasEmail = eq(users.email, email);
  const [candidate] = await database.select().from(users).where(hasEmail);
  const passwordHash = candidate?.passwordHash ?? null;
  if (!(await verifyPassword(password, passwordHash))) throw createInvalidCredentialsError();

  return database.transaction(async (transaction) => {
    // A password that was reset during verification must not yield a session.
    const [user] = await transaction.select().from(users).where(hasEmail).for('share');
    if (user?.passwordHash !== passwordHash) throw createInvalidCredentialsError();
    return createSession(transaction, user, clock.getNowMs());
  });
}

/** Creates the account if it is new. A `password` replaces the old one and ends other sessions. */
export function signInWithCode(
  { database, clock }: AppDependencies,
  { email, code, password }: VerifyCodeRequest,
): Promise<Session> {
  const nowMs = clock.getNowMs();
  return database.transaction(async (transaction) => {
    if (!(await consumeSignInCode(transaction, { email, code }, nowMs))) {
      const message =
        'That code is wrong, already used or expired. Check it, or ask for a new one.';
      throw new HttpError(400, 'invalid_code', message);
    }
    const passwordHash = password === undefined ? undefined : await hashPassword(password);
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash, createdAt: new Date(nowMs) })
      .onConflictDoUpdate({ target: users.email, set: { email, passwordHash } })
      .returning();
    if (!user) throw new Error('The upsert into users returned no row');
    if (password !== undefined) {
      await deleteUserSessions(transaction, user.id);
      await deleteSignInCodes(transaction, email);
      await notifyContacts(transaction, user.id);
    }
    return createSession(transaction, user, nowMs);
  });
}

function createInvalidCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'Wrong e-mail or password.');
}
