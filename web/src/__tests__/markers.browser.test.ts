import type { Marker } from '@sidehill/core/records';
import { type Change, downloadPhoto, pushChanges } from '@sidehill/core/sync';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { describe, it } from 'vitest';
import { expect, LON_AT_100_PX, startHarness } from './harness';
import {
  addMarker,
  chooseOption,
  clickButton,
  clickMap,
  dragOnMap,
  fillField,
  getPanel,
  getRows,
  hoverMap,
  type MapOffset,
  openTool,
  triggerSync,
} from './pageActions';

const { server, openApp, fetchRecords } = await startHarness();

const RIDGE: Change = { type: 'marker', record: buildMarker({ name: 'Ridge' }) };

async function readCursorAt(page: Page, offset: MapOffset): Promise<string> {
  await hoverMap(page, offset);
  return page.locator('canvas').evaluate(({ style }) => style.cursor);
}

/** The map draws a record some time after the list shows it, and then shows a pointer over it. */
async function waitForRecordAt(page: Page, offset: MapOffset): Promise<void> {
  await expect.poll(() => readCursorAt(page, offset)).toBe('pointer');
}

/** Chooses a PNG of 4,096 × 512 pixels in the open editor. */
async function choosePanoramaPhoto(page: Page): Promise<void> {
  const create = { width: 4096, height: 512, channels: 3, background: 'olive' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'rub.png', mimeType: 'image/png', buffer });
  await page.getByAltText('Marker photo').waitFor();
}

