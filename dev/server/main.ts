/** `npm run dev`: the API, the desktop app, Metro and a mail inbox, on demo data. */
import { parseArgs } from 'node:util';
import { systemClock } from '@sidehill/core/clock';
import { closeDatabase, connectDatabase, type Database } from '@sidehill/db/connection';
import { toOperatorError } from '@sidehill/db/errors';
import { migrateDatabase } from '@sidehill/db/migrate';
import { createApp } from '@sidehill/server/app';
import type { AppDependencies } from '@sidehill/server/dependencies';
import { createLogger } from '@sidehill/server/logger';
import { createSmtpMailer } from '@sidehill/server/mail/mailer';
import { startServer } from '@sidehill/server/server';
import { createShutdownHooks, waitForShutdownSignal } from '@sidehill/server/shutdownHooks';
import { DEFAULT_RATE_LIMITS } from '@sidehill/server/auth/rateLimits';
import getPort from 'get-port';
import { startDesktopDevServer } from '../web/server';
import { prepareDevData } from './devData';
import { startExpoServer } from './expoServer';
import { findLanHost, LOOPBACK_HOST } from './hosts';
import { startMailInbox } from './mailInbox';
import { createPlanRoutes } from './planRoutes';
import { createDatabaseIfMissing, getDatabaseUrl, getDevDatabaseName } from './postgres';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const databaseName = getDevDatabaseName();
const shutdownHooks = createShutdownHooks();

async function openDatabase(): Promise<Database> {
  await createDatabaseIfMissing(databaseName);
  const database = connectDatabase(getDatabaseUrl(databaseName));
  shutdownHooks.addHook(() => closeDatabase(database));
  await migrateDatabase(database);
  return database;
}

async function startApi(dependencies: AppDependencies, port: number): Promise<void> {
  const app = createApp(dependencies).route('/', createPlanRoutes(dependencies));
  const server = await startServer({ fetch: app.fetch, host: LOOPBACK_HOST, port });
  shutdownHooks.addHook(server.stop);
}

async function runServers(host: string): Promise<void> {
  const database = await openDatabase();
  const { mapDataDirectory } = await prepareDevData(database, systemClock.getNowMs());
  const shutdownSignal = waitForShutdownSignal();

  const inbox = await startMailInbox(host);
  shutdownHooks.addHook(inbox.stop);

  // Vite proxies the API, so both apps use one origin, as they do in production.
  const apiPort = Number(process.env.PORT) || (await getPort({ host: LOOPBACK_HOST, port: 3000 }));
  const apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
  const desktop = await startDesktopDevServer({
    host,
    port: await getPort({ host, port: 5173 }),
    apiUrl,
  });
  shutdownHooks.addHook(desktop.close);

  const dependencies: AppDependencies = {
    database,
    clock: systemClock,
    logger: createLogger('warn'),
    mailer: createSmtpMailer(inbox.smtpUrl, 'Sidehill <sidehill@example.com>'),
    shutdownHooks,
    rateLimits: { ...DEFAULT_RATE_LIMITS, windowSec: 10 },
    publicUrl: desktop.url,
    trustedProxies: [],
    mapDataDirectory,
  };
  await startApi(dependencies, apiPort);

  const expo = await startExpoServer(host, desktop.url);
  shutdownHooks.addHook(expo.stop);

  printSummary({
    'Desktop app': desktop.url,
    'Phone app (Metro)': expo.url,
    API: apiUrl,
    'Mail inbox': inbox.webUrl,
    // DATABASE_URL can hold a password; the default URL holds none.
    Database: process.env.DATABASE_URL ? databaseName : getDatabaseUrl(databaseName),
  });
  await Promise.race([shutdownSignal, expo.quitRequest]);
}

function printSummary(addresses: Record<string, string>): void {
  const formatRow = (label: string, value: string): string => `  ${label.padEnd(22)}${value}`;
  const lines = [
    '\nSidehill is running. Ctrl-C stops it.\n',
    ...Object.entries(addresses).map(([label, address]) => formatRow(label, address)),
    `\nTest logins (password: ${TEST_PASSWORD})\n`,
    ...TEST_LOGINS.map(({ email, description }) => formatRow(email, description)),
    '',
  ];
  console.log(lines.join('\n'));
}

try {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' }, host: { type: 'string' } } });
  await runServers(values.host ?? (values.lan ? findLanHost() : LOOPBACK_HOST));
} catch (error) {
  console.error(`error: ${toOperatorError(error).message}`);
  process.exitCode = 1;
} finally {
  await shutdownHooks.runHooks();
}
