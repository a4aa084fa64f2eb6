import { hash } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { prepareDemoRegion } from '@sidehill/dev/demo/prepareDemoRegion';
import { startTestServer, type TestServerOptions } from '@sidehill/dev/testing/testServer';
import { startServer } from '@sidehill/server/server';
import type { Page } from 'playwright-core';
import { describe, it, onTestFinished } from 'vitest';
import { DEFAULT_PATH, expect, startHarness } from './harness';
import { addMarker, clickMap, getPanel, getRows } from './pageActions';
import { createPageFactory } from './pages';

const { mapDataDirectory } = await prepareDemoRegion({ size: 'test' });
const { server, browser, webDirectory } = await startHarness();

/** Starts another instance on the harness's database, which a test may stop. */
async function startInstance(options: TestServerOptions = {}) {
  const instance = await startTestServer({
    databaseUrl: server.databaseUrl,
    webDirectory,
    ...options,
  });
  onTestFinished(instance.stop);
  return instance;
}

async function openCachedApp(appPath = DEFAULT_PATH) {
  const instance = await startInstance();
  const createPage = createPageFactory(browser, instance.url);
  const page = await createPage({ session: await server.createAccount(), serviceWorkers: 'allow' });
  await page.goto(appPath);
  await page.getByText('Everything is synced').waitFor();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  return { page, instance };
}

/** Returns the directory of a copy of the build whose page has `title`. */
async function createRelease(title: string): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'sidehill-release-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(webDirectory, directory, { recursive: true });
  const pagePath = path.join(directory, 'index.html');
  const workerPath = path.join(directory, 'serviceWorker.js');
  const oldHtml = await readFile(pagePath, 'utf8');
  const newHtml = oldHtml.replace('<title>Sidehill', `<title>${title}`);
  await writeFile(pagePath, newHtml);
  // Workbox lists each file with its MD5 hash.
  const workerCode = await readFile(workerPath, 'utf8');
  await writeFile(workerPath, workerCode.replace(hash('md5', oldHtml), hash('md5', newHtml)));
  return directory;
}

function listCachedPaths(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const paths: string[] = [];
    for (const cacheName of await caches.keys()) {
      const requests = await (await caches.open(cacheName)).keys();
      paths.push(...requests.map(({ url }) => new URL(url).pathname));
    }
    return paths.sort();
  });
}

describe('with the server stopped', () => {
  it('keeps an edit across a reload', async () => {
    const { page, instance } = await openCachedApp();
    await instance.stop();
    await addMarker(page, 'Wallow');

    await page.reload();

    await expect(getRows(page)).toHaveText([/Wallow/]);
    await expect(page.getByText('1 change waiting to sync')).toBeVisible();
  });

  it('opens behind a proxy that answers 502', async () => {
    const { page, instance } = await openCachedApp();
    await instance.stop();
    const proxy = await startServer({
      fetch: () => new Response('Bad Gateway', { status: 502 }),
      host: '127.0.0.1',
      port: instance.port,
    });
    onTestFinished(proxy.stop);

    await page.reload();

    await expect(page.getByText('The map loads when you reconnect')).toBeVisible();
  });

  it('loads the missing tiles once the server is back', async () => {
    // Another view first, so that the HTTP cache holds no tile of the default one.
    const { page, instance } = await openCachedApp('/#map=14/40/-100');
    await page.goto('about:blank');
    await instance.stop();
    await page.goto(DEFAULT_PATH);
    await page.getByText('The map loads when you reconnect').waitFor();
    await clickMap(page, [0, -100]);
    await page.getByText('Owner unknown').waitFor();

    await startInstance({ port: instance.port, mapDataDirectory });

    await expect(getPanel(page, 'This spot')).toContainText(/Unit 4[12]/);
  });
});

describe('a new release', () => {
  async function reloadAfterRelease() {
    const { page, instance } = await openCachedApp();
    await instance.stop();
    const newInstance = await startInstance({
      port: instance.port,
      webDirectory: await createRelease('Release 2'),
    });
    await page.reload();
    return { page, newInstance };
  }

  it('runs after one reload', async () => {
    const { page } = await reloadAfterRelease();

    await expect(page).toHaveTitle('Release 2');
  });

  it('replaces the cached one', async () => {
    const { page, newInstance } = await reloadAfterRelease();
    const fetchCachedHtml = () => page.evaluate(async () => (await fetch('/index.html')).text());
    await expect.poll(fetchCachedHtml).toContain('Release 2');
    await newInstance.stop();

    await page.reload();

    await expect(page).toHaveTitle('Release 2');
  });
});

it('caches only the files of the build', async () => {
  const { page } = await openCachedApp();

  await Promise.all([page.waitForResponse(/\/sync\/pull/), page.reload()]);

  const paths = await listCachedPaths(page);
  expect(paths.filter((cachedPath) => !cachedPath.startsWith('/assets/'))).toEqual([
    '/index.html',
    '/registerSW.js',
  ]);
});

it('leaves a navigation to an API route to the server', async () => {
  const { page } = await openCachedApp();

  const response = await page.goto('/openapi.json');

  expect(response!.fromServiceWorker()).toBe(false);
});
