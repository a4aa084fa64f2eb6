import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type ApiClient, createApiClient } from '@sidehill/core/api';
import { type Clock, systemClock } from '@sidehill/core/clock';
import { closeDatabase, connectDatabase, type Database } from '@sidehill/db/connection';
import { createApp } from '@sidehill/server/app';
import type { RateLimits } from '@sidehill/server/auth/rateLimits';
import type { AppDependencies } from '@sidehill/server/dependencies';
import { createLogger, type Logger } from '@sidehill/server/logger';
import { createSmtpMailer } from '@sidehill/server/mail/mailer';
import { startServer } from '@sidehill/server/server';
import { createShutdownHooks, type ShutdownHooks } from '@sidehill/server/shutdownHooks';
import { createPlanRoutes } from '../server/planRoutes';
import { createControlRoutes } from './controlRoutes';
import { createShiftableClock } from './shiftableClock';
import { type SmtpInbox, startSmtpInbox } from './smtpInbox';
import { createTemporaryDatabase } from './temporaryDatabase';
import { createTestControls, type TestControls } from './testControls';

const HOST = '127.0.0.1';
/** Every sign-in of a test run comes from the loopback address. */
const TEST_RATE_LIMITS: RateLimits = {
  windowSec: 60,
  maxAttemptsPerEmail: 1_000_000,
  maxAttemptsPerIpAddress: 1_000_000,
};

export interface TestServerOptions {
  clock?: Clock;
  /** Defaults to a logger that prints only errors. */
  logger?: Logger;
  /** Defaults to an empty temporary directory. */
  mapDataDirectory?: string;
  webDirectory?: string;
  /** A migrated database, which `stop` keeps. Defaults to a temporary one, which `stop` drops. */
  databaseUrl?: string;
  port?: number;
  /** Defaults to the server's own URL. */
  publicUrl?: string;
  rateLimits?: RateLimits;
  trustedProxies?: string[];
}

export interface TestServer extends TestControls {
  url: string;
  port: number;
  database: Database;
  databaseUrl: string;
  mapDataDirectory: string;
  inbox: SmtpInbox;
  dependencies: AppDependencies;
  /** Returns a client that sends `token`, or an anonymous one. */
  createApiClient(token?: string): ApiClient;
  /** A second call does nothing. */
  stop(): Promise<void>;
}

/** Starts the production app in this process, with real PostgreSQL and SMTP. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const cleanup = createShutdownHooks();
  try {
    return await startServices(options, cleanup);
  } catch (error) {
    await cleanup.runHooks();
    throw error;
  }
}

async function startServices(
  options: TestServerOptions,
  cleanup: ShutdownHooks,
): Promise<TestServer> {
  const { database, databaseUrl } = await openDatabase(options.databaseUrl, cleanup);
  const mapDataDirectory = options.mapDataDirectory ?? (await createEmptyDirectory(cleanup));
  const inbox = await startSmtpInbox();
  cleanup.addHook(inbox.stop);
  const shutdownHooks = createShutdownHooks();
  cleanup.addHook(shutdownHooks.runHooks);

  // The server listens before the app exists, because `publicUrl` holds the assigned port.
  const { port, stop } = await startServer({
    fetch: (request, env) => app.fetch(request, env),
    host: HOST,
    port: options.port ?? 0,
  });
  cleanup.addHook(stop);
  const url = `http://${HOST}:${port}`;

  const clock = createShiftableClock(options.clock ?? systemClock);
  const dependencies: AppDependencies = {
    database,
    clock,
    logger: options.logger ?? createLogger('error'),
    mailer: createSmtpMailer(inbox.url, 'Sidehill <sidehill@example.com>'),
    shutdownHooks,
    rateLimits: options.rateLimits ?? TEST_RATE_LIMITS,
    publicUrl: options.publicUrl ?? url,
    trustedProxies: options.trustedProxies ?? [],
    mapDataDirectory,
    webDirectory: options.webDirectory,
  };
  const controls = createTestControls(dependencies, clock, inbox);
  const app = createApp(dependencies);
  app.route('/', createPlanRoutes(dependencies));
  app.route('/', createControlRoutes(controls));

  return {
    ...controls,
    url,
    port,
    database,
    databaseUrl,
    mapDataDirectory,
    inbox,
    dependencies,
    createApiClient: (token) => createApiClient({ baseUrl: url, getToken: () => token ?? null }),
    stop: cleanup.runHooks,
  };
}

async function openDatabase(
  databaseUrl: string | undefined,
  cleanup: ShutdownHooks,
): Promise<Pick<TestServer, 'database' | 'databaseUrl'>> {
  if (databaseUrl === undefined) {
    const { database, url, drop } = await createTemporaryDatabase();
    cleanup.addHook(drop);
    return { database, databaseUrl: url };
  }
  const database = connectDatabase(databaseUrl);
  cleanup.addHook(() => closeDatabase(database));
  return { database, databaseUrl };
}

async function createEmptyDirectory(cleanup: ShutdownHooks): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'sidehill-map-'));
  cleanup.addHook(() => rm(directory, { recursive: true }));
  return directory;
}
