import { createHash } from 'node:crypto';

/** Returns the form in which a random token or code is stored. Passwords use Argon2id instead. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
