import { execFileSync } from 'node:child_process';
import { getComposedMapStyle } from './map';

const RENDER_SCRIPT = `
  import { json } from 'node:stream/consumers';
  import { listMapImages } from '@sidehill/core/markerIcons';
  import { launchBrowser } from '@sidehill/dev/testing/browser.ts';
  import { renderMap } from '@sidehill/dev/testing/renderMap.ts';

  const { style, cameras, bodies } = await json(process.stdin);
  const handleRequest = (url) =>
    url in bodies ? { status: bodies[url] ? 200 : 404, body: Buffer.from(bodies[url], 'base64') } : undefined;
  const browser = await launchBrowser();
  const results = [];
  for (const camera of cameras) {
    const size = { width: 320, height: 320 };
    const { failedRequests, features } = await renderMap(browser, { style, camera, size, handleRequest, images: listMapImages() });
    results.push({ failedRequests, features });
  }
  await browser.close();
  console.log(JSON.stringify(results));`;

/**
 * Draws the map that the phone shows at each of `cameras`, in Chromium, from the pack store alone.
 * It runs in a child process because Playwright does not load under the React Native presets.
 */
export function renderOfflineMap(phone, cameras) {
  const bodies = Object.fromEntries(
    [...phone.device.offlinePacks.resources].map(([url, body]) => [url, body.toString('base64')]),
  );
  const input = JSON.stringify({ style: getComposedMapStyle(), cameras, bodies });
  const args = ['--import', 'tsx', '--input-type', 'module', '--eval', RENDER_SCRIPT];
  const results = JSON.parse(
    execFileSync(process.execPath, args, { input, encoding: 'utf8', maxBuffer: Infinity }),
  );
  return {
    failedRequests: results.flatMap((result) => result.failedRequests),
    features: results.flatMap((result) => result.features),
  };
}
