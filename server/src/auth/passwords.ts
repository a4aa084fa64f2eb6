import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: Argon2id with 19 MiB of memory and two iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize('NFC'));
  // Equal work keeps the response time from revealing which addresses have an account.
  await hashPassword(password);
  return false;
}
