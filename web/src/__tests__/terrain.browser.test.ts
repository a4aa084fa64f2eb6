import { encodeTerrarium, TILE_SIZE_PX, unprojectLongitude } from '@sidehill/core/tiles';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { describe, it } from 'vitest';
import { expect, startHarness } from './harness';
import { clickButton, clickMap, dragOnMap, getPanel, openTool } from './pageActions';

const { openApp } = await startHarness();

/** At 45° N. */
const METERS_PER_LONGITUDE_DEG = 78_627;
/** 100 pixels east of the map's centre. */
const RIDGE_OFFSET_M = 337.4;

/** A plain at 2,000 m with a north-south ridge that is 100 m high and has slopes of 1 in 2. */
function getElevationM(lon: number): number {
  const ridgeDistanceM = Math.abs((lon + 110) * METERS_PER_LONGITUDE_DEG - RIDGE_OFFSET_M);
  return 2000 + Math.max(0, 100 - ridgeDistanceM / 2);
}

function renderTile(zoom: number, tileX: number): Promise<Buffer> {
  const elevationsM = Float32Array.from({ length: TILE_SIZE_PX ** 2 }, (_, index) =>
    getElevationM(
      unprojectLongitude((tileX + ((index % TILE_SIZE_PX) + 0.5) / TILE_SIZE_PX) / 2 ** zoom),
    ),
  );
  const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 } as const;
  return sharp(encodeTerrarium(elevationsM), { raw }).png().toBuffer();
}

async function openRidgeMap(): Promise<Page> {
  const { page } = await openApp({ account: { plan: 'pro', units: 'metric' } });
  await page.route('/tiles/terrain/**', async (route, request) => {
    const [zoom, tileX] = request.url().split('/').slice(-3).map(Number);
    await route.fulfill({ body: await renderTile(zoom!, tileX!) });
  });
  return page;
}

async function openViewshedAtCenter(): Promise<Page> {
  const page = await openRidgeMap();
  await clickMap(page, [0, 0]);
  await clickButton(page, 'See the view from here');
  return page;
}

it('shows the elevation, slope and aspect of a clicked spot', async () => {
  const page = await openRidgeMap();

  // 30 pixels, or 101 m, west of the crest. The arctangent of 1/2 is 26.6°.
  await clickMap(page, [70, 0]);

  await expect(page.locator('dl', { hasText: 'Slope' }).getByRole('definition')).toHaveText([
    '2,049 m',
    '27°',
    'W',
  ]);
});

it('shows the ground profile of a measured line', async () => {
  const page = await openRidgeMap();
  await openTool(page, 'Measure');

  await clickMap(page, [0, 0], [70, 0]);

  await expect(page.getByRole('figure')).toContainText('2,000 m to 2,049 m');
});

it('gives the gain and loss of a line across the ridge of 100 m', async () => {
  const page = await openRidgeMap();
  await openTool(page, 'Measure');

  await clickMap(page, [0, 0], [200, 0]);

  // A last change of under 3 m does not count.
  await expect(page.getByText(/^Gain/)).toHaveText(/^Gain (9[6-9]|100) m · Loss (9[6-9]|100) m$/);
});

describe('the viewshed', () => {
  it('covers the part of the circle on the near side of the crest', async () => {
    const page = await openViewshedAtCenter();

    const summary = await page.getByText('in view within').innerText();

    // A circle of 3 km radius, cut 337 m from its centre, keeps 1,616 ha.
    expect(parseFloat(summary.replace(',', '')) / 1616).toBeCloseTo(1, 2);
  });

  it('reports that the ridge hides a spot behind it', async () => {
    const page = await openViewshedAtCenter();

    await clickMap(page, [200, 0]);

    await expect(getPanel(page, 'Viewshed')).toContainText('hides the spot 675 m away');
  });

  it('sees that spot after the viewpoint is dragged across the crest', async () => {
    const page = await openViewshedAtCenter();
    await clickMap(page, [200, 0]);

    await dragOnMap(page, page.getByRole('button', { name: 'Move the viewpoint' }), [120, 0]);

    await expect(getPanel(page, 'Viewshed')).toContainText('You can see the spot 270 m away');
  });
});
