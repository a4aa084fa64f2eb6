import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';
import { expect, it } from 'vitest';
import {
  calculateBearingDeg,
  calculateDestination,
  type LonLat,
  toLonLat,
  toPosition,
} from '../geodesy';
import { THEME_COLORS } from '../theme';
import {
  createGrid,
  createHour,
  getTimeMs,
  POSITION,
  repeatWind,
} from '../weather/__tests__/fixtures';
import { createStand } from './__tests__/createStand';
import { rateHour } from './goodHours';
import { createWindOverlay, type OverlayRole, type WindOverlayInput } from './overlayFeatures';
import { createWindOverlayLayers, WIND_OVERLAY_SOURCE_ID } from './overlayLayers';
import { calculateWindOverlayView } from './overlayView';

function listGeometries(role: OverlayRole, overrides: Partial<WindOverlayInput> = {}) {
  const { features } = createWindOverlay({
    stored: { snapshots: [], grids: [createGrid([...repeatWind(270, 1), ...repeatWind(0, 1)])] },
    viewport: [-110.02, 44.98, -109.98, 45.02],
    targetArrowCount: 45,
    hourStartMs: getTimeMs(0),
    ...overrides,
  });
  return features
    .filter(({ properties }) => properties.role === role)
    .map(({ geometry }) => geometry);
}

function listArrowBearingsDeg(role: OverlayRole, overrides: Partial<WindOverlayInput> = {}) {
  const bearingsDeg = listGeometries(role, overrides).map(({ coordinates }) => {
    const [tail, tip] = (coordinates[0] as LonLat[]).map(toPosition);
    return Math.round(calculateBearingDeg(tail!, tip!));
  });
  return [...new Set(bearingsDeg)];
}

function hasScentToward(bearingDeg: number, windKph: number) {
  const standHour = rateHour(createHour(0, { windDeg: 270, windKph }), null, []);
  const point = toLonLat(calculateDestination(POSITION, 100, bearingDeg));
  return listGeometries('scent', { stand: createStand(), standHour }).some((area) =>
    booleanPointInPolygon(point, area as Polygon),
  );
}

it('points the arrows of a wind from 270° east on the ground', () => {
  expect(listArrowBearingsDeg('windArrow')).toEqual([90]);
});

it('draws the wind of the selected hour', () => {
  expect(listArrowBearingsDeg('windArrow', { hourStartMs: getTimeMs(1) })).toEqual([180]);
});

it('draws no arrow outside the stored grids', () => {
  expect(listGeometries('windArrow', { viewport: [-100.02, 44.98, -99.98, 45.02] })).toEqual([]);
});

it('keeps the arrows of a flat map when a tilt widens its bounds', () => {
  const flatView = calculateWindOverlayView([-110.02, 44.99, -109.98, 45.01], [-110, 45], 14);
  const tiltedView = calculateWindOverlayView([-111, 44.99, -109, 46], [-110, 45], 14);

  const flatArrows = listGeometries('windArrow', flatView);

  expect(flatArrows).not.toEqual([]);
  expect(listGeometries('windArrow', tiltedView)).toEqual(expect.arrayContaining(flatArrows));
});

it("points the approach arrow in the game's direction of travel", () => {
  const stand = createStand({ approachBearingDeg: 135 });

  expect(listArrowBearingsDeg('approachArrow', { stand })).toEqual([135]);
});

it('spreads scent only downwind of the stand', () => {
  expect([hasScentToward(90, 10), hasScentToward(270, 10)]).toEqual([true, false]);
});

it('spreads scent upwind too in light wind', () => {
  expect(hasScentToward(270, 3)).toBe(true);
});

it('builds layers that satisfy the style specification', () => {
  const errors = validateStyleMin({
    version: 8,
    sources: { [WIND_OVERLAY_SOURCE_ID]: { type: 'geojson', data: '' } },
    layers: createWindOverlayLayers(THEME_COLORS.light).map((layer) => ({
      ...layer,
      source: WIND_OVERLAY_SOURCE_ID,
    })),
  });

  expect(errors).toEqual([]);
});
