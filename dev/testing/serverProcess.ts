/** Jest loads this file as CommonJS, so it imports only Node's modules and the server's types. */
import { type ChildProcess, spawn } from 'node:child_process';
import { type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { createTemporaryDatabaseName } from './temporaryDatabaseName';
import type { TestControls } from './testControls';
import type { TestServer, TestServerOptions } from './testServer';

// The child resolves both specifiers from the working directory, which is in the repository.
const CHILD_ARGUMENTS = [
  '--import',
  'tsx',
  '--eval',
  "import('@sidehill/dev/testing/serverProcessMain.ts')",
];

export type ServerProcessOptions = Omit<TestServerOptions, 'clock' | 'logger'>;
export type ChildOptions = ServerProcessOptions & { databaseName: string };
export type ChildAddress = Pick<TestServer, 'url' | 'port' | 'databaseUrl'>;

export interface ServerProcess extends TestControls, ChildAddress {
  /** Ends the process with SIGKILL, as a crash would. The database remains until `stop`. */
  kill(): Promise<void>;
  /** Starts a killed server again, with the same port and database and an unshifted clock. */
  restart(): Promise<void>;
  /** Shuts the server down and drops its temporary database. Call it after `kill` too. */
  stop(): Promise<void>;
}

/** Runs `startTestServer` in a child process. */
export async function startServerProcess(
  options: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const childOptions = { ...options, databaseName: createTemporaryDatabaseName() };
  let child = spawnChild(childOptions);
  const address = await waitForAddress(child);

  async function restartChild(): Promise<void> {
    child = spawnChild({ ...childOptions, port: address.port });
    await waitForAddress(child);
  }

  function bindControl<Name extends keyof TestControls>(name: Name): TestControls[Name] {
    const controlUrl = `${address.url}/test-controls/${name}`;
    return ((...args: unknown[]) => callControl(controlUrl, args)) as TestControls[Name];
  }

  return {
    ...address,
    createAccount: (accountOptions = {}) => bindControl('createAccount')(accountOptions),
    setPlan: bindControl('setPlan'),
    revokeSessions: bindControl('revokeSessions'),
    readSignInMail: bindControl('readSignInMail'),
    shiftClock: bindControl('shiftClock'),
    importPlaces: bindControl('importPlaces'),
    storeDemoForecast: bindControl('storeDemoForecast'),
    replaceForecastRuns: bindControl('replaceForecastRuns'),
    restart: restartChild,
    async kill() {
      child.kill('SIGKILL');
      await waitForExit(child);
    },
    async stop() {
      // Only a running child can drop the database.
      if (child.killed && !options.databaseUrl) await restartChild();
      if (child.connected) child.disconnect();
      await waitForExit(child);
    },
  };
}

function spawnChild(options: ChildOptions): ChildProcess {
  return spawn(process.execPath, CHILD_ARGUMENTS, {
    env: { ...process.env, TEST_SERVER_OPTIONS: JSON.stringify(options) },
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
}

function waitForAddress(child: ChildProcess): Promise<ChildAddress> {
  return new Promise((resolve, reject) => {
    child.once('message', (address) => resolve(address as ChildAddress));
    child.once('error', reject);
    child.once('exit', (code) => reject(new Error(`The server process exited with code ${code}`)));
  });
}

async function waitForExit(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  await new Promise((resolve) => child.once('exit', resolve));
}

/** Uses node:http, because the React Native presets replace `fetch`. */
async function callControl(controlUrl: string, args: unknown[]): Promise<unknown> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(controlUrl, { method: 'POST', agent: false }, resolve)
      .on('error', reject)
      .end(JSON.stringify(args));
  });
  const body = await text(response);
  if (response.statusCode !== 200) throw new Error(`POST ${controlUrl} failed: ${body}`);
  return (JSON.parse(body) as { result: unknown }).result;
}
