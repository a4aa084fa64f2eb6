import type { Database } from '@sidehill/db/connection';
import { rateLimitCounters } from '@sidehill/db/schema/accounts';
import { getTableName } from 'drizzle-orm';
import type { Context } from 'hono';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { getClientNetwork } from '../http/clientNetwork';
import { HttpError } from '../http/errors';
import type { AppEnv } from '../http/router';
import { hashSecret } from './secrets';

/** How many attempts each sign-in route accepts within `windowSec`. */
export interface RateLimits {
  windowSec: number;
  maxAttemptsPerEmail: number;
  maxAttemptsPerIpAddress: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  windowSec: 15 * 60,
  maxAttemptsPerEmail: 10,
  maxAttemptsPerIpAddress: 100,
};

interface RateLimiterDependencies {
  database: Database;
  rateLimits: RateLimits;
  trustedProxies: string[];
}

export interface RateLimiter {
  /** Counts an attempt at the request's route, and throws a 429 error if it exceeds a limit. */
  countAttempt(context: Context<AppEnv>, email: string): Promise<void>;
}

/** Returns a limiter whose counters are in PostgreSQL, so that all instances share them. */
export function createRateLimiter({
  database,
  rateLimits,
  trustedProxies,
}: RateLimiterDependencies): RateLimiter {
  const createCounter = (keyPrefix: string, points: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimitCounters),
      tableCreated: true,
      duration: rateLimits.windowSec,
      keyPrefix,
      points,
    });
  const ipAddressCounter = createCounter('ip', rateLimits.maxAttemptsPerIpAddress);
  const emailCounter = createCounter('email', rateLimits.maxAttemptsPerEmail);

  return {
    async countAttempt(context, email) {
      const network = getClientNetwork(context.env.incoming, trustedProxies);
      try {
        await ipAddressCounter.consume(hashSecret(`${context.req.path} ${network}`));
        await emailCounter.consume(hashSecret(`${context.req.path} ${email}`));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSec = Math.ceil(rejection.msBeforeNext / 1000);
        context.header('Retry-After', String(retryAfterSec));
        const message = `Too many tries. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
        throw new HttpError(429, 'rate_limited', message);
      }
    },
  };
}
