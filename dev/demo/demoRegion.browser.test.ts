import { buildMapStyle } from '@sidehill/core/mapStyle';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { launchBrowser } from '../testing/browser';
import { renderMap } from '../testing/renderMap';
import { startTestServer } from '../testing/testServer';
import { prepareDemoRegion } from './prepareDemoRegion';

const NO_OVERLAYS = { land: false, huntingUnits: false, contours: false };

let browser;
let server;

beforeAll(async () => {
  const { mapDataDirectory } = await prepareDemoRegion({ size: 'test' });
  server = await startTestServer({ mapDataDirectory });
  browser = await launchBrowser();
});

afterAll(() => Promise.all([browser?.close(), server?.stop()]));

function renderRegion(options, camera = { center: [-110, 45], zoom: 13 }) {
  return renderMap(browser, {
    style: buildMapStyle({ apiUrl: server.url, ...options }),
    camera,
    size: { width: 580, height: 580 },
  });
}

describe('the demo region in the topo style', () => {
  let map;
  beforeAll(async () => {
    map = await renderRegion({ styleName: 'topo' });
  });

  it('loads every tile and glyph', () => {
    expect(map.failedRequests).toEqual([]);
  });

  it.each([
    'contour',
    'landcover',
    'building',
    'water',
    'stream-perennial',
    'stream-intermittent',
    'road-major',
    'road-minor',
    'road-track',
    'road-seasonal',
    'trail',
    'power-line',
    'fence',
    'section',
    'section-label',
    'peak-label',
    'land-boundary',
    'land-access-hatch',
    'hunting-unit-boundary',
    'hunting-unit-boundary-label',
    'land-label',
  ])('draws the %s layer', (layerId) => {
    expect(new Set(map.features.map((feature) => feature.layerId))).toContain(layerId);
  });
});

// At zoom 13, the names of this quarter-scale region leave no room for contour labels.
it('labels index contours at zoom 14.5', async () => {
  const { features } = await renderRegion(
    { styleName: 'topo' },
    { center: [-110, 45.008], zoom: 14.5 },
  );

  expect(features.map(({ layerId }) => layerId)).toContain('contour-label');
});

describe.each(['topo', 'hybrid'])('the %s style just west of the region', (styleName) => {
  it.each([
    { zoom: 10, center: [-110.24, 45] },
    { zoom: 14, center: [-110.04, 45] },
  ])('is one flat color at zoom $zoom', async (camera) => {
    const { png } = await renderRegion({ styleName, overlays: NO_OVERLAYS }, camera);

    const westernPart = await sharp(png)
      .extract({ left: 0, top: 0, width: 520, height: 580 })
      .toBuffer();
    const { channels } = await sharp(westernPart).stats();
    expect(channels.filter(({ min, max }) => min !== max)).toEqual([]);
  });
});

describe("the demo region's imagery", () => {
  async function measureMeanColor(themeName) {
    const { png } = await renderRegion({
      styleName: 'satellite',
      themeName,
      overlays: NO_OVERLAYS,
    });
    return (await sharp(png).stats()).channels.map(({ mean }) => mean);
  }

  it('is green by day', async () => {
    const [red, green, blue] = await measureMeanColor('light');

    expect(green).toBeGreaterThan(Math.max(red, blue + 10));
  });

  it('is dim red at night', async () => {
    const [red, green, blue] = await measureMeanColor('night');

    expect(red).toBeLessThan(80);
    expect(Math.max(green, blue)).toBeLessThan(red / 2);
  });
});
