import { randomUUID } from 'node:crypto';
import type { AccountSettings, PlanStatus, Session, User } from '@sidehill/core/account';
import type { Place } from '@sidehill/core/search';
import { users } from '@sidehill/db/schema/accounts';
import { importPlaces } from '@sidehill/ingest/places/importPlaces';
import { setPlan } from '@sidehill/server/account/users';
import { hashPassword } from '@sidehill/server/auth/passwords';
import { createSession, deleteUserSessions } from '@sidehill/server/auth/sessions';
import type { AppDependencies } from '@sidehill/server/dependencies';
import type { Mail } from '@sidehill/server/mail/mailer';
import { storeDemoForecast } from '../demo/forecast';
import type { ShiftableClock } from './shiftableClock';
import type { SmtpInbox } from './smtpInbox';
import { replaceForecastRuns, type UniformRun } from './uniformForecast';

const PASSWORD = 'correct horse battery';
const PRO_DURATION_MS = 365 * 24 * 60 * 60 * 1000;

export type TestAccountOptions = Partial<{ email: string } & PlanStatus & AccountSettings>;

export interface TestAccount extends Session {
  email: string;
  password: string;
}

/** Test-only operations that bypass the API. Arguments and results must be JSON values. */
export interface TestControls {
  /** Creates a signed-in account, by default free. A Pro plan lasts a year by default. */
  createAccount(options?: TestAccountOptions): Promise<TestAccount>;
  setPlan(email: string, status: PlanStatus): Promise<User>;
  /** Makes the next request with any token of the user answer 401. */
  revokeSessions(userId: string): Promise<void>;
  /** Returns the newest mail to `email`, with its sign-in link and code. */
  readSignInMail(email: string): Promise<Mail & { link: string; code: string }>;
  /** Adds `durationMs` to the server's time, without firing timers. */
  shiftClock(durationMs: number): Promise<void>;
  /** Adds `places` to the gazetteer and returns their count. */
  importPlaces(places: Place[]): Promise<number>;
  storeDemoForecast(): Promise<void>;
  replaceForecastRuns(runs: UniformRun[]): Promise<void>;
}

export function createTestControls(
  { database }: AppDependencies,
  clock: ShiftableClock,
  inbox: SmtpInbox,
): TestControls {
  const passwordHash = hashPassword(PASSWORD);

  return {
    async createAccount(options = {}) {
      const nowMs = clock.getNowMs();
      const {
        email = `hunter-${randomUUID().slice(0, 8)}@example.com`,
        proExpiresAt = options.plan === 'pro' ? nowMs + PRO_DURATION_MS : null,
      } = options;
      const [user] = await database
        .insert(users)
        .values({
          ...options,
          email,
          passwordHash: await passwordHash,
          proExpiresAt: proExpiresAt === null ? null : new Date(proExpiresAt),
          createdAt: new Date(nowMs),
        })
        .returning();
      if (!user) throw new Error('The insert into users returned no row');
      return { email, password: PASSWORD, ...(await createSession(database, user, nowMs)) };
    },
    setPlan: (email, status) => setPlan(database, email, status),
    revokeSessions: (userId) => deleteUserSessions(database, userId),
    readSignInMail(email) {
      const mail = inbox.mails.findLast(({ to }) => to === email);
      const [link, code] = mail?.text.match(/^http\S+code=(\w+)$/m) ?? [];
      return mail && link && code
        ? Promise.resolve({ ...mail, link, code })
        : Promise.reject(new Error(`The inbox has no sign-in mail to ${email}`));
    },
    importPlaces: (places) => importPlaces(database, places),
    storeDemoForecast: () => storeDemoForecast(database, clock.getNowMs()),
    replaceForecastRuns: (runs) => replaceForecastRuns(database, runs),
    shiftClock: (durationMs) => Promise.resolve(clock.shiftTime(durationMs)),
  };
}
