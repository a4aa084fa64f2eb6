import { launchBrowser } from '@sidehill/dev/testing/browser';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import { renderMap } from '@sidehill/dev/testing/renderMap';
import { beforeAll, describe, expect, it } from 'vitest';
import { listMapImages } from '../markerIcons';
import { MARKER_ICONS, RECORD_COLORS } from '../records';
import { buildMarkerFeatures, buildMarkerSources } from '.';

const MARKERS = MARKER_ICONS.map((icon, index) =>
  buildMarker({
    icon,
    color: RECORD_COLORS[index % RECORD_COLORS.length],
    lon: -110 + index / 10_000,
  }),
);

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
  return () => browser.close();
});

async function listDrawnProperties(layerId, zoom) {
  const sources = buildMarkerSources('light');
  const data = buildMarkerFeatures(MARKERS);
  const { features } = await renderMap(browser, {
    style: {
      version: 8,
      glyphs: 'https://api.test/{fontstack}/{range}.pbf',
      sources: Object.fromEntries(
        sources.map(({ id, options }) => [id, { type: 'geojson', data, ...options }]),
      ),
      layers: sources.flatMap(({ id, layers }) =>
        layers.map((layer) => ({ ...layer, source: id })),
      ),
    },
    images: listMapImages(),
    camera: { center: [-110, 45], zoom },
    size: { width: 200, height: 200 },
    handleRequest: () => undefined,
  });
  return features
    .filter((feature) => feature.layerId === layerId)
    .map(({ properties }) => properties);
}

describe('with no glyph available', () => {
  it('every marker icon draws', async () => {
    const drawn = await listDrawnProperties('markers-icon', 14);

    expect(new Set(drawn.map(({ icon }) => icon))).toEqual(new Set(MARKER_ICONS));
  });

  it('a cluster draws its count', async () => {
    expect(await listDrawnProperties('clusters-icon', 9)).toMatchObject([{ point_count: 24 }]);
  });
});
