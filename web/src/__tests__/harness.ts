import { expect as playwrightExpect } from '@playwright/test';
import type { Session } from '@sidehill/core/account';
import { type Change, pullChanges, pushChanges } from '@sidehill/core/sync';
import { launchBrowser } from '@sidehill/dev/testing/browser';
import { buildDesktopApp, type DesktopPageOptions } from '@sidehill/dev/testing/desktopApp';
import type { TestAccount, TestAccountOptions } from '@sidehill/dev/testing/testControls';
import { startTestServer, type TestServerOptions } from '@sidehill/dev/testing/testServer';
import type { Page } from 'playwright-core';
import { afterAll } from 'vitest';
import { createPageFactory } from './pages';

/** Playwright's assertions, which retry until they pass or time out. */
export const expect = playwrightExpect.configure({ timeout: 60_000 });

/** Centred on the fixtures' default position. One pixel is 3.374 m. */
export const DEFAULT_PATH = '/#map=14/45/-110';
/** 100 pixels east of -110° at zoom 14: 100 × 360° / (512 × 2^14). */
export const LON_AT_100_PX = -109.99571;

interface OpenAppOptions extends DesktopPageOptions {
  account?: TestAccountOptions;
  /** Stored on the server before the app opens. */
  changes?: Change[];
  path?: string;
}

/** Starts the real server with the production build, and Chromium, for one test file. */
export async function startHarness(serverOptions: TestServerOptions = {}) {
  const webDirectory = await buildDesktopApp();
  const server = await startTestServer({ ...serverOptions, webDirectory });
  afterAll(server.stop);
  const browser = await launchBrowser();
  afterAll(() => browser.close());
  const createPage = createPageFactory(browser, server.url);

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
    await page.getByText('Everything is synced').waitFor({ state: 'attached' });
    return { page, account };
  }

  /** Returns the account's records on the server, without the deleted ones. */
  async function fetchRecords({ token }: Session): Promise<Change['record'][]> {
    const { changes } = await pullChanges(server.createApiClient(token), null);
    return changes.map(({ record }) => record).filter(({ deletedAt }) => deletedAt === null);
  }

  return { server, browser, webDirectory, createPage, openApp, fetchRecords };
}
