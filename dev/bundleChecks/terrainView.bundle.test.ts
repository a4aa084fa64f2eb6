import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildMapStyle } from '@sidehill/core/mapStyle';
import { fetchBundleFile, getBundleFilePath } from '@sidehill/core/offline';
import {
  buildMarkerFeatures,
  buildShapeFeatures,
  buildTrackFeatures,
} from '@sidehill/core/recordLayers';
import { createElevationSource, loadTerrainMesh } from '@sidehill/core/terrain';
import { projectLongitude, TILE_SIZE_PX } from '@sidehill/core/tiles';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { prepareDemoRegion } from '../demo/prepareDemoRegion';
import { launchBrowser } from '../testing/browser';
import { buildMarker, buildTrack } from '../testing/recordFixtures';
import { renderMap } from '../testing/renderMap';
import { startTestServer } from '../testing/testServer';

const PAGE_DIRECTORY = 'mobile/dist/www.bundle';
const CENTER = { lat: 45.002, lon: -110.001 };
const IMAGE_SIZE_PX = 683;

const server = await startTestServer(await prepareDemoRegion({ size: 'test' }));
const browser = await launchBrowser();
const elevation = createElevationSource((layer, tile) =>
  fetchBundleFile(server.createApiClient(), getBundleFilePath(layer, tile)),
);
afterAll(() => Promise.all([browser.close(), server.stop()]));

async function createScene() {
  const mesh = await loadTerrainMesh(elevation, CENTER, 1500);
  const camera = { center: [CENTER.lon, CENTER.lat], bearing: 0 };
  const zoom = Math.log2(
    IMAGE_SIZE_PX /
      TILE_SIZE_PX /
      (projectLongitude(mesh.bounds[2]) - projectLongitude(mesh.bounds[0])),
  );
  const { png } = await renderMap(browser, {
    style: buildMapStyle({ styleName: 'topo', apiUrl: server.url }),
    camera: { ...camera, zoom },
    size: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    pixelRatio: 2,
  });
  const records = {
    markers: buildMarkerFeatures([
      buildMarker({ lat: 45.006, lon: -110.004, icon: 'elk', color: 'purple' }),
    ]),
    tracks: buildTrackFeatures([
      {
        ...buildTrack({ color: 'pink' }),
        segments: [[camera.center, [-109.999, 45.005], [-110.004, 45.006]]],
      },
    ]),
    shapes: buildShapeFeatures([]),
  };
  return {
    mesh,
    camera,
    records,
    themeName: 'light',
    mapImageUrl: `data:image/png;base64,${png.toString('base64')}`,
  };
}

/** Runs in the page, in place of the native side of Expo's DOM component bridge. */
function installBridge(sceneJson) {
  const scene = JSON.parse(sceneJson);
  const initialProps = {
    names: ['getScene', 'onIdle', 'onFailure'],
    props: { position: scene.camera.center },
  };
  window.lastArgumentsByAction = {};
  window.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'ios', initialProps }),
    postMessage(message) {
      const { type, data } = JSON.parse(message);
      if (type !== '$$native_action') return;
      window.lastArgumentsByAction[data.actionId] = data.args;
      const result = data.actionId === 'getScene' ? scene : undefined;
      const detail = { type: '$$native_action_result', data: { ...data, result } };
      setTimeout(() => window.dispatchEvent(new CustomEvent('$$dom_event', { detail })));
    },
  };
}

async function openExportedPage() {
  const page = await browser.newPage({ viewport: { width: 390, height: 700 }, offline: true });
  const requestedUrls = [];
  page.setDefaultTimeout(300_000);
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.addInitScript(installBridge, JSON.stringify(await createScene()));
  const fileName = readdirSync(PAGE_DIRECTORY).find((name) => name.endsWith('.html'));
  await page.goto(pathToFileURL(path.resolve(PAGE_DIRECTORY, fileName)).href);
  await page.waitForFunction(
    () => window.lastArgumentsByAction.onIdle ?? window.lastArgumentsByAction.onFailure,
  );
  return { page, requestedUrls };
}

const { page, requestedUrls } = await openExportedPage();

it('requests nothing from the network', () => {
  expect(requestedUrls.filter((url) => !/^(file|blob|data):/.test(url))).toEqual([]);
});

it('raises the terrain to the elevation of its source', async () => {
  const [centerElevationM] = await page.evaluate(() => window.lastArgumentsByAction.onIdle);

  expect(
    Math.abs(centerElevationM - (await elevation.loadElevationM('fineElevation', CENTER))),
  ).toBeLessThan(2);
});

it.each([
  ['marker', '7a3fd1'],
  ['track', 'ff7ac2'],
  ['position', '1a73e8'],
])('draws the %s', async (_name, hexColor) => {
  const pixels = await sharp(await page.screenshot({ path: 'screenshots/terrain-3d.png' }))
    .raw()
    .toBuffer();

  expect(pixels.includes(Buffer.from(hexColor, 'hex'))).toBe(true);
});
