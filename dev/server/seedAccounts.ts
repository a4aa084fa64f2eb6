import type { Database } from '@sidehill/db/connection';
import { users } from '@sidehill/db/schema/accounts';
import { hashPassword } from '@sidehill/server/auth/passwords';
import { applyPush } from '@sidehill/server/sync/push';
import { storeTrackPoints } from '@sidehill/server/trackPoints/trackPointTable';
import { addYears } from 'date-fns/addYears';
import { inArray } from 'drizzle-orm';
import { createSampleRecords } from './sampleRecords';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

/** Creates the test logins that do not exist. Existing ones keep their plan and records. */
export async function seedAccounts(database: Database, nowMs: number): Promise<void> {
  await assertDevelopmentDatabase(database);
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const { email, plan, hasSamples } of TEST_LOGINS) {
    const proExpiresAt = plan === 'pro' ? addYears(nowMs, 1) : null;
    const [newUser] = await database
      .insert(users)
      .values({ email, passwordHash, plan, proExpiresAt, createdAt: new Date(nowMs) })
      .onConflictDoNothing()
      .returning();
    if (newUser && hasSamples) {
      const { changes, trackId, trackPoints } = createSampleRecords(nowMs);
      await applyPush(database, newUser.id, changes, nowMs);
      await storeTrackPoints(database, newUser.id, trackId, [trackPoints]);
    }
  }
}

/** Keeps logins with a published password out of a database that holds real accounts. */
async function assertDevelopmentDatabase(database: Database): Promise<void> {
  const testEmails = TEST_LOGINS.map(({ email }) => email);
  const testLoginCount = await database.$count(users, inArray(users.email, testEmails));
  if (testLoginCount === 0 && (await database.$count(users)) > 0) {
    throw new Error(
      'The database has accounts and none is a test login, so it may be a production database. ' +
        'Set DATABASE_URL to another database.',
    );
  }
}
