import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import getPort from 'get-port';
import { LOOPBACK_HOST } from './hosts';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

export interface ExpoServer {
  url: string;
  /** Resolves when the developer quits Expo, whose prompt reads Ctrl-C as a key and not a signal. */
  quitRequest: Promise<void>;
  stop(): Promise<void>;
}

/** Starts Metro for the dev entry point of the phone app. If it fails, the other servers continue. */
export async function startExpoServer(host: string, apiUrl: string): Promise<ExpoServer> {
  const port = await getPort({ host, port: 8081 });
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', hostFlag, '--port', String(port)],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_OFFLINE: '1',
        // Even when offline, each manifest request connects to Expo's API for the app config's
        // schema. This makes Expo read the empty one in server/www/xdl-schemas instead.
        EXPO_UNIVERSE_DIR: PROJECT_DIRECTORY,
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Disables the network announcements and the download of the standalone debugger.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  const exit = new Promise((resolve) => child.once('exit', resolve));

  return {
    url: `http://${host}:${port}`,
    quitRequest: new Promise((resolve) => {
      child.once('exit', (exitCode) => {
        if (exitCode)
          console.error(`Expo exited with code ${exitCode}. The other servers continue.`);
        else resolve();
      });
    }),
    async stop() {
      child.kill();
      await exit;
    },
  };
}
