import type { Session } from '@sidehill/core/account';
import {
  buildSessionItem,
  createDesktopPage,
  type DesktopPageOptions,
} from '@sidehill/dev/testing/desktopApp';
import type { Browser, Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';

/**
 * Returns the function that gives a test a page with empty storage. The test fails if that page
 * throws, breaks the Content-Security-Policy or sends a request to another host.
 */
export function createPageFactory(browser: Browser, serverUrl: string) {
  const problems: string[] = [];
  // A new window takes Chromium about as long as a whole test, so tests with default options share one.
  let sharedPage: Page | undefined;

  async function openMonitoredPage(options?: DesktopPageOptions): Promise<Page> {
    // A service worker would hide requests from `page.route`.
    const page = await createDesktopPage(browser, serverUrl, {
      serviceWorkers: 'block',
      ...options,
    });
    const context = page.context();
    context.on('weberror', (webError) => problems.push(String(webError.error())));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== serverUrl) problems.push(`Request to ${request.url()}`);
    });
    await context.addInitScript(() => {
      document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
        throw new Error(`${violatedDirective} blocked ${blockedURI}`);
      });
    });
    return page;
  }

  return async function createPage({
    session,
    ...contextOptions
  }: DesktopPageOptions = {}): Promise<Page> {
    onTestFinished(() => expect(problems.splice(0)).toEqual([]));
    if (Object.keys(contextOptions).length > 0) {
      const page = await openMonitoredPage({ session, ...contextOptions });
      onTestFinished(() => page.context().close());
      return page;
    }
    sharedPage ??= await openMonitoredPage();
    await resetPage(sharedPage, serverUrl, session);
    return sharedPage;
  };
}

async function resetPage(page: Page, origin: string, session?: Session): Promise<void> {
  const context = page.context();
  await Promise.all(
    context
      .pages()
      .filter((tab) => tab !== page)
      .map((tab) => tab.close()),
  );
  await context.setOffline(false);
  await page.unrouteAll({ behavior: 'wait' });
  // This document is on the app's origin but does not run the app.
  await page.goto('/health');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await devTools.detach();
  await page.evaluate(({ name, value }) => {
    localStorage.clear();
    localStorage.setItem(name, value);
  }, buildSessionItem(session));
}
