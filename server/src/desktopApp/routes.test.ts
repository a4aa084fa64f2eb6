import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, beforeAll, expect, it } from 'vitest';

let directory: string;
let server: TestServer;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'sidehill-web-'));
  await mkdir(path.join(directory, 'dist/assets'), { recursive: true });
  await writeFile(path.join(directory, 'dist/index.html'), '<title>Sidehill</title>');
  await writeFile(path.join(directory, 'dist/assets/app-1a2b.js'), 'export {};');
  await writeFile(path.join(directory, 'dist/serviceWorker.js'), 'export {};');
  await writeFile(path.join(directory, 'secret.txt'), 'secret');
  server = await startTestServer({ webDirectory: path.join(directory, 'dist') });
});

afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

it.each(['/', '/sign-in'])('serves the page at %s', async (pagePath) => {
  const response = await fetch(`${server.url}${pagePath}`);

  expect(await response.text()).toBe('<title>Sidehill</title>');
});

it('restricts the page to its own origin', async () => {
  const { headers } = await fetch(server.url);

  expect(headers.get('Content-Security-Policy')).toContain("default-src 'self'");
});

it.each([
  ['/', 'no-cache'],
  ['/serviceWorker.js', 'no-cache'],
  ['/assets/app-1a2b.js', 'public, max-age=31536000, immutable'],
  ['/assets/missing.js', null],
])('serves %s with Cache-Control %s', async (filePath, expected) => {
  const { headers } = await fetch(`${server.url}${filePath}`);

  expect(headers.get('Cache-Control')).toBe(expected);
});

it.each(['/assets/missing.js', '/..%2Fsecret.txt', '/%00'])(
  'answers 404 to %s',
  async (filePath) => {
    expect((await fetch(`${server.url}${filePath}`)).status).toBe(404);
  },
);
