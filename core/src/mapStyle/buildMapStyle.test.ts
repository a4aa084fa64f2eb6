import { Color, createExpression } from '@maplibre/maplibre-gl-style-spec';
import { findStyleProblems } from '@sidehill/dev/testing/nativeStyleSupport';
import { describe, expect, it } from 'vitest';
import { MAP_STYLE_NAMES } from '../tiles';
import {
  buildMapStyle,
  formatMapCredits,
  getLandLegend,
  getLineLegend,
  LAND_INFO_LAYER_IDS,
} from '.';

const NO_OVERLAYS = { land: false, huntingUnits: false, contours: false };

const buildStyle = (options) =>
  buildMapStyle({ styleName: 'hybrid', apiUrl: 'https://api.test', ...options });
const findLayer = (style, layerId) => style.layers.find(({ id }) => id === layerId);
const listTemplates = (style) => Object.values(style.sources).flatMap(({ tiles }) => tiles);

function evaluateExpression(expression, properties) {
  return createExpression(expression, 'expression').value.evaluate({ zoom: 14 }, { properties });
}

describe.each(MAP_STYLE_NAMES)('the %s style', (styleName) => {
  it.each([
    { themeName: 'light' },
    { themeName: 'dark' },
    { themeName: 'night' },
    { units: 'metric' },
    { overlays: NO_OVERLAYS },
  ])('is valid for MapLibre Native with %j', (options) => {
    expect(findStyleProblems(buildStyle({ styleName, ...options }))).toEqual([]);
  });

  it('has the same sources whatever the theme, units and overlays', () => {
    const customized = buildStyle({
      styleName,
      themeName: 'night',
      units: 'metric',
      overlays: NO_OVERLAYS,
    });

    expect(customized.sources).toEqual(buildStyle({ styleName }).sources);
  });

  it('names one font in every label, so that a pack holds the glyphs for marker names', () => {
    const labelLayers = buildStyle({ styleName }).layers.filter(({ type }) => type === 'symbol');

    const fontStacks = new Set(labelLayers.map(({ layout }) => layout['text-font']?.join()));

    expect([...fontStacks]).toEqual(['Noto Sans Regular']);
  });

  it('keeps the layers that a tap queries with the overlays off', () => {
    const { layers } = buildStyle({ styleName, overlays: NO_OVERLAYS });

    expect(layers.map(({ id }) => id)).toEqual(expect.arrayContaining(LAND_INFO_LAYER_IDS));
  });

  it.each(['light', 'dark'])(
    'separates %s text from its halo by 50 in CIELAB lightness',
    (themeName) => {
      const labelLayers = buildStyle({ styleName, themeName }).layers.filter(
        ({ type }) => type === 'symbol',
      );

      const faintColors = labelLayers.flatMap(({ paint }) => {
        const [haloLightness] = Color.parse(paint['text-halo-color']).lab;
        return [paint['text-color']]
          .flat(Infinity)
          .flatMap((value) => Color.parse(value) ?? [])
          .filter(({ lab: [lightness] }) => Math.abs(lightness - haloLightness) < 50);
      });

      expect(faintColors).toEqual([]);
    },
  );

  it('paints only red and black at night', () => {
    const { layers } = buildStyle({ styleName, themeName: 'night' });

    const colors = layers
      .flatMap(({ paint }) => Object.values(paint).flat(Infinity))
      .flatMap((value) => Color.parse(value) ?? []);

    expect(colors.length).toBeGreaterThan(0);
    expect(colors.filter(({ r, g, b }) => Math.max(g, b) > r / 3)).toEqual([]);
  });
});

describe('the URL templates', () => {
  it('are those that existing offline packs were stored under', () => {
    const style = buildStyle();

    expect([style.glyphs, ...listTemplates(style)]).toEqual([
      'https://api.test/glyphs/{fontstack}/{range}.pbf',
      'https://api.test/tiles/satellite/{z}/{x}/{y}',
      'https://api.test/tiles/topo/{z}/{x}/{y}',
      'https://api.test/tiles/terrain/{z}/{x}/{y}',
    ]);
  });

  it('ignore a trailing slash in apiUrl', () => {
    expect(buildStyle({ apiUrl: 'https://api.test/' })).toEqual(buildStyle());
  });

  it('match no tile of a pack with bypassOfflinePacks', () => {
    const packTemplates = listTemplates(buildStyle());

    const templates = listTemplates(buildStyle({ bypassOfflinePacks: true }));

    expect(templates).toEqual(packTemplates.map((template) => `${template}?online=1`));
  });
});

