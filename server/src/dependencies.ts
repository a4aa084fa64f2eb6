import type { Clock } from '@sidehill/core/clock';
import type { Database } from '@sidehill/db/connection';
import type { RateLimits } from './auth/rateLimits';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { ShutdownHooks } from './shutdownHooks';

/** What an entry point constructs and passes to `createApp`. */
export interface AppDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  shutdownHooks: ShutdownHooks;
  rateLimits: RateLimits;
  /** The origin that clients use, with no trailing slash. */
  publicUrl: string;
  /** The addresses and CIDR ranges of the proxies whose `X-Forwarded-For` header counts. */
  trustedProxies: string[];
  mapDataDirectory: string;
  /** The built desktop app. Without it, the server answers only API requests. */
  webDirectory?: string;
}
