import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@sidehill/core/account';
import type { Queryable } from '@sidehill/db/connection';
import { signInCodes } from '@sidehill/db/schema/accounts';
import { and, eq, gt, lte } from 'drizzle-orm';
import { hashSecret } from './secrets';

export const CODE_LIFETIME_MINUTES = 15;
const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

/** Stores and returns a new code. Earlier codes stay valid, because their mail can arrive late. */
export async function createSignInCode(
  database: Queryable,
  email: string,
  nowMs: number,
): Promise<string> {
  const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, () =>
    BASE32_ALPHABET.charAt(randomInt(BASE32_ALPHABET.length)),
  ).join('');
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date(nowMs)));
  await database.insert(signInCodes).values({
    email,
    codeHash: hashSecret(code),
    expiresAt: new Date(nowMs + CODE_LIFETIME_MINUTES * 60_000),
  });
  return code;
}

/** Deletes `code` and returns whether it was valid for `email`. */
export async function consumeSignInCode(
  database: Queryable,
  { email, code }: { email: string; code: string },
  nowMs: number,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.email, email),
        eq(signInCodes.codeHash, hashSecret(code)),
        gt(signInCodes.expiresAt, new Date(nowMs)),
      ),
    );
  return rowCount === 1;
}

export async function deleteSignInCodes(database: Queryable, email: string): Promise<void> {
  await database.delete(signInCodes).where(eq(signInCodes.email, email));
}
