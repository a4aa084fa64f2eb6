import { createRequire } from 'node:module';
import path from 'node:path';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { LonLat } from '@sidehill/core/geodesy';
import type * as MapLibre from 'maplibre-gl';
import type { Browser, Route } from 'playwright-core';

/** Playwright answers every request of the page, so nothing listens at this address. */
const PAGE_URL = 'http://map.test/';
const PAGE_HTML = `<body style="margin:0"><div id="map" style="position:fixed;inset:0"></div>
<script type="module">import * as maplibre from './maplibre-gl.mjs'; window.maplibre = maplibre;</script>`;

// Jest also loads this file, and has no `import.meta`.
const MAPLIBRE_DIRECTORY = path.dirname(
  createRequire(path.resolve('package.json')).resolve('maplibre-gl/dist/maplibre-gl.css'),
);

export interface MapResponse {
  status: number;
  /** Without any content encoding. */
  body?: Uint8Array;
}

interface MapScene {
  style: StyleSpecification;
  camera: { center: LonLat; zoom: number; bearing?: number; pitch?: number };
  /** The images that the style's layers refer to, such as the result of `listMapImages`. */
  images?: { id: string; svg: string }[];
}

export interface RenderMapOptions extends MapScene {
  size: { width: number; height: number };
  pixelRatio?: number;
  /** Answers the style's requests in place of the network. Undefined is a network failure. */
  handleRequest?: (url: string) => Promise<MapResponse | undefined> | MapResponse | undefined;
}

export interface RenderedFeature {
  layerId: string;
  properties: Record<string, unknown>;
}

export interface RenderedMap {
  png: Buffer;
  /** The URLs that had no response or an error status. A 404 marks the edge of the data instead. */
  failedRequests: string[];
  /** The vector features in view, including each label and icon that was placed. */
  features: RenderedFeature[];
}

/** Draws a style with MapLibre GL JS in a new page of `browser`. */
export async function renderMap(browser: Browser, options: RenderMapOptions): Promise<RenderedMap> {
  const { size, pixelRatio, handleRequest = fetchResource, ...scene } = options;
  const failedRequests: string[] = [];

  async function answerRequest(route: Route): Promise<void> {
    const url = route.request().url();
    if (url === PAGE_URL) return route.fulfill({ contentType: 'text/html', body: PAGE_HTML });
    if (url.startsWith(PAGE_URL)) {
      return route.fulfill({ path: path.join(MAPLIBRE_DIRECTORY, new URL(url).pathname) });
    }
    const response = await handleRequest(url);
    if (!response || (response.status >= 400 && response.status !== 404)) failedRequests.push(url);
    if (!response) return route.abort();
    return route.fulfill({ status: response.status, body: Buffer.from(response.body ?? []) });
  }

  const page = await browser.newPage({ viewport: size, deviceScaleFactor: pixelRatio });
  try {
    await page.route('**/*', answerRequest);
    await page.goto(PAGE_URL, { timeout: 0 });
    const features = await page.evaluate(drawScene, JSON.stringify(scene));
    return { png: await page.screenshot({ timeout: 0 }), failedRequests, features };
  } finally {
    await page.close();
  }
}

async function fetchResource(url: string): Promise<MapResponse | undefined> {
  const response = await fetch(url).catch(() => undefined);
  return (
    response && { status: response.status, body: new Uint8Array(await response.arrayBuffer()) }
  );
}

/** Runs in the page, so it has no syntax for which a transpiler would call a helper, such as `await`. */
function drawScene(sceneJson: string): Promise<RenderedFeature[]> {
  const { maplibre } = window as unknown as { maplibre: typeof MapLibre };
  const scene = JSON.parse(sceneJson) as MapScene;
  const images = (scene.images ?? []).map(({ id, svg }) =>
    Object.assign(new Image(), { id, src: `data:image/svg+xml,${encodeURIComponent(svg)}` }),
  );
  return Promise.all(images.map((image) => image.decode())).then(
    () =>
      new Promise((resolve) => {
        const style = scene.style as MapLibre.StyleSpecification;
        const map = new maplibre.Map({
          container: 'map',
          style,
          attributionControl: false,
          fadeDuration: 0,
        });
        map.jumpTo(scene.camera);
        map.on('style.load', () => images.forEach((image) => map.addImage(image.id, image)));
        // A failed request schedules no frame, and `idle` fires only after one.
        map.on('error', () => map.triggerRepaint());
        map.on('idle', () => {
          const features = map.queryRenderedFeatures();
          resolve(features.map(({ layer, properties }) => ({ layerId: layer.id, properties })));
        });
      }),
  );
}
