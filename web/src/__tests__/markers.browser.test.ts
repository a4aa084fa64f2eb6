import type { Marker } from '@sidehill/core/records';
import { type Change, downloadPhoto, pushChanges } from '@sidehill/core/sync';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import sharp from 'sharp';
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

const RIDGE: Change = { type: 'marker', record: buildMarker({ name: 'Ridge' }) };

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
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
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
    // The map draws the marker some time after the list shows it.
    await expect.poll(() => clickMap(page, [0, 0]).then(() => pin.isVisible())).toBe(true);

    await dragOnMap(page, pin, [100, 0]);

    await expect
      .poll(() => fetchRecords(account))
      .toMatchObject([{ lon: expect.closeTo(LON_AT_100_PX, 4) }]);
  });

  it('syncs a large PNG photo as a JPEG of 2,048 pixels', async () => {
    const { page, account } = await openApp({ changes: [RIDGE] });
    const buffer = await sharp({
      create: { width: 4096, height: 512, channels: 3, background: 'olive' },
    })
      .png()
      .toBuffer();
    await getRows(page, 'Ridge').click();
    await clickButton(page, 'Edit');

    await page
      .locator('input[type=file]')
      .setInputFiles({ name: 'rub.png', mimeType: 'image/png', buffer });
    await page.getByAltText('Marker photo').waitFor();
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