describe('markers', () => {
  it('saves a marker at a clicked spot', async () => {
    const { page, account } = await openApp();

    await clickMap(page, [100, 0]);
    await clickButton(page, 'Add marker');
    await fillField(page, 'Name', 'Wallow');
    await chooseOption(page, 'Elk');
    await chooseOption(page, 'Red');
    await clickButton(page, 'Save');

    await expect
      .poll(() => fetchRecords(account))
      .toMatchObject([
        {
          name: 'Wallow',
          icon: 'elk',
          color: 'red',
          lat: expect.closeTo(45, 4),
          lon: expect.closeTo(LON_AT_100_PX, 4),
        },
      ]);
  });

  it('stores when a marker was made, so that a later edit keeps its date', async () => {
    const { page, account } = await openApp();

    await addMarker(page, 'Wallow');

    await expect
      .poll(() => fetchRecords(account))
      .toMatchObject([{ recordedAt: expect.any(String) }]);
  });

  it('shows the error beside each invalid field', async () => {
    const { page } = await openApp();

    await openTool(page, 'Marker');
    await fillField(page, 'Coordinates', 'north of camp');
    await clickButton(page, 'Save');

    await expect(page.getByLabel('Name', { exact: true })).toHaveAccessibleDescription(
      'Enter a name',
    );
    await expect(page.getByLabel('Coordinates')).toHaveAccessibleDescription(/^Enter coordinates/);
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const { page } = await openApp();
    await openTool(page, 'Marker');
    await fillField(page, 'Notes', 'Fresh rubs');

    await page.keyboard.press('Escape');
    await clickButton(page, 'Keep editing');

    await expect(page.getByLabel('Notes')).toHaveValue('Fresh rubs');
  });

  it('reports a failed save and keeps the input', async () => {
    const { page } = await openApp();
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The disk is full', 'QuotaExceededError');
      };
    });

    await openTool(page, 'Marker');
    await fillField(page, 'Name', 'Wallow');
    await clickButton(page, 'Save');

    await expect(page.getByRole('alert')).toContainText("Can't save on this computer");
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Wallow');
  });

  it('keeps what another device changed while the editor was open', async () => {
    const marker = buildMarker({ name: 'Ridge' });
    const { page, account } = await openApp({ changes: [{ type: 'marker', record: marker }] });
    await getRows(page, 'Ridge').click();
    await clickButton(page, 'Edit');
    const updatedAt = new Date(Date.parse(marker.updatedAt) + 1).toISOString();
    await pushChanges(server.createApiClient(account.token), [
      { type: 'marker', record: { ...marker, name: 'Saddle', lat: 45.001, updatedAt } },
    ]);
    await triggerSync(page);
    await getRows(page, 'Saddle').waitFor();

    await fillField(page, 'Notes', 'Fresh rubs');
    await clickButton(page, 'Save');

    await expect
      .poll(() => fetchRecords(account))
      .toMatchObject([{ name: 'Saddle', lat: 45.001, notes: 'Fresh rubs' }]);
  });

  it('moves a marker that is dragged', async () => {
    const { page, account } = await openApp({ changes: [RIDGE] });
    const pin = page.getByRole('button', { name: 'Move Ridge' });
    await waitForRecordAt(page, [0, 0]);
    await clickMap(page, [0, 0]);

    await dragOnMap(page, pin, [100, 0]);

    await expect
      .poll(() => fetchRecords(account))
      .toMatchObject([{ lon: expect.closeTo(LON_AT_100_PX, 4) }]);
  });

  it('draws a marker that another device moved only at its new position', async () => {
    const marker = buildMarker();
    const { page, account } = await openApp({ changes: [{ type: 'marker', record: marker }] });
    await waitForRecordAt(page, [0, 0]);
    const updatedAt = new Date(Date.parse(marker.updatedAt) + 1).toISOString();

    await pushChanges(server.createApiClient(account.token), [
      { type: 'marker', record: { ...marker, lon: LON_AT_100_PX, updatedAt } },
    ]);
    await triggerSync(page);

    await waitForRecordAt(page, [100, 0]);
    await expect.poll(() => readCursorAt(page, [0, 0])).toBe('');
  });

  it('removes a deleted marker from the map', async () => {
    const neighbor: Change = { type: 'marker', record: buildMarker({ name: 'Saddle', lat: 46 }) };
    const { page } = await openApp({ changes: [RIDGE, neighbor] });
    await waitForRecordAt(page, [0, 0]);
    await clickMap(page, [0, 0]);

    await clickButton(page, 'Delete');
    await clickButton(page.getByRole('dialog'), 'Delete');

    await expect.poll(() => readCursorAt(page, [0, 0])).toBe('');
  });

  it('draws a marker on the next base map', async () => {
    const { page } = await openApp({ changes: [RIDGE] });
    await waitForRecordAt(page, [0, 0]);
    await expect.poll(() => readCursorAt(page, [100, 0])).toBe('');

    await Promise.all([page.waitForRequest(/tiles\/satellite/), page.keyboard.press('b')]);

    await expect.poll(() => readCursorAt(page, [0, 0])).toBe('pointer');
  });

  it('syncs a large PNG photo as a JPEG of 2,048 pixels', async () => {
    const { page, account } = await openApp({ changes: [RIDGE] });
    await getRows(page, 'Ridge').click();
    await clickButton(page, 'Edit');

    await choosePanoramaPhoto(page);
    await clickButton(page, 'Save');

    await expect(async () => {
      const [{ photoId }] = (await fetchRecords(account)) as Marker[];
      const bytes = await downloadPhoto(server.createApiClient(account.token), photoId!);
      expect(await sharp(bytes).metadata()).toMatchObject({
        format: 'jpeg',
        width: 2048,
        height: 256,
      });
    }).toPass({ timeout: 60_000 });
  });

  it('shows a clicked photo uncropped in full screen', async () => {
    // An option gives the test its own window, so that no other test starts in full screen.
    const { page } = await openApp({ viewport: { width: 1120, height: 600 } });
    await openTool(page, 'Marker');
    await choosePanoramaPhoto(page);

    await page.getByAltText('Marker photo').click();

    await expect(page.locator('img:fullscreen')).toHaveCSS('object-fit', 'contain');
  });

  it('zooms in on the centre of a cluster that is clicked at its edge', async () => {
    const neighbor: Change = { type: 'marker', record: buildMarker({ lon: -110.0001 }) };
    const { page } = await openApp({ changes: [RIDGE, neighbor], path: '/#map=8/45/-110' });
    await waitForRecordAt(page, [0, 0]);

    await clickMap(page, [10, 0]);

    await expect
      .poll(() => page.url().split('#map=')[1]!.split('/').map(Number))
      .toEqual([12, expect.closeTo(45, 2), expect.closeTo(-110, 2)]);
  });

  it('shows markup in a name and in notes as text', async () => {
    const name = '<img src=x onerror="alert(1)">';
    const notes = '<script>alert(2)</script> & <b>bold</b>';
    const { page } = await openApp({
      changes: [{ type: 'marker', record: buildMarker({ name, notes }) }],
    });

    await getRows(page, name).click();

    await expect(getPanel(page, name)).toContainText(notes);
    await expect(page.locator('img[src=x], b')).toHaveCount(0);
  });

  it('adds a marker with the keyboard alone', async () => {
    const { page } = await openApp();

    await page.keyboard.press('m');
    await getPanel(page, 'New marker').waitFor();
    await page.keyboard.type('Saddle');
    await page.keyboard.press('Enter');

    await expect(getRows(page)).toHaveText([/^Saddle/]);
  });
});
