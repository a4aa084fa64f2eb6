import { randomBytes } from 'node:crypto';

const NAME_PATTERN = /^sidehill_test_(\d+)_[0-9a-f]+$/;
const MAX_AGE_MS = 60 * 60 * 1000;

/** Returns a unique name that holds its creation time. */
export function createTemporaryDatabaseName(): string {
  return `sidehill_test_${Date.now()}_${randomBytes(4).toString('hex')}`;
}

/** Returns whether `name` is a temporary database that is too old for a running test to own. */
export function isAbandonedDatabaseName(name: string): boolean {
  const match = NAME_PATTERN.exec(name);
  return match !== null && Date.now() - Number(match[1]) > MAX_AGE_MS;
}
