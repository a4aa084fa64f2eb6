/** Jest loads this file as CommonJS, so Vite runs in a child process. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Session } from '@sidehill/core/account';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

const BUILD_ARGUMENTS = [
  '--import',
  'tsx',
  // As CommonJS, `--eval` defines a relative `__dirname`, on which vite-plugin-pwa fails.
  '--input-type=module',
  '--eval',
  "import('@sidehill/dev/testing/desktopBuildMain.ts')",
];
const ACTION_TIMEOUT_MS = 60_000;

/** Returns the directory of the production build, for a test server's `webDirectory`. */
export async function buildDesktopApp(): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, BUILD_ARGUMENTS, {
    env: { ...process.env, NODE_ENV: 'production' },
  });
  // The service worker's build logs its progress first.
  return stdout.split('\n').at(-1)!;
}

export interface DesktopPageOptions extends BrowserContextOptions {
  /** Starts signed in with this session. */
  session?: Session;
}

/** Returns a blank page with its own storage. `page.goto('/')` opens the app of `serverUrl`. */
export async function createDesktopPage(
  browser: Browser,
  serverUrl: string,
  { session, ...contextOptions }: DesktopPageOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: serverUrl,
    // Software WebGL is slow, so the window is small and the camera does not animate.
    viewport: { width: 1120, height: 600 },
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{ origin: serverUrl, localStorage: [buildSessionItem(session)] }],
    },
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return context.newPage();
}

/** Returns the localStorage item in which the app keeps `session`. */
export function buildSessionItem(session?: Session): { name: string; value: string } {
  const state = { session: session ? { token: session.token, user: session.user } : null };
  return { name: 'sidehill.session', value: JSON.stringify({ state, version: 0 }) };
}
