import type { LonLat } from '@sidehill/core/geodesy';
import { type Change, uploadTrackPoints } from '@sidehill/core/sync';
import {
  buildFavorite,
  buildMarker,
  buildShape,
  buildTrack,
  buildTrackPoints,
} from '@sidehill/dev/testing/recordFixtures';
import { describe, it } from 'vitest';
import { expect, LON_AT_100_PX, startHarness } from './harness';
import {
  chooseOption,
  clickButton,
  clickMap,
  dragOnMap,
  fillField,
  getPanel,
  getRows,
  openTool,
} from './pageActions';

const { server, openApp, fetchRecords } = await startHarness();

const START: LonLat = [-110, 45];
const CORNER: LonLat = [-109.996, 45];
const END: LonLat = [-109.996, 45.003];

async function openLineEditor() {
  const line = buildShape({ type: 'line', coords: [START, CORNER, END] });
  const { page, account } = await openApp({ changes: [{ type: 'shape', record: line }] });
  await getRows(page).click();
  await clickButton(page, 'Edit');
  return { page, account };
}

describe('shapes', () => {
  it('saves a square of 202.5 m as 10.1 acres', async () => {
    const { page } = await openApp();
    await openTool(page, 'Measure');
    await chooseOption(page, 'Polygon');

    await clickMap(page, [0, 0], [60, 0], [60, 60], [0, 60]);
    await fillField(page, 'Name', 'Food plot');
    await clickButton(page, 'Save');

    await expect(getRows(page, 'Food plot')).toContainText('10.1 acres');
  });

  it('gives a warning and no area for a polygon that crosses itself', async () => {
    const { page } = await openApp();
    await openTool(page, 'Measure');
    await chooseOption(page, 'Polygon');

    await clickMap(page, [0, 0], [60, 60], [60, 0], [0, 60]);

    await expect(getPanel(page, 'Measure')).toContainText('crosses itself');
    await expect(getPanel(page, 'Measure')).not.toContainText('acres');
  });

  it('draws a line with the arrow keys and Enter', async () => {
    const { page } = await openApp({ account: { units: 'metric' } });
    await openTool(page, 'Measure');

    // An arrow key pans the map by 100 pixels.
    for (const key of ['g', 'Enter', 'ArrowRight']) await page.keyboard.press(key);
    await page.waitForURL(`/#map=14/45/${LON_AT_100_PX}`);
    await page.keyboard.press('Enter');

    await expect(getPanel(page, 'Measure')).toContainText('337 m');
  });

  it('adds a point in the middle of an edge', async () => {
    const { page, account } = await openLineEditor();

    await clickButton(page, 'Add a point before point 2');
    await clickButton(page, 'Save');

    await expect
      .poll(() => fetchRecords(account))
      .toMatchObject([{ coords: [START, [expect.closeTo(-109.998, 6), 45], CORNER, END] }]);
  });

  it('removes a point that is right-clicked', async () => {
    const { page, account } = await openLineEditor();

    await page.getByRole('button', { name: 'Point 2', exact: true }).click({ button: 'right' });
    await clickButton(page, 'Save');

    await expect.poll(() => fetchRecords(account)).toMatchObject([{ coords: [START, END] }]);
  });

  it('saves the new radius of a circle whose edge is dragged', async () => {
    const circle = buildShape({ type: 'circle', coords: [[-110, 45]], radiusM: 150 });
    const { page, account } = await openApp({ changes: [{ type: 'shape', record: circle }] });
    await getRows(page).click();
    await clickButton(page, 'Edit');

    await dragOnMap(page, page.getByRole('button', { name: 'Move the whole shape' }), [0, 0]);
    await dragOnMap(page, page.getByRole('button', { name: 'Point 2' }), [100, 0]);
    await clickButton(page, 'Save');

    await expect
      .poll(() => fetchRecords(account))
      .toMatchObject([{ radiusM: expect.closeTo(337.4, -1) }]);
  });
});