describe.each([
  { units: 'imperial', contourLayer: 'contour_ft', peakText: 'Bald Knob\n10000 ft' },
  { units: 'metric', contourLayer: 'contour_m', peakText: 'Bald Knob\n3048 m' },
])('in $units units', ({ units, contourLayer, peakText }) => {
  it.each(['contour', 'contour-label'])(`%s draws ${contourLayer}`, (layerId) => {
    expect(findLayer(buildStyle({ units }), layerId)['source-layer']).toBe(contourLayer);
  });

  it('a peak is labelled with its elevation', () => {
    const { layout } = findLayer(buildStyle({ units }), 'peak-label');

    expect(evaluateExpression(layout['text-field'], { name: 'Bald Knob', elevationM: 3048 })).toBe(
      peakText,
    );
  });
});

describe('the land overlay', () => {
  it.each([
    { properties: { class: 'blm' }, label: 'Bureau of Land Management' },
    { properties: { class: 'usfs', access: 'open' }, label: 'US Forest Service' },
    { properties: { class: 'usfs', access: 'closed' }, label: 'Closed to the public' },
  ])('fills $properties with the legend colour of "$label"', ({ properties, label }) => {
    const { paint } = findLayer(buildStyle(), 'land-area');

    const color = evaluateExpression(paint['fill-color'], properties);

    expect(getLandLegend('light').filter((entry) => entry.color === color)).toMatchObject([
      { label },
    ]);
  });
});

it('labels land that has no name with its owner', () => {
  const { layout } = findLayer(buildStyle(), 'land-label');

  expect(evaluateExpression(layout['text-field'], { class: 'usfs' })).toBe('USFS');
});

it.each(['topo', 'hybrid'])(
  'hides only the hillshade with the mask of the %s style',
  (styleName) => {
    const layerIds = buildStyle({ styleName }).layers.map(({ id }) => id);

    expect(layerIds.slice(0, 3)).toEqual(['background', 'hillshade', 'hillshade-mask']);
  },
);

it.each([
  [{ number: 'FR 365' }, 'FR 365'],
  [{ number: 'FR 365', season: '06/16-10/14' }, 'FR 365\nOpen 06/16-10/14'],
  [{ restriction: 'private' }, 'Private road'],
  [{ restriction: 'noVehicles' }, 'No vehicles'],
])('labels a road with %j as %j', (properties, expectedText) => {
  const { layout } = findLayer(buildStyle(), 'road-sign');

  expect(evaluateExpression(layout['text-field'], properties)).toBe(expectedText);
});

describe('the line legend', () => {
  it.each([
    ['Fence', 'fence'],
    ['Power line', 'power-line'],
    ['Railroad', 'railway'],
    ['Section line', 'section'],
  ])('draws "%s" in the colour of the %s layer', (label, layerId) => {
    const { paint } = findLayer(buildStyle({ styleName: 'topo', themeName: 'dark' }), layerId);

    const { strokes } = getLineLegend('dark').find((entry) => entry.label === label);

    expect(strokes[0].stroke).toBe(paint['line-color']);
  });

  it('converts dash lengths from line widths to pixels', () => {
    const { strokes } = getLineLegend('light').find(({ label }) => label === '4WD road');

    expect(strokes.at(-1)).toMatchObject({ strokeWidth: 2.6, strokeDasharray: '13 5.2' });
  });
});

it("credits each publisher of a style's tilesets once", () => {
  const attributions = { satellite: 'USDA', topo: 'USGS, BLM', terrain: 'USGS' };

  expect(formatMapCredits({ bounds: null, attributions }, 'topo')).toBe('USGS, BLM');
});
