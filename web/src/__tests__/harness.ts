import { expect as playwrightExpect } from '@playwright/test';
import type { Session } from '@sidehill/core/account';
import { type Change, pullChanges, pushChanges } from '@sidehill/core/sync';
import { launchBrowser } from '@sidehill/dev/testing/browser';
import {
  buildDesktopApp,
  createDesktopPage,
  type DesktopPageOptions,
} from '@sidehill/dev/testing/desktopApp';
import type { TestAccount, TestAccountOptions } from '@sidehill/dev/testing/testControls';
import { startTestServer, type TestServerOptions } from '@sidehill/dev/testing/testServer';
import type { Page } from 'playwright-core';
import { afterAll, onTestFinished } from 'vitest';

/** Playwright's assertions, which retry until the page agrees. */
export const expect = playwrightExpect.configure({ timeout: 60_000 });

/** Centred on the fixtures' default position. One pixel is 3.374 m. */
export const DEFAULT_PATH = '/#map=14/45/-110';

interface OpenAppOptions extends DesktopPageOptions {
  account?: TestAccountOptions;
  /** Stored on the server before the app opens. */
  changes?: Change[];
  path?: string;
}

/**
 * Starts the real server with the production build, and Chromium, for one test file. A test fails
 * if its page throws, breaks the Content-Security-Policy or sends a request to another host.
 */
export async function startHarness(serverOptions: TestServerOptions = {}) {
  const server = await startTestServer({ ...serverOptions, webDirectory: await buildDesktopApp() });
  afterAll(server.stop);
  const browser = await launchBrowser();
  afterAll(() => browser.close());

  async function createPage(options?: DesktopPageOptions): Promise<Page> {
    const page = await createDesktopPage(browser, server.url, options);
    const problems = await collectProblems(page, server.url);
    onTestFinished(async () => {
      await page.context().close();
      expect(problems).toEqual([]);
    });
    return page;
  }

  /** Opens the map, signed in to a new account, and waits for the first sync. */
  async function openApp({
    account: accountOptions,
    changes,
    path = DEFAULT_PATH,
    ...pageOptions
  }: OpenAppOptions = {}): Promise<{ page: Page; account: TestAccount }> {
    const account = await server.createAccount(accountOptions);
    if (changes) await pushChanges(server.createApiClient(account.token), changes);
    const page = await createPage({ ...pageOptions, session: account });
    await page.goto(path);
    await page.getByRole('group', { name: 'Map tools' }).waitFor();
    await page.getByText('Everything is synced').waitFor();
    return { page, account };
  }

  /** Returns the account's records on the server, without the deleted ones. */
  async function fetchRecords({ token }: Session): Promise<Change['record'][]> {
    const { changes } = await pullChanges(server.createApiClient(token), null);
    return changes.map(({ record }) => record).filter(({ deletedAt }) => deletedAt === null);
  }

  return { server, createPage, openApp, fetchRecords };
}

async function collectProblems(page: Page, serverUrl: string): Promise<string[]> {
  const problems: string[] = [];
  const context = page.context();
  context.on('weberror', (webError) => problems.push(String(webError.error())));
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
      throw new Error(`${violatedDirective} blocked ${blockedURI}`);
    });
  });
  context.on('request', (request) => {
    if (new URL(request.url()).origin !== serverUrl) problems.push(`Request to ${request.url()}`);
  });
  return problems;
}