describe('tracks', () => {
  it('shows the elevation profile of a synced track', async () => {
    const track = buildTrack();
    const { page, account } = await openApp({
      account: { units: 'metric' },
      changes: [{ type: 'track', record: track }],
    });
    await uploadTrackPoints(server.createApiClient(account.token), track.id, buildTrackPoints(51));
    await page.reload();

    await getRows(page).click();

    await expect(page.getByRole('figure')).toContainText('2,000 m to 2,050 m');
  });
});

describe('favourites', () => {
  it('saves the current view', async () => {
    const { page, account } = await openApp({ path: '/#map=11/46/-111' });

    await openTool(page, 'Favourite');
    await fillField(page, 'Name', 'Home range');
    await clickButton(page, 'Save');

    await expect
      .poll(() => fetchRecords(account))
      .toMatchObject([{ name: 'Home range', lat: 46, lon: -111, zoom: 11 }]);
  });

  it('returns to a saved view, which the URL then holds', async () => {
    const favorite = buildFavorite({ lat: 45.02, lon: -110.03, zoom: 13 });
    const { page } = await openApp({ changes: [{ type: 'favorite', record: favorite }] });

    await getRows(page).click();

    await expect(page).toHaveURL('/#map=13/45.02/-110.03');
  });
});

describe('the sidebar', () => {
  const changes: Change[] = ['Stand 1', 'Stand 2', 'Stand 3'].map((name) => ({
    type: 'marker',
    record: buildMarker({ name, color: 'red' }),
  }));

  it('renders only the rows in view, and reaches the last one with the End key', async () => {
    const manyChanges = Array.from({ length: 500 }, (_, index): Change => ({
      type: 'marker',
      record: buildMarker({ name: `Rub ${index + 1}` }),
    }));
    const { page } = await openApp({ changes: manyChanges });

    await page.getByRole('listbox', { name: 'Saved items' }).press('End');

    await expect(getRows(page, 'Rub 500')).toBeInViewport();
    expect(await getRows(page).count()).toBeLessThan(30);
  });

  it('recolours only the selected records', async () => {
    const { page } = await openApp({ changes });
    await page.getByLabel('Sort by').selectOption('name');

    await getRows(page, 'Stand 1').click();
    await getRows(page, 'Stand 3').click({ modifiers: ['ControlOrMeta'] });
    await chooseOption(getPanel(page, '2 items selected'), 'Blue');
    await fillField(page, 'Filter saved items', 'blue');

    await expect(getRows(page)).toHaveText([/Stand 1/, /Stand 3/]);
  });

  it('deletes a range that the keyboard selected', async () => {
    const { page, account } = await openApp({ changes });
    const list = page.getByRole('listbox', { name: 'Saved items' });

    for (const key of ['ArrowDown', 'Shift+ArrowDown', 'Delete']) await list.press(key);
    await page.getByRole('dialog', { name: 'Delete 2 items?' }).waitFor();
    await page.keyboard.press('Enter');

    await expect.poll(() => fetchRecords(account)).toMatchObject([{ name: 'Stand 3' }]);
  });

  it('keeps a record whose delete is cancelled', async () => {
    const { page } = await openApp({ changes });
    await getRows(page, 'Stand 1').click();
    await clickButton(page, 'Delete');

    await clickButton(page.getByRole('dialog', { name: 'Delete “Stand 1”?' }), 'Cancel');
    await page.reload();

    await expect(getRows(page)).toHaveCount(3);
  });

  it('undoes a delete that has already synced', async () => {
    const { page, account } = await openApp({
      changes: [{ type: 'marker', record: buildMarker({ name: 'Ridge' }) }],
    });
    await getRows(page).click();
    await clickButton(page, 'Delete');
    await clickButton(page.getByRole('dialog'), 'Delete');
    // A toast stays while the mouse is over it.
    await page.getByRole('button', { name: 'Undo' }).hover();
    await expect.poll(() => fetchRecords(account)).toEqual([]);

    await clickButton(page, 'Undo');

    await expect.poll(() => fetchRecords(account)).toMatchObject([{ name: 'Ridge' }]);
  });
});
