import { prepareDemoRegion } from '@sidehill/dev/demo/prepareDemoRegion';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import type { Page } from 'playwright-core';
import { describe, it } from 'vitest';
import { expect, startHarness } from './harness';
import { blockApi, chooseOption, clickButton, clickMap, getPanel } from './pageActions';

const { mapDataDirectory } = await prepareDemoRegion({ size: 'test' });
const { server, createPage, openApp } = await startHarness({ mapDataDirectory });
await server.importPlaces([
  {
    id: 'gnis:1',
    name: 'Bugle Peak',
    kind: 'Summit',
    county: 'Park',
    region: 'Montana',
    lat: 45.01,
    lon: -110,
  },
]);

const NATIONAL_FOREST_PATH = '/#map=14/45.01/-110';
/** Outside the map data, where software WebGL has little to draw. */
const BLANK_PATH = '/#map=14/40/-100';

function searchFor(page: Page, text: string): Promise<void> {
  return page.getByRole('combobox', { name: 'Search' }).fill(text);
}

describe('the map', () => {
  it("opens on the server's coverage for an account with no records", async () => {
    const { page } = await openApp({ path: '/' });

    await clickMap(page, [0, 0]);

    await expect(getPanel(page, 'This spot')).toContainText('45.00000, -110.00000');
  });

  it("opens on the account's records in a browser that has not synced before", async () => {
    const marker = buildMarker({ lat: 40, lon: -100 });
    const { page } = await openApp({ path: '/', changes: [{ type: 'marker', record: marker }] });

    await clickButton(page, 'Zoom in');

    await expect(page).toHaveURL('/#map=15/40/-100');
  });

  it('leads back to the coverage from a view that has no map data', async () => {
    const { page } = await openApp({ path: BLANK_PATH });

    await clickButton(page, "Show what's mapped");

    await expect(page).toHaveURL(/\/45\/-110$/);
  });

  it('explains a satellite map for which the server has no imagery', async () => {
    const page = await createPage({ session: await server.createAccount() });
    const json = { bounds: [-101, 39, -99, 41], attributions: { topo: 'USGS' } };
    await page.route('**/map-info', (route) => route.fulfill({ json }));
    await page.goto(BLANK_PATH);

    await clickButton(page, 'Layers');
    await chooseOption(page, 'Satellite');

    await expect(page.getByText('No satellite imagery yet.')).toBeVisible();
  });

  it('loads all three styles from its own host only', async () => {
    const page = await createPage({ session: await server.createAccount() });
    const urls: URL[] = [];
    page.context().on('request', (request) => urls.push(new URL(request.url())));
    await page.goto(NATIONAL_FOREST_PATH);

    await clickButton(page, 'Layers');
    await chooseOption(page, 'Satellite');
    await chooseOption(page, 'Hybrid');

    for (const prefix of ['/tiles/topo/', '/tiles/terrain/', '/tiles/satellite/', '/glyphs/']) {
      await expect.poll(() => urls.map(({ pathname }) => pathname).join()).toContain(prefix);
    }
    expect(new Set(urls.map(({ origin }) => origin))).toEqual(new Set([server.url]));
  });

  it('names the owner, unit, source and coordinates of a clicked spot', async () => {
    const { page } = await openApp({ path: NATIONAL_FOREST_PATH });

    await clickMap(page, [0, 0]);

    await expect(getPanel(page, 'This spot')).toContainText('45.01000, -110.00000');
    await expect(page.locator('dl', { hasText: 'Owner' }).getByRole('definition')).toHaveText([
      /US Forest Service.*Larkin National Forest/,
      'Open to the public',
      /^Unit 4[12]/,
      'Synthetic demo data',
    ]);
  });

  it('remembers that the land overlay is off, and hides its legend', async () => {
    const { page } = await openApp({ path: BLANK_PATH });
    await clickButton(page, 'Layers');
    await page.getByText('Bureau of Land Management').waitFor();

    await page.getByRole('switch', { name: 'Land ownership' }).click();
    await page.reload();
    await clickButton(page, 'Layers');

    await expect(page.getByRole('switch', { name: 'Land ownership' })).not.toBeChecked();
    await expect(page.getByText('Bureau of Land Management')).toBeHidden();
  });

  it('explains the lines of the topo style', async () => {
    const { page } = await openApp({ path: BLANK_PATH });

    await clickButton(page, 'Layers');

    await expect(page.getByText('Power line')).toBeVisible();
  });

  it('loads terrain when a Pro user tilts the satellite style, which has none of its own', async () => {
    const { page } = await openApp({ account: { plan: 'pro' }, path: BLANK_PATH });
    await clickButton(page, 'Layers');
    await chooseOption(page, 'Satellite');
    await page.reload();

    await Promise.all([page.waitForRequest(/\/tiles\/terrain\//), clickButton(page, '3D terrain')]);

    await expect(page).toHaveURL(/\/0\/60$/);
  });
});

describe('search', () => {
  it('moves the map to a chosen place', async () => {
    const { page } = await openApp({ path: BLANK_PATH });

    await searchFor(page, 'bugle');
    await page.getByRole('option', { name: 'Bugle Peak' }).click();

    await expect(getPanel(page, 'Bugle Peak')).toContainText('Larkin National Forest');
  });

  it("opens one of the user's own markers", async () => {
    const marker = buildMarker({ name: 'North wallow', lat: 40, lon: -100 });
    const { page } = await openApp({
      path: BLANK_PATH,
      changes: [{ type: 'marker', record: marker }],
    });

    await searchFor(page, 'wallow');
    await page.keyboard.press('Enter');

    await expect(getPanel(page, 'North wallow')).toBeVisible();
  });

  it('goes to typed coordinates', async () => {
    const { page } = await openApp({ path: BLANK_PATH });

    await searchFor(page, `41°30'N 101°15'W`);
    await page.keyboard.press('Enter');

    await expect(getPanel(page, 'This spot')).toContainText('41.50000, -101.25000');
  });

  it('retries a failed search', async () => {
    const { page } = await openApp({ path: BLANK_PATH });
    const unblockApi = await blockApi(page);
    await searchFor(page, 'bugle');
    await page.getByRole('alert').waitFor();
    await unblockApi();

    await clickButton(page, 'Retry');

    await expect(page.getByRole('option', { name: 'Bugle Peak' })).toBeVisible();
  });
});
