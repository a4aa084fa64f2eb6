import { buildMapStyle } from '@sidehill/core/mapStyle';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { launchBrowser } from '../testing/browser';
import { renderMap } from '../testing/renderMap';
import { startTestServer } from '../testing/testServer';
import { prepareDemoRegion } from './prepareDemoRegion';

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
    'road',
    'road-track',
    'road-seasonal',
    'trail',
    'peak-label',
    'land-boundary',
    'land-access-hatch',
    'hunting-unit-boundary',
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

describe("the demo region's imagery", () => {
  async function measureMeanColor(themeName) {
    const overlays = { land: false, huntingUnits: false, contours: false };
    const { png } = await renderRegion({ styleName: 'satellite', themeName, overlays });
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
