import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@sidehill/core/clock';
import { closeDatabase, connectDatabase } from '@sidehill/db/connection';
import { toOperatorError } from '@sidehill/db/errors';
import { migrateDatabase } from '@sidehill/db/migrate';
import { createApp } from './app';
import { DEFAULT_RATE_LIMITS } from './auth/rateLimits';
import { type Config, parseConfig } from './config';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './server';
import { createShutdownHooks, type ShutdownHooks, waitForShutdownSignal } from './shutdownHooks';

// This relative URL is the same from server/src and from the bundle in server/dist.
const WEB_DIRECTORY = fileURLToPath(new URL('../../web/dist', import.meta.url));

async function runServer(config: Config, shutdownHooks: ShutdownHooks): Promise<void> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = connectDatabase(config.DATABASE_URL, (err) =>
    logger.warn({ err }, 'Lost a database connection'),
  );
  shutdownHooks.addHook(() => closeDatabase(database));
  await migrateDatabase(database);
  if (!existsSync(config.MAP_DATA_DIR)) {
    logger.warn('MAP_DATA_DIR does not exist. The map is blank until `ingest build-map` has run');
  }

  const app = createApp({
    database,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    shutdownHooks,
    rateLimits: DEFAULT_RATE_LIMITS,
    publicUrl: config.PUBLIC_URL,
    trustedProxies: config.TRUSTED_PROXIES,
    mapDataDirectory: config.MAP_DATA_DIR,
    webDirectory: WEB_DIRECTORY,
  });
  const server = await startServer({ fetch: app.fetch, host: config.HOST, port: config.PORT });
  shutdownHooks.addHook(server.stop);

  const shutdownSignal = waitForShutdownSignal();
  logger.info({ host: config.HOST, port: server.port }, 'Listening');
  logger.info({ signal: await shutdownSignal }, 'Shutting down');
}

const shutdownHooks = createShutdownHooks();
try {
  await runServer(parseConfig(process.env), shutdownHooks);
} catch (error) {
  console.error(`error: ${toOperatorError(error).message}`);
  process.exitCode = 1;
} finally {
  await shutdownHooks.runHooks();
}
